import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { buildPage, decodeCursor } from '../../db/pagination.ts';
import { searchDocuments, users } from '../../db/schema/index.ts';
import { addTaskSummaries } from '../tasks/taskSummary.ts';
import { selectUserTagIds } from '../users/userTagIds.ts';
import { buildSearchCondition } from './buildSearchCondition.ts';
import { findCorrections } from './findCorrections.ts';
import { getResearcherSummaries } from './getResearcherSummaries.ts';
import { matchSchema, rankMatches, type Match, type Ranking } from './rankMatches.ts';
import type { SearchPage, SearchQuery } from './schemas.ts';
import { buildTsquery, parseSearchText, type Corrections, type SearchText } from './searchText.ts';

const searchCursorSchema = z.object({ match: matchSchema, isCorrected: z.boolean() });

/** Without text: the newest tasks, or the other researchers who share the most tags with the viewer. */
function buildBlankRanking(condition: SQL, viewerId: string, query: SearchQuery): Ranking {
  if (query.scope === 'tasks') {
    return { tiers: [condition] };
  }
  const sharedTagCount = sql`
    select icount(${users.tagIds} & ${selectUserTagIds(viewerId)})
    from ${users} where ${users.id} = ${searchDocuments.id}`;
  return {
    tiers: [sql`${condition} and ${searchDocuments.id} <> ${viewerId}`],
    rank: sql<number>`(${sharedTagCount})`,
  };
}

/** An exact title or name precedes every other match, however old it is. */
function buildTextRanking(condition: SQL, text: SearchText, corrections?: Corrections): Ranking {
  const { titleKey, lexemes } = searchDocuments;
  const tsquery = buildTsquery(text, corrections);
  return {
    tiers: [
      text.titleKey === null ? null : sql`${condition} and ${titleKey} = ${text.titleKey}`,
      sql`${condition} and ${titleKey} is distinct from ${text.titleKey} and ${lexemes} @@ ${tsquery}`,
    ],
    rank: sql<number>`ts_rank(${lexemes}, ${tsquery})`,
  };
}

/** Returns `query.limit + 1` matches at most. Spelling is corrected only when nothing matches. */
async function findMatches(
  context: Context,
  viewerId: string,
  query: SearchQuery,
): Promise<{ matches: Match[]; isCorrected: boolean }> {
  const cursor =
    query.cursor === undefined ? undefined : decodeCursor(query.cursor, searchCursorSchema);
  const condition = await buildSearchCondition(context, viewerId, query);
  const readMatches = (ranking: Ranking): Promise<Match[]> =>
    rankMatches(context, ranking, query.limit + 1, cursor?.match);

  if (query.q.trim() === '') {
    const matches = await readMatches(buildBlankRanking(condition, viewerId, query));
    return { matches, isCorrected: false };
  }
  const text = await parseSearchText(context, query.q);
  if (text.terms.length === 0) {
    return { matches: [], isCorrected: false };
  }
  if (!cursor?.isCorrected) {
    const matches = await readMatches(buildTextRanking(condition, text));
    if (cursor || matches.length > 0) {
      return { matches, isCorrected: false };
    }
  }
  const corrections = await findCorrections(context, text);
  const matches =
    corrections.size === 0 ? [] : await readMatches(buildTextRanking(condition, text, corrections));
  return { matches, isCorrected: matches.length > 0 };
}

export async function getSearchPage(
  context: Context,
  viewerId: string,
  query: SearchQuery,
): Promise<SearchPage> {
  const { matches, isCorrected } = await findMatches(context, viewerId, query);
  const { items: ids, nextCursor } = buildPage(
    matches,
    query.limit,
    (match) => ({ match, isCorrected }),
    (match) => match.id,
  );
  const items =
    query.scope === 'tasks'
      ? await addTaskSummaries(
          context,
          viewerId,
          ids.map((id) => ({ id })),
        )
      : await getResearcherSummaries(context, viewerId, ids);
  return { items, nextCursor, isCorrected };
}
