import { mutate, SWRConfig } from 'swr';

import type { ApiError } from '../errors';
import type { Page, QueryPath, UntypedParams } from '../types';

// The app uses SWR's default cache, so that code outside React can read and update it.
const { cache } = SWRConfig.defaultValue;

type CacheKind = 'query' | 'list';

/** The loaded pages of a list, concatenated. Other properties come from the first page. */
export interface CachedList<Item = unknown> extends Page<Item> {
  pageCount: number;
}

export interface CacheEntry {
  key: string;
  kind: CacheKind;
  pathTemplate: QueryPath;
  data: unknown;
  error: ApiError | undefined;
}

/** Example: `query /tasks/{id} /tasks/7f3a`. Neither a template nor an encoded URL has spaces. */
export function createCacheKey(kind: CacheKind, pathTemplate: string, params: object): string {
  const { path, query = {} }: UntypedParams = params;
  const sortedQuery = Object.fromEntries(
    Object.entries(query).sort(([left], [right]) => (left < right ? -1 : 1)),
  );
  return `${kind} ${pathTemplate} ${JSON.stringify({ path, query: sortedQuery })}`;
}

export function listCacheEntries(): CacheEntry[] {
  return Array.from(cache.keys(), (key) => {
    const [kind, pathTemplate] = key.split(' ') as [CacheKind, QueryPath];
    const state = cache.get(key);
    return { key, kind, pathTemplate, data: state?.data, error: state?.error };
  });
}

export function readCacheData<Data>(key: string): Data | undefined {
  return cache.get(key)?.data;
}

export function writeCacheData(key: string, data: unknown): void {
  // SWR discards the response of a request that overlaps a write, so such a request is repeated.
  void mutate(key, () => data, { revalidate: cache.get(key)?.isValidating === true });
}

export function deleteCacheEntry(key: string): void {
  cache.delete(key);
}
