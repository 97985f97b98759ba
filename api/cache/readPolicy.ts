import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect } from 'react';
import type { SWRConfiguration } from 'swr';

import { useConnectivityStore } from '@/stores/connectivity';

import type { ApiError } from '../errors';
import { applyPendingToggles } from '../toggle';
import type { QueryPath } from '../types';
import {
  cache,
  entriesByKey,
  touchEntry,
  writeCacheData,
  type CacheEntry,
  type CacheKind,
} from './entries';
import { scheduleSave } from './persistence';
import { refreshEntry, revalidateEntry } from './revalidation';

const MOUNT_THROTTLE_MS = 2_000;
export const FOCUS_THROTTLE_MS = 5_000;
const RETRY_BASE_DELAY_MS = 5_000;
/** A response with Retry-After is retried beyond this count. */
const MAX_RETRY_COUNT = 3;

export interface ReadOptions<Data> {
  /** Keeps returning the previous parameters' data while the new data loads, as a search does. */
  keepPreviousData?: boolean;
  /** Runs for each response, to update the lists that show the same resource. */
  onFetched?(data: Data): void;
  onUnavailable?(): void;
}

/** The SWR options that `useQuery` and `usePagedList` share. */
export function createReadConfig<Data>({
  keepPreviousData,
  onFetched,
  onUnavailable,
}: ReadOptions<Data> = {}): Pick<
  SWRConfiguration<Data, ApiError>,
  | 'keepPreviousData'
  | 'onSuccess'
  | 'onError'
  | 'onErrorRetry'
  | `revalidate${'IfStale' | 'OnFocus' | 'OnReconnect'}`
> {
  return {
    keepPreviousData,
    // SWR knows neither which screen has focus nor how to delay a reconnect: see useRevalidation.
    revalidateIfStale: false,
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
    onSuccess(data) {
      onFetched?.(data);
      // SWR stores `data` after this callback.
      queueMicrotask(applyPendingToggles);
      scheduleSave();
    },
    onError(error, key) {
      const entry = entriesByKey.get(key);
      if (entry) entry.refreshedAt = 0;
      if (error.isUnavailable) onUnavailable?.();
      scheduleSave();
    },
    onErrorRetry({ isTransient, retryAfterSeconds }, key, _config, retry, { retryCount }) {
      if (!isTransient || !useConnectivityStore.getState().isOnline) return;
      if (retryCount > MAX_RETRY_COUNT && !retryAfterSeconds) return;
      const minDelayMs = (retryAfterSeconds ?? 0) * 1_000;
      const backoffMs = RETRY_BASE_DELAY_MS * 2 ** Math.min(retryCount - 1, MAX_RETRY_COUNT);
      const entry = entriesByKey.get(key);
      if (entry) entry.retryAt = Date.now() + minDelayMs;
      setTimeout(
        () => retry({ retryCount }),
        Math.max(minDelayMs, backoffMs) * (1 + Math.random()),
      );
    },
  };
}

/** A list opens at its start, so reopening it takes one request. */
function dropLaterPages(entry: CacheEntry): void {
  const { key } = entry;
  const pages: unknown[] = cache.get(key)?.data ?? [];
  if (pages.length <= 1) return;
  // Deleting the key also resets the page count.
  cache.delete(key);
  writeCacheData(key, pages.slice(0, 1));
  entry.refreshedAt = 0;
}

/**
 * Registers a mounted hook for invalidation, and revalidates it, throttled, on mount and when its
 * screen regains focus. `mutate` is the hook's bound function. Returns the user's refresh.
 */
export function useRevalidation(
  kind: CacheKind,
  path: QueryPath,
  key: string | null,
  mutate: () => Promise<unknown>,
): () => Promise<void> {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (key === null) return undefined;
    const entry = touchEntry({ key, kind, path });
    const reader = { refresh: () => mutate(), isVisible: () => navigation?.isFocused() ?? true };
    entry.readers.add(reader);

    function revalidateIfOlder(ageMs: number): void {
      if (Date.now() - entry.refreshedAt >= ageMs) void revalidateEntry(entry);
    }
    const { data, isValidating } = cache.get(key) ?? {};
    // SWR has started the request itself if there is no data.
    if (data === undefined && isValidating) entry.refreshedAt = Date.now();
    else revalidateIfOlder(MOUNT_THROTTLE_MS);
    const unsubscribe = navigation?.addListener('focus', () =>
      revalidateIfOlder(FOCUS_THROTTLE_MS),
    );

    return () => {
      unsubscribe?.();
      entry.readers.delete(reader);
      if (kind === 'list' && entry.readers.size === 0) dropLaterPages(entry);
    };
  }, [key, kind, mutate, navigation, path]);

  return useCallback(async () => {
    if (key !== null) await refreshEntry(touchEntry({ key, kind, path }));
  }, [key, kind, path]);
}
