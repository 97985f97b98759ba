import { randomUUID } from 'expo-crypto';
import type { FieldValues } from 'react-hook-form';

import { createUserStore } from './userStores';

/** The JSON length of all drafts together. The least recently edited drafts beyond it are deleted. */
export const MAX_TOTAL_DRAFT_LENGTH = 1_000_000;

/** A draft with a longer JSON text is not stored, so that one paste cannot evict all others. */
export const MAX_DRAFT_LENGTH = MAX_TOTAL_DRAFT_LENGTH / 2;

/** A form's name, then `:` and its subject if it has one. Ids are stored, so they never change. */
export type DraftId = string;

export type CreateAttempt =
  | {
      /** No response arrived, so only the server knows whether it created anything. */
      status: 'unconfirmed';
      /** Null, like `revision`, in a draft of version 0.1.0, which recorded neither. */
      sentAt: string | null;
      /** The draft's revision when its key was first sent. */
      revision: string | null;
    }
  | {
      /**
       * Why the draft remains. `created`: it holds later text. `ended`: what it created is over and
       * can be created again. `expired`: the server no longer keeps keys of that age.
       */
      status: 'created' | 'ended' | 'expired';
      createdId: string | null;
    };

export interface DraftContent {
  /** JSON. Only the fields that differ from the form's saved values. */
  values: FieldValues;
  /** The saved lists that the lists in `values` were edited from. */
  baseLists?: FieldValues;
  /** Names the draft in a list. */
  title?: string;
  /** The name of a wizard's current step. */
  step?: string;
  /** The instant after which the draft can no longer be sent. */
  expiresAt?: string | null;
}

export interface Draft extends DraftContent {
  /** Changes with each edit. */
  revision: string;
  idempotencyKey: string;
  attempt?: CreateAttempt;
}

export interface DraftsState {
  /** The most recently edited first. */
  drafts: Record<DraftId, Draft>;
}

export function isDraftExpired({ expiresAt }: Draft): boolean {
  return expiresAt ? new Date(expiresAt) <= new Date() : false;
}

function isUnsentWork(draft: Draft): boolean {
  const hasText = Object.values(draft.values).some((value) => String(value).trim() !== '');
  return hasText && !isDraftExpired(draft);
}

/** Forms write to it through `useDraftForm`. */
export const useDraftStore = createUserStore<DraftsState>({
  name: 'drafts',
  initialState: { drafts: {} },
  hasUnsentWork: ({ drafts }) => Object.values(drafts).some(isUnsentWork),
});

export function getDraft(id: DraftId): Draft | undefined {
  return useDraftStore.getState().drafts[id];
}

export function useDraft(id: DraftId): Draft | undefined {
  return useDraftStore(({ drafts }) => drafts[id]);
}

export function deleteDraft(id: DraftId): void {
  const { [id]: deletedDraft, ...drafts } = useDraftStore.getState().drafts;
  if (deletedDraft) useDraftStore.setState({ drafts });
}

/** Has no effect if there is no draft `id`. */
export function updateDraft(id: DraftId, changes: Partial<Draft>): void {
  const { drafts } = useDraftStore.getState();
  const draft = drafts[id];
  if (draft) useDraftStore.setState({ drafts: { ...drafts, [id]: { ...draft, ...changes } } });
}

function limitTotalLength(drafts: DraftsState['drafts']): DraftsState['drafts'] {
  let totalLength = 0;
  return Object.fromEntries(
    Object.entries(drafts).filter((entry) => {
      totalLength += JSON.stringify(entry).length;
      return totalLength <= MAX_TOTAL_DRAFT_LENGTH;
    }),
  );
}

/** `tooLong`: the draft itself was not stored. `evicted`: older drafts were deleted for it. */
export type DraftLoss = 'tooLong' | 'evicted';

/** Stores a user's edit, and returns what a length limit cost. A draft without values is deleted. */
export function saveDraft(id: DraftId, content: DraftContent): DraftLoss | undefined {
  const { [id]: previousDraft, ...otherDrafts } = useDraftStore.getState().drafts;
  const draft: Draft = {
    idempotencyKey: randomUUID(),
    ...previousDraft,
    ...content,
    revision: randomUUID(),
  };
  const isEmpty = Object.keys(draft.values).length === 0;
  if (isEmpty || JSON.stringify(draft).length > MAX_DRAFT_LENGTH) {
    deleteDraft(id);
    return isEmpty ? undefined : 'tooLong';
  }
  const drafts = limitTotalLength({ [id]: draft, ...otherDrafts });
  useDraftStore.setState({ drafts });
  return Object.keys(otherDrafts).every((otherId) => otherId in drafts) ? undefined : 'evicted';
}

/** Keeps the text of a draft whose key has created `createdId`, and gives it an unused key. */
export function renewDraftKey(
  id: DraftId,
  status: 'created' | 'ended',
  createdId: string | null,
): void {
  updateDraft(id, { idempotencyKey: randomUUID(), attempt: { status, createdId } });
}
