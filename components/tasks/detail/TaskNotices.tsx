import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { getDisplayStatus } from '@/components/proposals/proposalState';
import { SimilarIdeaStatus } from '@/components/similarIdea/SimilarIdeaStatus';
import { Notice } from '@/ui/Notice';
import { getToday } from '@/utils/dates';

import { TaskAccessCard } from '../access/TaskAccessCard';
import { formatProposalCount } from '../formatTask';
import { LinkCard } from './LinkCard';

const PROPOSAL_ICONS = {
  pending: 'send',
  accepted: 'handshake',
  declined: 'cancel',
  withdrawn: 'undo',
  cancelled: 'block',
  delivered: 'fact_check',
} as const;

function NextTaskCard({ task: { nextTaskId } }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  if (nextTaskId === null) return null;
  return (
    <LinkCard
      icon="replay"
      title={t('marks.postedAgain')}
      subtitle={t('detail.openNextTask')}
      onPress={() => navigation.dispatch(StackActions.push('Task', { taskId: nextTaskId }))}
    />
  );
}

export function OwnerNotices({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const takesProposals = task.status === 'open' && task.hiddenReason === null;
  const hasProposals = takesProposals && task.proposalCount > 0;
  const openSubtitle = t(hasProposals ? 'detail.proposalsWaiting' : 'detail.proposalsEmpty');
  return (
    <>
      {task.hiddenReason !== null && <HiddenNotice reason={task.hiddenReason} />}
      {task.allowedActions.includes('edit') && task.dueDate < getToday() && (
        <Notice icon="hourglass_top" hue="amber">
          {t('detail.overdue')}
        </Notice>
      )}
      <NextTaskCard task={task} />
      <LinkCard
        icon="description"
        hue={hasProposals ? 'amber' : 'mint'}
        title={
          takesProposals ? formatProposalCount(task.proposalCount) : t('detail.proposalsTitle')
        }
        subtitle={takesProposals ? openSubtitle : t('detail.proposalsPast')}
        onPress={() => navigation.navigate('Proposals', { taskId: task.id })}
      />
      <TaskAccessCard task={task} />
    </>
  );
}

export function VisitorNotices({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { status, viewerProposal: proposal } = task;
  const proposalState = proposal && getDisplayStatus(proposal);
  return (
    <>
      {status !== 'open' && proposalState !== 'accepted' && (
        <Notice icon="lock" hue="gray">
          {t(`detail.notOpen.${status}`)}
        </Notice>
      )}
      <NextTaskCard task={task} />
      {proposal && proposalState && (
        <LinkCard
          icon={PROPOSAL_ICONS[proposalState]}
          hue={proposalState === 'cancelled' ? 'gray' : undefined}
          title={t(`detail.proposalStatuses.${proposalState}`)}
          subtitle={t('detail.viewProposal')}
          onPress={() => navigation.navigate('Proposal', { proposalId: proposal.id })}
        />
      )}
      <SimilarIdeaStatus task={task} />
    </>
  );
}
