import { AppState } from 'react-native';

import type { Unsubscribe } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';

import type { QueryPath } from '../types';
import { cache, deleteCachedPages, findCacheKeys, provider } from './entries';
import { saveCache } from './persistence';

/** Mounting and focusing refetch a query at most this often. */
export const THROTTLE_MS = 2_000;
/** Spreads the requests of all the devices that reconnect after an outage. */
export const RECONNECT_JITTER_MS = 4_000;

const swrListeners: { focus?(): void; reconnect?(): void } = {};
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

/** Makes SWR refetch the queries of the focused screens. */
export function emitEvent(name: keyof typeof swrListeners): void {
  deleteCachedPages();
  swrListeners[name]?.();
}

/** Skips a key until its Retry-After has passed. A retry or a focus event then refetches it. */
async function refetchKeys(keys: string[]): Promise<void> {
  const dueKeys = keys.filter((key) => !cache.get(key)?.error?.backoffMs);
  await Promise.all(dueKeys.map((key) => provider.swr?.mutate(key)));
}

/** Refetches the queries and lists at `paths`: mounted ones now, the others when they mount. */
export function invalidate(...paths: QueryPath[]): Promise<void> {
  for (const path of paths) deleteCachedPages(path);
  return refetchKeys(paths.flatMap((path) => findCacheKeys(path)));
}

/** Only what has nothing to show is fetched at once. The rest waits out the throttle and a jitter. */
export function revalidateAfterReconnect(): void {
  void refetchKeys(findCacheKeys().filter((key) => !cache.get(key)?.data));
  clearTimeout(reconnectTimer);
  const delayMs = THROTTLE_MS + Math.random() * RECONNECT_JITTER_MS;
  reconnectTimer = setTimeout(() => emitEvent('reconnect'), delayMs);
}

export function initFocus(listener: () => void): Unsubscribe {
  swrListeners.focus = listener;
  const subscription = AppState.addEventListener('change', (state) =>
    state === 'active' ? emitEvent('focus') : void saveCache(),
  );
  return () => subscription.remove();
}

export function initReconnect(listener: () => void): Unsubscribe {
  swrListeners.reconnect = listener;
  return useConnectivityStore.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) revalidateAfterReconnect();
  });
}
