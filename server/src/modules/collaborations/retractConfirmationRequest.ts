import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { notifications, type CollaborationRow } from '../../db/schema/index.ts';
import { publishEvents } from '../../realtime/events.ts';
import { getMemberIds } from './members.ts';

/** Deletes an unread request to confirm that no longer applies, so that it is not emailed. */
export async function retractConfirmationRequest(
  context: Context,
  collaboration: CollaborationRow,
): Promise<void> {
  const deletedRows = await context.db
    .delete(notifications)
    .where(
      and(
        inArray(notifications.userId, getMemberIds(collaboration)),
        eq(notifications.type, 'confirmation_needed'),
        eq(notifications.refId, collaboration.id),
        eq(notifications.read, false),
      ),
    )
    .returning({ id: notifications.id, userId: notifications.userId });
  await publishEvents(
    context,
    deletedRows.map(({ id, userId }) => ({
      type: 'resource.changed',
      resource: 'notification',
      id,
      userIds: [userId],
    })),
  );
}
