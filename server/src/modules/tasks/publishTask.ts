import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockActor } from '../../db/locks.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { tasks } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { publishChanges } from '../../realtime/events.ts';
import type { CreateTaskRequest } from './schemas.ts';
import { assertValidTimeline, resolveTaskColumns } from './taskInput.ts';

/** Creates an open task and returns its id. */
export function publishTask(
  context: Context,
  viewerId: string,
  request: CreateTaskRequest,
): Promise<string> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    const now = context.clock.now();
    assertValidTimeline(now, request);
    await consumeRateLimit(context, 'tasks', viewerId);
    const columns = await resolveTaskColumns(context, request);
    const rows = await context.db
      .insert(tasks)
      .values({ ...columns, ownerId: viewerId, createdAt: now })
      .returning({ id: tasks.id });
    const { id } = getFirstRow(rows);
    await publishChanges(context, [{ resource: 'task', id, userIds: [viewerId] }]);
    return id;
  });
}
