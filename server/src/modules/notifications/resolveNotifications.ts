import { and, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { notifications } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';
import { isNotificationVisible } from './notificationRows.ts';
import type { NotificationType } from './notificationTypes.ts';

/** Without `userIds`, the subjects are dealt with for every recipient. */
type Scope = { refIds: string[]; userIds?: string[] } | { refIds?: undefined; userIds: string[] };

type ResolvedSubject = Scope & {
  types: NotificationType[];
  /** Deletes the notifications, read or not, because a request that no longer exists leaves no trace. */
  isRetracted?: boolean;
};

const CHANGED_COLUMNS = {
  id: notifications.id,
  userId: notifications.userId,
  isVisible: isNotificationVisible(),
};

/** Locking in the order of the unique index prevents a deadlock with `notifyUsers`. */
function buildLockQuery(context: Context, condition: SQL | undefined): SQLWrapper {
  return context.db
    .select({ id: notifications.id })
    .from(notifications)
    .where(condition)
    .orderBy(notifications.userId, notifications.type, notifications.refId)
    .for('update');
}

/** One frame a user is enough, because a device refetches the whole list and the count. */
function publishNotificationChanges(
  context: Context,
  rows: { id: string; userId: string; isVisible: boolean }[],
): Promise<void> {
  // A frame about a notification that a block hides would disclose the block.
  const visibleRows = rows.filter((row) => row.isVisible);
  const idsByUserId = new Map(visibleRows.map((row) => [row.userId, row.id]));
  return publishChanges(
    context,
    [...idsByUserId].map(([userId, id]) => ({ resource: 'notification', id, userIds: [userId] })),
  );
}

/** Marks the unread notifications that satisfy `condition` as read, and tells their users. */
export async function markMatchingNotificationsRead(
  context: Context,
  condition: SQL | undefined,
): Promise<void> {
  const unreadIds = buildLockQuery(context, and(sql`not ${notifications.read}`, condition));
  const rows = await context.db
    .update(notifications)
    .set({ read: true })
    .where(inArray(notifications.id, unreadIds))
    .returning(CHANGED_COLUMNS);
  await publishNotificationChanges(context, rows);
}

async function deleteMatchingNotifications(
  context: Context,
  condition: SQL | undefined,
): Promise<void> {
  const rows = await context.db
    .delete(notifications)
    .where(inArray(notifications.id, buildLockQuery(context, condition)))
    .returning(CHANGED_COLUMNS);
  await publishNotificationChanges(context, rows);
}

/**
 * Marks notifications as read because their subject has been dealt with, which also cancels their
 * email. Call it in the transaction that deals with the subject, before any `notifyUsers`.
 */
export async function resolveNotifications(
  context: Context,
  { types, refIds, userIds, isRetracted }: ResolvedSubject,
): Promise<void> {
  if (refIds?.length === 0) {
    return;
  }
  const condition = and(
    inArray(notifications.type, types),
    refIds && sql`${notifications.refId} = any(${sql.param(refIds)})`,
    userIds && sql`${notifications.userId} = any(${sql.param(userIds)})`,
  );
  if (isRetracted) {
    await deleteMatchingNotifications(context, condition);
  } else {
    await markMatchingNotificationsRead(context, condition);
  }
}
