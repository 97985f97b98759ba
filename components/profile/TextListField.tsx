import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { validateText } from '@/components/forms/validation';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { TextField } from '@/ui/TextField';

import { appendEntry, type ProfileFieldProps } from './profileForm';

interface TextListFieldProps extends ProfileFieldProps {
  name: 'skills' | 'capabilities';
}

/** A list of free-text entries, shown as chips above the input that adds one. */
export function TextListField({ control, name }: TextListFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  const label = t(`form.${name}`);
  const {
    maxItems,
    items: { maxLength },
  } = limits.ProfileUpdate[name];
  const { field: list, fieldState } = useController({ control, name });
  const { field: input } = useController({
    control,
    name: `pendingText.${name}`,
    rules: { validate: (text) => validateText(text, { maxLength }) },
  });
  const inputError = validateText(input.value, { maxLength });
  const isFull = list.value.length >= maxItems;

  function addEntry(): void {
    if (inputError) return;
    list.onChange(appendEntry(list.value, input.value));
    input.onChange('');
  }

  const addButton = (
    <IconButton
      icon="add"
      variant="secondary"
      accessibilityLabel={t('form.addTo', { label })}
      onPress={addEntry}
    />
  );

  return (
    <Field
      label={label}
      error={fieldState.error?.message}
      hint={isFull ? t('form.listFull', { limit: maxItems }) : undefined}
    >
      {list.value.length > 0 && (
        <ChipRow>
          {list.value.map((entry) => (
            <Chip
              key={entry}
              label={entry}
              size="large"
              onRemove={() => list.onChange(list.value.filter((other) => other !== entry))}
            />
          ))}
        </ChipRow>
      )}
      {!isFull && (
        <TextField
          label={label}
          hidesLabel
          placeholder={t(`form.${name}Placeholder`)}
          value={input.value}
          onChangeText={input.onChange}
          onSubmitEditing={addEntry}
          submitBehavior="submit"
          enterKeyHint="done"
          error={inputError}
          trailing={input.value.trim() !== '' && addButton}
        />
      )}
    </Field>
  );
}
