import { and, desc, gte, lt, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { tasks, type TagKind } from '../../db/schema/index.ts';
import { isTaskListed } from '../../db/visibility.ts';
import { addMilliseconds, HOUR_MS } from '../../utils/time.ts';
import {
  getRequiredTagIds,
  hasAnyTag,
  selectTagArray,
  selectTotalWeight,
  TAG_WEIGHTS,
  type TagFrequency,
} from '../tags/tagOverlap.ts';

// The feed is ordered by score, then createdAt, then id, all descending. Scoring every open task is
// too slow, so `rankFeed` reads three disjoint sets and skips the tasks that cannot reach the page.

const TAG_COLUMNS = {
  field: tasks.fieldIds,
  method: tasks.techniqueIds,
  instrument: tasks.instrumentIds,
};
const RECENCY_BONUS = 1;
const RECENCY_WINDOW_MS = 168 * HOUR_MS;

/** With more conditions, their index lookups take longer than a pass over all open tasks. */
const MAX_CANDIDATE_CONDITION_COUNT = 45;

/** Most tasks are older, so a page of them usually exceeds the overlap of this recent match. */
const LIKELY_THRESHOLD_INDEX = 5;

export interface RankedTask {
  id: string;
  score: number;
  createdAt: Date;
}

export interface FeedRequest {
  viewerId: string;
  /** The viewer's fields, methods and instruments, the most common first. */
  viewerTags: TagFrequency[];
  /** The instant at which recency is judged. Tasks published after it are left out. */
  rankedAt: Date;
  /** The last task of the previous page. */
  after?: RankedTask;
  rowCount: number;
}

function getRecencyCutoff({ rankedAt }: FeedRequest): Date {
  return addMilliseconds(rankedAt, -RECENCY_WINDOW_MS);
}

function hasSharedTag({ viewerTags }: FeedRequest): SQL {
  return hasAnyTag(
    tasks.tagIds,
    viewerTags.map((tag) => tag.id),
  );
}

/** Each column meets only the tags of its kind, because an intersection's time grows with them. */
function selectSharedWeight({ viewerTags }: FeedRequest): SQL<number> {
  const selectShared = (kind: TagKind): SQL => {
    const tagIds = viewerTags.filter((tag) => tag.kind === kind).map((tag) => tag.id);
    return sql`${TAG_COLUMNS[kind]} & ${selectTagArray(tagIds)}`;
  };
  return selectTotalWeight({
    field: selectShared('field'),
    method: selectShared('method'),
    instrument: selectShared('instrument'),
  });
}

function isCandidate({ viewerId, rankedAt }: FeedRequest): SQL | undefined {
  return and(
    sql`${tasks.status} = 'open'`,
    ne(tasks.ownerId, viewerId),
    lte(tasks.createdAt, rankedAt),
    isTaskListed(viewerId),
  );
}

function listTopScores(
  context: Context,
  request: FeedRequest,
  score: SQL<number>,
  condition: SQL | undefined,
): Promise<RankedTask[]> {
  const { after, rowCount } = request;
  const isAfterCursor =
    after &&
    sql`(${score}, ${tasks.createdAt}, ${tasks.id}) < (${after.score}, ${after.createdAt}, ${after.id})`;
  return context.db
    .select({ id: tasks.id, score: score.as('score'), createdAt: tasks.createdAt })
    .from(tasks)
    .where(and(isCandidate(request), condition, isAfterCursor))
    .orderBy(sql`score desc`, desc(tasks.createdAt), desc(tasks.id))
    .limit(rowCount);
}

function rankRecentMatches(context: Context, request: FeedRequest): Promise<RankedTask[]> {
  return listTopScores(
    context,
    request,
    sql<number>`${selectSharedWeight(request)} + ${RECENCY_BONUS}`,
    and(gte(tasks.createdAt, getRecencyCutoff(request)), hasSharedTag(request)),
  );
}

/**
 * Returns index conditions of which a task meets at least one if its overlap exceeds `threshold`.
 * Each assumes that one tag is the task's rarest shared tag, so that the rest of the score must
 * come from more common tags.
 */
function getCandidateConditions(mostCommonFirst: TagFrequency[], threshold: number): SQL[] {
  return mostCommonFirst.flatMap((tag, index) => {
    const hasTag = hasAnyTag(tasks.tagIds, [tag.id]);
    const remainingThreshold = threshold - TAG_WEIGHTS[tag.kind];
    if (remainingThreshold < 0) {
      return hasTag;
    }
    const requiredTagIds = getRequiredTagIds(mostCommonFirst.slice(0, index), remainingThreshold);
    return requiredTagIds.length === 0
      ? []
      : sql`(${hasTag} and ${hasAnyTag(tasks.tagIds, requiredTagIds)})`;
  });
}

/** An older task loses a tie with a recent one, so it must score more than `threshold`. */
async function rankOlderMatches(
  context: Context,
  request: FeedRequest,
  threshold: number,
): Promise<RankedTask[]> {
  const candidateConditions = getCandidateConditions(request.viewerTags, threshold);
  if (candidateConditions.length === 0) {
    return [];
  }
  const score = selectSharedWeight(request);
  return listTopScores(
    context,
    request,
    score,
    and(
      lt(tasks.createdAt, getRecencyCutoff(request)),
      candidateConditions.length > MAX_CANDIDATE_CONDITION_COUNT
        ? undefined
        : or(...candidateConditions),
      sql`${selectTotalWeight(TAG_COLUMNS)} > ${threshold}`,
      sql`${score} > ${threshold}`,
    ),
  );
}

async function rankMatches(context: Context, request: FeedRequest): Promise<RankedTask[]> {
  const recentMatches = await rankRecentMatches(context, request);
  // The sort is stable, so equal scores stay newest first.
  const rankWithOlder = async (threshold: number): Promise<RankedTask[]> =>
    [...recentMatches, ...(await rankOlderMatches(context, request, threshold))]
      .sort((first, second) => second.score - first.score)
      .slice(0, request.rowCount);
  const getLastScore = (matches: RankedTask[]): number => matches[request.rowCount - 1]?.score ?? 0;

  // A higher threshold reads fewer tasks, and gives the same page if the page's last score reaches it.
  const likelyThreshold = (recentMatches[LIKELY_THRESHOLD_INDEX]?.score ?? 0) - RECENCY_BONUS;
  if (likelyThreshold > getLastScore(recentMatches)) {
    const matches = await rankWithOlder(likelyThreshold);
    if (getLastScore(matches) >= likelyThreshold) {
      return matches;
    }
  }
  return rankWithOlder(getLastScore(recentMatches));
}

/** Without overlap the score is the recency bonus or 0, so the order by score is newest first. */
function rankNonMatches(context: Context, request: FeedRequest): Promise<RankedTask[]> {
  const { after, rowCount } = request;
  const isRecent = gte(tasks.createdAt, getRecencyCutoff(request));
  return context.db
    .select({
      id: tasks.id,
      score: sql<number>`case when ${isRecent} then ${RECENCY_BONUS}::int else 0 end`,
      createdAt: tasks.createdAt,
    })
    .from(tasks)
    .where(
      and(
        isCandidate(request),
        sql`not ${hasSharedTag(request)}`,
        after && sql`(${tasks.createdAt}, ${tasks.id}) < (${after.createdAt}, ${after.id})`,
      ),
    )
    .orderBy(desc(tasks.createdAt), desc(tasks.id))
    .limit(rowCount);
}

/** Returns the next `rowCount` tasks of the viewer's feed. */
export async function rankFeed(context: Context, request: FeedRequest): Promise<RankedTask[]> {
  // Every tag weighs more than the recency bonus, so all matches precede all other tasks.
  const isPastMatches = request.after !== undefined && request.after.score <= RECENCY_BONUS;
  if (isPastMatches) {
    return rankNonMatches(context, request);
  }
  const matches = await rankMatches(context, request);
  const rowCount = request.rowCount - matches.length;
  if (rowCount === 0) {
    return matches;
  }
  return [
    ...matches,
    ...(await rankNonMatches(context, { ...request, after: undefined, rowCount })),
  ];
}
