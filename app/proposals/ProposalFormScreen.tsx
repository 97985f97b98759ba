import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProposal } from '@/api/proposals';
import { useTask } from '@/api/tasks';
import type { ScreenProps } from '@/app/navigation/types';
import { QueryScreen } from '@/components/common/QueryScreen';
import { EditProposalForm } from '@/components/proposals/EditProposalForm';
import { NewProposalForm } from '@/components/proposals/NewProposalForm';
import { NEW_PROPOSAL_DRAFT_PREFIX } from '@/components/proposals/proposalDraft';
import { getDraft } from '@/stores/drafts';

function EditProposalScreen({ proposalId }: { proposalId: string }): ReactElement {
  const { t } = useTranslation('proposals');
  return (
    <QueryScreen modal query={useProposal(proposalId)} unavailableTitle={t('detail.unavailable')}>
      {(proposal) => <EditProposalForm proposal={proposal} />}
    </QueryScreen>
  );
}

function NewProposalScreen({
  taskId,
  prefillProposalId,
}: {
  taskId: string;
  prefillProposalId?: string;
}): ReactElement {
  const taskQuery = useTask(taskId);
  const prefillQuery = useProposal(prefillProposalId);
  const [draftTitle] = useState(() => getDraft(NEW_PROPOSAL_DRAFT_PREFIX + taskId)?.title);
  // The cached task can be from just before it closed, and a mount's own refetch is throttled.
  const refreshDraftTask = useEffectEvent(() => {
    if (draftTitle !== undefined && taskQuery.data) void taskQuery.refresh();
  });
  useEffect(() => refreshDraftTask(), []);
  const isPrefillLoading =
    prefillProposalId !== undefined && !prefillQuery.data && !prefillQuery.error;
  // A draft opens without its task, so that its text stays reachable offline or once the task is gone.
  const taskTitle = isPrefillLoading ? draftTitle : (taskQuery.data?.title ?? draftTitle);

  return (
    <QueryScreen modal query={{ ...taskQuery, data: taskTitle }}>
      {(title) => (
        <NewProposalForm
          taskId={taskId}
          taskTitle={title}
          task={taskQuery.data}
          isTaskUnavailable={taskQuery.error?.isUnavailable ?? false}
          prefill={prefillQuery.data}
        />
      )}
    </QueryScreen>
  );
}

export function ProposalFormScreen({ route }: ScreenProps<'ProposalForm'>): ReactElement {
  const { taskId, proposalId, prefillProposalId } = route.params;
  if (proposalId) return <EditProposalScreen proposalId={proposalId} />;
  return <NewProposalScreen taskId={taskId} prefillProposalId={prefillProposalId} />;
}
