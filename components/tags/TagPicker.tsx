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
  /** What is typed and not yet a tag. The owner must not submit while there is any. */
  text: string;
  onTextChange: (text: string) => void;
  maxCount: number;
}

/** Opening a picker closes the others that hold no text, to show one list of suggestions. */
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
  text,
  onTextChange,
  maxCount,
  error,
  ...fieldProps
}: TagPickerProps): ReactElement {
  const { t } = useTranslation('tags');
  const pickerId = useId();
  const isActive = useOpenPickerStore((state) => state.pickerId === pickerId);
  const isOpen = isActive || text !== '';
  const isFull = value.length >= maxCount;
  useEffect(() => () => closePicker(pickerId), [pickerId]);

  function openPicker(): void {
    useOpenPickerStore.setState({ pickerId });
  }

  function addTag(label: string): void {
    onTextChange('');
    const sameLabel = value.find(
      (chosenLabel) => chosenLabel.toLowerCase() === label.toLowerCase(),
    );
    // A chosen tag that is typed again takes the new spelling.
    const labels = sameLabel
      ? value.map((chosenLabel) => (chosenLabel === sameLabel ? label : chosenLabel))
      : [...value, label];
    onChange(labels);
    if (labels.length >= maxCount) closePicker(pickerId);
  }

  const limitHint = isFull && maxCount > 1 ? t('limitReached', { limit: maxCount }) : undefined;
  return (
    <Field {...fieldProps} error={isOpen ? undefined : error} hint={limitHint ?? fieldProps.hint}>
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
              onPress={openPicker}
            />
          )}
        </ChipRow>
      )}
      {isOpen && (
        <TagSearch
          kind={kind}
          label={t('searchIn', { label: fieldProps.label })}
          input={text}
          error={error}
          isActive={isActive}
          onInputChange={onTextChange}
          onFocus={openPicker}
          chosenLabels={value}
          onSelect={addTag}
          onClose={() => closePicker(pickerId)}
        />
      )}
    </Field>
  );
}
