import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { isSameValue } from '@/components/forms/formValues';
import { deleteDraft, useDraftStore } from '@/stores/drafts';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';

import { EducationRow } from './EducationRow';
import { EducationSheet, getEducationDraftId, type EducationEntry } from './EducationSheet';
import type { ProfileFieldProps } from './profileForm';

/** Lists the entries and edits one in a sheet. They are saved with the rest of the profile. */
export function EducationField({ control }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  const { field, fieldState } = useController({ control, name: 'education' });
  const entries = field.value;
  const [sheet, setSheet] = useState<{ entry?: EducationEntry }>();
  const hasNewEntryDraft = useDraftStore(({ drafts }) => getEducationDraftId() in drafts);

  function saveEntry(entry: EducationEntry): void {
    // Another device can remove the edited entry while the sheet is open.
    const index = entries.findIndex((other) => isSameValue(other, sheet?.entry));
    const nextEntries = [...entries];
    nextEntries[index === -1 ? entries.length : index] = entry;
    field.onChange(nextEntries);
    setSheet(undefined);
  }

  function deleteEntry(entry: EducationEntry): void {
    field.onChange(entries.filter((other) => other !== entry));
    deleteDraft(getEducationDraftId(entry));
  }

  return (
    <Field label={t('education.label')} error={fieldState.error?.message}>
      {entries.map((entry, index) => (
        <EducationRow
          key={index}
          entry={entry}
          onPress={() => setSheet({ entry })}
          actions={
            <IconButton
              icon="delete"
              variant="text"
              accessibilityLabel={t('education.deleteLabel', { degree: entry.degree })}
              onPress={() => deleteEntry(entry)}
            />
          }
        />
      ))}
      {entries.length < limits.ProfileUpdate.education.maxItems && (
        <ChipRow>
          <Chip
            label={t(hasNewEntryDraft ? 'education.continue' : 'education.add')}
            icon={hasNewEntryDraft ? 'edit_note' : 'add'}
            size="large"
            onPress={() => setSheet({})}
          />
        </ChipRow>
      )}
      {sheet && (
        <EducationSheet
          entry={sheet.entry}
          onDone={saveEntry}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Field>
  );
}
