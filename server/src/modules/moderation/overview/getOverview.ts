import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../../context.ts';
import {
  buildPage,
  cursorInstantSchema,
  decodeCursor,
  type Page,
  type PageRequest,
} from '../../../db/pagination.ts';
import { blocks, tags, tasks, users } from '../../../db/schema/index.ts';
import { isTaskListed, isUnblocked } from '../../../db/visibility.ts';
import { isTaskAlertable } from '../../matching/alertResearchers.ts';
import type { Overview, WaitingTask } from './schemas.ts';
import { getTaskStatistics, listSignUpWeeks } from './statistics.ts';

const MAX_MATCH_COUNT = 100;

const cursorSchema = z.tuple([cursorInstantSchema, z.guid()]);

const isWaiting = sql`${tasks.status} = 'open' and ${tasks.proposalCount} = 0`;

/**
 * The listed users who share a tag with the row of `tasks`, up to `MAX_MATCH_COUNT`. An index scan
 * reads all users of a tag before the limit applies, so a common tag's stored count decides first.
 */
function selectMatchCount(): SQL<number> {
  const largestUserCount = sql`(
    select max(${tags.userCount}) from ${tags} where ${tags.id} = any(${tasks.tagIds}))`;
  const blockCount = sql`(
    select count(*) from ${blocks} where ${tasks.ownerId} in (${blocks.blockerId}, ${blocks.blockedId}))`;
  const matchingUsers = sql`
    select from ${users}
    where ${users.isListed} and ${users.tagIds} && ${tasks.tagIds} and ${users.id} <> ${tasks.ownerId}
      and ${isUnblocked(tasks.ownerId, users.id)}
    limit ${MAX_MATCH_COUNT}`;
  // The owner can be one of the tag's users, hence `>`.
  return sql<number>`case when ${largestUserCount} - ${blockCount} > ${MAX_MATCH_COUNT} then ${MAX_MATCH_COUNT}
    else (select count(*)::int from (${matchingUsers}) matches) end`;
}

/** Lists the open tasks without a pending proposal, oldest first. */
async function listWaitingTasks(
  { db }: Context,
  viewerId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<WaitingTask>> {
  const after = cursor === undefined ? undefined : decodeCursor(cursor, cursorSchema);
  const rows = await db
    .select({
      id: tasks.id,
      title: tasks.title,
      createdAt: tasks.createdAt,
      matchCount: selectMatchCount(),
    })
    .from(tasks)
    .where(
      and(
        isWaiting,
        isTaskAlertable(),
        isUnblocked(viewerId, tasks.ownerId),
        after &&
          sql`(${tasks.createdAt}, ${tasks.id}) > (${after[0]}::timestamptz, ${after[1]}::uuid)`,
      ),
    )
    .orderBy(tasks.createdAt, tasks.id)
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  );
}

export async function getOverview(
  context: Context,
  viewerId: string,
  request: PageRequest,
): Promise<Overview> {
  return {
    ...(await listWaitingTasks(context, viewerId, request)),
    tasks: await getTaskStatistics(context),
    signUps: await listSignUpWeeks(context),
    invitedOnlyWaitingCount: await context.db.$count(
      tasks,
      and(isWaiting, eq(tasks.visibility, 'invited'), isTaskListed(tasks.ownerId)),
    ),
  };
}
