import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockUsers } from '../../db/locks.ts';
import { notifications } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createNotFoundError } from '../../errors.ts';
import { NOTIFICATION_TYPE_NAMES, NOTIFICATION_TYPES } from './notificationTypes.ts';
import { markMatchingNotificationsRead } from './resolveNotifications.ts';

const TYPES_SHOWN_ON_TASK = NOTIFICATION_TYPE_NAMES.filter(
  (type) => NOTIFICATION_TYPES[type].isShownOnTask,
);

function isAboutResource(id: string): SQL | undefined {
  return or(
    eq(notifications.refId, id),
    and(eq(notifications.taskId, id), inArray(notifications.type, TYPES_SHOWN_ON_TASK)),
  );
}

function markOwnRead(context: Context, viewerId: string, condition?: SQL): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockUsers(context, [viewerId]);
    await markMatchingNotificationsRead(
      context,
      and(eq(notifications.userId, viewerId), condition),
    );
  });
}

/** Marks the viewer's notifications about `refId` as read, or all of them if it is omitted. */
export function markNotificationsRead(
  context: Context,
  viewerId: string,
  refId?: string,
): Promise<void> {
  const condition = refId === undefined ? undefined : isAboutResource(refId);
  return markOwnRead(context, viewerId, condition);
}

export async function markNotificationRead(
  context: Context,
  viewerId: string,
  id: string,
): Promise<void> {
  const hasId = eq(notifications.id, id);
  const rowCount = await context.db.$count(
    notifications,
    and(hasId, eq(notifications.userId, viewerId)),
  );
  if (rowCount === 0) {
    throw createNotFoundError('notification', id);
  }
  await markOwnRead(context, viewerId, hasId);
}
