import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { connections, notifications, type ConnectionRow } from '../../db/schema/index.ts';
import { publishEvents } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';

// The callers of these functions hold both members' user locks, which guard the pair's row.

function isRequestNotification(row: ConnectionRow): SQL | undefined {
  return and(
    eq(notifications.userId, row.addresseeId),
    eq(notifications.type, 'connection_request'),
    eq(notifications.refId, row.id),
  );
}

export function publishConnectionChange(
  context: Context,
  row: ConnectionRow,
  userIds = [row.requesterId, row.addresseeId],
): Promise<void> {
  return publishEvents(context, [
    { type: 'resource.changed', resource: 'connection', id: row.id, userIds },
  ]);
}

async function deleteRequestNotification(context: Context, row: ConnectionRow): Promise<void> {
  const deletedRows = await context.db
    .delete(notifications)
    .where(isRequestNotification(row))
    .returning({ id: notifications.id });
  await publishEvents(
    context,
    deletedRows.map(({ id }) => ({
      type: 'resource.changed',
      resource: 'notification',
      id,
      userIds: [row.addresseeId],
    })),
  );
}

export async function acceptLockedRequest(context: Context, row: ConnectionRow): Promise<void> {
  await context.db
    .update(connections)
    .set({ status: 'accepted', respondedAt: context.clock.now() })
    .where(eq(connections.id, row.id));
  await deleteRequestNotification(context, row);
  await notifyUsers(context, [row.requesterId], {
    type: 'connection_accepted',
    refId: row.id,
    actorId: row.addresseeId,
  });
  await publishConnectionChange(context, row);
}

export async function declineLockedRequest(context: Context, row: ConnectionRow): Promise<void> {
  await context.db
    .update(connections)
    .set({ status: 'declined', respondedAt: context.clock.now() })
    .where(eq(connections.id, row.id));
  await deleteRequestNotification(context, row);
  await publishConnectionChange(context, row, [row.addresseeId]);
}

/** Ends a connection or a request. A declined row is kept, so that its cooldown still applies. */
export async function endLockedConnection(context: Context, row: ConnectionRow): Promise<void> {
  const isRow = eq(connections.id, row.id);
  if (row.status === 'declined') {
    await context.db.update(connections).set({ withdrawnAt: context.clock.now() }).where(isRow);
  } else {
    await context.db.delete(connections).where(isRow);
  }
  await deleteRequestNotification(context, row);
  await publishConnectionChange(context, row);
}
