import { and, desc, eq, gt, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import {
  buildPage,
  cursorInstantSchema,
  decodeCursor,
  isAfterTimeCursor,
  type Page,
  type PageRequest,
} from '../../db/pagination.ts';
import { collaborations, tasks } from '../../db/schema/index.ts';
import { isTaskTitlePublic, isTaskVisible } from '../../db/visibility.ts';
import { addMilliseconds } from '../../utils/time.ts';
import { assertProfileVisible } from '../users/assertProfileVisible.ts';
import { getNextAction, REVIEW_WINDOW_MS } from './collaborationPolicy.ts';
import {
  buildCommonProperties,
  findCollaborationRecords,
  type CollaborationRecord,
} from './collaborationRecords.ts';
import { getMemberRole, isCollaborationMember } from './members.ts';
import type { CollaborationSummary, PublicCollaboration } from './schemas.ts';

const cursorSchema = z.tuple([z.int().min(0).max(2), cursorInstantSchema, z.guid()]);

/** When the collaboration entered its current status. */
const statusChangedAt =
  sql`coalesce(${collaborations.completedAt}, ${collaborations.cancelledAt}, ${collaborations.createdAt})`.mapWith(
    collaborations.createdAt,
  );

const creditedAt =
  sql`coalesce(${collaborations.completedAt}, ${collaborations.deliveredAt})`.mapWith(
    collaborations.createdAt,
  );

/** Returns the ids of the collaborations that have a next action for the viewer. */
async function findActionableIds(context: Context, viewerId: string): Promise<string[]> {
  const reviewCutoff = addMilliseconds(context.clock.now(), -REVIEW_WINDOW_MS);
  const records = await findCollaborationRecords(
    context,
    viewerId,
    or(
      eq(collaborations.status, 'active'),
      isNotNull(collaborations.escalationId),
      gt(collaborations.completedAt, reviewCutoff),
    ),
  );
  return records
    .filter((record) => getNextAction(record) !== null)
    .map((record) => record.collaboration.id);
}

function isAfterCursor(cursor: string | undefined, priority: SQL): SQL | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  const [cursorPriority, time, id] = decodeCursor(cursor, cursorSchema);
  return sql`(${priority}, ${statusChangedAt}, ${collaborations.id}) < (${cursorPriority}::int, ${time}::timestamptz, ${id}::uuid)`;
}

function buildSummary(record: CollaborationRecord): CollaborationSummary {
  return {
    ...buildCommonProperties(record),
    milestoneCount: record.milestoneCount,
    doneMilestoneCount: record.doneMilestoneCount,
    receivedRating: record.isPartnerReviewPublic ? (record.partnerReview?.rating ?? null) : null,
  };
}

/** Lists those with a next action first, then the active, then the finished; each newest first. */
export async function listCollaborations(
  context: Context,
  viewerId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<CollaborationSummary>> {
  const actionableIds = await findActionableIds(context, viewerId);
  const priority = sql<number>`case
    when ${inArray(collaborations.id, actionableIds)} then 2
    when ${collaborations.status} = 'active' then 1
    else 0 end`;
  const positions = await context.db
    .select({ priority, statusChangedAt, id: collaborations.id })
    .from(collaborations)
    .where(and(isCollaborationMember(viewerId), isAfterCursor(cursor, priority)))
    .orderBy(desc(priority), desc(statusChangedAt), desc(collaborations.id))
    .limit(limit + 1);
  const { items: ids, nextCursor } = buildPage(
    positions,
    limit,
    (row) => [row.priority, row.statusChangedAt, row.id],
    (row) => row.id,
  );
  const records = await findCollaborationRecords(
    context,
    viewerId,
    inArray(collaborations.id, ids),
  );
  const items = records.map(buildSummary).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { items, nextCursor };
}

/** Lists what a user completed, or delivered as the collaborator, without partner or agreement. */
export async function listUserCollaborations(
  context: Context,
  viewerId: string,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<PublicCollaboration>> {
  await assertProfileVisible(context, viewerId, userId);
  const rows = await context.db
    .select({
      collaboration: collaborations,
      completedAt: creditedAt,
      taskType: tasks.type,
      isTaskVisible: isTaskVisible(viewerId),
      isTitlePublic: isTaskTitlePublic(),
    })
    .from(collaborations)
    .innerJoin(tasks, eq(tasks.id, collaborations.taskId))
    .where(
      and(
        isCollaborationMember(userId),
        or(
          eq(collaborations.status, 'completed'),
          and(isNotNull(collaborations.deliveredAt), eq(collaborations.collaboratorId, userId)),
        ),
        isNull(tasks.hiddenAt),
        isAfterTimeCursor(cursor, creditedAt, collaborations.id),
      ),
    )
    .orderBy(desc(creditedAt), desc(collaborations.id))
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => [row.completedAt, row.collaboration.id],
    ({ collaboration, ...row }) => ({
      id: collaboration.id,
      taskId: row.isTaskVisible ? collaboration.taskId : null,
      title: row.isTitlePublic ? collaboration.title : null,
      taskType: row.taskType,
      role: getMemberRole(collaboration, userId),
      completedAt: row.completedAt.toISOString(),
      deliveredAt: collaboration.deliveredAt?.toISOString() ?? null,
    }),
  );
}
