import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { buildPage, isAfterTimeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { tasks } from '../../db/schema/index.ts';
import { isTaskListed } from '../../db/visibility.ts';
import { assertProfileVisible } from '../users/assertProfileVisible.ts';
import { addTaskSummaries, type TaskSummary } from './taskSummary.ts';

/** Lists the open tasks on a user's profile, newest first. */
export async function listUserTasks(
  context: Context,
  viewerId: string,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<TaskSummary>> {
  await assertProfileVisible(context, viewerId, userId);
  const rows = await context.db
    .select({ id: tasks.id, createdAt: tasks.createdAt })
    .from(tasks)
    .where(
      and(
        eq(tasks.ownerId, userId),
        eq(tasks.status, 'open'),
        isTaskListed(viewerId),
        isAfterTimeCursor(cursor, tasks.createdAt, tasks.id),
      ),
    )
    .orderBy(desc(tasks.createdAt), desc(tasks.id))
    .limit(limit + 1);
  const page = buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    ({ id }) => ({ id }),
  );
  return { ...page, items: await addTaskSummaries(context, viewerId, page.items) };
}
