import { and, desc, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { users, type TaskRow } from '../../db/schema/index.ts';
import { isUnblocked } from '../../db/visibility.ts';
import {
  getRequiredTagIds,
  hasAnyTag,
  selectOverlapScore,
  listTagFrequencies,
  type TagFrequency,
} from '../tags/tagOverlap.ts';

const SAMPLE_USER_COUNT = 500;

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
  /** How many users to score in order to estimate the lowest score of the page. */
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

/** Returns the rarest tags, as many as it takes for their users to number `sampleUserCount`. */
function getSampleTagIds(mostCommonFirst: TagFrequency[], sampleUserCount: number): number[] {
  const tagIds: number[] = [];
  let userCount = 0;
  for (const tag of mostCommonFirst.toReversed()) {
    if (userCount >= sampleUserCount) {
      break;
    }
    tagIds.push(tag.id);
    userCount += tag.userCount;
  }
  return tagIds;
}

/**
 * Returns the next `rowCount` researchers who share a tag with the task. Scoring all of them is too
 * slow, so the users of the rarest tags are ranked first. Their last score is a lower bound for the
 * page, which rules out everyone who shares only the most common tags.
 */
export async function rankResearchers(
  context: Context,
  request: RankingRequest,
): Promise<RankedResearcher[]> {
  const { task, rowCount, sampleUserCount = SAMPLE_USER_COUNT } = request;
  const taskTags = await listTagFrequencies(context, task.tagIds);
  const sampleTagIds = getSampleTagIds(taskTags, sampleUserCount);
  const sample = await listTopResearchers(context, request, sampleTagIds);

  const minScore = sample[rowCount - 1]?.score ?? 1;
  const requiredTagIds = getRequiredTagIds(taskTags, minScore - 1);
  return requiredTagIds.every((tagId) => sampleTagIds.includes(tagId))
    ? sample
    : listTopResearchers(context, request, requiredTagIds);
}
