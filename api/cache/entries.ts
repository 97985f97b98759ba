import { SWRConfig, unstable_serialize as serializeKey, type State, type useSWRConfig } from 'swr';
import { unstable_serialize as serializeListKey } from 'swr/infinite';

import type { ApiError } from '../errors';
import type { QueryPath, UntypedParams } from '../types';

/** The content of SWR's cache provider, in the order of latest use. */
export const cache = new Map<string, State<unknown, ApiError>>();

/** Lets code outside React reach the mounted hooks. It is unset while no provider is mounted. */
export const provider: { swr?: ReturnType<typeof useSWRConfig> } = {};

export const { compare: isDeepEqual } = SWRConfig.defaultValue;

/** Drops the data at a 403 or 404, because SWR would return it again after another error. */
export function storeState(key: string, state: State): void {
  cache.delete(key);
  cache.set(key, state.error?.isUnavailable ? { ...state, data: undefined } : state);
}

/** Part of later pages' keys, so that a page requested before a change is not reused after it. */
const pageVersionsByPath = new Map<QueryPath | undefined, number>();

export function createPageInit(
  path: QueryPath,
  params: UntypedParams,
  cursor?: string,
): { params: UntypedParams } {
  const version = cursor ? pageVersionsByPath.get(path) : undefined;
  return { params: { ...params, query: { ...params.query, cursor }, version } };
}

export function createQueryKey(path: QueryPath, params: UntypedParams): string {
  return serializeKey(['query', path, { params }]);
}

/** The data at a list's key is the array of its pages. SWR also caches each page by itself. */
export function createListKey(path: QueryPath, params: UntypedParams): string {
  return serializeListKey(() => ['page', path, createPageInit(path, params)]);
}

function findKeys(...prefixes: string[]): string[] {
  return [...cache.keys()].filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

/** Finds the cached queries and lists at `path`, or at any path. */
export function findCacheKeys(...path: [QueryPath?]): string[] {
  const listPrefix = serializeListKey(() => ['page', ...path]);
  return findKeys(serializeKey(['query', ...path]), listPrefix);
}

/** SWR refetches only those pages of a list that it has not cached by themselves. */
export function deleteCachedPages(...path: [QueryPath?]): void {
  pageVersionsByPath.set(path[0], (pageVersionsByPath.get(path[0]) ?? 0) + 1);
  for (const key of findKeys(serializeKey(['page', ...path]))) cache.delete(key);
}

export function readCacheData<Data>(key: string): Data | undefined {
  const { data }: State = cache.get(key) ?? {};
  return data;
}

export function writeCacheData(key: string, data: unknown): void {
  if (isDeepEqual(data, readCacheData(key))) return;
  // SWR discards the response of a request that overlaps a write, so such a request is repeated.
  const revalidate = cache.get(key)?.isValidating === true;
  if (provider.swr) void provider.swr.mutate(key, data, { revalidate });
  else storeState(key, { data });
}
