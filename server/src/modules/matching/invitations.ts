import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { buildPage, isAfterTimeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { invitations, proposals, tasks, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isTaskListed, isUserListed } from '../../db/visibility.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../errors.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { assertTaskAction, lockVisibleTask } from '../tasks/taskActions.ts';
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

async function assertInviteeListed(
  context: Context,
  ownerId: string,
  userId: string,
): Promise<void> {
  if (userId === ownerId) {
    throw createFieldError('userId', 'You can’t invite yourself');
  }
  const isListed = and(eq(users.id, userId), isUserListed(ownerId, users.id));
  if ((await context.db.$count(users, isListed)) === 0) {
    throw createNotFoundError('researcher', userId);
  }
}

/** Returns the invitation's id. Inviting the same user again returns it and notifies nobody. */
export function inviteResearcher(
  context: Context,
  ownerId: string,
  taskId: string,
  userId: string,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const task = await lockVisibleTask(context, ownerId, taskId, [userId]);
    assertTaskAction(task, ownerId, 'invite');
    await assertInviteeListed(context, ownerId, userId);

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

    await consumeRateLimit(context, 'invitations', ownerId);
    const invitation = getFirstRow(
      await context.db
        .insert(invitations)
        .values({ taskId, userId, createdAt: context.clock.now() })
        .returning({ id: invitations.id }),
    );
    await notifyUsers(context, [userId], {
      type: 'invitation',
      refId: taskId,
      actorId: ownerId,
      taskId,
    });
    return invitation.id;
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

/** Lists the owner's open tasks, newest first, each with the invitation state of `userId`. */
export async function listInvitableTasks(
  context: Context,
  ownerId: string,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<InvitableTask>> {
  await assertInviteeListed(context, ownerId, userId);
  const rows = await context.db
    .select({
      id: tasks.id,
      title: tasks.title,
      dueDate: tasks.dueDate,
      createdAt: tasks.createdAt,
      invitationState: selectInvitationState(tasks.id, userId),
    })
    .from(tasks)
    .where(
      and(
        eq(tasks.ownerId, ownerId),
        eq(tasks.status, 'open'),
        isTaskListed(ownerId),
        isAfterTimeCursor(cursor, tasks.createdAt, tasks.id),
      ),
    )
    .orderBy(desc(tasks.createdAt), desc(tasks.id))
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    ({ id, title, dueDate, invitationState }) => ({ id, title, dueDate, invitationState }),
  );
}
