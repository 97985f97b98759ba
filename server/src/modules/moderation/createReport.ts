import { and, eq, isNull, notExists } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockActor } from '../../db/locks.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { blocks, reports, users, type ReportRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { reportPolicy } from '../users/reportPolicy.ts';
import { selectParticipantName, selectParticipantPhotoId } from '../users/userSummary.ts';
import { captureTarget } from './captureTarget.ts';
import { findModeratorIds } from './findModeratorIds.ts';
import { copyReportedFiles } from './reportedFiles.ts';
import type { ContentTarget, Report, ReportInput } from './schemas.ts';

type NewReport = ContentTarget & Pick<ReportRow, 'reason'> & { details?: string };

/** Notifies the moderators who may decide `report`. The others' count of withheld cases changes. */
export async function announceReport(context: Context, report: ReportRow): Promise<void> {
  const moderatorIds = await findModeratorIds(context, report);
  await notifyUsers(
    context,
    moderatorIds.filter((id) => id !== report.reporterId),
    { type: 'report_received', refId: report.id },
  );
  await publishChanges(context, [
    {
      resource: 'moderation',
      id: report.id,
      userIds: [report.reporterId, ...(await findModeratorIds(context))],
    },
  ]);
}

/** Reports another user's content. Returns undefined if the viewer has an open report of it. */
export async function insertReport(
  context: Context,
  viewerId: string,
  input: NewReport,
): Promise<ReportRow | undefined> {
  const { authorId, affectedUserId } = await captureTarget(context, viewerId, input);
  assertAllowed(reportPolicy, { viewerId, authorId }, 'report');
  // The author's lock orders this report against the deletion of their account. A decision in the
  // same transaction needs the affected user's too.
  await lockActor(
    context,
    viewerId,
    [authorId, affectedUserId].flatMap((id) => id ?? []),
  );
  return storeReport(context, viewerId, input);
}

/** Stores a report with the target's snapshot. The caller holds the locks of the target's users. */
export async function storeReport(
  context: Context,
  viewerId: string,
  input: NewReport,
): Promise<ReportRow | undefined> {
  const { targetType, targetId, reason, details } = input;
  const { authorId, affectedUserId, snapshot } = await captureTarget(context, viewerId, input);
  const [report] = await context.db
    .insert(reports)
    .values({
      reporterId: viewerId,
      targetType,
      targetId,
      targetUserId: authorId,
      affectedUserId,
      reason,
      details: details || null,
      snapshot,
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (report) {
    await copyReportedFiles(context, report.id, snapshot);
  }
  return report;
}

/** Returns the report's id. */
export function createReport(
  context: Context,
  viewerId: string,
  input: ReportInput,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const report = await insertReport(context, viewerId, input);
    if (!report) {
      throw new ApiError('conflict', 'You’ve already reported this. We’ll tell you the outcome.', {
        detail: `user ${viewerId} has an open report of ${input.targetType} ${input.targetId}`,
      });
    }
    await consumeRateLimit(context, 'reports', viewerId);
    await announceReport(context, report);
    return report.id;
  });
}

export async function getOwnReport(
  { db }: Context,
  viewerId: string,
  reportId: string,
): Promise<Report> {
  const viewerBlock = db
    .select()
    .from(blocks)
    .where(and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, users.id)));
  const row = getFirstRow(
    await db
      .select({
        id: reports.id,
        targetType: reports.targetType,
        targetId: reports.targetId,
        reason: reports.reason,
        status: reports.status,
        createdAt: reports.createdAt,
        blockableUser: {
          id: users.id,
          displayName: selectParticipantName(viewerId),
          photoId: selectParticipantPhotoId(viewerId),
        },
      })
      .from(reports)
      .leftJoin(
        users,
        and(eq(users.id, reports.targetUserId), isNull(users.deletedAt), notExists(viewerBlock)),
      )
      .where(and(eq(reports.id, reportId), eq(reports.reporterId, viewerId))),
  );
  return { ...row, createdAt: row.createdAt.toISOString() };
}
