import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import { buildPage, isAfterTimeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { savedTasks, tasks } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isTaskListed } from '../../db/visibility.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { taskPolicy } from './taskPolicy.ts';
import { addTaskSummaries, type TaskSummary } from './taskSummary.ts';
import { getVisibleTask } from './visibleTask.ts';

export function saveTask(context: Context, viewerId: string, taskId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    assertAllowed(taskPolicy, await getVisibleTask(context, viewerId, taskId), 'save');
    await context.db
      .insert(savedTasks)
      .values({ userId: viewerId, taskId, createdAt: context.clock.now() })
      .onConflictDoNothing();
    await publishChanges(context, [{ resource: 'task', id: taskId, userIds: [viewerId] }]);
  });
}

export function unsaveTask(context: Context, viewerId: string, taskId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    await context.db
      .delete(savedTasks)
      .where(and(eq(savedTasks.userId, viewerId), eq(savedTasks.taskId, taskId)));
    await publishChanges(context, [{ resource: 'task', id: taskId, userIds: [viewerId] }]);
  });
}

/** Most recently saved first. A task stays in the list after it closes. */
export async function listSavedTasks(
  context: Context,
  viewerId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<TaskSummary>> {
  const rows = await context.db
    .select({ id: savedTasks.taskId, savedAt: savedTasks.createdAt })
    .from(savedTasks)
    .innerJoin(tasks, eq(tasks.id, savedTasks.taskId))
    .where(
      and(
        eq(savedTasks.userId, viewerId),
        isTaskListed(viewerId),
        isAfterTimeCursor(cursor, savedTasks.createdAt, savedTasks.taskId),
      ),
    )
    .orderBy(desc(savedTasks.createdAt), desc(savedTasks.taskId))
    .limit(limit + 1);
  const page = buildPage(
    rows,
    limit,
    (row) => [row.savedAt, row.id],
    ({ id }) => ({ id }),
  );
  return { ...page, items: await addTaskSummaries(context, viewerId, page.items) };
}
