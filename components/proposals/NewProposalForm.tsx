import type { Proposal } from '@/api/proposals';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { AgreementRow } from '@/components/agreement/AgreementRow';
import { StackFormScreen } from '@/components/common/StackScreen';
import { AttemptNotice, DiscardDraftButton } from '@/components/forms/DraftNotices';
import { HiddenProfileNotice } from '@/components/forms/HiddenProfileNotice';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { getDraft, saveDraft } from '@/stores/drafts';
import type { ButtonProps } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { ChangesCard } from './ChangesCard';
import { EDIT_PROPOSAL_DRAFT_PREFIX } from './proposalDraft';
import { ProposalFields } from './ProposalFields';
import { useNewProposalForm } from './useNewProposalForm';
import { useUnreadChanges } from './useUnreadChanges';

/** Sent when the task has not loaded, so that the server refuses if it was ever edited. */
const FIRST_TASK_VERSION = 1;

interface NewProposalFormProps {
  taskId: string;
  taskTitle: string;
  /** Undefined when a draft opens without its task. */
  task: Task | undefined;
  isTaskUnavailable: boolean;
  prefill: Proposal | undefined;
}

export function NewProposalForm({
  taskId,
  taskTitle,
  task,
  isTaskUnavailable,
  prefill,
}: NewProposalFormProps): ReactElement {
  const { t } = useTranslation(['proposals', 'agreement']);
  const navigation = useNavigation();
  const { form, submission } = useNewProposalForm(
    taskId,
    taskTitle,
    task?.version ?? FIRST_TASK_VERSION,
    prefill,
  );
  const { changes, markRead } = useUnreadChanges(task && { deliverables: task.deliverables });
  const hasUnreadChanges = changes.length > 0;
  const isTaskClosed = isTaskUnavailable || (task !== undefined && task.status !== 'open');

  function discardDraft(): void {
    navigation.goBack();
    form.discardDraft();
  }

  /** A user has one pending proposal a task, so later text can only become an edit of it. */
  function getEditAction(proposalId: string): ButtonProps | undefined {
    const editDraftId = EDIT_PROPOSAL_DRAFT_PREFIX + proposalId;
    const { id, status } = task?.viewerProposal ?? {};
    if (id !== proposalId || status !== 'pending' || getDraft(editDraftId)) return undefined;
    return {
      label: t('form.editWithDraft'),
      onPress: () => {
        saveDraft(editDraftId, { values: { ...form.getValues() } });
        navigation.dispatch(StackActions.replace('ProposalForm', { taskId, proposalId }));
        form.discardDraft();
      },
    };
  }

  return (
    <StackFormScreen
      modal
      overline={t(form.hasDraft ? 'form.draftSaved' : 'detail.ownTitle')}
      title={t('form.newTitle')}
      subtitle={taskTitle}
      actions={form.hasDraft && <DiscardDraftButton onDiscard={discardDraft} />}
      footer={
        <SubmitButton
          submission={submission}
          icon="send"
          label={t('form.send')}
          disabled={isTaskClosed || hasUnreadChanges}
        />
      }
    >
      <HiddenProfileNotice />
      <AttemptNotice draftId={form.draftId} getAction={getEditAction} />
      {isTaskClosed && (
        <Notice icon="lock" hue="gray" title={t('form.closedTitle')}>
          {t('form.closedMessage')}
        </Notice>
      )}
      <ProposalFields control={form.control} taskDueDate={task?.dueDate} />
      {hasUnreadChanges && (
        <ChangesCard
          title={t('outdated.title')}
          changes={changes}
          action={{ label: t('agreement:change.acknowledge'), onPress: markRead }}
        />
      )}
      {task && !hasUnreadChanges && (
        <Card>
          <AgreementRow label={t('agreement:fields.deliverables')}>
            {task.deliverables}
          </AgreementRow>
          <Text variant="secondary">{t('form.deliverablesHint')}</Text>
        </Card>
      )}
    </StackFormScreen>
  );
}
