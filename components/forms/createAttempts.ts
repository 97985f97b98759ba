import dayjs from 'dayjs';

import { fetchIdempotencyKeyStatus } from '@/api/idempotencyKeys';
import { deleteDraft, getDraft, renewDraftKey, updateDraft, type DraftId } from '@/stores/drafts';

/** A key that is still unused this long after its request was sent will not be used by it. */
const MAX_IN_FLIGHT_MINUTES = 5;

/** Describes a form whose write is a create that the server records by its Idempotency-Key. */
export interface CreateOptions {
  /** Tells the user that a create whose response was lost went through. */
  sentMessage: string;
  /** Called when such a create is recognised and its draft has been deleted. */
  onRecognized?(createdId: string | null): void;
  /** Resolves with true if `createdId` is over, so that the same draft can create another. */
  fetchHasEnded?(createdId: string): Promise<boolean>;
}

export interface KeyLookup {
  key: string;
  isUsed: boolean;
  hasEnded: boolean;
  createdId: string | null;
  lifetimeDays: number;
}

/** Call it before the request is sent, because the app can be killed while it is in flight. */
export function recordAttempt(draftId: DraftId): void {
  const draft = getDraft(draftId);
  if (!draft) return;
  const { revision } = draft.attempt?.status === 'unconfirmed' ? draft.attempt : draft;
  const sentAt = new Date().toISOString();
  updateDraft(draftId, { attempt: { status: 'unconfirmed', sentAt, revision } });
}

/** Resolves with undefined, without a request, unless the draft has an unconfirmed attempt. */
export async function lookUpAttempt(
  draftId: DraftId,
  { fetchHasEnded }: CreateOptions,
): Promise<KeyLookup | undefined> {
  const draft = getDraft(draftId);
  if (draft?.attempt?.status !== 'unconfirmed') return undefined;
  const key = draft.idempotencyKey;
  const status = await fetchIdempotencyKeyStatus(key);
  const hasEnded = status.createdId !== null && (await fetchHasEnded?.(status.createdId)) === true;
  return { ...status, key, hasEnded };
}

/** Updates the draft, and returns what became of it if its create went through. */
export function applyLookup(
  draftId: DraftId,
  { key, isUsed, hasEnded, createdId, lifetimeDays }: KeyLookup,
): 'deleted' | 'kept' | undefined {
  const draft = getDraft(draftId);
  if (draft?.idempotencyKey !== key || draft.attempt?.status !== 'unconfirmed') return undefined;
  const { sentAt, revision } = draft.attempt;

  if (isUsed && !hasEnded && revision === draft.revision) {
    deleteDraft(draftId);
    return 'deleted';
  }
  if (isUsed) {
    renewDraftKey(draftId, hasEnded ? 'ended' : 'created', createdId);
    return 'kept';
  }
  // The key stays in every case, so that a request that arrives late still creates nothing twice.
  if (sentAt !== null && dayjs().diff(sentAt, 'day') >= lifetimeDays) {
    updateDraft(draftId, { attempt: { status: 'expired', createdId: null } });
  } else if (sentAt === null || dayjs().diff(sentAt, 'minute') >= MAX_IN_FLIGHT_MINUTES) {
    updateDraft(draftId, { attempt: undefined });
  }
  return undefined;
}
