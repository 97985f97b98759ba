import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { notifications } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createNotFoundError } from '../../errors.ts';
import { publishEvents } from '../../realtime/events.ts';

function markMatchingRead(context: Context, userId: string, condition?: SQL): Promise<void> {
  return runTransaction(context, async (context) => {
    const [firstRow] = await context.db
      .update(notifications)
      .set({ read: true })
      .where(and(eq(notifications.userId, userId), sql`not ${notifications.read}`, condition))
      .returning({ id: notifications.id });
    // One event is enough, because each of the user's devices refetches the list and the count.
    if (firstRow) {
      await publishEvents(context, [
        { type: 'resource.changed', userIds: [userId], resource: 'notification', id: firstRow.id },
      ]);
    }
  });
}

/** Marks the user's notifications about `refId` as read, or all of them if it is omitted. */
export function markNotificationsRead(
  context: Context,
  userId: string,
  refId?: string,
): Promise<void> {
  const condition = refId === undefined ? undefined : eq(notifications.refId, refId);
  return markMatchingRead(context, userId, condition);
}

export async function markNotificationRead(
  context: Context,
  userId: string,
  id: string,
): Promise<void> {
  const hasId = eq(notifications.id, id);
  const rowCount = await context.db.$count(
    notifications,
    and(hasId, eq(notifications.userId, userId)),
  );
  if (rowCount === 0) {
    throw createNotFoundError('notification', id);
  }
  await markMatchingRead(context, userId, hasId);
}
