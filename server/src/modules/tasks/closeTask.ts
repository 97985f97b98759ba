import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { tasks, type TaskRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { assertAllowed } from '../../policy.ts';
import { publishEvents } from '../../realtime/events.ts';
import { declinePendingProposals } from './declinePendingProposals.ts';
import { taskPolicy } from './taskPolicy.ts';
import { lockVisibleTask } from './visibleTask.ts';

/** Closes a locked open task and declines its pending proposals, with notice. */
export async function closeLockedTask(context: Context, task: TaskRow): Promise<void> {
  await context.db.update(tasks).set({ status: 'closed' }).where(eq(tasks.id, task.id));
  await declinePendingProposals(context, task, 'task_closed');
  await publishEvents(context, [
    { type: 'resource.changed', resource: 'task', id: task.id, userIds: [task.ownerId] },
  ]);
}

/** Repeating the request has no effect. */
export function closeTask(context: Context, viewerId: string, taskId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    const task = await lockVisibleTask(context, viewerId, taskId);
    if (task.status === 'closed' && task.ownerId === viewerId) {
      return;
    }
    assertAllowed(taskPolicy, task, 'close');
    await closeLockedTask(context, task);
  });
}
