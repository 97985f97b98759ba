import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { StackFormScreen } from '@/components/common/StackScreen';
import { AttemptNotice } from '@/components/forms/DraftNotices';
import { HiddenProfileNotice } from '@/components/forms/HiddenProfileNotice';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { deleteDraft } from '@/stores/drafts';
import { useActionMenu } from '@/ui/ActionMenu';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Layout';
import { ProgressPills } from '@/ui/Progress';
import { useAndroidBack } from '@/ui/useAndroidBack';

import { findTimelineErrors, type TaskFormValues } from '../form/taskFormValues';
import { ReviewStep } from './ReviewStep';
import { StepFields } from './StepFields';
import { STEP_COUNT, STEP_NAMES } from './steps';
import { NEW_TASK_DRAFT_ID, useTaskWizard } from './useTaskWizard';

function useCloseWizard(hasDraft: boolean): () => void {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const actionMenu = useActionMenu();

  function closeWizard(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function discardDraft(): void {
    deleteDraft(NEW_TASK_DRAFT_ID);
    closeWizard();
  }

  if (!hasDraft) return closeWizard;
  return () =>
    actionMenu.show({
      title: t('wizard.closeTitle'),
      actions: [
        {
          label: t('wizard.keepDraft'),
          description: t('wizard.keepDraftDescription'),
          icon: 'draft',
          onPress: closeWizard,
        },
        {
          label: t('wizard.discardDraft'),
          icon: 'delete',
          destructive: true,
          onPress: discardDraft,
        },
      ],
    });
}

interface TaskWizardProps {
  /** It replaces an existing draft only if the user agrees. */
  prefill?: TaskFormValues;
  onPublished: (task: Task) => void;
}

export function TaskWizard({ prefill, onPublished }: TaskWizardProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const wizard = useTaskWizard(prefill, onPublished);
  const { form, step, nextStep, goBack } = wizard;
  const values = useWatch({ control: form.control }) as TaskFormValues;
  const { hasDraft } = form;
  const navigation = useNavigation();
  const closeWizard = useCloseWizard(hasDraft);
  const isFocused = useIsFocused();
  useAndroidBack(isFocused ? goBack : undefined);

  const stepNumber = Math.min(STEP_NAMES.indexOf(step) + 1, STEP_COUNT);
  const stepLabel =
    step === 'review'
      ? t('wizard.reviewStep')
      : t('wizard.step', { number: stepNumber, total: STEP_COUNT });
  const [firstInvitee] = values.invitees;
  const inviteeLabel =
    firstInvitee &&
    t('wizard.invitees', { name: firstInvitee.displayName, count: values.invitees.length });
  const [timelineError] = Object.values(findTimelineErrors(values));

  const backButton = goBack && (
    <IconButton
      icon="arrow_back"
      size="large"
      variant="outlined"
      accessibilityLabel={t('wizard.previous')}
      disabled={wizard.submission.isPending}
      onPress={goBack}
    />
  );
  const footer = nextStep ? (
    <Row>
      {backButton}
      <Button
        grow
        label={nextStep === 'review' ? t('wizard.review') : t('common:actions.next')}
        trailingIcon="arrow_forward"
        onPress={wizard.goForward}
      />
    </Row>
  ) : (
    <SubmitButton
      leading={backButton}
      submission={wizard.submission}
      label={t('wizard.publish')}
      disabled={timelineError !== undefined}
    />
  );

  return (
    <StackFormScreen
      modal
      onClose={closeWizard}
      headerContent={
        <ProgressPills accessibilityLabel={stepLabel} value={stepNumber} total={STEP_COUNT} />
      }
      overline={hasDraft ? t('wizard.draftSaved', { step: stepLabel }) : stepLabel}
      title={t(`wizard.questions.${step}`)}
      subtitle={step === 'basics' ? inviteeLabel : undefined}
      contentKey={step}
      footer={footer}
    >
      <HiddenProfileNotice />
      <AttemptNotice
        draftId={NEW_TASK_DRAFT_ID}
        getAction={(taskId) => ({
          label: t('wizard.viewPublished'),
          onPress: () => navigation.navigate('Task', { taskId }),
        })}
      />
      {step === 'review' ? (
        <ReviewStep
          control={form.control}
          values={values}
          timelineError={timelineError}
          onEdit={wizard.editStep}
        />
      ) : (
        <StepFields form={form} step={step} />
      )}
    </StackFormScreen>
  );
}
