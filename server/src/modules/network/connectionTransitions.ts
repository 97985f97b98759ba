import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { connections, type ConnectionRow } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';

// The callers of these functions hold both members' user locks, which guard the pair's row.

export function publishConnectionChange(
  context: Context,
  row: ConnectionRow,
  userIds = [row.requesterId, row.addresseeId],
): Promise<void> {
  return publishChanges(context, [{ resource: 'connection', id: row.id, userIds }]);
}

function retractRequestNotification(context: Context, row: ConnectionRow): Promise<void> {
  return resolveNotifications(context, {
    types: ['connection_request'],
    refIds: [row.id],
    userIds: [row.addresseeId],
    isRetracted: true,
  });
}

export async function acceptLockedRequest(context: Context, row: ConnectionRow): Promise<void> {
  await context.db
    .update(connections)
    .set({ status: 'accepted', respondedAt: context.clock.now() })
    .where(eq(connections.id, row.id));
  await retractRequestNotification(context, row);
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
  await retractRequestNotification(context, row);
  await publishConnectionChange(context, row, [row.addresseeId]);
}

/** Ends a connection or a request. A declined row is kept, so that its cooldown still applies. */
export async function endLockedConnection(
  context: Context,
  row: ConnectionRow,
  recipientIds?: string[],
): Promise<void> {
  const isRow = eq(connections.id, row.id);
  if (row.status === 'declined') {
    await context.db.update(connections).set({ withdrawnAt: context.clock.now() }).where(isRow);
  } else {
    await context.db.delete(connections).where(isRow);
  }
  await retractRequestNotification(context, row);
  await resolveNotifications(context, { types: ['connection_accepted'], refIds: [row.id] });
  await publishConnectionChange(context, row, recipientIds);
}
