import type { Context } from '../../context.ts';
import type { CollaborationRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { assertAllowed } from '../../policy.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { changeTaskStatus } from '../tasks/changeTaskStatus.ts';
import { updateProposalCounts } from '../tasks/proposalCount.ts';
import { endPendingAmendment } from './amendments/endAmendment.ts';
import { collaborationPolicy } from './collaborationPolicy.ts';
import { lockCollaborationAsMember, updateLockedCollaboration } from './lockCollaboration.ts';
import { getPartnerId, publishCollaborationChange } from './members.ts';

interface Cancellation {
  cancelledById: string;
  reason?: string;
  taskTransition: 'reopen' | 'terminate';
}

async function stopLockedCollaboration(
  context: Context,
  { id, taskId, collaboratorId }: CollaborationRow,
  taskTransition: Cancellation['taskTransition'],
): Promise<void> {
  await updateLockedCollaboration(context, id, {
    status: 'cancelled',
    cancelledAt: context.clock.now(),
  });
  await endPendingAmendment(context, id, 'lapsed');
  await updateProposalCounts(context, [taskId]);
  await changeTaskStatus(context, [taskId], taskTransition, collaboratorId);
  await resolveNotifications(context, {
    types: ['confirmation_needed', 'partner_suspended', 'proposal_accepted'],
    refIds: [id],
  });
}

/** Cancels an active collaboration. The caller holds the locks of the task and the collaboration. */
export async function cancelLockedCollaboration(
  context: Context,
  collaboration: CollaborationRow,
  { cancelledById, reason, taskTransition }: Cancellation,
): Promise<void> {
  const { id, taskId } = collaboration;
  await updateLockedCollaboration(context, id, {
    cancelledById,
    cancellationReason: reason || null,
  });
  await stopLockedCollaboration(context, collaboration, taskTransition);
  // No actorId: a partner who is blocked must still learn that the work has stopped.
  await notifyUsers(context, [getPartnerId(collaboration, cancelledById)], {
    type: 'collaboration_cancelled',
    refId: id,
    taskId,
  });
  await publishCollaborationChange(context, collaboration);
}

/** Credits the collaborator of a locked collaboration. An active one ends, and its task closes. */
export async function closeAsDelivered(
  context: Context,
  collaboration: CollaborationRow,
): Promise<void> {
  await updateLockedCollaboration(context, collaboration.id, { deliveredAt: context.clock.now() });
  if (collaboration.status === 'active') {
    await stopLockedCollaboration(context, collaboration, 'terminate');
  }
}

/** Cancelling a cancelled collaboration changes nothing. */
export function cancelCollaboration(
  context: Context,
  viewerId: string,
  collaborationId: string,
  reason?: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const state = await lockCollaborationAsMember(context, viewerId, collaborationId);
    if (state.collaboration.status === 'cancelled') {
      return;
    }
    assertAllowed(collaborationPolicy, state, 'cancel');
    await cancelLockedCollaboration(context, state.collaboration, {
      cancelledById: viewerId,
      reason,
      taskTransition: 'reopen',
    });
  });
}
