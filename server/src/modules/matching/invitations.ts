import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { buildPage, isAfterTimeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { invitations, proposals, tasks, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isTaskListed, isUserListed } from '../../db/visibility.ts';
import { ApiError, createNotFoundError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { profilePolicy } from '../network/profilePolicy.ts';
import { getRelationship } from '../network/relationship.ts';
import { addInvitees } from '../tasks/addInvitees.ts';
import { hasPrivateContent } from '../tasks/detailGrants.ts';
import { taskPolicy } from '../tasks/taskPolicy.ts';
import { lockVisibleTask } from '../tasks/visibleTask.ts';
import type { InvitableTask, Invitation, InvitationState } from './schemas.ts';

export function selectInvitationState(
  taskId: string | SQLWrapper,
  userId: string | SQLWrapper,
): SQL<InvitationState> {
  const hasApplied = sql`exists (
    select from ${proposals}
    where ${proposals.taskId} = ${taskId} and ${proposals.proposerId} = ${userId}
      and (${proposals.status} = 'pending' or ${proposals.declineCause} = 'owner'))`;
  const isInvited = sql`exists (
    select from ${invitations} where ${invitations.taskId} = ${taskId} and ${invitations.userId} = ${userId})`;
  return sql<InvitationState>`case when ${hasApplied} then 'applied' when ${isInvited} then 'invited' else 'invitable' end`;
}

async function assertInvitable(context: Context, viewerId: string, userId: string): Promise<void> {
  assertAllowed(profilePolicy, await getRelationship(context, viewerId, userId), 'invite');
  const isListed = and(eq(users.id, userId), isUserListed(viewerId, users.id));
  if ((await context.db.$count(users, isListed)) === 0) {
    throw createNotFoundError('researcher', userId);
  }
}

/** Returns the invitation's id. Inviting the same user again returns it and notifies nobody. */
export function inviteResearcher(
  context: Context,
  viewerId: string,
  taskId: string,
  userId: string,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const task = await lockVisibleTask(context, viewerId, taskId, [userId]);
    assertAllowed(taskPolicy, task, 'invite');
    await assertInvitable(context, viewerId, userId);

    const { invitationId, state } = getFirstRow(
      await context.db
        .select({ invitationId: invitations.id, state: selectInvitationState(taskId, userId) })
        .from(users)
        .leftJoin(invitations, and(eq(invitations.taskId, taskId), eq(invitations.userId, userId)))
        .where(eq(users.id, userId)),
    );
    if (invitationId !== null) {
      return invitationId;
    }
    if (state === 'applied') {
      throw new ApiError('conflict', 'They have already sent a proposal on this task', {
        detail: `user ${userId} has a pending or declined proposal on task ${taskId}`,
      });
    }

    return getFirstRow(await addInvitees(context, task, [userId])).id;
  });
}

export async function getInvitation(context: Context, invitationId: string): Promise<Invitation> {
  const [row] = await context.db.select().from(invitations).where(eq(invitations.id, invitationId));
  if (!row) {
    throw createNotFoundError('invitation', invitationId);
  }
  const { id, taskId, userId, createdAt } = row;
  return { id, taskId, userId, createdAt: createdAt.toISOString() };
}

/** Lists the viewer's open tasks, newest first, each with the invitation state of `userId`. */
export async function listInvitableTasks(
  context: Context,
  viewerId: string,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<InvitableTask>> {
  await assertInvitable(context, viewerId, userId);
  const rows = await context.db
    .select({
      id: tasks.id,
      title: tasks.title,
      dueDate: tasks.dueDate,
      hasPrivateDetails: hasPrivateContent(),
      createdAt: tasks.createdAt,
      invitationState: selectInvitationState(tasks.id, userId),
    })
    .from(tasks)
    .where(
      and(
        eq(tasks.ownerId, viewerId),
        eq(tasks.status, 'open'),
        isTaskListed(viewerId),
        isAfterTimeCursor(cursor, tasks.createdAt, tasks.id),
      ),
    )
    .orderBy(desc(tasks.createdAt), desc(tasks.id))
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    ({ createdAt: _createdAt, ...task }) => task,
  );
}
