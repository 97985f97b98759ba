import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { users } from '../../db/schema/index.ts';
import type { Target } from './schemas.ts';
import { findTargetState, type TargetState } from './targetState.ts';

export interface CaseState extends Target {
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
  const { targetType, targetId } = report;
  return { targetType, targetId, isOpen, target: await findTargetState(context, report), author };
}
