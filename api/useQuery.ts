import { createQueryHook } from 'swr-openapi';

import { createQueryKey } from './cache/entries';
import { createReadConfig, type ReadOptions } from './cache/readConfig';
import { useRevalidation } from './cache/revalidation';
import { createApiClient } from './client';
import type { ApiError } from './errors';
import type { QueryData, QueryParams, QueryPath, UntypedParams, UntypedPaths } from './types';

export interface Query<Data> {
  /** Undefined until the first response, and after a 403 or 404. */
  data: Data | undefined;
  /** The latest request's failure. `data` can still hold an earlier response. */
  error: ApiError | undefined;
  /** Refetches, resolves when the request has settled and never rejects. */
  refresh(): Promise<void>;
}

const useApiQuery = createQueryHook(createApiClient<UntypedPaths<unknown>>(), 'query');

/** Reads one resource through the persisted cache. Null `params` disable the request. */
export function useQuery<Path extends QueryPath>(
  path: Path,
  params: QueryParams<Path> | null,
  options?: ReadOptions<QueryData<Path>>,
): Query<QueryData<Path>>;
export function useQuery(
  path: QueryPath,
  params: UntypedParams | null,
  options?: ReadOptions<unknown>,
): Query<unknown> {
  const { data, error } = useApiQuery(path, params && { params }, createReadConfig(options));
  const refresh = useRevalidation(path, params && createQueryKey(path, params));
  return { data: error?.isUnavailable ? undefined : data, error, refresh };
}
