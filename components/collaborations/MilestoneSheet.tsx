import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMilestone, type Milestone } from '@/api/collaborations';
import { limits } from '@/api/generated/limits';
import { DraftNotices } from '@/components/forms/DraftNotices';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { pickChanges } from '@/components/forms/formValues';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { Sheet } from '@/ui/Sheet';

import { getMilestoneDraftId } from './collaborationDrafts';

type MilestoneValues = Pick<Milestone, 'title' | 'dueDate'>;

interface MilestoneSheetProps {
  collaborationId: string;
  /** The milestone to edit. Without it, the sheet adds one. */
  milestone?: Milestone;
  onClose(): void;
}

export function MilestoneSheet({
  collaborationId,
  milestone,
  onClose,
}: MilestoneSheetProps): ReactElement {
  const { t } = useTranslation(['collaborations', 'common']);
  const form = useDraftForm<MilestoneValues>(getMilestoneDraftId(collaborationId, milestone?.id), {
    title: milestone?.title ?? '',
    dueDate: milestone?.dueDate ?? null,
  });
  const submission = useSubmit(form, useSaveMilestone(collaborationId, milestone?.id), {
    buildInput: (values, savedValues) => ({ values, changes: pickChanges(savedValues, values) }),
    create: milestone ? undefined : { sentMessage: t('milestones.wentThrough') },
    onSuccess: () => onClose(),
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={milestone ? t('milestones.editTitle') : t('milestones.newTitle')}
    >
      <DraftNotices form={form} />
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
