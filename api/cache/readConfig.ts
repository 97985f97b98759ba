import type { SWRConfiguration } from 'swr';

import { useConnectivityStore } from '@/stores/connectivity';

import type { ApiError } from '../errors';
import { applyPendingToggles } from '../toggle';
import { scheduleSave } from './persistence';
import { markFresh } from './revalidation';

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
}: ReadOptions<Data> = {}): Omit<SWRConfiguration<Data, ApiError>, 'fetcher' | 'compare'> {
  return {
    keepPreviousData,
    // SWR asks only the first hook of a key, which can be on a covered screen: see useRevalidation.
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
    onSuccess(data, key) {
      markFresh(key);
      onFetched?.(data);
      // SWR stores `data` after this callback.
      queueMicrotask(applyPendingToggles);
      scheduleSave();
    },
    onError(error) {
      if (error.isUnavailable) onUnavailable?.();
      scheduleSave();
    },
    onErrorRetry({ isTransient, retryAfterSeconds = 0 }, _key, _config, retry, { retryCount }) {
      const canRetry = isTransient && useConnectivityStore.getState().isOnline;
      if (!retryAfterSeconds && (!canRetry || retryCount > MAX_RETRY_COUNT)) return;
      const backoffMs = RETRY_BASE_DELAY_MS * 2 ** Math.min(retryCount - 1, MAX_RETRY_COUNT);
      const delayMs = Math.max(retryAfterSeconds * 1_000, backoffMs);
      setTimeout(() => retry({ retryCount }), delayMs * (1 + Math.random()));
    },
  };
}
