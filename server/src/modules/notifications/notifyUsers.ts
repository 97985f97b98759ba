import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import { notifications, users } from '../../db/schema/index.ts';
import { isUnblocked } from '../../db/visibility.ts';
import { publishEvents } from '../../realtime/events.ts';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.ts';
import type { NotificationType } from './notificationTypes.ts';

const EMAIL_DELAY_MS = 15 * MINUTE_MS;

export interface NewNotification {
  type: NotificationType;
  refId: string;
  /** The user who caused it. Omit it for a notice that must arrive in spite of a block. */
  actorId?: string;
  taskId?: string | null;
}

export type UserNotification = NewNotification & { userId: string };

const getUpsertQuery = cachePreparedQuery((db) => {
  const stored = db.$with('stored', { id: notifications.id, userId: notifications.userId }).as(sql`
    insert into ${notifications} (user_id, type, ref_id, actor_id, task_id, created_at, email_due_at)
    select "userId", type, "refId", "actorId", "taskId", ${sql.placeholder('now')}, ${sql.placeholder('emailDueAt')}
    from json_to_recordset(${sql.placeholder('items')})
      as item ("userId" uuid, type text, "refId" uuid, "actorId" uuid, "taskId" uuid)
    join ${users} on ${users.id} = "userId"
    where ${users.deletedAt} is null and ${isUnblocked(sql`"actorId"`, users.id)}
    order by "userId", type, "refId"
    on conflict (user_id, type, ref_id) where not read do update set
      actor_id = excluded.actor_id,
      created_at = excluded.created_at,
      event_count = notifications.event_count + 1,
      email_due_at = coalesce(notifications.email_due_at, excluded.email_due_at)
    returning id, user_id`);
  return db.with(stored).select().from(stored).prepare('upsert_notifications');
});

/** Like `notifyUsers` for notifications that differ. No `userId`, `type` and `refId` may repeat. */
export async function sendNotifications(
  context: Context,
  newNotifications: UserNotification[],
): Promise<void> {
  if (newNotifications.length === 0) {
    return;
  }
  const now = context.clock.now();
  const rows = await getUpsertQuery(context.db).execute({
    items: JSON.stringify(newNotifications),
    now,
    emailDueAt: addMilliseconds(now, EMAIL_DELAY_MS),
  });

  await publishEvents(
    context,
    rows.map((row) => ({
      type: 'notification.new',
      userIds: [row.userId],
      notificationId: row.id,
    })),
  );
}

/**
 * Stores a notification for each user, in the caller's transaction. It collapses into an unread one
 * with the same `type` and `refId`. Deleted users and users blocked with the actor get none.
 */
export function notifyUsers(
  context: Context,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  return sendNotifications(
    context,
    [...new Set(userIds)].map((userId) => ({ ...notification, userId })),
  );
}
