import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveMilestone, type Milestone } from '@/api/collaborations';
import { limits } from '@/api/generated/limits';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useFormRecovery } from '@/components/forms/useFormRecovery';
import { useSubmit } from '@/components/forms/useSubmit';
import { Sheet } from '@/ui/Sheet';

type MilestoneValues = Pick<Milestone, 'title' | 'dueDate'>;

const EMPTY_VALUES: MilestoneValues = { title: '', dueDate: null };

interface MilestoneSheetProps {
  collaborationId: string;
  /** The milestone to edit. Without it, the sheet adds one. */
  milestone?: Milestone;
  isOpen: boolean;
  onClose(): void;
}

/** The form state is held outside the sheet, so that dismissing it keeps what was typed. */
export function MilestoneSheet({
  collaborationId,
  milestone,
  isOpen,
  onClose,
}: MilestoneSheetProps): ReactElement {
  const { t } = useTranslation(['collaborations', 'common']);
  const form = useForm<MilestoneValues>({
    values: milestone ? { title: milestone.title, dueDate: milestone.dueDate } : EMPTY_VALUES,
  });
  useFormRecovery(form, `milestone:${milestone?.id ?? collaborationId}`);
  const submission = useSubmit(form, useSaveMilestone(collaborationId, milestone?.id), {
    buildInput: (values) => ({ values, changes: values }),
    onSuccess: () => {
      if (!milestone) form.reset(EMPTY_VALUES);
      onClose();
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={milestone ? t('milestones.editTitle') : t('milestones.newTitle')}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('milestones.titleLabel')}
        placeholder={t('milestones.titlePlaceholder')}
        limits={limits.NewMilestone.title}
        onSubmitEditing={submission.submit}
      />
      <FormDateField
        control={form.control}
        name="dueDate"
        label={t('milestones.dateLabel')}
        optional
      />
      <SubmitButton
        submission={submission}
        label={milestone ? t('common:actions.save') : t('milestones.add')}
      />
    </Sheet>
  );
}
