import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { limits } from '@/api/generated/limits';
import { DraftNotices } from '@/components/forms/DraftNotices';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormYearField } from '@/components/forms/FormYearField';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useErrorScroll } from '@/components/forms/useErrorScroll';
import type { DraftId } from '@/stores/drafts';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';

export type EducationEntry = Schemas['EducationInput'];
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

/** An entry has no id and its index can change, so its values name its draft. */
export function getEducationDraftId(entry?: EducationEntry): DraftId {
  return entry ? `education:${Object.values(entry).join()}` : 'education:new';
}

interface EducationSheetProps {
  /** The entry to edit. Without it, the sheet adds one. */
  entry?: EducationEntry;
  onDone(entry: EducationEntry): void;
  onClose(): void;
}

export function EducationSheet({ entry, onDone, onClose }: EducationSheetProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const form = useDraftForm(getEducationDraftId(entry), buildEntryFormValues(entry));
  const scrollToError = useErrorScroll();

  function finishEntry(values: EntryFormValues): void {
    onDone(buildEntry(values));
    form.discardDraft();
  }

  return (
    <Sheet isOpen onClose={onClose} title={t(entry ? 'education.edit' : 'education.add')}>
      <DraftNotices form={form} />
      <FormTextField
        control={form.control}
        name="degree"
        label={t('education.degree')}
        placeholder={t('education.degreePlaceholder')}
        limits={limits.EducationInput.degree}
      />
      <FormTextField
        control={form.control}
        name="institution"
        label={t('education.institution')}
        limits={limits.EducationInput.institution}
        autoCapitalize="words"
      />
      <Row align="flex-start">
        <Column grow>
          <FormYearField
            control={form.control}
            name="startYear"
            label={t('education.startYear')}
            range={limits.EducationInput.startYear}
          />
        </Column>
        <Column grow>
          <FormYearField
            control={form.control}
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
      <Button
        label={t('common:actions.done')}
        onPress={() => void form.handleSubmit(finishEntry)().then(scrollToError)}
      />
    </Sheet>
  );
}
