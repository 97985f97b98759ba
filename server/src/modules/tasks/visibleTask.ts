import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor, lockTask } from '../../db/locks.ts';
import { tasks, type TaskRow } from '../../db/schema/index.ts';
import { isTaskVisible } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import type { ViewedTask } from './taskPolicy.ts';
import { selectViewerProposal } from './viewerProposal.ts';

/** Reads a task without locking it. Throws a 404 if the viewer may not see it. */
export async function getVisibleTask(
  context: Context,
  viewerId: string,
  taskId: string,
): Promise<ViewedTask<TaskRow>> {
  const [row] = await context.db
    .select({ task: tasks, viewerProposal: selectViewerProposal(viewerId) })
    .from(tasks)
    .where(and(eq(tasks.id, taskId), isTaskVisible(viewerId)));
  if (!row) {
    throw createNotFoundError('task', taskId);
  }
  return { ...row.task, viewerId, viewerProposal: row.viewerProposal };
}

/**
 * Locks the viewer, the task's owner and `otherUserIds`, then the task. Call it first in a
 * transaction, in place of `lockActor`. Throws a 404 if the viewer may not see the task.
 */
export async function lockVisibleTask(
  context: Context,
  viewerId: string,
  taskId: string,
  otherUserIds: string[] = [],
): Promise<ViewedTask<TaskRow>> {
  const { ownerId } = await getVisibleTask(context, viewerId, taskId);
  await lockActor(context, viewerId, [ownerId, ...otherUserIds]);
  await lockTask(context, taskId);
  // A block, a suspension or a proposal may have committed while the locks were awaited.
  return getVisibleTask(context, viewerId, taskId);
}
