import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { moderationActionType, users } from '../../db/schema/index.ts';
import type { ModerationAction, Target } from './schemas.ts';
import { findTargetState, type TargetState } from './targetState.ts';

export interface CaseState {
  isOpen: boolean;
  /** Undefined once the target is deleted. */
  target: TargetState | undefined;
  /** Undefined for a review that had lost its author when it was reported. */
  author: { id: string; suspendedAt: Date | null; suspensionReason: string | null } | undefined;
}

export async function getCaseState(
  context: Context,
  report: Target & { targetUserId: string | null },
  isOpen: boolean,
): Promise<CaseState> {
  const [author] = report.targetUserId
    ? await context.db
        .select({
          id: users.id,
          suspendedAt: users.suspendedAt,
          suspensionReason: users.suspensionReason,
        })
        .from(users)
        .where(eq(users.id, report.targetUserId))
    : [];
  return { isOpen, target: await findTargetState(context, report), author };
}

/** An open case can be upheld with a measure that another case has already put in force. */
export function getCaseActions({ isOpen, target, author }: CaseState): ModerationAction[] {
  const isHidden = Boolean(target?.hiddenAt);
  const isSuspended = Boolean(author?.suspendedAt);
  const isAllowed: Record<ModerationAction, boolean> = {
    dismiss: isOpen,
    hide: target !== undefined && (isOpen || !isHidden),
    restore: isHidden,
    suspend: author !== undefined && (isOpen || !isSuspended),
    reinstate: isSuspended,
  };
  return moderationActionType.enumValues.filter((action) => isAllowed[action]);
}
