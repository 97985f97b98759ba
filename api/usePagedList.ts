import { useRef, useState } from 'react';

import { createCacheKey, readCacheData, type CachedList } from './cache/entries';
import { commitCacheData } from './cache/updates';
import type { ApiError } from './errors';
import { client, readData } from './client';
import type { ListItem, ListPath, Page, QueryData, QueryParams, UntypedParams } from './types';
import { useCachedRequest, type Query, type QueryOptions } from './useCachedRequest';

/** `data.items` holds the items of all loaded pages. */
export interface PagedList<Item, Data = Page<Item>> extends Query<Data & Page<Item>> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMoreError: ApiError | undefined;
  /** Appends the next page. Does nothing at the end of the list or while a page is loading. */
  loadMore(): Promise<void>;
}

type FetchPage = (cursor?: string) => Promise<Page>;

function getItemId(item: unknown): unknown {
  return (item as { id?: unknown }).id ?? item;
}

/** Skips items that are already in `list`, where a local update can have inserted them. */
function appendPage(list: CachedList, page: Page): CachedList {
  const loadedIds = new Set(list.items.map(getItemId));
  return {
    ...list,
    items: [...list.items, ...page.items.filter((item) => !loadedIds.has(getItemId(item)))],
    nextCursor: page.nextCursor,
    pageCount: list.pageCount + 1,
  };
}

/** Fetches as many pages as are cached, so that a revalidation keeps the scroll position. */
async function fetchLoadedPages(key: string, fetchPage: FetchPage): Promise<CachedList> {
  const pageCount = readCacheData<CachedList>(key)?.pageCount ?? 1;
  let list: CachedList = { ...(await fetchPage()), pageCount: 1 };
  while (list.nextCursor && list.pageCount < pageCount) {
    list = appendPage(list, await fetchPage(list.nextCursor));
  }
  return list;
}

async function loadNextPage(key: string, fetchPage: FetchPage): Promise<void> {
  const cursor = readCacheData<CachedList>(key)?.nextCursor;
  if (!cursor) return;
  const page = await fetchPage(cursor);
  const list = readCacheData<CachedList>(key);
  // A revalidation that finished in the meantime can have replaced the cursor.
  if (list?.nextCursor !== cursor) return loadNextPage(key, fetchPage);
  commitCacheData(key, appendPage(list, page));
}

/** Reads a cursor-paged list through the persisted cache. Null `params` disable the request. */
export function usePagedList<Path extends ListPath>(
  path: Path,
  params: QueryParams<Path> | null,
  options?: QueryOptions,
): PagedList<ListItem<Path>, QueryData<Path>> {
  const key = params && createCacheKey('list', path, params);
  const loadingPageIds = useRef(new Set<string>());
  const [pageState, setPageState] = useState<{ pageId: string; error?: ApiError } | null>(null);

  function fetchPage(cursor?: string): Promise<Page> {
    const listParams: UntypedParams = params ?? {};
    const pageParams = { ...listParams, query: { ...listParams.query, cursor } };
    return readData(client.GET(path as '/feed', { params: pageParams as object }));
  }

  const query = useCachedRequest(key, (listKey) => fetchLoadedPages(listKey, fetchPage), options);
  const nextCursor = query.data?.nextCursor;
  // Identified by cursor: the end of a short page is reached before its own request has settled.
  const nextPageId = `${key} ${nextCursor}`;

  async function loadMore(): Promise<void> {
    if (!key || !nextCursor || loadingPageIds.current.has(nextPageId)) return;
    loadingPageIds.current.add(nextPageId);
    setPageState({ pageId: nextPageId });
    try {
      await loadNextPage(key, fetchPage);
      setPageState((state) => (state?.pageId === nextPageId ? null : state));
    } catch (error) {
      setPageState({ pageId: nextPageId, error: error as ApiError });
    } finally {
      loadingPageIds.current.delete(nextPageId);
    }
  }

  const currentPageState = pageState?.pageId === nextPageId ? pageState : null;
  return {
    ...(query as Query<unknown> as Query<QueryData<Path> & Page<ListItem<Path>>>),
    hasMore: Boolean(nextCursor),
    isLoadingMore: currentPageState !== null && !currentPageState.error,
    loadMoreError: currentPageState?.error,
    loadMore,
  };
}
