import type { Context } from '../../context.ts';
import { buildPage } from '../../db/pagination.ts';
import type { SearchScope } from '../../db/schema/index.ts';
import { listOfferingsByIds } from '../offerings/getOfferings.ts';
import type { Offering } from '../offerings/schemas.ts';
import { addTaskSummaries, type TaskSummary } from '../tasks/taskSummary.ts';
import { FIRST_PARTIAL_TIER_INDEX } from './buildTextRanking.ts';
import { findMatches, type SearchCursor } from './findMatches.ts';
import { getResearcherSummaries } from './getResearcherSummaries.ts';
import type { ResearcherSummary, SearchPage, SearchQuery } from './schemas.ts';

function listSummaries(
  context: Context,
  viewerId: string,
  scope: SearchScope,
  ids: string[],
): Promise<(TaskSummary | ResearcherSummary | Offering)[]> {
  switch (scope) {
    case 'tasks':
      return addTaskSummaries(
        context,
        viewerId,
        ids.map((id) => ({ id })),
      );
    case 'researchers':
      return getResearcherSummaries(context, viewerId, ids);
    case 'offerings':
      return listOfferingsByIds(context, viewerId, ids);
  }
}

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
  const summaries = await listSummaries(context, viewerId, query.scope, ids);
  const partialIds = matches
    .filter((match) => match.window.tierIndex >= FIRST_PARTIAL_TIER_INDEX)
    .map((match) => match.id);
  return {
    items: summaries.map((item) => ({ ...item, isPartialMatch: partialIds.includes(item.id) })),
    nextCursor,
    isCorrected: matches.length > 0 && Boolean(statistics?.correctedIndexes.length),
  };
}
