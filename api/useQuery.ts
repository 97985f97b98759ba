import { createCacheKey } from './cache/entries';
import { client, readData } from './client';
import type { QueryData, QueryParams, QueryPath } from './types';
import { useCachedRequest, type Query, type QueryOptions } from './useCachedRequest';

/** Reads one resource through the persisted cache. Null `params` disable the request. */
export function useQuery<Path extends QueryPath>(
  path: Path,
  params: QueryParams<Path> | null,
  options?: QueryOptions,
): Query<QueryData<Path>> {
  return useCachedRequest(
    params && createCacheKey('query', path, params),
    () =>
      readData(client.GET(path as '/me', { params: params as never })) as Promise<QueryData<Path>>,
    options,
  );
}
