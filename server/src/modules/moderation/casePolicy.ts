import { moderationActionType } from '../../db/schema/index.ts';
import type { Policy, Refusal } from '../../policy.ts';
import type { CaseState } from './caseState.ts';
import type { ModerationAction } from './schemas.ts';

export const CASE_CHANGED_MESSAGE = 'This case has changed. Check it again before deciding.';

/** An open case can be upheld with a measure that another case has already put in force. */
function findCaseRefusal(
  { isOpen, target, author }: CaseState,
  action: ModerationAction,
): Refusal | undefined {
  const isHidden = Boolean(target?.hiddenAt);
  const isSuspended = Boolean(author?.suspendedAt);
  const isApplicable: Record<ModerationAction, boolean> = {
    dismiss: isOpen,
    hide: target !== undefined && (isOpen || !isHidden),
    restore: isHidden,
    suspend: author !== undefined && (isOpen || !isSuspended),
    reinstate: isSuspended,
  };
  return isApplicable[action] ? undefined : { code: 'conflict', userMessage: CASE_CHANGED_MESSAGE };
}

export const casePolicy: Policy<CaseState, ModerationAction> = {
  actions: moderationActionType.enumValues,
  findRefusal: findCaseRefusal,
  describeState: ({ targetType, targetId }) => `case of ${targetType} ${targetId}`,
};
