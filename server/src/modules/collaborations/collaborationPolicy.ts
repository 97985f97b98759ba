import type { AmendmentRow, CollaborationRow, ReviewRow } from '../../db/schema/index.ts';
import { isAllowed, type Policy, type Refusal } from '../../policy.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';
import { HIDDEN_AGREEMENT_MESSAGE } from './amendments/amendmentPolicy.ts';
import { getEscalationOpensAt, type EscalationRow } from './escalation.ts';
import { getMemberRole, getPartnerId, hasConfirmed } from './members.ts';

// The states of a collaboration and its reviews. Only an escalation tells the members apart.
//
//   active ── both members confirm ──> completed
//   active ── either member cancels ─> cancelled
//   active or cancelled ── staff uphold the collaborator's escalation ─> cancelled, with deliveredAt
//
//   review: submitted ── the second review arrives, or the review window ends ──> released

export const REVIEW_WINDOW_MS = 14 * DAY_MS;

export const COLLABORATION_ACTIONS = [
  'edit_milestones',
  'tick_milestones',
  'confirm',
  'withdraw_confirmation',
  'cancel',
  'review',
  'edit_review',
  'amend',
  'escalate',
  'give_statement',
] as const;

export const NEXT_ACTIONS = ['confirm', 'give_statement', 'answer_amendment', 'review'] as const;

type CollaborationAction = (typeof COLLABORATION_ACTIONS)[number];

/** A collaboration from the perspective of one member, the viewer. */
export interface CollaborationState {
  collaboration: CollaborationRow;
  viewerId: string;
  partner: { deletedAt: Date | null; isVisible: boolean };
  isTaskHidden: boolean;
  isProposalHidden: boolean;
  pendingAmendment: AmendmentRow | null;
  escalation: EscalationRow | null;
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

const requireNoPendingAmendment: Precondition = ({ pendingAmendment }) =>
  pendingAmendment ? 'Another change is waiting for an answer' : null;

const requireReadableAgreement: Precondition = ({ isTaskHidden, isProposalHidden }) =>
  isTaskHidden || isProposalHidden ? HIDDEN_AGREEMENT_MESSAGE : null;

const requireNoEscalation: Precondition = ({ escalation }) =>
  escalation ? 'You have already asked Etal staff about this' : null;

const requireUnansweredConfirmation: Precondition = ({ collaboration, now }) => {
  const opensAt = getEscalationOpensAt(collaboration);
  if (!opensAt) {
    return 'Staff step in only when the task’s owner leaves your confirmation unanswered';
  }
  return now < opensAt ? 'You can ask staff 14 days after you confirmed' : null;
};

const requireUnansweredEscalation: Precondition = ({ escalation }) => {
  if (escalation?.status !== 'open') {
    return 'Etal staff are not looking at this collaboration';
  }
  return escalation.statementAt ? 'You have already given your side' : null;
};

const PRECONDITIONS_BY_ACTION: Record<CollaborationAction, Precondition[]> = {
  edit_milestones: [requireActive],
  tick_milestones: [requireActive],
  confirm: [requireActive, requireNoConfirmation],
  withdraw_confirmation: [requireActive, requireConfirmation],
  cancel: [requireActive],
  review: [requireNoReview, requireOpenReviewWindow, requireExistingPartner],
  edit_review: [requireUnreleasedReview, requireOpenReviewWindow, requireExistingPartner],
  amend: [requireActive, requireReadableAgreement, requireNoPendingAmendment],
  escalate: [requireNoEscalation, requireUnansweredConfirmation],
  give_statement: [requireUnansweredEscalation],
};

function findPermissionRefusal(
  { collaboration, viewerId, partner }: CollaborationState,
  action: CollaborationAction,
): Refusal | undefined {
  const role = getMemberRole(collaboration, viewerId);
  if (action === 'escalate' && role === 'owner') {
    return { code: 'forbidden', userMessage: 'Only the collaborator can ask staff to step in' };
  }
  if (action === 'give_statement' && role === 'collaborator') {
    return { code: 'forbidden', userMessage: 'Only the task’s owner gives a statement' };
  }
  // These actions send text to the partner. A block, hiding and suspension get the same refusal.
  const sendsText = action === 'amend' || action === 'edit_milestones';
  if (sendsText && collaboration.status === 'active' && !partner.isVisible) {
    return {
      code: 'forbidden',
      userMessage: 'You can’t change this while your partner is unavailable',
    };
  }
  return undefined;
}

function findStateRefusal(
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
  findRefusal: (state, action) =>
    findPermissionRefusal(state, action) ?? findStateRefusal(state, action),
  describeState: ({ collaboration: { id, status } }) =>
    `collaboration ${id} with status "${status}"`,
};

/** Returns the action that the collaboration is waiting for the viewer to take. */
export function getNextAction(state: CollaborationState): (typeof NEXT_ACTIONS)[number] | null {
  const { collaboration, viewerId, pendingAmendment } = state;
  const hasPartnerConfirmed = hasConfirmed(collaboration, getPartnerId(collaboration, viewerId));
  if (hasPartnerConfirmed && isAllowed(collaborationPolicy, state, 'confirm')) {
    return 'confirm';
  }
  if (isAllowed(collaborationPolicy, state, 'give_statement')) {
    return 'give_statement';
  }
  if (pendingAmendment && pendingAmendment.proposerId !== viewerId) {
    return 'answer_amendment';
  }
  return isAllowed(collaborationPolicy, state, 'review') ? 'review' : null;
}
