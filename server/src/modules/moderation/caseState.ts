import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { users, type ReportRow, type UserRow } from '../../db/schema/index.ts';
import { getStatementDeadline } from '../collaborations/escalation.ts';
import type { Target } from './schemas.ts';
import { findTargetState, type TargetState } from './targetState.ts';

export interface CaseState extends Target {
  isOpen: boolean;
  /** The user of a hidden profile has corrected it and is waiting for a decision. */
  isReviewRequested: boolean;
  /** The owner of an escalated collaboration has given no statement, and still has time to. */
  isAwaitingStatement: boolean;
  /** Undefined once the target is deleted. */
  target: TargetState | undefined;
  /** Undefined for a review that had lost its author when it was reported. */
  author: Pick<UserRow, 'id' | 'photoId' | 'suspendedAt' | 'suspensionReason'> | undefined;
}

/** Takes the case's latest report, which has the case's status. */
export async function getCaseState(context: Context, report: ReportRow): Promise<CaseState> {
  const [author] = report.targetUserId
    ? await context.db
        .select({
          id: users.id,
          photoId: users.photoId,
          suspendedAt: users.suspendedAt,
          suspensionReason: users.suspensionReason,
        })
        .from(users)
        .where(eq(users.id, report.targetUserId))
    : [];
  const { targetType, targetId } = report;
  const isOpen = report.status === 'open';
  const isAwaitingStatement =
    targetType === 'collaboration' &&
    isOpen &&
    report.statementAt === null &&
    context.clock.now() < getStatementDeadline(report);
  return {
    targetType,
    targetId,
    isOpen,
    isReviewRequested: isOpen && report.reason === 'profile_corrected',
    isAwaitingStatement,
    target: await findTargetState(context, report),
    author,
  };
}
