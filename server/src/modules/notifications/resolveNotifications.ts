import { and, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { notifications, type NotificationType } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';

interface ResolvedSubject {
  types: NotificationType[];
  refIds: string[];
  /** Omit it if the subject is dealt with for every recipient. */
  userIds?: string[];
}

/** Marks the unread notifications that satisfy `condition` as read, and tells their users. */
export async function markMatchingNotificationsRead(
  context: Context,
  condition: SQL | undefined,
): Promise<void> {
  // Locking in the order of the unique index prevents a deadlock with `notifyUsers`.
  const unreadIds = context.db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(sql`not ${notifications.read}`, condition))
    .orderBy(notifications.userId, notifications.type, notifications.refId)
    .for('update');
  const rows = await context.db
    .update(notifications)
    .set({ read: true })
    .where(inArray(notifications.id, unreadIds))
    .returning({ id: notifications.id, userId: notifications.userId });
  // One frame a user is enough, because a device refetches the whole list and the count.
  const idsByUserId = new Map(rows.map((row) => [row.userId, row.id]));
  await publishChanges(
    context,
    [...idsByUserId].map(([userId, id]) => ({ resource: 'notification', id, userIds: [userId] })),
  );
}

/**
 * Marks notifications as read because their subject has been dealt with, which also cancels their
 * email. Call it in the transaction that deals with the subject, before any `notifyUsers`.
 */
export async function resolveNotifications(
  context: Context,
  { types, refIds, userIds }: ResolvedSubject,
): Promise<void> {
  if (refIds.length === 0) {
    return;
  }
  await markMatchingNotificationsRead(
    context,
    and(
      inArray(notifications.type, types),
      sql`${notifications.refId} = any(${sql.param(refIds)})`,
      userIds && sql`${notifications.userId} = any(${sql.param(userIds)})`,
    ),
  );
}
