import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useRef, useState } from 'react';

import { useServices } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';
import { showToast } from '@/ui/Toast';

import { invalidate, type PathPattern } from './cache/updates';
import { createApi, type Api, type IdempotencyKeySource } from './client';
import { ApiError, getUserMessage } from './errors';

export interface WriteOptions<Data> {
  /** Refetched after a success, and after a refusal that shows the cache to be out of date. */
  invalidates?: PathPattern[];
  /** Overrides the generated key, for a submission that must be retried after a restart. */
  getIdempotencyKey?: IdempotencyKeySource;
  onSuccess?(data: Data): void;
  /** Replaces the default error toast. "You're offline" is always shown as a toast. */
  onError?(error: ApiError): void;
}

export interface Write<Args extends unknown[]> {
  /** Resolves with whether the write succeeded and never rejects. Ignored while one is pending. */
  run(...args: Args): Promise<boolean>;
  isPending: boolean;
}

const STALE_CACHE_STATUSES = [403, 404, 409];

function describeRequest(url: string, body: unknown): string {
  return `${url} ${body instanceof Uint8Array ? body.byteLength : JSON.stringify(body)}`;
}

/**
 * Wraps a user's write. The `api` passed to `write` repeats the Idempotency-Key of an identical
 * request until a run succeeds, so a retry after a lost response creates nothing twice.
 */
export function useWrite<Args extends unknown[], Data>(
  write: (api: Api, ...args: Args) => Promise<Data>,
  { invalidates = [], getIdempotencyKey, onSuccess, onError }: WriteOptions<Data> = {},
): Write<Args> {
  const { crashReporter } = useServices();
  const [isPending, setIsPending] = useState(false);
  // State would not yet be updated for a second tap in the same frame.
  const isPendingRef = useRef(false);
  const keysByRequest = useRef(new Map<string, string>());

  function getKeyForRequest(url: string, body: unknown): string {
    const request = describeRequest(url, body);
    const key = keysByRequest.current.get(request) ?? randomUUID();
    keysByRequest.current.set(request, key);
    return key;
  }

  function handleError(error: unknown): void {
    if (!(error instanceof ApiError)) crashReporter.captureException(error);
    else if (STALE_CACHE_STATUSES.includes(error.status)) void invalidate(...invalidates);

    if (onError && error instanceof ApiError) onError(error);
    else showToast(getUserMessage(error), { tone: 'error' });
  }

  async function run(...args: Args): Promise<boolean> {
    if (isPendingRef.current) return false;
    if (!useConnectivityStore.getState().isOnline) {
      showToast(t('common:errors.offline'), { tone: 'offline' });
      return false;
    }

    const { userId } = useSessionStore.getState();
    // The callbacks write to the cache and stores, which can belong to another user by then.
    const isSameUser = (): boolean => useSessionStore.getState().userId === userId;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      const data = await write(createApi(getIdempotencyKey ?? getKeyForRequest), ...args);
      keysByRequest.current.clear();
      if (isSameUser()) {
        onSuccess?.(data);
        void invalidate(...invalidates);
      }
      return true;
    } catch (error) {
      if (isSameUser()) handleError(error);
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
