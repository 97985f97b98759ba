import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { notifications, users, type NotificationType } from '../../db/schema/index.ts';
import { isUnblocked } from '../../db/visibility.ts';
import { publishEvents } from '../../realtime/events.ts';

const EMAIL_DELAY = sql`interval '15 minutes'`;

export interface NewNotification {
  type: NotificationType;
  refId: string;
  /** The user who caused it. Omit it for a notice that must arrive in spite of a block. */
  actorId?: string;
  taskId?: string;
}

interface NotificationValues {
  type: NotificationType;
  refId: string | SQL;
  actorId: string | SQL | null;
  taskId: string | SQL | null;
  now: Date | SQL;
}

/** Builds the INSERT of `notifyUsers` for the rows of `users` that satisfy `isRecipient`. */
export function buildNotificationInsert(
  isRecipient: SQL,
  { type, refId, actorId, taskId, now }: NotificationValues,
): SQL {
  return sql`
    insert into ${notifications} (user_id, type, ref_id, actor_id, task_id, created_at, email_due_at)
    select ${users.id}, ${type}, ${refId}, ${actorId}, ${taskId}, ${now}, ${now}::timestamptz + ${EMAIL_DELAY}
    from ${users}
    where ${isRecipient} and ${users.deletedAt} is null
      and ${actorId === null ? sql`true` : isUnblocked(actorId, users.id)}
    order by ${users.id}
    on conflict (user_id, type, ref_id) where not read do update set
      actor_id = excluded.actor_id,
      created_at = excluded.created_at,
      event_count = notifications.event_count + 1,
      email_due_at = coalesce(notifications.email_due_at, excluded.email_due_at)`;
}

/**
 * Stores a notification for each user, in the caller's transaction. It collapses into an unread one
 * with the same `type` and `refId`. Deleted users and users blocked with the actor get none.
 */
export async function notifyUsers(
  context: Context,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  const { type, refId, actorId = null, taskId = null } = notification;
  const insert = buildNotificationInsert(sql`${users.id} = any(${sql.param(userIds)})`, {
    type,
    refId,
    actorId,
    taskId,
    now: context.clock.now(),
  });
  const { rows } = await context.db.execute<{ id: string; userId: string }>(sql`
    ${insert}
    returning id, user_id as "userId"`);

  await publishEvents(
    context,
    rows.map((row) => ({
      type: 'notification.new',
      userIds: [row.userId],
      notificationId: row.id,
    })),
  );
}
