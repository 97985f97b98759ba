import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { StoreApi } from 'zustand';

export interface FormDraft<Values extends FieldValues = FieldValues> {
  values: Values;
  /** Stored with the values, so that sending again after a restart creates nothing twice. */
  idempotencyKey: string;
}

export interface FormDraftsState<Draft> {
  drafts: Record<string, Draft>;
}

type FormDraftStore<Draft> = StoreApi<FormDraftsState<Draft>>;

export function saveFormDraft<Draft>(store: FormDraftStore<Draft>, id: string, draft: Draft): void {
  store.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: draft } }));
}

export function deleteFormDraft<Draft>(store: FormDraftStore<Draft>, id: string): void {
  const drafts = { ...store.getState().drafts };
  delete drafts[id];
  store.setState({ drafts });
}

/**
 * Returns a form that starts from the draft `id`, or from `defaultValues` if there is none, and
 * saves every edit to that draft together with `metadata`.
 */
export function useDraftForm<Values extends FieldValues, Metadata>(
  store: FormDraftStore<NoInfer<FormDraft<Values> & Metadata>>,
  id: string,
  defaultValues: Values,
  metadata: Metadata,
): { form: UseFormReturn<Values>; idempotencyKey: string } {
  const [{ values: initialValues, idempotencyKey }] = useState<FormDraft<Values>>(
    () => store.getState().drafts[id] ?? { values: defaultValues, idempotencyKey: randomUUID() },
  );
  const form = useForm<Values>({
    mode: 'onTouched',
    defaultValues: initialValues as DefaultValues<Values>,
  });

  // The form mutates its values in place, so the store needs a copy.
  const saveValues = useEffectEvent((values: Values) =>
    saveFormDraft(store, id, { ...metadata, values: { ...values }, idempotencyKey }),
  );
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && saveValues(values),
      }),
    [subscribe],
  );

  return { form, idempotencyKey };
}
