import type { Policy, Refusal } from '../../policy.ts';
import type { CaseState } from './caseState.ts';
import { CASE_ACTIONS, type ModerationAction } from './schemas.ts';

export const CASE_CHANGED_MESSAGE = 'This case has changed. Check it again before deciding.';

/** An open case can be upheld with a measure that another case has already put in force. */
function getApplicableActions({
  targetType,
  isOpen,
  isReviewRequested,
  target,
  author,
}: CaseState): Partial<Record<ModerationAction, boolean>> {
  if (targetType === 'collaboration') {
    return { dismiss: isOpen, close_as_delivered: isOpen };
  }
  const isHidden = Boolean(target?.hiddenAt);
  const isSuspended = Boolean(author?.suspendedAt);
  return {
    // A user who asked for another look is owed a restored profile or a reason.
    dismiss: isOpen && !isReviewRequested,
    hide: target !== undefined && (isOpen || !isHidden),
    remove_photo: targetType === 'user' && Boolean(author?.photoId) && !isReviewRequested,
    restore: isHidden,
    suspend: author !== undefined && (isOpen || !isSuspended),
    reinstate: isSuspended,
  };
}

function findCaseRefusal(state: CaseState, action: ModerationAction): Refusal | undefined {
  if (!getApplicableActions(state)[action]) {
    return { code: 'conflict', userMessage: CASE_CHANGED_MESSAGE };
  }
  return state.isAwaitingStatement
    ? { code: 'conflict', userMessage: 'The task’s owner has 7 days to confirm or give their side' }
    : undefined;
}

export const casePolicy: Policy<CaseState, ModerationAction> = {
  actions: CASE_ACTIONS,
  findRefusal: findCaseRefusal,
  describeState: ({ targetType, targetId }) => `case of ${targetType} ${targetId}`,
};
