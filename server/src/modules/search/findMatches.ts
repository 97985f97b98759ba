import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { decodeCursor } from '../../db/pagination.ts';
import { searchDocuments, users } from '../../db/schema/index.ts';
import { selectUserTagIds } from '../users/userTagIds.ts';
import { analyzeText } from './analyzeText.ts';
import { buildSearchCondition, buildVisibilityCondition } from './buildSearchCondition.ts';
import { buildTerms, type Term } from './buildTerms.ts';
import { buildTextRanking } from './buildTextRanking.ts';
import {
  matchSchema,
  RANKED_WINDOW_SIZE,
  rankMatches,
  type Match,
  type Ranking,
} from './rankMatches.ts';
import type { SearchQuery } from './schemas.ts';
import { correctTerms, statisticsSchema, weighTerms, type Statistics } from './weighTerms.ts';

const searchCursorSchema = z.object({
  match: matchSchema,
  statistics: statisticsSchema.optional(),
});

export type SearchCursor = z.infer<typeof searchCursorSchema>;

interface Matches {
  matches: Match[];
  /** Absent without text. */
  statistics?: Statistics;
}

/** Without text: the other researchers who share the most tags with the viewer, or else the newest. */
function buildBlankRanking(condition: SQL, viewerId: string, query: SearchQuery): Ranking {
  if (query.scope !== 'researchers') {
    return { tiers: [{ condition, windowSize: query.limit + 1 }] };
  }
  const sharedTagCount = sql`
    select icount(${users.tagIds} & ${selectUserTagIds(viewerId)})
    from ${users} where ${users.id} = ${searchDocuments.id}`;
  const isOtherUser = sql`${condition} and ${searchDocuments.id} <> ${viewerId}`;
  return {
    tiers: [{ condition: isOtherUser, windowSize: RANKED_WINDOW_SIZE }],
    rank: sql<number>`(${sharedTagCount})`,
  };
}

/** Returns `query.limit + 1` matches at most. */
export async function findMatches(
  context: Context,
  viewerId: string,
  query: SearchQuery,
): Promise<Matches> {
  const cursor =
    query.cursor === undefined ? undefined : decodeCursor(query.cursor, searchCursorSchema);
  const condition = await buildSearchCondition(context, viewerId, query);
  const readMatches = (ranking: Ranking): Promise<Match[]> =>
    rankMatches(context, ranking, query.limit + 1, cursor?.match);
  if (query.q.trim() === '') {
    return { matches: await readMatches(buildBlankRanking(condition, viewerId, query)) };
  }

  const analysis = await analyzeText(context, query.scope, query.q);
  const typedTerms = buildTerms(analysis, query.scope);
  if (typedTerms.length === 0) {
    return { matches: [] };
  }
  const rankTerms = async (terms: Term[], statistics: Statistics): Promise<Matches> => ({
    matches: await readMatches(buildTextRanking(condition, analysis, terms, statistics)),
    statistics,
  });

  if (cursor?.statistics) {
    const terms = await correctTerms(context, typedTerms, cursor.statistics.correctedIndexes);
    return rankTerms(terms, cursor.statistics);
  }
  if (typedTerms.length === 1) {
    // The weight of an only term changes no order, so its matches need no counting.
    const result = await rankTerms(typedTerms, {
      sampleSize: 1,
      matchCounts: [1],
      correctedIndexes: [],
    });
    if (result.matches.length > 0) {
      return result;
    }
  }
  const { scope } = query;
  const { isLargeScope, sampleStart } = analysis;
  const corpus = {
    scope,
    isLargeScope,
    visibility: buildVisibilityCondition(viewerId, scope),
    sampleVisibility: buildVisibilityCondition(viewerId, scope, isLargeScope ? sampleStart : null),
  };
  const { terms, statistics } = await weighTerms(context, corpus, typedTerms);
  return rankTerms(terms, statistics);
}
