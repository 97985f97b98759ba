import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { reports, users, type CollaborationRow } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { updateLockedCollaboration } from './lockCollaboration.ts';

/** Detaches the escalation of a locked collaboration, and resolves it without a decision if open. */
export async function closeEscalation(
  context: Context,
  collaboration: CollaborationRow,
): Promise<void> {
  const { id, escalationId } = collaboration;
  if (escalationId === null) {
    return;
  }
  await updateLockedCollaboration(context, id, { escalationId: null });
  await context.db
    .update(reports)
    .set({ status: 'resolved', resolvedAt: context.clock.now() })
    .where(and(eq(reports.id, escalationId), eq(reports.status, 'open')));
  await resolveNotifications(context, {
    types: ['collaboration_escalated', 'report_received'],
    refIds: [id, escalationId],
  });
  const moderators = await context.db
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.isModerator}`);
  const userIds = moderators.map((moderator) => moderator.id);
  await publishChanges(context, [{ resource: 'moderation', id: escalationId, userIds }]);
}
