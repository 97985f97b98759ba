import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/ui/Chip';
import { DateField, type DateFieldProps } from '@/ui/DateField';
import { Column } from '@/ui/Layout';

interface FormDateFieldProps<Values extends FieldValues> extends Omit<
  DateFieldProps,
  'value' | 'onChange' | 'onClear' | 'error'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Receives a `YYYY-MM-DD` date. Returns the error message, or undefined. */
  validate?(date: string, values: Values): string | undefined;
  /** Fields whose rules depend on this date and are checked again when it changes. */
  dependentFields?: FieldPath<Values>[];
  /** Dates that one tap selects. */
  presets?: { label: string; date: string }[];
}

/** The date is required unless `optional` is set. Clearing an optional date stores null. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  validate,
  dependentFields,
  presets,
  ...fieldProps
}: FormDateFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateValue(date: string | null | undefined, values: Values): string | undefined {
    if (date) return validate?.(date, values);
    return fieldProps.optional ? undefined : t('validation.dateRequired');
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateValue, deps: dependentFields },
  });

  function setDate(date: string | null): void {
    field.onChange(date);
    // A picker has no blur event, and the "onTouched" mode validates only after one.
    field.onBlur();
  }

  return (
    <Column>
      <DateField
        {...fieldProps}
        value={field.value || null}
        onChange={setDate}
        onClear={fieldProps.optional ? () => setDate(null) : undefined}
        error={fieldState.error?.message}
      />
      {presets && (
        <ChipRow>
          {presets.map(({ label, date }) => (
            <Chip
              key={label}
              size="large"
              label={label}
              selected={date === field.value}
              onPress={() => setDate(date)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
