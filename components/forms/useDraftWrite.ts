import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ApiError, type RunOptions, type Write } from '@/api';
import { useConnectivityStore } from '@/stores/connectivity';
import { deleteDraft, getDraft, renewDraftKey, updateDraft, type DraftId } from '@/stores/drafts';

import { lookUpAttempt, recordAttempt, type CreateOptions } from './createAttempts';
import { applyChanges, pickChanges } from './formValues';
import type { DraftForm } from './useDraftForm';
import { useLostCreateLookup } from './useLostCreateLookup';

export interface DraftWriteOptions<Values, Input> {
  /** An edit passes both to `pickChanges`, so that it sends only what the user changed. */
  buildInput(values: Values, savedValues: Values): Input;
  create?: CreateOptions;
  /** For an edit with lists, which are merged with the result just before they are sent. */
  fetchSavedValues?(): Promise<Values>;
}

type DraftState<Values extends FieldValues> = Partial<
  Pick<DraftForm<Values>, 'draftId' | 'savedValues' | 'replaceDraft' | 'discardDraft'>
>;

/** Wraps `write` for `useSubmit`: it sends a form's values and settles the form's draft. */
export function useDraftWrite<Values extends FieldValues, Input, Data>(
  form: DraftState<Values>,
  write: Write<Input, Data>,
  { buildInput, create, fetchSavedValues }: DraftWriteOptions<Values, Input>,
): Write<Values, Data> {
  const draftId = form.draftId ?? null;
  const [isPending, setIsPending] = useState(false);
  // State would not yet be updated for a second tap in the same frame.
  const isPendingRef = useRef(false);
  // A request from before the form was reopened can succeed, and delete the draft that it shows.
  const openedKeyRef = useRef(draftId === null ? undefined : getDraft(draftId)?.idempotencyKey);

  useLostCreateLookup(
    draftId,
    create && {
      ...create,
      onRecognized: (createdId) => {
        openedKeyRef.current = undefined;
        form.discardDraft?.();
        create.onRecognized?.(createdId);
      },
    },
  );

  async function buildFreshInput(values: Values): Promise<Input> {
    const { savedValues = values } = form;
    if (!fetchSavedValues) return buildInput(values, savedValues);
    const freshValues = await fetchSavedValues();
    const changes = pickChanges(savedValues, values);
    return buildInput(applyChanges(freshValues, changes, savedValues), freshValues);
  }

  async function prepareCreate(id: DraftId, values: Values, options: CreateOptions): Promise<void> {
    if (!getDraft(id)) {
      form.replaceDraft?.(values);
      updateDraft(id, { idempotencyKey: openedKeyRef.current ?? randomUUID() });
    }
    // Repeating the key would return what has ended, and create nothing.
    const lookup = options.fetchHasEnded && (await lookUpAttempt(id, options));
    if (lookup?.hasEnded) renewDraftKey(id, 'ended', lookup.createdId);
  }

  async function sendDraft(
    id: DraftId,
    values: Values,
    { onSuccess, onError }: RunOptions<Data>,
  ): Promise<boolean> {
    const sentRevision = getDraft(id)?.revision;
    if (create) await prepareCreate(id, values, create);
    const { idempotencyKey, attempt, revision } = getDraft(id) ?? {};
    const input = await buildFreshInput(values);
    if (create) recordAttempt(id);

    return write.run(input, {
      idempotencyKey: create && idempotencyKey,
      onSuccess: (data) => {
        openedKeyRef.current = undefined;
        const hasLaterText = getDraft(id)?.revision !== (sentRevision ?? revision);
        if (!hasLaterText) deleteDraft(id);
        else if (create) renewDraftKey(id, 'created', null);
        onSuccess?.(data);
      },
      onError: (error) => {
        const isRefused = error.status >= 400 && error.status < 500;
        if (error.code === 'idempotency_key_reused') {
          renewDraftKey(id, 'created', error.createdId ?? null);
        } else if (isRefused) {
          updateDraft(id, { attempt });
        }
        onError?.(error);
      },
    });
  }

  async function run(values: Values, options: RunOptions<Data> = {}): Promise<boolean> {
    if (isPendingRef.current) return false;
    // Offline, `write` refuses and tells the user.
    if (draftId === null || !useConnectivityStore.getState().isOnline) {
      return write.run(buildInput(values, form.savedValues ?? values), options);
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      return await sendDraft(draftId, values, options);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      options.onError?.(error);
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending: isPending || write.isPending };
}
