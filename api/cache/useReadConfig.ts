import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import type { SWRConfiguration } from 'swr';

import type { ApiError } from '../errors';
import { applyPendingToggles } from '../toggle';
import { readCacheData, storeState } from './entries';
import { emitEvent, THROTTLE_MS } from './revalidation';

/** Every navigation is a focus event, which a query outside all screens need not follow. */
const APP_FOCUS_THROTTLE_MS = 60_000;

type ForwardedOptions = Pick<SWRConfiguration, 'keepPreviousData' | 'refreshInterval'>;

export interface ReadOptions<Data> extends ForwardedOptions {
  /** Runs for each response, to update the lists that show the same resource. */
  onFetched?(data: Data): void;
  onUnavailable?(): void;
}

type ReadConfig<Data> = Pick<SWRConfiguration, 'focusThrottleInterval' | 'isVisible'> &
  ForwardedOptions & { onSuccess(data: Data): void; onError(error: ApiError): void };

type MountedHook = { key: string; isFocused(): boolean };

const mountedHooks = new Set<MountedHook>();
const findHooks = (key: string | null): MountedHook[] =>
  [...mountedHooks].filter((hook) => hook.key === key);

/** A list opens at its start, so reopening it takes one request. */
function dropLaterPages(key: string): void {
  const pages = readCacheData(key);
  if (Array.isArray(pages) && pages.length > 1) storeState(key, { data: pages.slice(0, 1) });
}

/** The SWR options that `useQuery` and `usePagedList` share. */
export function useReadConfig<Data>(
  key: string | null,
  { onFetched, onUnavailable, ...swrOptions }: ReadOptions<Data> = {},
): ReadConfig<Data> {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (key === null) return undefined;
    const hook = { key, isFocused: () => navigation?.isFocused() ?? true };
    mountedHooks.add(hook);
    const unsubscribe = navigation?.addListener('focus', () => emitEvent('focus'));
    return () => {
      unsubscribe?.();
      mountedHooks.delete(hook);
      if (findHooks(key).length === 0) dropLaterPages(key);
    };
  }, [key, navigation]);

  return {
    ...swrOptions,
    focusThrottleInterval: navigation ? THROTTLE_MS : APP_FOCUS_THROTTLE_MS,
    // SWR asks only the first hook of a key, which can be on a covered screen.
    isVisible: () => findHooks(key).some((hook) => hook.isFocused()),
    onSuccess(data) {
      onFetched?.(data);
      // SWR stores `data` after this callback.
      queueMicrotask(applyPendingToggles);
    },
    onError: (error) => error.isUnavailable && onUnavailable?.(),
  };
}
