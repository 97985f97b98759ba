import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockActor } from '../../db/locks.ts';
import { moderationActions, reports, type ReportRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, createNotFoundError } from '../../errors.ts';
import { assertAllowed, isAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { notifyUsers, sendNotifications } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { isOwnCase, isSameTarget } from './caseConditions.ts';
import { CASE_CHANGED_MESSAGE, casePolicy } from './casePolicy.ts';
import { getCaseState, type CaseState } from './caseState.ts';
import { decideEscalation } from './escalations.ts';
import { findModeratorIds } from './findModeratorIds.ts';
import { hideTarget, restoreTarget } from './hideTarget.ts';
import type { ModerationAction, Target } from './schemas.ts';
import { reinstateUser, suspendUser } from './suspendUser.ts';

interface Decision {
  action: ModerationAction;
  reason: string;
}

type LoggedAction = typeof moderationActions.$inferSelect;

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

/** Without `outcome`, the caller tells the reporters. */
async function resolveReports(
  context: Context,
  target: Target,
  outcome?: 'report_actioned' | 'report_dismissed',
): Promise<void> {
  const resolvedReports = await context.db
    .update(reports)
    .set({ status: 'resolved', resolvedAt: context.clock.now() })
    .where(and(isSameTarget(reports, target), eq(reports.status, 'open')))
    .returning({ id: reports.id, reporterId: reports.reporterId });
  const refIds = resolvedReports.map((report) => report.id);
  await resolveNotifications(context, { types: ['report_received'], refIds });
  if (outcome) {
    await sendNotifications(
      context,
      resolvedReports.map(({ id, reporterId }) => ({
        userId: reporterId,
        type: outcome,
        refId: id,
      })),
    );
  }
}

/** The notice replaces the unread ones about earlier actions on the same target. */
async function notifyAuthor(
  context: Context,
  authorIds: string[],
  loggedAction: LoggedAction,
  type: 'content_hidden' | 'content_restored',
): Promise<void> {
  const actions = await context.db
    .select({ id: moderationActions.id })
    .from(moderationActions)
    .where(isSameTarget(moderationActions, loggedAction));
  await resolveNotifications(context, {
    types: ['content_hidden', 'content_restored'],
    refIds: actions.map((action) => action.id),
  });
  await notifyUsers(context, authorIds, { type, refId: loggedAction.id });
}

async function applyAction(
  context: Context,
  loggedAction: LoggedAction,
  { target, author }: CaseState,
): Promise<void> {
  if (loggedAction.targetType === 'collaboration') {
    await resolveReports(context, loggedAction);
    return decideEscalation(
      context,
      loggedAction.targetId,
      loggedAction.action === 'close_as_delivered',
    );
  }
  const authorIds = target?.authorId ? [target.authorId] : [];
  switch (loggedAction.action) {
    case 'dismiss':
      return resolveReports(context, loggedAction, 'report_dismissed');
    case 'hide':
      if (!target?.hiddenAt) {
        await hideTarget(context, loggedAction, loggedAction.reason);
        await notifyAuthor(context, authorIds, loggedAction, 'content_hidden');
      }
      return resolveReports(context, loggedAction, 'report_actioned');
    case 'suspend':
      if (author && !author.suspendedAt) {
        await suspendUser(context, author.id, loggedAction.reason);
      }
      return resolveReports(context, loggedAction, 'report_actioned');
    case 'restore':
      await restoreTarget(context, loggedAction);
      return notifyAuthor(context, authorIds, loggedAction, 'content_restored');
    case 'reinstate':
      return author && reinstateUser(context, author.id);
  }
}

/**
 * Logs and applies a decision on the case that `reportId` belongs to, and returns the case's target.
 * A moderator who repeats the case's latest action changes nothing.
 */
export function moderateCase(
  context: Context,
  viewerId: string,
  reportId: string,
  { action, reason }: Decision,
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
    const loggedAction = getFirstRow(
      await context.db
        .insert(moderationActions)
        .values({
          ...target,
          targetUserId: report.targetUserId,
          moderatorId: viewerId,
          action,
          reason,
          createdAt: context.clock.now(),
        })
        .returning(),
    );
    await applyAction(context, loggedAction, state);
    const userIds = await findModeratorIds(context, target);
    await publishChanges(context, [{ resource: 'moderation', id: reportId, userIds }]);
    return target;
  });
}
