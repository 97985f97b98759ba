import { useCallback } from 'react';
import { createQueryHook } from 'swr-openapi';

import { createQueryKey } from './cache/entries';
import { useReadConfig, type ReadOptions } from './cache/useReadConfig';
import { client } from './client';
import type { ApiError } from './errors';
import type { QueryData, QueryParams, QueryPath, UntypedParams, UntypedPaths } from './types';

export interface Query<Data> {
  /** Undefined until the first response, and after a 403 or 404. */
  data: Data | undefined;
  /** The latest request's failure. `data` can still hold an earlier response. */
  error: ApiError | undefined;
  /** Refetches, resolves when the request has settled and never rejects. */
  refresh(): Promise<unknown>;
}

type Paths = UntypedPaths<unknown>;
const useApiQuery = createQueryHook<Paths, 'application/json', 'query', ApiError>(client, 'query');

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
  const config = useReadConfig(params && createQueryKey(path, params), options);
  const { data, error, mutate } = useApiQuery(path, params && { params }, config);
  const refresh = useCallback(() => mutate(), [mutate]);
  return { data: error?.isUnavailable ? undefined : data, error, refresh };
}
