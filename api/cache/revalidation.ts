import { AppState } from 'react-native';
import { mutate } from 'swr';

import type { Unsubscribe } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';

import type { QueryPath } from '../types';
import { cache, entriesByKey, type CacheEntry } from './entries';
import { saveCache } from './persistence';

/** Spreads the requests of all the devices that reconnect after an outage. */
export const RECONNECT_JITTER_MS = 4_000;

let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

/** Refetches `entry` now if it is mounted, and otherwise when it next mounts. Never rejects. */
export async function refreshEntry(entry: CacheEntry): Promise<void> {
  const [reader] = entry.readers;
  entry.refreshedAt = reader ? Date.now() : 0;
  // Without a reader, `mutate` sends no request and discards the one in flight.
  entry.pendingRefresh = reader ? reader.refresh() : mutate(entry.key);
  await entry.pendingRefresh;
}

/** A refresh that the user did not ask for. During a Retry-After delay it is left to the retry. */
export async function revalidateEntry(entry: CacheEntry): Promise<void> {
  if (Date.now() >= entry.retryAt) await refreshEntry(entry);
}

export async function invalidateWhere(isAffected: (path: QueryPath) => boolean): Promise<void> {
  const entries = [...entriesByKey.values()].filter(({ path }) => isAffected(path));
  await Promise.all(entries.map(revalidateEntry));
}

/** Refetches the queries and lists at `paths`, whatever their parameters. */
export function invalidate(...paths: QueryPath[]): Promise<void> {
  return invalidateWhere((path) => paths.includes(path));
}

function markAllStale(): void {
  for (const entry of entriesByKey.values()) entry.refreshedAt = 0;
}

/** A screen that is not visible refetches when it regains focus. */
function revalidateVisible(isSelected: (entry: CacheEntry) => boolean = () => true): void {
  for (const entry of [...entriesByKey.values()]) {
    const isVisible = [...entry.readers].some((reader) => reader.isVisible());
    if (isVisible && entry.refreshedAt === 0 && isSelected(entry)) void revalidateEntry(entry);
  }
}

/** Only what has nothing to show is fetched at once. */
export function revalidateAfterReconnect(): void {
  markAllStale();
  revalidateVisible(({ key }) => cache.get(key)?.data === undefined);
  clearTimeout(reconnectTimer);
  reconnectTimer = setTimeout(() => revalidateVisible(), Math.random() * RECONNECT_JITTER_MS);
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
      markAllStale();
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
