import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import {
  buildPage,
  decodeTimeCursor,
  isAfterTimeCursorPlaceholder,
  type Page,
  type PageRequest,
} from '../../db/pagination.ts';
import { notifications } from '../../db/schema/index.ts';
import { buildNotifications } from './buildNotifications.ts';
import { buildNotificationQuery, isNotificationVisible } from './notificationRows.ts';
import type { Notification } from './schemas.ts';

// Runs for every message that reaches a connected user.
const getNotificationQuery = cachePreparedQuery((db) =>
  buildNotificationQuery(db)
    .where(
      and(
        eq(notifications.id, sql.placeholder('id')),
        eq(notifications.userId, sql.placeholder('userId')),
        isNotificationVisible(),
      ),
    )
    .prepare('get_notification'),
);

/** Returns undefined if the notification was deleted or the viewer may not see it. */
export async function getNotification(
  context: Context,
  viewerId: string,
  id: string,
): Promise<Notification | undefined> {
  const rows = await getNotificationQuery(context.db).execute({ id, userId: viewerId });
  const [notification] = await buildNotifications(context, viewerId, rows);
  return notification;
}

const getNotificationPageQuery = cachePreparedQuery((db) =>
  buildNotificationQuery(db)
    .where(
      and(
        eq(notifications.userId, sql.placeholder('userId')),
        isNotificationVisible(),
        isAfterTimeCursorPlaceholder(notifications.createdAt, notifications.id),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(sql.placeholder('rowCount'))
    .prepare('get_notification_page'),
);

export async function listNotifications(
  context: Context,
  viewerId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Notification>> {
  const rows = await getNotificationPageQuery(context.db).execute({
    ...decodeTimeCursor(cursor),
    userId: viewerId,
    rowCount: limit + 1,
  });
  const page = buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) => row,
  );
  return { ...page, items: await buildNotifications(context, viewerId, page.items) };
}

export async function countUnreadNotifications(
  context: Context,
  viewerId: string,
): Promise<number> {
  return context.db.$count(
    notifications,
    and(
      eq(notifications.userId, viewerId),
      sql`not ${notifications.read}`,
      isNotificationVisible(),
    ),
  );
}
