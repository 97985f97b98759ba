import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { tasks } from '../../db/schema/index.ts';
import { isTaskVisible, type UserIdExpression } from '../../db/visibility.ts';
import { publishTaskChanges } from './publishTaskChanges.ts';

/**
 * Selects `value` for the successor of the row of `tasks`, or null if the viewer may not see one.
 * Inside `value`, `tasks` is the successor.
 */
export function selectFromNextTask<Value>(
  viewerId: UserIdExpression,
  value: SQL<Value>,
): SQL<Value | null> {
  const query = sql`
    select ${value} from (select ${tasks.nextTaskId} as id) successor
    join ${tasks} on ${tasks.id} = successor.id
    where ${isTaskVisible(viewerId)}`;
  return sql<Value | null>`case when ${tasks.nextTaskId} is not null then (${query}) end`;
}

/** The caller holds the lock of `taskId`. */
export async function setNextTask(
  context: Context,
  taskId: string,
  nextTaskId: string,
): Promise<void> {
  await context.db.update(tasks).set({ nextTaskId }).where(eq(tasks.id, taskId));
  await publishTaskChanges(context, [taskId]);
}
