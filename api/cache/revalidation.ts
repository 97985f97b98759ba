import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { mutate } from 'swr';

import type { Unsubscribe } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';

import type { QueryPath } from '../types';
import { cache, deleteCachedPages, dropLaterPages, findCacheKeys } from './entries';
import { markUsed, saveCache } from './persistence';

export const FOCUS_THROTTLE_MS = 5_000;
/** Spreads the requests of all the devices that reconnect after an outage. */
export const RECONNECT_JITTER_MS = 4_000;

const fetchedAtByKey = new Map<string, number>();
const mountedHooks = new Set<{ key: string; revalidate(): void }>();
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

export function markFresh(key: string): void {
  fetchedAtByKey.set(key, Date.now());
}

async function refetchKey(path: QueryPath, key: string | null): Promise<void> {
  deleteCachedPages(path);
  await mutate(key);
}

/** After a response with Retry-After, only the scheduled retry or the user refetches. */
function isBackingOff(key: string): boolean {
  return Boolean(cache.get(key)?.error?.retryAfterSeconds);
}

/** Refetches the queries and lists at `paths`: mounted ones now, the others when they mount. */
export async function invalidate(...paths: QueryPath[]): Promise<void> {
  paths.forEach(deleteCachedPages);
  const keys = findCacheKeys(paths).filter((key) => !isBackingOff(key));
  await Promise.all(keys.map((key) => mutate(key)));
}

/** Revalidates `key` on focus and on reconnect, throttled. Returns the user's refresh. */
export function useRevalidation(path: QueryPath, key: string | null): () => Promise<void> {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (key === null) return undefined;
    const revalidate = (): void => {
      const isStale = Date.now() - (fetchedAtByKey.get(key) ?? 0) >= FOCUS_THROTTLE_MS;
      const isVisible = navigation?.isFocused() ?? true;
      if (!isStale || !isVisible || isBackingOff(key)) return;
      markFresh(key);
      void refetchKey(path, key);
    };
    // SWR revalidates on mount itself.
    markFresh(key);
    markUsed(key);
    const hook = { key, revalidate };
    mountedHooks.add(hook);
    const unsubscribe = navigation?.addListener('focus', revalidate);
    return () => {
      unsubscribe?.();
      mountedHooks.delete(hook);
      if (![...mountedHooks].some((other) => other.key === key)) dropLaterPages(key);
    };
  }, [key, navigation, path]);

  return useCallback(() => refetchKey(path, key), [key, path]);
}

function revalidateVisible(): void {
  mountedHooks.forEach(({ revalidate }) => revalidate());
}

/** Only what has nothing to show is fetched at once. */
export function revalidateAfterReconnect(): void {
  fetchedAtByKey.clear();
  for (const { key, revalidate } of mountedHooks) if (!cache.get(key)?.data) revalidate();
  clearTimeout(reconnectTimer);
  reconnectTimer = setTimeout(revalidateVisible, Math.random() * RECONNECT_JITTER_MS);
}

/** Revalidates on foreground and on reconnect, and saves the cache on background. */
export function startCacheRevalidation(): Unsubscribe {
  // iOS also reports "inactive" and then "active" around system dialogs, which need no refetch.
  let wasInBackground = AppState.currentState === 'background';

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      wasInBackground = true;
      void saveCache();
    } else if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      fetchedAtByKey.clear();
      revalidateVisible();
    }
  });
  const unsubscribeConnectivity = useConnectivityStore.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) revalidateAfterReconnect();
  });

  return () => {
    clearTimeout(reconnectTimer);
    appStateSubscription.remove();
    unsubscribeConnectivity();
  };
}
