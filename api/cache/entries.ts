import { mutate, SWRConfig, unstable_serialize as serializeKey } from 'swr';
import { unstable_serialize as serializeListKey } from 'swr/infinite';

import type { QueryPath, UntypedParams } from '../types';

// The app uses SWR's default cache, so that code outside React can read and update it.
export const { cache, compare: isDeepEqual } = SWRConfig.defaultValue;

/** The prefixes that swr-openapi puts in its keys. A list's data is the array of its pages. */
export type CacheKind = 'query' | 'list';

/** A mounted hook. */
export interface Reader {
  refresh(): Promise<unknown>;
  isVisible(): boolean;
}

export interface CacheEntry {
  /** SWR's serialized key. */
  key: string;
  kind: CacheKind;
  path: QueryPath;
  readers: Set<Reader>;
  /** When the latest request started, or 0 if the data is known to be stale. */
  refreshedAt: number;
  /** The end of the delay that the server asked for with Retry-After. */
  retryAt: number;
  pendingRefresh?: Promise<unknown>;
}

/** Least recently used first. */
export const entriesByKey = new Map<string, CacheEntry>();

export function createPageInit(params: UntypedParams, cursor?: string): { params: UntypedParams } {
  return { params: { ...params, query: { ...params.query, cursor } } };
}

export function createCacheKey(kind: CacheKind, path: QueryPath, params: UntypedParams): string {
  return kind === 'query'
    ? serializeKey([kind, path, { params }])
    : serializeListKey(() => [kind, path, createPageInit(params)]);
}

/** Returns the entry at `key`, created if necessary, and marks it as the most recently used. */
export function touchEntry({
  key,
  kind,
  path,
}: Pick<CacheEntry, 'key' | 'kind' | 'path'>): CacheEntry {
  const entry = entriesByKey.get(key) ?? {
    key,
    kind,
    path,
    readers: new Set(),
    refreshedAt: 0,
    retryAt: 0,
  };
  entriesByKey.delete(key);
  entriesByKey.set(key, entry);
  return entry;
}

/** True after a 403 or 404, although SWR still holds the earlier data. */
export function isUnavailable(key: string): boolean {
  return cache.get(key)?.error?.isUnavailable === true;
}

export function writeCacheData(key: string, data: unknown): void {
  // SWR discards the response of a request that overlaps a write, so such a request is repeated.
  void mutate(key, data, { revalidate: cache.get(key)?.isValidating === true });
}
