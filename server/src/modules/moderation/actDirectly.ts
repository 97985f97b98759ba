import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { reports } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isSameTarget } from './caseConditions.ts';
import { insertReport } from './createReport.ts';
import { moderateCase } from './moderateCase.ts';
import type { DirectAction } from './schemas.ts';

/**
 * Reports a target in the moderator's name and decides its case at once, so that the action has a
 * snapshot and is undone like any other. Returns the report's id.
 */
export function actDirectly(
  context: Context,
  viewerId: string,
  { targetType, targetId, ...decision }: DirectAction,
): Promise<string> {
  const target = { targetType, targetId };
  return runTransaction(context, async (context) => {
    await insertReport(context, viewerId, { ...target, reason: 'found_by_staff' });
    // The report just stored, or the one that the moderator already had open.
    const report = getFirstRow(
      await context.db
        .select({ id: reports.id })
        .from(reports)
        .where(
          and(
            isSameTarget(reports, target),
            eq(reports.reporterId, viewerId),
            eq(reports.status, 'open'),
          ),
        ),
    );
    await moderateCase(context, viewerId, report.id, decision);
    return report.id;
  });
}
