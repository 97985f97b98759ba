import type { Context } from '../../context.ts';
import { getRequiredTagIds, listTagFrequencies, type TagFrequency } from '../tags/tagOverlap.ts';

const SAMPLE_USER_COUNT = 500;

interface OverlapRanking<Row> {
  /** The tags that a user's score is the overlap with. */
  tagIds: number[];
  rowCount: number;
  /** How many users to score in order to estimate the lowest score of the result. */
  sampleUserCount?: number;
  /** Returns the best `rowCount` of the users who have one of `candidateTagIds`. */
  listTopUsers: (candidateTagIds: number[]) => Promise<Row[]>;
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
 * Returns the best `rowCount` users who share a tag. Scoring all of them is too slow, so the users
 * of the rarest tags are ranked first. Their last score is a lower bound for the result, which rules
 * out everyone who shares only the most common tags.
 */
export async function rankByOverlap<Row extends { score: number }>(
  context: Context,
  { tagIds, rowCount, sampleUserCount = SAMPLE_USER_COUNT, listTopUsers }: OverlapRanking<Row>,
): Promise<Row[]> {
  const mostCommonFirst = await listTagFrequencies(context, tagIds);
  const sampleTagIds = getSampleTagIds(mostCommonFirst, sampleUserCount);
  const sample = await listTopUsers(sampleTagIds);

  const minScore = sample[rowCount - 1]?.score ?? 1;
  const requiredTagIds = getRequiredTagIds(mostCommonFirst, minScore - 1);
  return requiredTagIds.every((tagId) => sampleTagIds.includes(tagId))
    ? sample
    : listTopUsers(requiredTagIds);
}
