import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';

import {
  deleteDraft,
  getDraft,
  saveDraft,
  updateDraft,
  useDraftStore,
  type DraftContent,
  type DraftId,
  type DraftLoss,
} from '@/stores/drafts';
import { showToast } from '@/ui/Toast';

import { applyChanges, isSameValue, pickChanges } from './formValues';

interface DraftFormOptions<Values> extends Pick<DraftContent, 'title' | 'step' | 'expiresAt'> {
  /** Shown if there is no draft, and stored with the first edit. It never replaces a draft. */
  prefill?: Values;
}

export interface DraftForm<Values extends FieldValues> extends UseFormReturn<Values> {
  draftId: DraftId | null;
  savedValues: Values;
  hasDraft: boolean;
  /** True if the form opened with a draft and still has one. */
  isRestored: boolean;
  /** Deletes the draft and shows `savedValues`. */
  discardDraft(): void;
  /** Deletes the draft and starts a new one that holds `values`. */
  replaceDraft(values: Values): void;
}

const KEPT_FORM_STATE = { keepErrors: true, keepTouched: true, keepIsSubmitted: true };

function buildDraftContent<Values extends FieldValues>(
  savedValues: Values,
  values: Values,
): DraftContent {
  // A copy, because the form mutates nested values in place.
  const changes: FieldValues = JSON.parse(JSON.stringify(pickChanges(savedValues, values)));
  const baseLists = Object.entries(savedValues).filter(
    ([name, value]) => name in changes && Array.isArray(value),
  );
  return { values: changes, baseLists: Object.fromEntries(baseLists) };
}

/**
 * Returns a form that stores every edit in the draft `draftId` and starts from that draft.
 *
 * `savedValues` is what the server holds, or the empty values of a create. When it changes,
 * untouched fields follow it and edited lists are merged with it. Values must be JSON. `draftId`
 * must be constant while the component is mounted, and null stores nothing.
 */
export function useDraftForm<Values extends FieldValues>(
  draftId: DraftId | null,
  savedValues: Values,
  { prefill, ...metadata }: DraftFormOptions<Values> = {},
): DraftForm<Values> {
  const [initial] = useState(() => {
    const draft = draftId === null ? undefined : getDraft(draftId);
    const values = draft ? applyChanges(savedValues, draft.values, draft.baseLists) : prefill;
    return { values: values ?? savedValues, hasDraft: draft !== undefined };
  });
  // `useSubmit` scrolls to the first error, which focusing a later text field would undo.
  const form = useForm({ mode: 'onTouched', shouldFocusError: false, values: initial.values });
  const hasDraft = useDraftStore(({ drafts }) => draftId !== null && draftId in drafts);
  const [isRestored, setIsRestored] = useState(initial.hasDraft);
  if (isRestored && !hasDraft) setIsRestored(false);

  const baseValuesRef = useRef(savedValues);
  // The form also reports blurs and resets, which are not edits.
  const knownJsonRef = useRef(JSON.stringify(initial.values));
  const lastLossRef = useRef<DraftLoss>(undefined);

  function showValues(values: Values, keptState?: typeof KEPT_FORM_STATE): void {
    knownJsonRef.current = JSON.stringify(values);
    form.reset(values, keptState);
  }

  function storeValues(values: Values): void {
    if (draftId === null) return;
    const content = buildDraftContent(baseValuesRef.current, values);
    const loss = saveDraft(draftId, { ...content, ...metadata });
    if (loss && loss !== lastLossRef.current) {
      showToast(t(`common:drafts.${loss}`), { tone: 'info', icon: 'draft' });
    }
    lastLossRef.current = loss;
  }

  const storeEdit = useEffectEvent(() => {
    const json = JSON.stringify(form.getValues());
    if (json === knownJsonRef.current) return;
    knownJsonRef.current = json;
    storeValues(form.getValues());
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => storeEdit() }),
    [subscribe],
  );

  const followSavedValues = useEffectEvent(() => {
    const baseValues = baseValuesRef.current;
    baseValuesRef.current = savedValues;
    const changes = pickChanges(baseValues, form.getValues());
    const values = applyChanges(savedValues, changes, baseValues);
    if (!isSameValue(values, form.getValues())) showValues(values, KEPT_FORM_STATE);

    // An unconfirmed draft stays as it was sent, until the user has been told the outcome.
    if (draftId === null || getDraft(draftId)?.attempt?.status === 'unconfirmed') return;
    const content = buildDraftContent(savedValues, values);
    if (Object.keys(content.values).length === 0) deleteDraft(draftId);
    else updateDraft(draftId, content);
  });
  const savedJson = JSON.stringify(savedValues);
  useEffect(() => followSavedValues(), [savedJson]);

  const { step } = metadata;
  useEffect(() => {
    if (draftId !== null && step !== undefined) updateDraft(draftId, { step });
  }, [draftId, step]);

  function replaceDraft(values: Values): void {
    if (draftId !== null) deleteDraft(draftId);
    showValues(values);
    storeValues(values);
  }

  return {
    ...form,
    draftId,
    savedValues,
    hasDraft,
    isRestored,
    replaceDraft,
    discardDraft: () => replaceDraft(baseValuesRef.current),
  };
}
