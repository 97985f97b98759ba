import { mutate } from 'swr';

import type { ListItem, ListPath, QueryData, QueryParams, QueryPath } from '../types';
import {
  createCacheKey,
  listCacheEntries,
  readCacheData,
  writeCacheData,
  type CachedList,
} from './entries';
import { recordCacheChange } from './persistence';

/** A path template such as `/tasks/{id}`, or a prefix followed by an asterisk such as `/tasks*`. */
export type PathPattern = QueryPath | `/${string}*` | '*';

function matchesPattern(pathTemplate: string, pattern: string): boolean {
  return pattern.endsWith('*')
    ? pathTemplate.startsWith(pattern.slice(0, -1))
    : pathTemplate === pattern;
}

export function commitCacheData(key: string, data: unknown): void {
  writeCacheData(key, data);
  recordCacheChange(key);
}

/**
 * Refetches the matching queries and lists, whatever their parameters: mounted ones at once, the
 * others when they next mount. Resolves when the mounted ones have settled and never rejects.
 */
export async function invalidate(...patterns: PathPattern[]): Promise<void> {
  const entries = listCacheEntries().filter(({ pathTemplate }) =>
    patterns.some((pattern) => matchesPattern(pathTemplate, pattern)),
  );
  await Promise.all(entries.map(({ key }) => mutate(key)));
}

export function getQueryData<Path extends QueryPath>(
  path: Path,
  params: QueryParams<Path>,
): QueryData<Path> | undefined {
  return readCacheData(createCacheKey('query', path, params));
}

/** Stores what `useQuery(path, params)` returns: a write's response, or a list item as a seed. */
export function setQueryData<Path extends QueryPath>(
  path: Path,
  params: QueryParams<Path>,
  data: QueryData<Path>,
): void {
  commitCacheData(createCacheKey('query', path, params), data);
}

function findCachedLists<Item>(paths: string[]): { key: string; list: CachedList<Item> }[] {
  return listCacheEntries()
    .filter(
      ({ kind, pathTemplate, data }) => kind === 'list' && data && paths.includes(pathTemplate),
    )
    .map(({ key, data }) => ({ key, list: data as CachedList<Item> }));
}

/** Replaces the loaded items of the list with `params`, or of every list at `path` for 'all'. */
export function updateListItems<Path extends ListPath>(
  path: Path,
  params: QueryParams<Path> | 'all',
  update: (items: ListItem<Path>[]) => ListItem<Path>[],
): void {
  for (const { key, list } of findCachedLists<ListItem<Path>>([path])) {
    if (params === 'all' || key === createCacheKey('list', path, params)) {
      commitCacheData(key, { ...list, items: update(list.items) });
    }
  }
}

function hasId(value: unknown, id: string): boolean {
  return typeof value === 'object' && value !== null && 'id' in value && value.id === id;
}

/** Finds an item in the cached lists at `paths`, so that a detail screen can render at once. */
export function findListItem<Path extends ListPath>(
  paths: Path[],
  id: string,
): ListItem<Path> | undefined {
  return findCachedLists<ListItem<Path>>(paths)
    .flatMap(({ list }) => list.items)
    .find((item) => hasId(item, id));
}

export function invalidateWhere(isAffected: (path: QueryPath) => boolean): Promise<void> {
  return invalidate(
    ...listCacheEntries()
      .map((entry) => entry.pathTemplate)
      .filter(isAffected),
  );
}

/** Changes what `useQuery(path, params)` returns, if it is cached. */
export function updateQueryData<Path extends QueryPath>(
  path: Path,
  params: QueryParams<Path>,
  update: (data: QueryData<Path>) => QueryData<Path>,
): void {
  const data = getQueryData(path, params);
  if (data) setQueryData(path, params, update(data));
}

/** Lets a list item stand in for its detail, unless a detail is cached. */
export function seedQueryData<Path extends QueryPath>(
  path: Path,
  params: QueryParams<Path>,
  data: QueryData<Path>,
): void {
  if (!getQueryData(path, params)) setQueryData(path, params, data);
}

/** Merges `changes` into the item with `id` in every cached list at `paths`. */
export function updateListItem<Path extends ListPath>(
  paths: Path[],
  id: string,
  changes: Partial<ListItem<Path>>,
): void {
  for (const path of paths) {
    updateListItems(path, 'all', (items) =>
      items.map((item) => (hasId(item, id) ? Object.assign({}, item, changes) : item)),
    );
  }
}

export function removeListItem(paths: ListPath[], id: string): void {
  for (const path of paths) {
    updateListItems(path, 'all', (items) => items.filter((item) => !hasId(item, id)));
  }
}
