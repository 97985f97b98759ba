import type { Context } from '../../context.ts';
import { buildPage } from '../../db/pagination.ts';
import { addTaskSummaries } from '../tasks/taskSummary.ts';
import { FIRST_PARTIAL_TIER_INDEX } from './buildTextRanking.ts';
import { findMatches, type SearchCursor } from './findMatches.ts';
import { getResearcherSummaries } from './getResearcherSummaries.ts';
import type { SearchPage, SearchQuery } from './schemas.ts';

export async function getSearchPage(
  context: Context,
  viewerId: string,
  query: SearchQuery,
): Promise<SearchPage> {
  const { matches, statistics } = await findMatches(context, viewerId, query);
  const { items: ids, nextCursor } = buildPage(
    matches,
    query.limit,
    (match): SearchCursor => ({ match, statistics }),
    (match) => match.id,
  );
  const summaries =
    query.scope === 'tasks'
      ? await addTaskSummaries(
          context,
          viewerId,
          ids.map((id) => ({ id })),
        )
      : await getResearcherSummaries(context, viewerId, ids);
  const partialIds = matches
    .filter((match) => match.window.tierIndex >= FIRST_PARTIAL_TIER_INDEX)
    .map((match) => match.id);
  return {
    items: summaries.map((item) => ({ ...item, isPartialMatch: partialIds.includes(item.id) })),
    nextCursor,
    isCorrected: matches.length > 0 && Boolean(statistics?.correctedIndexes.length),
  };
}
