import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { StackFormScreen } from '@/components/common/StackScreen';
import { AttemptNotice, DiscardDraftButton } from '@/components/forms/DraftNotices';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { getDraft, saveDraft } from '@/stores/drafts';
import type { ButtonProps } from '@/ui/Button';

import { EDIT_PROPOSAL_DRAFT_PREFIX, type ProposalValues } from './proposalDraft';
import { ProposalFields } from './ProposalFields';
import { useNewProposalForm } from './useNewProposalForm';

interface NewProposalFormProps {
  taskId: string;
  taskTitle: string;
  /** Undefined when a draft opens without its task. */
  task: Task | undefined;
  prefill: ProposalValues | undefined;
}

export function NewProposalForm({
  taskId,
  taskTitle,
  task,
  prefill,
}: NewProposalFormProps): ReactElement {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const { form, submission } = useNewProposalForm(taskId, taskTitle, prefill);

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
      footer={<SubmitButton submission={submission} icon="send" label={t('form.send')} />}
    >
      <AttemptNotice draftId={form.draftId} getAction={getEditAction} />
      <ProposalFields control={form.control} taskDueDate={task?.dueDate} />
    </StackFormScreen>
  );
}
