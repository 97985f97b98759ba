import type { ListItem, ListPath, Page, QueryData, QueryParams, QueryPath } from '../types';
import {
  cache,
  createListKey,
  createQueryKey,
  findCacheKeys,
  readCacheData,
  writeCacheData,
} from './entries';

export function getQueryData<Path extends QueryPath>(
  path: Path,
  params: QueryParams<Path>,
): QueryData<Path> | undefined {
  return readCacheData(createQueryKey(path, params));
}

/** Stores what `useQuery(path, params)` returns. */
export function setQueryData<Path extends QueryPath>(
  path: Path,
  params: QueryParams<Path>,
  data: QueryData<Path>,
): void {
  writeCacheData(createQueryKey(path, params), data);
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

/** Lets a list item stand in for its detail, unless the detail or its 404 is cached. */
export function seedQueryData<Path extends QueryPath>(
  path: Path,
  params: QueryParams<Path>,
  data: QueryData<Path>,
): void {
  const state = cache.get(createQueryKey(path, params));
  if (!state?.data && !state?.error?.isUnavailable) setQueryData(path, params, data);
}

/** Stores the page that `fetchPage` returns, unless the list is cached. A failure is ignored. */
export async function prefetchList<Path extends ListPath>(
  path: Path,
  params: QueryParams<Path>,
  fetchPage: () => Promise<QueryData<Path>>,
): Promise<void> {
  const key = createListKey(path, params);
  const page = cache.get(key)?.data ? undefined : await fetchPage().catch(() => undefined);
  if (page) writeCacheData(key, [page]);
}

/** Replaces the loaded items of the list with `params`, or of every list at `path` for 'all'. */
export function updateListItems<Path extends ListPath>(
  path: Path,
  params: QueryParams<Path> | 'all',
  update: (items: ListItem<Path>[]) => ListItem<Path>[],
): void {
  for (const key of params === 'all' ? findCacheKeys(path) : [createListKey(path, params)]) {
    const pages = readCacheData<Page<ListItem<Path>>[]>(key);
    if (!pages) continue;
    const items = [...update(pages.flatMap((page) => page.items))];
    // Every page but the last keeps its length.
    const nextPages = pages.map((page, index) => ({
      ...page,
      items: index < pages.length - 1 ? items.splice(0, page.items.length) : items,
    }));
    writeCacheData(key, nextPages);
  }
}

export function getItemId(item: unknown): unknown {
  return typeof item === 'object' && item !== null && 'id' in item ? item.id : item;
}

export function findListItem<Path extends ListPath>(
  path: Path,
  id: string,
): ListItem<Path> | undefined {
  return findCacheKeys(path)
    .flatMap((key) => readCacheData<Page<ListItem<Path>>[]>(key) ?? [])
    .flatMap((page) => page.items)
    .find((item) => getItemId(item) === id);
}

/** Changes the item with `id` in every list at `paths`. It takes only the properties that it has. */
export function updateListItem<Path extends ListPath>(
  paths: readonly Path[],
  id: string,
  changes: Partial<ListItem<Path>>,
): void {
  function applyChanges(item: ListItem<Path>): ListItem<Path> {
    const properties = Object.entries(changes).filter(([name]) => name in Object(item));
    return Object.assign({}, item, Object.fromEntries(properties));
  }
  for (const path of paths) {
    updateListItems(path, 'all', (items) =>
      items.map((item) => (getItemId(item) === id ? applyChanges(item) : item)),
    );
  }
}

export function removeListItem(paths: readonly ListPath[], id: string): void {
  for (const path of paths) {
    updateListItems(path, 'all', (items) => items.filter((item) => getItemId(item) !== id));
  }
}
