import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { reports } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { publishChanges } from '../../realtime/events.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { isOpenProfileReview } from '../profiles/getMe.ts';
import { announceReport, storeReport } from './createReport.ts';

/** Reopens the case of the viewer's hidden profile with a new snapshot. A repeat changes nothing. */
export function requestProfileReview(context: Context, viewerId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    const user = await lockActor(context, viewerId);
    if (!user.hiddenAt) {
      throw new ApiError('conflict', 'Your profile isn’t hidden', {
        detail: `user ${viewerId} is not hidden`,
      });
    }
    const report = await storeReport(context, viewerId, {
      targetType: 'user',
      targetId: viewerId,
      reason: 'profile_corrected',
    });
    if (report) {
      await consumeRateLimit(context, 'profileReviews', viewerId);
      await announceReport(context, report);
      await publishChanges(context, [{ resource: 'user', id: viewerId, userIds: [viewerId] }]);
    }
  });
}

/** Resolves the user's request without a reporter's notice, since the decision itself reaches them. */
export async function resolveProfileReview(context: Context, userId: string): Promise<void> {
  const resolvedReports = await context.db
    .update(reports)
    .set({ status: 'resolved', resolvedAt: context.clock.now() })
    .where(isOpenProfileReview(userId))
    .returning({ id: reports.id });
  await resolveNotifications(context, {
    types: ['report_received'],
    refIds: resolvedReports.map((report) => report.id),
  });
}
