import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { buildPage, isAfterTimeCursor, type Page } from '../../db/pagination.ts';
import { moderationActions, reports, users, type ReportRow } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../errors.ts';
import { listAllowedActions } from '../../policy.ts';
import { userSummaryColumns, type UserSummaryRow } from '../users/userSummary.ts';
import { getAuditPage } from './auditLog.ts';
import { isOwnCase, isSameTarget } from './caseConditions.ts';
import { buildCaseParticipant } from './caseParticipant.ts';
import { casePolicy } from './casePolicy.ts';
import { getCaseState } from './caseState.ts';
import { findCaseEscalation } from './escalations.ts';
import {
  snapshotSchema,
  type CaseQuery,
  type CaseReport,
  type CaseSummary,
  type ModerationAction,
  type ModerationCase,
  type Snapshot,
  type Target,
} from './schemas.ts';

const CASE_DETAIL_LIMIT = 50;

const changedAt = sql`coalesce(${reports.resolvedAt}, ${reports.createdAt})`;

const siblingReports = sql`
  ${reports} sibling
  where sibling.target_type = ${reports.targetType} and sibling.target_id = ${reports.targetId}`;

/** Resolving a case resolves all of its reports, so the latest one has the case's status. */
const isLatestReport = sql`not exists (select from ${siblingReports} and sibling.sequence > ${reports.sequence})`;

interface CaseRow {
  report: ReportRow;
  author: UserSummaryRow | null;
  reasons: CaseSummary['reasons'];
  reportCount: number;
  latestAction: ModerationAction | null;
}

function listCaseRows(
  context: Context,
  viewerId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<CaseRow[]> {
  const currentReports = sql`${siblingReports} and sibling.status = ${reports.status}`;
  return context.db
    .select({
      report: reports,
      author: userSummaryColumns,
      reasons: sql<
        CaseRow['reasons']
      >`(select array_agg(distinct sibling.reason)::text[] from ${currentReports})`,
      reportCount: sql<number>`(select count(*)::int from ${currentReports})`,
      latestAction: sql<ModerationAction | null>`(
        select ${moderationActions.action} from ${moderationActions}
        where ${isSameTarget(moderationActions, reports)}
        order by ${moderationActions.sequence} desc limit 1)`,
    })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.targetUserId))
    .where(and(condition, isLatestReport, not(isOwnCase(viewerId, reports))))
    .orderBy(desc(changedAt), desc(reports.id))
    .limit(limit);
}

function parseSnapshot(report: ReportRow): Snapshot | null {
  return report.snapshot === null ? null : snapshotSchema.parse(report.snapshot);
}

function buildCaseSummary(
  context: Context,
  { report, author, reasons, reportCount, latestAction }: CaseRow,
): CaseSummary {
  return {
    id: report.id,
    targetType: report.targetType,
    targetId: report.targetId,
    status: report.status,
    headline: parseSnapshot(report)?.headline ?? null,
    author: buildCaseParticipant(context, author),
    reasons,
    reportCount,
    latestAction,
    createdAt: report.createdAt.toISOString(),
  };
}

/** Lists the cases with `status`, most recently reported or resolved first. */
export async function listCases(
  context: Context,
  viewerId: string,
  { status, cursor, limit }: CaseQuery,
): Promise<Page<CaseSummary> & { withheldCount: number }> {
  const condition = and(
    eq(reports.status, status),
    isAfterTimeCursor(cursor, changedAt, reports.id),
  );
  const rows = await listCaseRows(context, viewerId, condition, limit + 1);
  const page = buildPage(
    rows,
    limit,
    ({ report }) => [report.resolvedAt ?? report.createdAt, report.id],
    (row) => buildCaseSummary(context, row),
  );
  const withheldCount = await context.db.$count(
    reports,
    and(eq(reports.status, 'open'), isLatestReport, isOwnCase(viewerId, reports)),
  );
  return { ...page, withheldCount };
}

async function listCaseReports(context: Context, target: Target): Promise<CaseReport[]> {
  const rows = await context.db
    .select({ report: reports, reporter: userSummaryColumns })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .where(isSameTarget(reports, target))
    .orderBy(desc(reports.sequence))
    .limit(CASE_DETAIL_LIMIT);
  return rows.map(({ report, reporter }) => ({
    id: report.id,
    reporter: buildCaseParticipant(context, reporter),
    reason: report.reason,
    details: report.details,
    snapshot: parseSnapshot(report),
    status: report.status,
    createdAt: report.createdAt.toISOString(),
  }));
}

export async function getCase(
  context: Context,
  viewerId: string,
  target: Target,
): Promise<ModerationCase> {
  const [row] = await listCaseRows(context, viewerId, isSameTarget(reports, target), 1);
  if (!row) {
    throw createNotFoundError('case', target.targetId);
  }
  const state = await getCaseState(context, row.report);
  const history = await getAuditPage(context, isSameTarget(moderationActions, target), {
    limit: CASE_DETAIL_LIMIT,
  });
  return {
    ...buildCaseSummary(context, row),
    isTargetDeleted: state.target === undefined,
    hiddenReason: state.target?.hiddenReason ?? null,
    suspensionReason: state.author?.suspensionReason ?? null,
    escalation: await findCaseEscalation(context, row.report),
    reports: await listCaseReports(context, target),
    history: history.items,
    allowedActions: listAllowedActions(casePolicy, state),
  };
}
