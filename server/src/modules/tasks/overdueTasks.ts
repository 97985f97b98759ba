import { and, eq, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockTask, lockUsers } from '../../db/locks.ts';
import { tasks, type TaskRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { processEach } from '../../jobs/job.ts';
import { publishChanges } from '../../realtime/events.ts';
import { addMilliseconds, DAY_MS, getEarliestCurrentDate } from '../../utils/time.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { changeTaskStatus } from './changeTaskStatus.ts';

const GRACE_PERIOD_MS = 14 * DAY_MS;

/** The task is open and its due date has passed in every time zone. */
export function isTaskOverdue(now: Date): SQL<boolean> {
  return sql<boolean>`${and(eq(tasks.status, 'open'), lt(tasks.dueDate, getEarliestCurrentDate(now)))}`;
}

/** Calls `processTask` in a transaction of its own for each task that meets `condition` once locked. */
async function processMatchingTasks(
  context: Context,
  condition: SQL | undefined,
  processTask: (context: Context, task: TaskRow) => Promise<void>,
): Promise<void> {
  const candidates = await context.db
    .select({ id: tasks.id, ownerId: tasks.ownerId })
    .from(tasks)
    .where(condition);
  await processEach(candidates, ({ id, ownerId }) =>
    runTransaction(context, async (context) => {
      await lockUsers(context, [ownerId]);
      const task = await lockTask(context, id);
      if ((await context.db.$count(tasks, and(eq(tasks.id, id), condition))) === 1) {
        await processTask(context, task);
      }
    }),
  );
}

export function remindOverdueTaskOwners(context: Context): Promise<void> {
  const now = context.clock.now();
  const needsReminder = and(isTaskOverdue(now), isNull(tasks.overdueRemindedAt));
  return processMatchingTasks(context, needsReminder, async (context, { id, ownerId }) => {
    await context.db.update(tasks).set({ overdueRemindedAt: now }).where(eq(tasks.id, id));
    await notifyUsers(context, [ownerId], { type: 'task_overdue', refId: id, taskId: id });
    await publishChanges(context, [{ resource: 'task', id, userIds: [ownerId] }]);
  });
}

/** Moving the due date clears `overdueRemindedAt`, which exempts the task. */
export function closeExpiredTasks(context: Context): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -GRACE_PERIOD_MS);
  const isExpired = and(eq(tasks.status, 'open'), lte(tasks.overdueRemindedAt, cutoff));
  return processMatchingTasks(context, isExpired, (context, task) =>
    changeTaskStatus(context, [task.id], 'expire'),
  );
}
