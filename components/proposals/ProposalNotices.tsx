import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { useEditProposal, type Proposal } from '@/api/proposals';
import { Notice } from '@/ui/Notice';
import { showToast } from '@/ui/Toast';

import { ChangesCard } from './ChangesCard';
import { getResendTarget, hasOutdatedDeliverables } from './proposalState';
import type { UnreadChanges } from './useUnreadChanges';

interface UnreadEditsNoticeProps {
  proposal: Proposal;
  unreadEdits: UnreadChanges;
}

/** Shows the owner what the proposer changed while the proposal was open. */
export function UnreadEditsNotice({
  proposal,
  unreadEdits: { changes, markRead },
}: UnreadEditsNoticeProps): ReactElement | null {
  const { t } = useTranslation(['proposals', 'agreement']);
  if (changes.length === 0 || !proposal.allowedActions.includes('accept')) return null;
  return (
    <ChangesCard
      title={t('edits.title', { name: proposal.proposer.displayName })}
      changes={changes}
      action={{ label: t('agreement:change.acknowledge'), onPress: markRead }}
    />
  );
}

/** Tells either party that the task's deliverables differ from the proposal's. */
export function OutdatedDeliverablesNotice({
  proposal,
}: {
  proposal: Proposal;
}): ReactElement | null {
  const { t } = useTranslation(['proposals', 'agreement']);
  const isProposer = useMe().id === proposal.proposerId;
  const edit = useEditProposal(proposal.id);
  const { task, deliverables, proposer, allowedActions } = proposal;
  if (!task || !hasOutdatedDeliverables(proposal)) return null;

  if (!isProposer) {
    return (
      <Notice icon="edit_note" hue="amber">
        {t('outdated.owner', { name: proposer.displayName })}
      </Notice>
    );
  }
  const adoptAction = {
    label: t('outdated.adopt'),
    busy: edit.isPending,
    onPress: () =>
      void edit.run({ taskVersion: task.version }, { onSuccess: () => showToast(t('form.saved')) }),
  };
  return (
    <ChangesCard
      title={t('outdated.title')}
      message={t('outdated.proposer')}
      changes={[
        {
          label: t('agreement:fields.deliverables'),
          previousValue: deliverables,
          value: task.deliverables,
        },
      ]}
      action={allowedActions.includes('edit') ? adoptAction : undefined}
    />
  );
}

/** Tells a declined proposer that the task was posted again. */
export function NextTaskNotice({ proposal }: { proposal: Proposal }): ReactElement | null {
  const { t } = useTranslation('taskAccess');
  const navigation = useNavigation();
  const nextTask = getResendTarget(proposal);
  if (!nextTask) return null;
  const action = {
    label: t('resend.view'),
    onPress: () => navigation.navigate('Task', { taskId: nextTask.id }),
  };
  return (
    <Notice icon="group_add" hue="amber" title={t('resend.title')} action={action}>
      {t('resend.message')}
    </Notice>
  );
}
