import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockActor } from '../../db/locks.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { tasks, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isTaskVisible, isUserListed } from '../../db/visibility.ts';
import { createFieldError } from '../../errors.ts';
import { publishChanges } from '../../realtime/events.ts';
import { addInvitees } from './addInvitees.ts';
import { deleteWithheldGrants } from './detailGrants.ts';
import { setNextTask } from './nextTask.ts';
import type { CreateTaskRequest } from './schemas.ts';
import { setTaskFiles } from './taskFiles.ts';
import { assertValidTimeline, resolveTaskColumns, respellTaskTags } from './taskInput.ts';

/** Returns `inviteeIds` without repetitions. Throws if one of them cannot be invited. */
async function resolveInviteeIds(
  context: Context,
  viewerId: string,
  inviteeIds: string[],
): Promise<string[]> {
  const rows = await context.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(inArray(users.id, inviteeIds), ne(users.id, viewerId), isUserListed(viewerId, users.id)),
    );
  if (rows.length < new Set(inviteeIds).size) {
    throw createFieldError('inviteeIds', 'Someone on this list can no longer be invited');
  }
  return rows.map((row) => row.id);
}

/**
 * Locks and returns the task that a copy of `sourceTaskId` succeeds. A source that is open, or was
 * deleted while the copy was a draft, has no successor.
 */
async function lockPreviousTask(
  context: Context,
  viewerId: string,
  sourceTaskId: string,
): Promise<{ id: string } | undefined> {
  const [previousTask] = await context.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(
      and(
        eq(tasks.id, sourceTaskId),
        eq(tasks.ownerId, viewerId),
        ne(tasks.status, 'open'),
        isTaskVisible(viewerId),
      ),
    )
    .for('no key update');
  return previousTask;
}

/** Creates an open task and returns its id. */
export function publishTask(
  context: Context,
  viewerId: string,
  { inviteeIds = [], sourceTaskId, files, ...request }: CreateTaskRequest,
): Promise<string> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId, inviteeIds);
    const previousTask = sourceTaskId
      ? await lockPreviousTask(context, viewerId, sourceTaskId)
      : undefined;
    const now = context.clock.now();
    assertValidTimeline(now, request);
    await consumeRateLimit(context, 'tasks', viewerId);
    const columns = await resolveTaskColumns(context, request);
    const rows = await context.db
      .insert(tasks)
      .values({ ...columns, ownerId: viewerId, createdAt: now })
      .returning({ id: tasks.id });
    const { id } = getFirstRow(rows);
    await setTaskFiles(context, viewerId, id, files);
    await addInvitees(
      context,
      { id, ownerId: viewerId },
      await resolveInviteeIds(context, viewerId, inviteeIds),
    );
    if (sourceTaskId) {
      await deleteWithheldGrants(context, viewerId, sourceTaskId, id);
    }
    if (previousTask) {
      await setNextTask(context, previousTask.id, id);
    }
    await publishChanges(context, [{ resource: 'task', id, userIds: [viewerId] }]);
    await respellTaskTags(context, viewerId, request);
    return id;
  });
}
