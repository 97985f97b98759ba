import type { paths } from '@/api/generated/schema';

import { createUserStore } from './userStores';

type SearchQuery = NonNullable<paths['/search']['get']['parameters']['query']>;

export type SearchFilters = Omit<SearchQuery, 'scope' | 'q' | 'cursor' | 'limit'>;

/** The filters of all scopes. Each scope applies those that it has. */
export const useSearchFiltersStore = createUserStore<{ filters: SearchFilters }>({
  name: 'searchFilters',
  initialState: { filters: {} },
});

export function setSearchFilters(filters: SearchFilters): void {
  useSearchFiltersStore.setState({ filters });
}
