import { and, eq, isNull, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { notifications, reports, users, type ReportRow } from '../../db/schema/index.ts';
import { markNotificationsRead } from '../notifications/markNotificationsRead.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { isOwnCase, isSameTarget } from './caseConditions.ts';
import type { Target } from './schemas.ts';

export async function notifyModerators(context: Context, report: ReportRow): Promise<void> {
  const moderators = await context.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(sql`${users.isModerator}`, isNull(users.suspendedAt), not(isOwnCase(users.id, report))),
    );
  const moderatorIds = moderators.map((moderator) => moderator.id);
  await notifyUsers(context, moderatorIds, { type: 'report_received', refId: report.id });
}

/** Marks every moderator's notifications of the resolved reports of `target` as read. */
export async function markResolvedReportsRead(context: Context, target: Target): Promise<void> {
  const unreadNotifications = await context.db
    .select({ userId: notifications.userId, reportId: reports.id })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(reports, eq(reports.id, notifications.refId))
    .where(
      and(
        sql`${users.isModerator}`,
        eq(notifications.type, 'report_received'),
        not(notifications.read),
        isSameTarget(reports, target),
        eq(reports.status, 'resolved'),
      ),
    );
  for (const { userId, reportId } of unreadNotifications) {
    await markNotificationsRead(context, userId, reportId);
  }
}
