import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockActor } from '../../db/locks.ts';
import { moderationActions, reports, type ReportRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, createNotFoundError } from '../../errors.ts';
import { assertAllowed, isAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { applyAction, type Decision } from './applyAction.ts';
import { isOwnCase, isSameTarget } from './caseConditions.ts';
import { CASE_CHANGED_MESSAGE, casePolicy } from './casePolicy.ts';
import { getCaseState } from './caseState.ts';
import { findModeratorIds } from './findModeratorIds.ts';
import type { ModerationAction, Target } from './schemas.ts';

/** Locks the users of the case, which serializes moderators, and returns the report. */
async function lockCase(context: Context, viewerId: string, reportId: string): Promise<ReportRow> {
  const [report] = await context.db.select().from(reports).where(eq(reports.id, reportId));
  if (!report) {
    throw createNotFoundError('report', reportId);
  }
  const userIds = [report.targetUserId, report.affectedUserId].filter((id) => id !== null);
  await lockActor(context, viewerId, userIds);
  // A deleted author who signs up again passes their reports to the new account, which is not locked.
  const [lockedReport] = await context.db.select().from(reports).where(eq(reports.id, reportId));
  if (lockedReport?.targetUserId !== report.targetUserId) {
    throw new ApiError('conflict', CASE_CHANGED_MESSAGE, {
      detail: `report ${reportId} no longer has targetUserId ${report.targetUserId}`,
    });
  }
  const isOwnReport = and(eq(reports.id, reportId), isOwnCase(viewerId, report));
  if ((await context.db.$count(reports, isOwnReport)) > 0) {
    throw new ApiError(
      'forbidden',
      'This case involves you, so another moderator has to decide it',
      {
        detail: `moderator ${viewerId} is involved in the case of report ${reportId}`,
      },
    );
  }
  return report;
}

async function isRepeatedAction(
  context: Context,
  viewerId: string,
  target: Target,
  action: ModerationAction,
): Promise<boolean> {
  const [latest] = await context.db
    .select()
    .from(moderationActions)
    .where(isSameTarget(moderationActions, target))
    .orderBy(desc(moderationActions.sequence))
    .limit(1);
  return latest?.moderatorId === viewerId && latest.action === action;
}

/**
 * Logs and applies a decision on the case that `reportId` belongs to, and returns the case's target.
 * A moderator who repeats the case's latest action changes nothing.
 */
export function moderateCase(
  context: Context,
  viewerId: string,
  reportId: string,
  { action, reason, hideContent }: Decision & { hideContent?: boolean },
): Promise<Target> {
  return runTransaction(context, async (context) => {
    const report = await lockCase(context, viewerId, reportId);
    const target = { targetType: report.targetType, targetId: report.targetId };
    const latestReport = getFirstRow(
      await context.db
        .select()
        .from(reports)
        .where(isSameTarget(reports, target))
        .orderBy(desc(reports.sequence))
        .limit(1),
    );
    const state = await getCaseState(context, {
      ...latestReport,
      targetUserId: report.targetUserId,
    });
    if (
      !isAllowed(casePolicy, state, action) &&
      (await isRepeatedAction(context, viewerId, target, action))
    ) {
      return target;
    }
    assertAllowed(casePolicy, state, action);
    if (action === 'suspend' && hideContent && state.target && !state.target.hiddenAt) {
      await applyAction(context, viewerId, state, { action: 'hide', reason });
    }
    await applyAction(context, viewerId, state, { action, reason });
    // A moderator who is a party is told too, because their count of withheld cases changes.
    const userIds = await findModeratorIds(context);
    await publishChanges(context, [{ resource: 'moderation', id: reportId, userIds }]);
    return target;
  });
}
