import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { buildPage, decodeCursor, type Page, type PageRequest } from '../../../db/pagination.ts';
import { matchAlerts, tasks, users, type TaskRow } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { isUnblocked } from '../../../db/visibility.ts';
import { createNotFoundError } from '../../../errors.ts';
import { publishChanges } from '../../../realtime/events.ts';
import {
  alertResearchers,
  canReceiveAlert,
  isTaskAlertable,
} from '../../matching/alertResearchers.ts';
import { rankedResearcherSchema, rankResearchers } from '../../matching/rankResearchers.ts';
import { selectTagLabels } from '../../tags/tagLabels.ts';
import { hasMatchedTag } from '../../users/matchedTags.ts';
import { buildUserSummary, userSummaryColumns } from '../../users/userSummary.ts';
import { findModeratorIds } from '../findModeratorIds.ts';
import type { AlertCandidate } from './schemas.ts';

async function getAlertableTask({ db }: Context, viewerId: string, id: string): Promise<TaskRow> {
  const [task] = await db
    .select()
    .from(tasks)
    .where(and(eq(tasks.id, id), isTaskAlertable(), isUnblocked(viewerId, tasks.ownerId)));
  if (!task) {
    throw createNotFoundError('task', id);
  }
  return task;
}

/** Lists the researchers who are suggested to the task's owner, in the same order. */
export async function listAlertCandidates(
  context: Context,
  viewerId: string,
  taskId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<AlertCandidate>> {
  const task = await getAlertableTask(context, viewerId, taskId);
  const after = cursor === undefined ? undefined : decodeCursor(cursor, rankedResearcherSchema);
  const page = buildPage(
    await rankResearchers(context, { task, after, rowCount: limit + 1 }),
    limit,
    (researcher) => researcher,
    (researcher) => researcher.id,
  );
  const isAlerted = sql`exists (
    select from ${matchAlerts} where ${matchAlerts.taskId} = ${taskId} and ${matchAlerts.userId} = ${users.id})`;
  const rows = await context.db
    .select({
      ...userSummaryColumns,
      sharedTags: selectTagLabels(sql`${users.tagIds} & ${sql.param(task.tagIds)}::int[]`),
      alertState: sql<AlertCandidate['alertState']>`case
        when ${isAlerted} then 'alerted'
        when ${canReceiveAlert(task, context.clock.now())} then 'alertable'
        else 'unavailable' end`,
    })
    .from(users)
    .where(and(inArray(users.id, page.items), isUnblocked(viewerId, users.id)))
    .orderBy(sql`array_position(${sql.param(page.items)}::uuid[], ${users.id})`);
  const items = rows.map((row) => ({
    ...buildUserSummary(row),
    sharedTags: row.sharedTags,
    alertState: row.alertState,
  }));
  return { ...page, items };
}

/** Alerts those of `userIds` who share a tag with the task and may be alerted. Returns their number. */
export function sendStaffAlerts(
  context: Context,
  viewerId: string,
  taskId: string,
  userIds: string[],
): Promise<number> {
  return runTransaction(context, async (context) => {
    const task = await getAlertableTask(context, viewerId, taskId);
    const matches = await context.db
      .select({ id: users.id })
      .from(users)
      .where(and(inArray(users.id, userIds), hasMatchedTag(task.tagIds)));
    const alertedIds = await alertResearchers(
      context,
      task,
      matches.map((match) => match.id),
    );
    await publishChanges(context, [
      { resource: 'moderation', id: taskId, userIds: await findModeratorIds(context) },
    ]);
    return alertedIds.length;
  });
}
