import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor, lockTask } from '../../db/locks.ts';
import { savedTasks, tasks } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { assertAllowed } from '../../policy.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { deleteUnusedCustomTags } from '../tags/deleteUnusedCustomTags.ts';
import { changeTaskStatus } from './changeTaskStatus.ts';
import { eraseTasks } from './eraseTasks.ts';
import { publishTaskChanges } from './publishTaskChanges.ts';
import { taskPolicy } from './taskPolicy.ts';
import { getVisibleTask } from './visibleTask.ts';

/** Proposals, conversations and report snapshots stay. Repeating the request has no effect. */
export function deleteTask(context: Context, viewerId: string, taskId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    const isDeletedByViewer = and(
      eq(tasks.id, taskId),
      eq(tasks.ownerId, viewerId),
      isNotNull(tasks.deletedAt),
    );
    if ((await context.db.$count(tasks, isDeletedByViewer)) > 0) {
      return;
    }
    // Accepting takes the owner's lock too, so no collaboration can start after this check.
    assertAllowed(taskPolicy, await getVisibleTask(context, viewerId, taskId), 'delete');
    const task = await lockTask(context, taskId);
    if (task.status === 'open') {
      await changeTaskStatus(context, [taskId], 'delete');
    } else {
      await publishTaskChanges(context, [taskId]);
    }
    await resolveNotifications(context, {
      types: ['details_shared', 'task_closed', 'task_expired'],
      refIds: [taskId],
    });
    await context.db.delete(savedTasks).where(eq(savedTasks.taskId, taskId));
    await eraseTasks(context, [taskId]);
    await deleteUnusedCustomTags(context, task.tagIds);
  });
}
