import { createCacheKey } from './cache/entries';
import { sendRequest } from './transport';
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
      sendRequest({ method: 'get', pathTemplate: path, params: params ?? {} }) as Promise<
        QueryData<Path>
      >,
    options,
  );
}
