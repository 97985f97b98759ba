import type { Context } from '../../context.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { invitations, type TaskRow } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { addImpliedGrants } from './detailGrants.ts';

/**
 * Invites `userIds`, who are distinct, listed and not yet invited, and returns the invitations' ids.
 * The caller holds the locks of those users and of the task.
 */
export async function addInvitees(
  context: Context,
  { id: taskId, ownerId }: Pick<TaskRow, 'id' | 'ownerId'>,
  userIds: string[],
): Promise<{ id: string }[]> {
  if (userIds.length === 0) {
    return [];
  }
  await consumeRateLimit(context, 'invitations', ownerId, userIds.length);
  const createdAt = context.clock.now();
  const rows = await context.db
    .insert(invitations)
    .values(userIds.map((userId) => ({ taskId, userId, createdAt })))
    .returning({ id: invitations.id });
  await addImpliedGrants(context, taskId, userIds);
  await notifyUsers(context, userIds, {
    type: 'invitation',
    refId: taskId,
    actorId: ownerId,
    taskId,
  });
  await publishChanges(context, [{ resource: 'task', id: taskId, userIds: [ownerId, ...userIds] }]);
  return rows;
}
