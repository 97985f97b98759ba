import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { FormRolesField } from '@/components/agreement/FormRolesField';
import { FormFilesField } from '@/components/files/FormFilesField';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { formatLongDate, getToday } from '@/utils/dates';

import type { ProposalValues } from './proposalDraft';

const MAX_FILE_COUNT = limits.NewProposal.fileIds.maxItems;

interface ProposalFieldsProps {
  control: Control<ProposalValues>;
  taskDueDate: string | undefined;
  /** The date of the proposal being edited, which may stay although it has passed. */
  savedDate?: string;
}

export function ProposalFields({
  control,
  taskDueDate,
  savedDate,
}: ProposalFieldsProps): ReactElement {
  const { t } = useTranslation(['proposals', 'files']);
  return (
    <>
      <FormTextField
        control={control}
        name="approach"
        label={t('form.approach')}
        placeholder={t('form.approachPlaceholder')}
        hint={t('form.approachHint')}
        limits={limits.NewProposal.approach}
        multiline
        minLines={5}
        alwaysShowsCounter
      />
      <FormDateField
        control={control}
        name="estimatedDate"
        label={t('form.estimatedDate')}
        hint={taskDueDate && t('form.estimatedDateHint', { date: formatLongDate(taskDueDate) })}
        minimumDate={getToday()}
        validate={(date) =>
          date !== savedDate && date < getToday() ? t('form.pastDate') : undefined
        }
      />
      <FormTextField
        control={control}
        name="terms"
        label={t('form.terms')}
        placeholder={t('form.termsPlaceholder')}
        hint={t('form.termsHint')}
        limits={limits.NewProposal.terms}
        optional
        multiline
        minLines={2}
      />
      <FormRolesField control={control} name="contributionRoles" />
      <FormFilesField
        control={control}
        name="files"
        maxCount={MAX_FILE_COUNT}
        hint={t('files:field.proposalHint', { count: MAX_FILE_COUNT })}
      />
    </>
  );
}
