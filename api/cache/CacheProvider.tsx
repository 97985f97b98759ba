import { useLayoutEffect, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { SWRConfig, useSWRConfig, type Cache } from 'swr';

import { useConnectivityStore } from '@/stores/connectivity';

import type { ApiError } from '../errors';
import { cache, provider, storeState } from './entries';
import { scheduleSave } from './persistence';
import { initFocus, initReconnect, THROTTLE_MS } from './revalidation';

const persistedCache: Cache = {
  keys: () => cache.keys(),
  get: (key) => cache.get(key),
  delete: (key) => cache.delete(key),
  set(key, state) {
    storeState(key, state);
    scheduleSave();
  },
};

const config: ComponentProps<typeof SWRConfig>['value'] = {
  provider: () => persistedCache,
  initFocus,
  initReconnect,
  isOnline: () => useConnectivityStore.getState().isOnline,
  dedupingInterval: THROTTLE_MS,
  shouldRetryOnError: (error: ApiError) => error.isTransient,
  // SWR's exponential backoff starts when the response's Retry-After has passed.
  onErrorRetry(error: ApiError, key, swrConfig, revalidate, options) {
    // SWR schedules a retry for every failure, so a later failure of `key` cancels this one.
    function retry(): void {
      if ((cache.get(key)?.error ?? error) === error) void revalidate(options);
    }
    const { onErrorRetry } = SWRConfig.defaultValue;
    setTimeout(() => onErrorRetry(error, key, swrConfig, retry, options), error.backoffMs);
  },
};

function ProviderRegistration(): null {
  const swr = useSWRConfig();
  useLayoutEffect(() => {
    provider.swr = swr;
    return () => (provider.swr = undefined);
  }, [swr]);
  return null;
}

export function CacheProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <SWRConfig value={config}>
      <ProviderRegistration />
      {children}
    </SWRConfig>
  );
}
