import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import { buildPage, isAfterTimeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { notifications } from '../../db/schema/index.ts';
import {
  isNotificationVisible,
  selectNotificationRows,
  type NotificationRow,
} from './notificationRows.ts';
import { NOTIFICATION_TYPES } from './notificationTypes.ts';
import type { Notification } from './schemas.ts';

function getActorName({ actor }: NotificationRow): string {
  if (actor?.isListed) {
    return actor.displayName;
  }
  return actor?.deletedAt ? 'A former researcher' : 'A researcher';
}

export function buildNotification(row: NotificationRow): Notification {
  const definition = NOTIFICATION_TYPES[row.type];
  return {
    id: row.id,
    type: row.type,
    category: definition.category,
    refId: row.refId,
    read: row.read,
    createdAt: row.createdAt.toISOString(),
    actor: row.actor?.isListed ? { id: row.actor.id, displayName: row.actor.displayName } : null,
    title: definition.formatTitle(getActorName(row), row),
    taskTitle: row.taskTitle,
    ...definition.getTarget(row),
    isAlertEnabled: !row.mutedAlertCategories?.includes(definition.category),
  };
}

// Runs for every message that reaches a connected user.
const getNotificationQuery = cachePreparedQuery((db) =>
  selectNotificationRows(db)
    .where(
      and(
        eq(notifications.id, sql.placeholder('id')),
        eq(notifications.userId, sql.placeholder('userId')),
        isNotificationVisible(),
      ),
    )
    .prepare('get_notification'),
);

/** Returns undefined if the notification was deleted or the user may not see it. */
export async function getNotification(
  context: Context,
  userId: string,
  id: string,
): Promise<Notification | undefined> {
  const [row] = await getNotificationQuery(context.db).execute({ id, userId });
  return row && buildNotification(row);
}

export async function listNotifications(
  context: Context,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Notification>> {
  const rows = await selectNotificationRows(context.db)
    .where(
      and(
        eq(notifications.userId, userId),
        isNotificationVisible(),
        isAfterTimeCursor(cursor, notifications.createdAt, notifications.id),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id], buildNotification);
}

export async function countUnreadNotifications(context: Context, userId: string): Promise<number> {
  return context.db.$count(
    notifications,
    and(eq(notifications.userId, userId), sql`not ${notifications.read}`, isNotificationVisible()),
  );
}
