import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useRef, useState } from 'react';

import type commonStrings from '@/locales/en/common.json';
import { useServices } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';
import { showToast } from '@/ui/Toast';

import { readData, type DataOf } from './client';
import { ApiError, getUserMessage } from './errors';
import { invalidateResources, type Resource } from './resources';

export interface RunOptions<Data> {
  /** Overrides the generated key, for a submission that can be retried after a restart. */
  idempotencyKey?: string;
  onSuccess?(data: Data): void;
  /** Replaces the default error toast. It is not called for a run that is refused offline. */
  onError?(error: ApiError): void;
}

export interface Write<Input = void, Data = unknown> {
  /** Resolves with whether the write succeeded and never rejects. Ignored while one is pending. */
  run(input: Input, options?: RunOptions<Data>): Promise<boolean>;
  isPending: boolean;
}

/** Selects the sentence that tells the user what was not done when a write is refused offline. */
export type WriteAction = keyof typeof commonStrings.notDone;

export interface WriteOptions<Input, Data> {
  /** Their queries are refetched after a success, and after a failure that can have a stale cause. */
  changes: Resource[];
  /** Stores the response, so that screens show it before the refetch. */
  updateCache?(data: Data, input: Input): void;
  action: WriteAction;
}

/** Status 0 is a lost response, after which the server can have stored the write. */
const STALE_CACHE_STATUSES = [0, 403, 404, 409];

/** Returns false, after telling the user, when the device is offline. */
export function checkOnline(action: WriteAction): boolean {
  const { isOnline } = useConnectivityStore.getState();
  if (!isOnline) {
    const outcome = t(`common:notDone.${action}`);
    showToast(t('common:errors.offline', { outcome }), { tone: 'offline' });
  }
  return isOnline;
}

/**
 * The base of every named write in `api/`. `send` returns a call to `client`, or `{ data }`. A POST
 * passes `headers` on: its Idempotency-Key repeats for an equal input until a run succeeds.
 */
export function useWrite<Input = void, Result extends object = object>(
  send: (input: Input, headers: { 'Idempotency-Key': string }) => Promise<Result>,
  { changes, updateCache, action }: WriteOptions<Input, DataOf<Result>>,
): Write<Input, DataOf<Result>> {
  const { crashReporter } = useServices();
  const [isPending, setIsPending] = useState(false);
  // State would not yet be updated for a second tap in the same frame.
  const isPendingRef = useRef(false);
  const keysByInput = useRef(new Map<string, string>());

  function getIdempotencyKey(input: Input): string {
    const inputJson = JSON.stringify(input);
    const key = keysByInput.current.get(inputJson) ?? randomUUID();
    keysByInput.current.set(inputJson, key);
    return key;
  }

  function handleError(error: unknown, onError: RunOptions<unknown>['onError']): void {
    if (!(error instanceof ApiError)) crashReporter.captureException(error);
    else if (STALE_CACHE_STATUSES.includes(error.status)) void invalidateResources(changes);

    if (onError && error instanceof ApiError) onError(error);
    else showToast(getUserMessage(error), { tone: 'error' });
  }

  async function run(input: Input, options: RunOptions<DataOf<Result>> = {}): Promise<boolean> {
    if (isPendingRef.current || !checkOnline(action)) return false;

    const { userId } = useSessionStore.getState();
    // The callbacks write to the cache and stores, which can belong to another user by then.
    const isSameUser = (): boolean => useSessionStore.getState().userId === userId;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      const headers = { 'Idempotency-Key': options.idempotencyKey ?? getIdempotencyKey(input) };
      const data = await readData(send(input, headers));
      keysByInput.current.clear();
      if (isSameUser()) {
        updateCache?.(data, input);
        options.onSuccess?.(data);
        void invalidateResources(changes);
      }
      return true;
    } catch (error) {
      if (isSameUser()) handleError(error, options.onError);
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
