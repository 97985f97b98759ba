import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { proposals, tasks, users, type CollaborationRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isTaskListed } from '../../db/visibility.ts';
import { assertAllowed } from '../../policy.ts';
import { publishEvents } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { collaborationPolicy } from './collaborationPolicy.ts';
import { lockCollaborationAsMember, updateLockedCollaboration } from './lockCollaboration.ts';
import { getMemberIds, getPartnerId, publishCollaborationChange } from './members.ts';
import { retractConfirmationRequest } from './retractConfirmationRequest.ts';

interface Cancellation {
  cancelledById: string;
  reason?: string | null;
}

/** Finds the automatically declined proposers who can see the task and may propose again. */
async function findDeclinedProposerIds(
  context: Context,
  { taskId, collaboratorId }: CollaborationRow,
): Promise<string[]> {
  const rows = await context.db
    .select({ proposerId: proposals.proposerId })
    .from(proposals)
    .innerJoin(tasks, eq(tasks.id, proposals.taskId))
    .where(
      and(
        eq(proposals.taskId, taskId),
        eq(proposals.status, 'declined'),
        ne(proposals.proposerId, collaboratorId),
        isTaskListed(proposals.proposerId),
      ),
    )
    .groupBy(proposals.proposerId)
    .having(sql`bool_and(${proposals.declineCause} <> 'owner')`);
  return rows.map((row) => row.proposerId);
}

async function reopenLockedTask(context: Context, collaboration: CollaborationRow): Promise<void> {
  const { taskId, ownerId } = collaboration;
  await context.db
    .update(tasks)
    .set({ status: 'open', overdueRemindedAt: null })
    .where(eq(tasks.id, taskId));
  await notifyUsers(context, await findDeclinedProposerIds(context, collaboration), {
    type: 'task_reopened',
    refId: taskId,
    taskId,
    actorId: ownerId,
  });
}

/**
 * Cancels an active collaboration. The caller holds the locks of the task and the collaboration.
 * The task reopens unless its owner has `deletedAt`, so account deletion must set that first.
 */
export async function cancelLockedCollaboration(
  context: Context,
  collaboration: CollaborationRow,
  { cancelledById, reason }: Cancellation,
): Promise<void> {
  const { id, taskId, ownerId } = collaboration;
  await updateLockedCollaboration(context, id, {
    status: 'cancelled',
    cancelledAt: context.clock.now(),
    cancelledById,
    cancellationReason: reason || null,
  });

  const owner = getFirstRow(
    await context.db
      .select({ deletedAt: users.deletedAt })
      .from(users)
      .where(eq(users.id, ownerId)),
  );
  if (owner.deletedAt) {
    await context.db.update(tasks).set({ status: 'closed' }).where(eq(tasks.id, taskId));
  } else {
    await reopenLockedTask(context, collaboration);
  }

  await retractConfirmationRequest(context, collaboration);
  // No actorId: a partner who is blocked must still learn that the work has stopped.
  await notifyUsers(context, [getPartnerId(collaboration, cancelledById)], {
    type: 'collaboration_cancelled',
    refId: id,
    taskId,
  });
  await publishCollaborationChange(context, collaboration);
  await publishEvents(context, [
    {
      type: 'resource.changed',
      resource: 'task',
      id: taskId,
      userIds: getMemberIds(collaboration),
    },
  ]);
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
    });
  });
}
