import { type ReactElement, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import type { Schemas } from '@/api';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field, type FieldProps } from '@/ui/Field';

import { TagSearch } from './TagSearch';

interface TagPickerProps extends FieldProps {
  kind: Schemas['TagKind'];
  /** The labels of the chosen tags. */
  value: string[];
  onChange: (labels: string[]) => void;
  maxCount: number;
}

/** Opening a picker closes the others, so that a form shows one list of suggestions at a time. */
const useOpenPickerStore = create<{ pickerId: string | null }>(() => ({ pickerId: null }));

function closePicker(pickerId: string): void {
  useOpenPickerStore.setState((state) =>
    state.pickerId === pickerId ? { pickerId: null } : state,
  );
}

/** Shows the chosen tags as chips, with an inline autocomplete that stays open for further tags. */
export function TagPicker({
  kind,
  value,
  onChange,
  maxCount,
  ...fieldProps
}: TagPickerProps): ReactElement {
  const { t } = useTranslation('tags');
  const pickerId = useId();
  const isOpen = useOpenPickerStore((state) => state.pickerId === pickerId);
  const isFull = value.length >= maxCount;
  useEffect(() => () => closePicker(pickerId), [pickerId]);

  function addTag(label: string): void {
    if (value.some((chosenLabel) => chosenLabel.toLowerCase() === label.toLowerCase())) return;
    onChange([...value, label]);
    if (value.length + 1 >= maxCount) closePicker(pickerId);
  }

  const limitHint = isFull && maxCount > 1 ? t('limitReached', { limit: maxCount }) : undefined;
  return (
    <Field {...fieldProps} hint={limitHint ?? fieldProps.hint}>
      {(value.length > 0 || !isOpen) && (
        <ChipRow>
          {value.map((label) => (
            <Chip
              key={label}
              label={label}
              size="large"
              onRemove={() => onChange(value.filter((chosenLabel) => chosenLabel !== label))}
            />
          ))}
          {!isOpen && !isFull && (
            <Chip
              label={t('add')}
              icon="add"
              size="large"
              accessibilityLabel={t('addTo', { label: fieldProps.label })}
              onPress={() => useOpenPickerStore.setState({ pickerId })}
            />
          )}
        </ChipRow>
      )}
      {isOpen && (
        <TagSearch
          kind={kind}
          label={t('searchIn', { label: fieldProps.label })}
          chosenLabels={value}
          onSelect={addTag}
          onClose={() => closePicker(pickerId)}
        />
      )}
    </Field>
  );
}
