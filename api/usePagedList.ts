import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { createInfiniteHook } from 'swr-openapi';

import {
  cache,
  createListKey,
  createPageInit,
  deleteCachedPages,
  isDeepEqual,
} from './cache/entries';
import { getItemId } from './cache/updates';
import { useReadConfig, type ReadOptions } from './cache/useReadConfig';
import { client } from './client';
import type { ApiError } from './errors';
import type {
  ListItem,
  ListPath,
  Page,
  QueryData,
  QueryParams,
  UntypedParams,
  UntypedPaths,
} from './types';
import type { Query } from './useQuery';

/** `data.items` holds the items of all loaded pages. Other properties come from the first page. */
export interface PagedList<Item, Data = Page<Item>> extends Query<Data & Page<Item>> {
  /** True while `data` belongs to earlier parameters, with `keepPreviousData`. */
  isPrevious: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMoreError: ApiError | undefined;
  /** Appends the next page. Does nothing at the end of the list or while a page is loading. */
  loadMore(): Promise<void>;
}

type ListOptions = Pick<ReadOptions<unknown>, 'keepPreviousData'>;

type Paths = UntypedPaths<Page>;
const useApiPages = createInfiniteHook<Paths, 'application/json', 'page', ApiError>(client, 'page');

/** Lists each item once, and reuses the unchanged ones of `previous` so that their rows skip rendering. */
function mergePages(pages: Page[] | undefined, previous?: Page): Page | undefined {
  if (!pages) return undefined;
  const previousById = new Map(previous?.items.map((item) => [getItemId(item), item]));
  const itemsById = new Map<unknown, unknown>();
  for (const item of pages.flatMap((page) => page.items)) {
    const id = getItemId(item);
    itemsById.set(id, isDeepEqual(item, previousById.get(id)) ? previousById.get(id) : item);
  }
  return {
    ...pages[0],
    items: [...itemsById.values()],
    nextCursor: pages.at(-1)?.nextCursor ?? null,
  };
}

/** A refetch keeps the page count, so items added at the start push as many off the end. */
function hasLostHalfPage(pages: Page[], previous: Page): boolean {
  const lastPage = pages.at(-1);
  if (pages.length < 2 || !lastPage?.nextCursor) return false;
  const lastId = getItemId(lastPage.items.at(-1));
  const lastIndex = previous.items.findIndex((item) => getItemId(item) === lastId);
  return lastIndex >= 0 && previous.items.length - 1 - lastIndex >= lastPage.items.length / 2;
}

/** While `needsNextPage`, `list` is the previous one, because `pages` can lack what is being read. */
function useMergedPages(
  pages: Page[] | undefined,
  canLoad: boolean,
): { list: Page | undefined; needsNextPage: boolean } {
  const [merged, setMerged] = useState(() => ({ pages, list: mergePages(pages) }));
  if (merged.pages === pages) return { list: merged.list, needsNextPage: false };
  if (canLoad && pages && merged.list && hasLostHalfPage(pages, merged.list)) {
    return { list: merged.list, needsNextPage: true };
  }
  const list = mergePages(pages, merged.list);
  setMerged({ pages, list });
  return { list, needsNextPage: false };
}

/** Reads a cursor-paged list through the persisted cache. Null `params` disable the request. */
export function usePagedList<Path extends ListPath>(
  path: Path,
  params: QueryParams<Path> | null,
  options?: ListOptions,
): PagedList<ListItem<Path>, QueryData<Path>>;
export function usePagedList(
  path: ListPath,
  params: UntypedParams | null,
  options?: ListOptions,
): PagedList<unknown, unknown> {
  const key = params && createListKey(path, params);
  // Precedes SWR's revalidation on mount, which would otherwise reuse an earlier visit's pages.
  useLayoutEffect(() => deleteCachedPages(path), [key, path]);
  const swr = useApiPages(
    path,
    (_index: number, previous: Page | null) =>
      params && previous?.nextCursor !== null
        ? createPageInit(path, params, previous?.nextCursor)
        : null,
    { ...useReadConfig<Page[]>(key, options), revalidateFirstPage: false },
  );
  const { data: pages, error, size, setSize, mutate } = swr;
  const refresh = useCallback(() => mutate(), [mutate]);
  const { list: data, needsNextPage } = useMergedPages(pages, !error);
  const pageCount = pages?.length ?? 0;
  useEffect(() => {
    if (needsNextPage) void setSize(pageCount + 1);
  }, [needsNextPage, pageCount, setSize]);
  // SWR renders a response that equals the previous key's data only if `isLoading` has been read.
  const isPrevious =
    key !== null && pages !== undefined && (swr.isLoading || !cache.get(key)?.data);
  const hasMore = !isPrevious && Boolean(data?.nextCursor);
  const isPageMissing = hasMore && size > pageCount;
  const isLoadingMore = isPageMissing && !error;

  async function loadMore(): Promise<void> {
    if (hasMore && !isLoadingMore) await setSize(pageCount + 1);
  }

  return {
    data: error?.isUnavailable ? undefined : data,
    error: isPageMissing && !error?.isUnavailable ? undefined : error,
    refresh,
    isPrevious,
    hasMore,
    isLoadingMore,
    loadMoreError: isPageMissing ? error : undefined,
    loadMore,
  };
}
