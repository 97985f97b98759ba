import { useIsOnline } from '@/stores/connectivity';
import type { SearchFilters } from '@/stores/searchFilters';

import type { ListItem, QueryData, Schemas } from './types';
import { type PagedList, usePagedList } from './usePagedList';

export type SearchScope = Schemas['SearchScope'];
export type SearchResult = ListItem<'/search'>;
type SearchResults = PagedList<SearchResult, QueryData<'/search'>>;

/** Keeps the previous results while a search loads, but not when it cannot load. */
export function useSearch(scope: SearchScope, text: string, filters: SearchFilters): SearchResults {
  const isOnline = useIsOnline();
  const list = usePagedList(
    '/search',
    { query: { scope, q: text, ...filters } },
    { keepPreviousData: isOnline },
  );
  return isOnline && list.error ? { ...list, data: undefined } : list;
}
