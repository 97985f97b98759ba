import { useCallback, useEffect } from 'react';
import useSWR, { type SWRConfiguration } from 'swr';

import { useConnectivityStore } from '@/stores/connectivity';

import { recordCacheChange, retainCacheEntry } from './cache/persistence';
import type { ApiError } from './errors';
import { applyPendingToggles } from './toggle';

export interface QueryOptions {
  /** Keeps returning the previous parameters' data while the new data loads, as a search does. */
  keepPreviousData?: boolean;
}

export interface Query<Data> {
  /** Undefined until the first response, and after a 403 or 404. */
  data: Data | undefined;
  /** The latest request's failure. `data` can still hold an earlier response. */
  error: ApiError | undefined;
  /** Refetches, resolves when the request has settled and never rejects. */
  refresh(): Promise<void>;
}

const SWR_CONFIG: SWRConfiguration<unknown, ApiError> = {
  // startCacheRevalidation handles both events, which SWR can only detect in a browser.
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  errorRetryCount: 3,
  shouldRetryOnError: (error) => error.isTransient && useConnectivityStore.getState().isOnline,
  onSuccess: (_data, key) => {
    recordCacheChange(key);
    queueMicrotask(applyPendingToggles);
  },
  onError: (_error, key) => recordCacheChange(key),
};

/** The SWR policy that `useQuery` and `usePagedList` share. A null `key` disables the request. */
export function useCachedRequest<Data>(
  key: string | null,
  fetchData: (key: string) => Promise<Data>,
  options?: QueryOptions,
): Query<Data> {
  const config = { ...SWR_CONFIG, ...options } as SWRConfiguration<Data, ApiError>;
  const { data, error, mutate } = useSWR<Data, ApiError>(key, fetchData, config);
  useEffect(() => (key ? retainCacheEntry(key) : undefined), [key]);
  const refresh = useCallback(async () => void (await mutate()), [mutate]);
  return { data: error?.isUnavailable ? undefined : data, error, refresh };
}
