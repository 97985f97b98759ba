import { and, eq } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { amendments, type AmendmentRow } from '../../../db/schema/index.ts';
import { resolveNotifications } from '../../notifications/resolveNotifications.ts';

/** Gives the pending amendment of a locked collaboration, if it has one, its final `status`. */
export async function endPendingAmendment(
  context: Context,
  collaborationId: string,
  status: Exclude<AmendmentRow['status'], 'pending'>,
): Promise<void> {
  const { rowCount } = await context.db
    .update(amendments)
    .set({ status, resolvedAt: context.clock.now() })
    .where(and(eq(amendments.collaborationId, collaborationId), eq(amendments.status, 'pending')));
  if (rowCount !== 0) {
    await resolveNotifications(context, {
      types: ['amendment_proposed'],
      refIds: [collaborationId],
    });
  }
}
