import { mutate, SWRConfig, unstable_serialize as serializeKey } from 'swr';
import { unstable_serialize as serializeListKey } from 'swr/infinite';

import type { QueryPath, UntypedParams } from '../types';

// The app uses SWR's default cache, so that code outside React can read and update it.
export const { cache, compare: isDeepEqual } = SWRConfig.defaultValue;

export function createPageInit(params: UntypedParams, cursor?: string): { params: UntypedParams } {
  return { params: { ...params, query: { ...params.query, cursor } } };
}

export function createQueryKey(path: QueryPath, params: UntypedParams): string {
  return serializeKey(['query', path, { params }]);
}

/** The data at a list's key is the array of its pages. SWR also caches each page by itself. */
export function createListKey(path: QueryPath, params: UntypedParams): string {
  return serializeListKey(() => ['page', path, createPageInit(params)]);
}

function findKeys(prefixes: string[]): string[] {
  return [...cache.keys()].filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

/** Finds the cached queries and lists at `paths`, or at any path, in the cache's order. */
export function findCacheKeys(paths?: readonly QueryPath[]): string[] {
  return findKeys(
    (paths?.map((path) => [path]) ?? [[]]).flatMap((parts) => [
      serializeKey(['query', ...parts]),
      serializeListKey(() => ['page', ...parts]),
    ]),
  );
}

/** SWR fetches only the pages of a list that it has not cached by themselves. */
export function deleteCachedPages(path: QueryPath): void {
  for (const key of findKeys([serializeKey(['page', path])])) cache.delete(key);
}

/** Returns undefined after a 403 or 404, although SWR still holds the earlier data. */
export function readCacheData<Data>(key: string): Data | undefined {
  const { data, error } = cache.get(key) ?? {};
  return error?.isUnavailable ? undefined : data;
}

export function writeCacheData(key: string, data: unknown): void {
  // SWR discards the response of a request that overlaps a write, so such a request is repeated.
  void mutate(key, data, { revalidate: cache.get(key)?.isValidating === true });
}

/** A list opens at its start, so reopening it takes one request. */
export function dropLaterPages(key: string): void {
  const pages = readCacheData(key);
  if (!Array.isArray(pages) || pages.length <= 1) return;
  // Deleting the key also resets the page count.
  cache.delete(key);
  void mutate(key, pages.slice(0, 1));
}
