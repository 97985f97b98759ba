import type { Context } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { assertAllowed } from '../../policy.ts';
import { changeTaskStatus } from './changeTaskStatus.ts';
import { taskPolicy } from './taskPolicy.ts';
import { lockVisibleTask } from './visibleTask.ts';

/** Repeating the request has no effect. */
export function closeTask(context: Context, viewerId: string, taskId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    const task = await lockVisibleTask(context, viewerId, taskId);
    if (task.status === 'closed' && task.ownerId === viewerId) {
      return;
    }
    assertAllowed(taskPolicy, task, 'close');
    await changeTaskStatus(context, [taskId], 'close');
  });
}
