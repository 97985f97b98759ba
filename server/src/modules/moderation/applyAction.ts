import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { moderationActions, reports } from '../../db/schema/index.ts';
import { notifyUsers, sendNotifications } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { isSameTarget } from './caseConditions.ts';
import type { CaseState } from './caseState.ts';
import { decideEscalation } from './escalations.ts';
import { hideTarget, restoreTarget } from './hideTarget.ts';
import { resolveProfileReview } from './profileReview.ts';
import { removePhoto } from './removePhoto.ts';
import type { ModerationAction, Target } from './schemas.ts';
import { scheduleSuspensionNotice } from './suspensionNotices.ts';
import { reinstateUser, suspendUser } from './suspendUser.ts';

export interface Decision {
  action: ModerationAction;
  reason: string;
}

type LoggedAction = Target & { id: string; moderatorId: string };

/** Without `outcome`, the caller tells the reporters. */
async function resolveReports(
  context: Context,
  loggedAction: LoggedAction,
  outcome?: 'report_actioned' | 'report_dismissed',
): Promise<void> {
  const resolvedReports = await context.db
    .update(reports)
    .set({ status: 'resolved', resolvedAt: context.clock.now() })
    .where(and(isSameTarget(reports, loggedAction), eq(reports.status, 'open')))
    .returning({ id: reports.id, reporterId: reports.reporterId });
  const refIds = resolvedReports.map((report) => report.id);
  await resolveNotifications(context, { types: ['report_received'], refIds });
  if (outcome) {
    await sendNotifications(
      context,
      resolvedReports
        .filter(({ reporterId }) => reporterId !== loggedAction.moderatorId)
        .map(({ id, reporterId }) => ({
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

/** Logs and applies an action that the case's policy allows. The caller holds the case's locks. */
export async function applyAction(
  context: Context,
  moderatorId: string,
  { targetType, targetId, target, author, isReviewRequested }: CaseState,
  { action, reason }: Decision,
): Promise<void> {
  const { id } = getFirstRow(
    await context.db
      .insert(moderationActions)
      .values({
        targetType,
        targetId,
        targetUserId: author?.id,
        moderatorId,
        action,
        reason,
        createdAt: context.clock.now(),
      })
      .returning(),
  );
  const loggedAction = { id, moderatorId, targetType, targetId };
  if (targetType === 'collaboration') {
    await resolveReports(context, loggedAction);
    return decideEscalation(context, targetId, action === 'close_as_delivered');
  }
  if (targetType === 'user' && action !== 'reinstate') {
    await resolveProfileReview(context, targetId);
  }
  const authorIds = target?.authorId ? [target.authorId] : [];
  switch (action) {
    case 'dismiss':
      return resolveReports(context, loggedAction, 'report_dismissed');
    case 'hide':
      if (!target?.hiddenAt || isReviewRequested) {
        await hideTarget(context, loggedAction, reason);
        await notifyAuthor(context, authorIds, loggedAction, 'content_hidden');
      }
      return resolveReports(context, loggedAction, 'report_actioned');
    case 'remove_photo':
      await removePhoto(context, targetId, id);
      return resolveReports(context, loggedAction, 'report_actioned');
    case 'suspend':
      if (author && !author.suspendedAt) {
        await suspendUser(context, author.id, reason);
        await scheduleSuspensionNotice(context, id);
      }
      return resolveReports(context, loggedAction, 'report_actioned');
    case 'restore':
      await restoreTarget(context, loggedAction);
      return notifyAuthor(context, authorIds, loggedAction, 'content_restored');
    case 'reinstate':
      if (author) {
        await reinstateUser(context, author.id);
        await scheduleSuspensionNotice(context, id);
      }
  }
}
