import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import { lockActor, lockTask } from '../../db/locks.ts';
import { collaborations, tasks, type TaskRow } from '../../db/schema/index.ts';
import { isTaskVisible, type UserIdExpression } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import type { ViewedTask } from './taskPolicy.ts';
import { selectViewerProposal } from './viewerProposal.ts';

/** Selects `ViewedTask.hasCollaboration` for the row of `tasks`. */
export function selectHasCollaboration(viewerId: UserIdExpression): SQL<boolean> {
  const collaboration = sql`select from ${collaborations} where ${collaborations.taskId} = ${tasks.id}`;
  return sql<boolean>`(${tasks.ownerId} = ${viewerId} and exists (${collaboration}))`;
}

const getVisibleTaskQuery = cachePreparedQuery((db) => {
  const viewerId = sql.placeholder('viewerId');
  return db
    .select({
      task: tasks,
      viewerProposal: selectViewerProposal(viewerId),
      hasCollaboration: selectHasCollaboration(viewerId),
    })
    .from(tasks)
    .where(and(eq(tasks.id, sql.placeholder('taskId')), isTaskVisible(viewerId)))
    .prepare('get_visible_task');
});

/** Reads a task without locking it. Throws a 404 if the viewer may not see it. */
export async function getVisibleTask(
  context: Context,
  viewerId: string,
  taskId: string,
): Promise<ViewedTask<TaskRow>> {
  const [row] = await getVisibleTaskQuery(context.db).execute({ viewerId, taskId });
  if (!row) {
    throw createNotFoundError('task', taskId);
  }
  const { task, ...viewerState } = row;
  return { ...task, ...viewerState, viewerId };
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
