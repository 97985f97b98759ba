import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { notificationPreferences, notifications, tasks, users } from '../../db/schema/index.ts';
import { isTaskVisible, isUnblocked } from '../../db/visibility.ts';

const recipientId = notifications.userId;

/** A block removes the other user's notifications for as long as it lasts. */
export function isNotificationVisible(): SQL<boolean> {
  return isUnblocked(recipientId, notifications.actorId);
}

/** Joins what every type has: the actor, the task and the recipient's preferences. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the row type.
export function buildNotificationQuery(db: Database) {
  return db
    .select({
      id: notifications.id,
      type: notifications.type,
      refId: notifications.refId,
      taskId: notifications.taskId,
      eventCount: notifications.eventCount,
      read: notifications.read,
      createdAt: notifications.createdAt,
      actor: {
        id: users.id,
        displayName: users.displayName,
        photoId: users.photoId,
        isListed: users.isListed,
        deletedAt: users.deletedAt,
      },
      taskTitle: tasks.title,
      mutedAlertCategories: notificationPreferences.mutedAlertCategories,
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .leftJoin(tasks, and(eq(tasks.id, notifications.taskId), isTaskVisible(recipientId)))
    .leftJoin(notificationPreferences, eq(notificationPreferences.userId, recipientId));
}

export type NotificationRow = Awaited<ReturnType<typeof buildNotificationQuery>>[number];
