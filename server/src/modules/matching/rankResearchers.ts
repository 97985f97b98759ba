import { and, desc, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { users, type TaskRow } from '../../db/schema/index.ts';
import { isUnblocked } from '../../db/visibility.ts';
import { hasAnyTag, selectOverlapScore } from '../tags/tagOverlap.ts';
import { rankByOverlap } from './rankByOverlap.ts';

/** Researchers are ordered by these properties, all descending. */
export const rankedResearcherSchema = z.object({
  score: z.int32(),
  completedCount: z.int32(),
  id: z.guid(),
});

export type RankedResearcher = z.infer<typeof rankedResearcherSchema>;

interface RankingRequest {
  task: Pick<TaskRow, 'ownerId' | 'tagIds'>;
  /** The last researcher of the previous page. */
  after?: RankedResearcher;
  rowCount: number;
  sampleUserCount?: number;
}

/** Ranks the users who have one of `candidateTagIds`, by their overlap with all of the task's tags. */
function listTopResearchers(
  context: Context,
  { task, after, rowCount }: RankingRequest,
  candidateTagIds: number[],
): Promise<RankedResearcher[]> {
  const score = selectOverlapScore(
    { field: users.fieldIds, method: users.methodIds, instrument: users.instrumentIds },
    task.tagIds,
  );
  const isAfterCursor =
    after &&
    sql`(${score}, ${users.completedCount}, ${users.id}) < (${after.score}, ${after.completedCount}, ${after.id})`;
  return context.db
    .select({ score: score.as('score'), completedCount: users.completedCount, id: users.id })
    .from(users)
    .where(
      and(
        users.isListed,
        hasAnyTag(users.tagIds, candidateTagIds),
        ne(users.id, task.ownerId),
        isUnblocked(task.ownerId, users.id),
        isAfterCursor,
      ),
    )
    .orderBy(sql`score desc`, desc(users.completedCount), desc(users.id))
    .limit(rowCount);
}

/** Returns the next `rowCount` researchers who share a tag with the task. */
export function rankResearchers(
  context: Context,
  request: RankingRequest,
): Promise<RankedResearcher[]> {
  const { task, rowCount, sampleUserCount } = request;
  return rankByOverlap(context, {
    tagIds: task.tagIds,
    rowCount,
    sampleUserCount,
    listTopUsers: (candidateTagIds) => listTopResearchers(context, request, candidateTagIds),
  });
}
