import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { proposals, tasks, users, type UserRow } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';
import { updateProposalCounts } from '../tasks/proposalCount.ts';
import { updateUser } from '../users/updateUser.ts';

type ListingChanges = Partial<
  Pick<UserRow, 'hiddenAt' | 'hiddenReason' | 'suspendedAt' | 'suspensionReason'>
>;

/** Lists or unlists a locked user, and corrects the tag and proposal counts that include them. */
export async function updateListing(
  context: Context,
  userId: string,
  changes: ListingChanges,
): Promise<void> {
  const user = getFirstRow(await context.db.select().from(users).where(eq(users.id, userId)));
  const proposedTasks = await context.db
    .select({ id: tasks.id, ownerId: tasks.ownerId })
    .from(tasks)
    .innerJoin(proposals, eq(proposals.taskId, tasks.id))
    .where(and(eq(proposals.proposerId, userId), eq(proposals.status, 'pending')))
    .orderBy(tasks.id)
    .for('no key update', { of: tasks });
  await updateUser(context, user, changes);
  await updateProposalCounts(
    context,
    proposedTasks.map((task) => task.id),
  );
  await publishChanges(
    context,
    proposedTasks.map(({ id, ownerId }) => ({ resource: 'task', id, userIds: [ownerId] })),
  );
}
