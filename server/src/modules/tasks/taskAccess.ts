import { z } from '@hono/zod-openapi';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { detailGrants, invitations, proposals, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isUserListed } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { buildUserSummary, userSummaryColumns, userSummaryShape } from '../users/userSummary.ts';
import { taskPolicy } from './taskPolicy.ts';
import { getVisibleTask, lockVisibleTask } from './visibleTask.ts';

export const taskAccessSchema = z
  .object({ ...userSummaryShape, isInvited: z.boolean(), hasDetailGrant: z.boolean() })
  .openapi('TaskAccess');

type TaskAccess = z.infer<typeof taskAccessSchema>;

function selectInviteeIds(taskId: string): SQL {
  return sql`select ${invitations.userId} from ${invitations} where ${invitations.taskId} = ${taskId}`;
}

/** Lists the invitees of the viewer's task and those who have a grant on it, in the order of ids. */
export async function listTaskAccess(
  context: Context,
  viewerId: string,
  taskId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<TaskAccess>> {
  assertAllowed(taskPolicy, await getVisibleTask(context, viewerId, taskId), 'grant');
  const inviteeIds = selectInviteeIds(taskId);
  const granteeIds = sql`select ${detailGrants.userId} from ${detailGrants} where ${detailGrants.taskId} = ${taskId}`;
  const rows = await context.db
    .select({
      user: userSummaryColumns,
      isInvited: sql<boolean>`${users.id} in (${inviteeIds})`,
      hasDetailGrant: sql<boolean>`${users.id} in (${granteeIds})`,
    })
    .from(users)
    .where(
      and(
        sql`${users.id} in (${inviteeIds} union ${granteeIds})`,
        isUserListed(viewerId, users.id),
        cursor === undefined ? undefined : gt(users.id, decodeCursor(cursor, z.guid())),
      ),
    )
    .orderBy(users.id)
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => row.user.id,
    ({ user, ...access }) => ({ ...buildUserSummary(user), ...access }),
  );
}

async function assertGrantable(
  context: Context,
  viewerId: string,
  taskId: string,
  userId: string,
): Promise<void> {
  const isInviteeOrProposer = sql`${users.id} in (${selectInviteeIds(taskId)}
    union select ${proposals.proposerId} from ${proposals} where ${proposals.taskId} = ${taskId})`;
  const isGrantable = and(
    eq(users.id, userId),
    isInviteeOrProposer,
    isUserListed(viewerId, users.id),
  );
  if ((await context.db.$count(users, isGrantable)) === 0) {
    throw createNotFoundError('researcher', userId);
  }
}

/** `userId` must be an invitee or a proposer. Repeating the request notifies nobody. */
export function grantDetails(
  context: Context,
  viewerId: string,
  taskId: string,
  userId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    assertAllowed(taskPolicy, await lockVisibleTask(context, viewerId, taskId, [userId]), 'grant');
    await assertGrantable(context, viewerId, taskId, userId);
    const { rowCount } = await context.db
      .insert(detailGrants)
      .values({ taskId, userId, createdAt: context.clock.now() })
      .onConflictDoNothing();
    if (rowCount === 0) {
      return;
    }
    await notifyUsers(context, [userId], {
      type: 'details_shared',
      refId: taskId,
      actorId: viewerId,
      taskId,
    });
    await publishChanges(context, [{ resource: 'task', id: taskId, userIds: [viewerId, userId] }]);
  });
}

export function revokeDetails(
  context: Context,
  viewerId: string,
  taskId: string,
  userId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    assertAllowed(taskPolicy, await lockVisibleTask(context, viewerId, taskId, [userId]), 'grant');
    const { rowCount } = await context.db
      .delete(detailGrants)
      .where(and(eq(detailGrants.taskId, taskId), eq(detailGrants.userId, userId)));
    if (rowCount === 0) {
      return;
    }
    await resolveNotifications(context, {
      types: ['details_shared'],
      refIds: [taskId],
      userIds: [userId],
      isRetracted: true,
    });
    await publishChanges(context, [{ resource: 'task', id: taskId, userIds: [viewerId, userId] }]);
  });
}
