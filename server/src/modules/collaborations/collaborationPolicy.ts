import type { CollaborationRow, ReviewRow } from '../../db/schema/index.ts';
import { isAllowed, type Policy, type Refusal } from '../../policy.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';
import { getPartnerId, hasConfirmed } from './members.ts';

// The states of a collaboration and its reviews. Both members have the same rights.
//
//   active ── both members confirm ──> completed
//   active ── either member cancels ─> cancelled
//
//   review: submitted ── the second review arrives, or the review window ends ──> released

export const REVIEW_WINDOW_MS = 14 * DAY_MS;

export const COLLABORATION_ACTIONS = [
  'edit_milestones',
  'confirm',
  'withdraw_confirmation',
  'cancel',
  'review',
  'edit_review',
] as const;

type CollaborationAction = (typeof COLLABORATION_ACTIONS)[number];

/** A collaboration from the perspective of one member, the viewer. */
export interface CollaborationState {
  collaboration: CollaborationRow;
  viewerId: string;
  partner: { deletedAt: Date | null };
  viewerReview: ReviewRow | null;
  /** Present even while unreleased, so it must not be copied into a response. */
  partnerReview: ReviewRow | null;
  now: Date;
}

/** Returns the refusal in the user's words, or null if the precondition holds. */
type Precondition = (state: CollaborationState) => string | null;

export function getReviewDeadline({ completedAt }: CollaborationRow): Date | null {
  return completedAt && addMilliseconds(completedAt, REVIEW_WINDOW_MS);
}

export function areReviewsReleased({ viewerReview, partnerReview }: CollaborationState): boolean {
  return Boolean(viewerReview?.releasedAt ?? partnerReview?.releasedAt);
}

const requireActive: Precondition = ({ collaboration }) =>
  ({
    active: null,
    completed: 'This collaboration is already completed',
    cancelled: 'This collaboration was cancelled',
  })[collaboration.status];

const requireNoConfirmation: Precondition = ({ collaboration, viewerId }) =>
  hasConfirmed(collaboration, viewerId) ? 'You have already confirmed' : null;

const requireConfirmation: Precondition = ({ collaboration, viewerId }) =>
  hasConfirmed(collaboration, viewerId) ? null : 'You have not confirmed yet';

const requireNoReview: Precondition = ({ viewerReview }) =>
  viewerReview ? 'You have already reviewed this collaboration' : null;

const requireUnreleasedReview: Precondition = ({ viewerReview }) => {
  if (!viewerReview) {
    return 'You have not written a review yet';
  }
  return viewerReview.releasedAt ? 'Your review is published and can no longer be edited' : null;
};

const requireExistingPartner: Precondition = ({ partner }) =>
  partner.deletedAt ? 'This researcher has left Etal and can no longer be reviewed' : null;

// A release also ends the window, because the process that ran the job may have a faster clock.
const requireOpenReviewWindow: Precondition = (state) => {
  const deadline = getReviewDeadline(state.collaboration);
  if (!deadline) {
    return 'Reviews open once you have both confirmed completion';
  }
  return state.now >= deadline || areReviewsReleased(state)
    ? 'Reviewing closed 14 days after completion'
    : null;
};

const PRECONDITIONS_BY_ACTION: Record<CollaborationAction, Precondition[]> = {
  edit_milestones: [requireActive],
  confirm: [requireActive, requireNoConfirmation],
  withdraw_confirmation: [requireActive, requireConfirmation],
  cancel: [requireActive],
  review: [requireNoReview, requireOpenReviewWindow, requireExistingPartner],
  edit_review: [requireUnreleasedReview, requireOpenReviewWindow, requireExistingPartner],
};

function findCollaborationRefusal(
  state: CollaborationState,
  action: CollaborationAction,
): Refusal | undefined {
  const userMessage = PRECONDITIONS_BY_ACTION[action]
    .map((precondition) => precondition(state))
    .find((message) => message !== null);
  return userMessage === undefined ? undefined : { code: 'conflict', userMessage };
}

export const collaborationPolicy: Policy<CollaborationState, CollaborationAction> = {
  actions: COLLABORATION_ACTIONS,
  findRefusal: findCollaborationRefusal,
  describeState: ({ collaboration: { id, status } }) =>
    `collaboration ${id} with status "${status}"`,
};

/** Returns the action that the collaboration is waiting for the viewer to take. */
export function getNextAction(state: CollaborationState): 'confirm' | 'review' | null {
  const { collaboration, viewerId } = state;
  const hasPartnerConfirmed = hasConfirmed(collaboration, getPartnerId(collaboration, viewerId));
  if (hasPartnerConfirmed && isAllowed(collaborationPolicy, state, 'confirm')) {
    return 'confirm';
  }
  return isAllowed(collaborationPolicy, state, 'review') ? 'review' : null;
}
