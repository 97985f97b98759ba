import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockTask, lockUsers } from '../../db/locks.ts';
import {
  invitations,
  matchAlerts,
  proposals,
  tasks,
  users,
  type TaskRow,
} from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isTaskListed, isUnblocked } from '../../db/visibility.ts';
import { publishChanges } from '../../realtime/events.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { acceptsOffers } from '../notifications/preferences.ts';

const MAX_ALERTS_PER_DAY = 3;

/** The task is open and listed for every member. */
export function isTaskAlertable(): SQL | undefined {
  return and(
    sql`${tasks.status} = 'open' and ${tasks.visibility} <> 'invited'`,
    isTaskListed(tasks.ownerId),
  );
}

/** Acceptance can publish a copy, whose original's proposers have been told by that acceptance. */
function isUnawareOfTask(taskId: string): SQL {
  return sql`
    not exists (select from ${matchAlerts} where ${matchAlerts.taskId} = ${taskId} and ${matchAlerts.userId} = ${users.id})
    and not exists (select from ${invitations} where ${invitations.taskId} = ${taskId} and ${invitations.userId} = ${users.id})
    and ${users.id} not in (
      select ${proposals.proposerId} from ${proposals} join ${tasks} on ${tasks.id} = ${proposals.taskId}
      where ${tasks.id} = ${taskId} or (${tasks.nextTaskId} = ${taskId} and ${tasks.status} = 'in_progress'))`;
}

function isUnderDailyLimit(now: Date): SQL {
  return sql`${MAX_ALERTS_PER_DAY} > (
    select count(*) from ${matchAlerts}
    where ${matchAlerts.userId} = ${users.id} and ${matchAlerts.createdAt} > ${addMilliseconds(now, -DAY_MS)})`;
}

/** The query's `users` row may be alerted about `task` at `now`, whatever its tags. */
export function canReceiveAlert(task: TaskRow, now: Date): SQL | undefined {
  return and(
    users.isListed,
    ne(users.id, task.ownerId),
    isUnblocked(task.ownerId, users.id),
    acceptsOffers(users.id, sql`${sql.param(task.openTo)}::task_offer[]`),
    isUnawareOfTask(task.id),
    isUnderDailyLimit(now),
  );
}

/**
 * Alerts those of `userIds` who may be alerted about the task, and returns their ids. It locks them,
 * the owner and then the task, so a caller that holds any lock must hold those users' already.
 */
export function alertResearchers(
  context: Context,
  { id: taskId, ownerId }: Pick<TaskRow, 'id' | 'ownerId'>,
  userIds: string[],
): Promise<string[]> {
  return runTransaction(context, async (context) => {
    const { db } = context;
    await lockUsers(context, [ownerId, ...userIds]);
    const task = await lockTask(context, taskId);
    if ((await db.$count(tasks, and(eq(tasks.id, taskId), isTaskAlertable()))) === 0) {
      return [];
    }
    const createdAt = context.clock.now();
    const recipients = await db
      .select({ id: users.id })
      .from(users)
      .where(and(sql`${users.id} = any(${sql.param(userIds)})`, canReceiveAlert(task, createdAt)));
    const recipientIds = recipients.map((recipient) => recipient.id);
    if (recipientIds.length === 0) {
      return [];
    }
    await db
      .insert(matchAlerts)
      .values(recipientIds.map((userId) => ({ taskId, userId, createdAt })));
    await notifyUsers(context, recipientIds, {
      type: 'task_match',
      refId: taskId,
      actorId: ownerId,
      taskId,
    });
    await publishChanges(context, [
      { resource: 'task', id: taskId, userIds: [ownerId, ...recipientIds] },
    ]);
    return recipientIds;
  });
}
