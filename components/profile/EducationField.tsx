import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { limits } from '@/api/generated/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormYearField } from '@/components/forms/FormYearField';
import { Button } from '@/ui/Button';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';

import { EducationRow } from './EducationRow';
import type { ProfileFieldProps } from './profileForm';

type EducationEntry = Schemas['EducationInput'];
type EntryFormValues = Record<keyof EducationEntry, string>;

function buildEntryFormValues(entry?: EducationEntry): EntryFormValues {
  return {
    degree: entry?.degree ?? '',
    institution: entry?.institution ?? '',
    startYear: String(entry?.startYear ?? ''),
    endYear: String(entry?.endYear ?? ''),
  };
}

function buildEntry(values: EntryFormValues): EducationEntry {
  return {
    degree: values.degree.trim(),
    institution: values.institution.trim(),
    startYear: Number(values.startYear),
    endYear: values.endYear.trim() === '' ? null : Number(values.endYear),
  };
}

/** Lists the entries and edits one in a sheet. They are saved with the rest of the profile. */
export function EducationField({ control }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { field, fieldState } = useController({ control, name: 'education' });
  const entries = field.value;
  const entryForm = useForm({ mode: 'onTouched', defaultValues: buildEntryFormValues() });
  const [isOpen, setIsOpen] = useState(false);
  // The index whose text `entryForm` holds. It outlives a dismissal, so reopening restores the text.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function openSheet(index: number): void {
    if (index !== editedIndex) entryForm.reset(buildEntryFormValues(entries[index]));
    setEditedIndex(index);
    setIsOpen(true);
  }

  function changeEntries(nextEntries: EducationEntry[]): void {
    field.onChange(nextEntries);
    setEditedIndex(null);
    setIsOpen(false);
  }

  function saveEntry(values: EntryFormValues): void {
    const nextEntries = [...entries];
    nextEntries[editedIndex ?? entries.length] = buildEntry(values);
    changeEntries(nextEntries);
  }

  return (
    <Field label={t('education.label')} error={fieldState.error?.message}>
      {entries.map((entry, index) => (
        <EducationRow
          key={index}
          entry={entry}
          onPress={() => openSheet(index)}
          actions={
            <IconButton
              icon="delete"
              variant="text"
              accessibilityLabel={t('education.deleteLabel', { degree: entry.degree })}
              onPress={() => changeEntries(entries.filter((other) => other !== entry))}
            />
          }
        />
      ))}
      {entries.length < limits.ProfileUpdate.education.maxItems && (
        <ChipRow>
          <Chip
            label={t('education.add')}
            icon="add"
            size="large"
            onPress={() => openSheet(entries.length)}
          />
        </ChipRow>
      )}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(editedIndex === entries.length ? 'education.add' : 'education.edit')}
      >
        <FormTextField
          control={entryForm.control}
          name="degree"
          label={t('education.degree')}
          placeholder={t('education.degreePlaceholder')}
          limits={limits.EducationInput.degree}
        />
        <FormTextField
          control={entryForm.control}
          name="institution"
          label={t('education.institution')}
          limits={limits.EducationInput.institution}
          autoCapitalize="words"
        />
        <Row align="flex-start">
          <Column grow>
            <FormYearField
              control={entryForm.control}
              name="startYear"
              label={t('education.startYear')}
              range={limits.EducationInput.startYear}
            />
          </Column>
          <Column grow>
            <FormYearField
              control={entryForm.control}
              name="endYear"
              label={t('education.endYear')}
              placeholder={t('education.endYearPlaceholder')}
              range={limits.EducationInput.endYear}
              allowsBlank
              validate={(year, { startYear }) =>
                year < Number(startYear) ? t('education.endBeforeStart') : undefined
              }
            />
          </Column>
        </Row>
        <Button label={t('common:actions.done')} onPress={entryForm.handleSubmit(saveEntry)} />
      </Sheet>
    </Field>
  );
}
