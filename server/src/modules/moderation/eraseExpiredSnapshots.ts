import { and, inArray, isNotNull, lte } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { reportAttachments, reports } from '../../db/schema/index.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';

const SNAPSHOT_RETENTION_MS = 90 * DAY_MS;

export async function eraseExpiredSnapshots({ db, clock }: Context): Promise<void> {
  const isExpired = lte(reports.resolvedAt, addMilliseconds(clock.now(), -SNAPSHOT_RETENTION_MS));
  await db
    .delete(reportAttachments)
    .where(
      inArray(
        reportAttachments.reportId,
        db.select({ id: reports.id }).from(reports).where(isExpired),
      ),
    );
  await db
    .update(reports)
    .set({ snapshot: null, details: null, statement: null })
    .where(and(isExpired, isNotNull(reports.snapshot)));
}
