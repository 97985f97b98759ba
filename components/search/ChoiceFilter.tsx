import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';

interface ChoiceFilterProps<Value extends string> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Chooses at most one option. Pressing the chosen option clears it. */
export function ChoiceFilter<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceFilterProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            size="large"
            label={getOptionLabel(option)}
            selected={option === value}
            onPress={() => onChange(option === value ? undefined : option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
