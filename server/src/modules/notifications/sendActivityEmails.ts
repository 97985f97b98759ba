import { and, desc, eq, exists, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { lockUsers } from '../../db/locks.ts';
import {
  notificationPreferences,
  notifications,
  users,
  type NotificationCategory,
} from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { processEach } from '../../jobs/job.ts';
import { buildWebUrl } from '../../mail/appLinks.ts';
import type { EmailContent } from '../../mail/renderEmail.ts';
import { addMilliseconds, HOUR_MS } from '../../utils/time.ts';
import { buildNotifications } from './buildNotifications.ts';
import { CLAIM_DURATION_MS, deliverEmail, MAX_RECIPIENTS_PER_RUN } from './deliverEmail.ts';
import { buildNotificationQuery, isNotificationVisible } from './notificationRows.ts';
import { renderListEmail } from './renderListEmail.ts';
import type { Notification } from './schemas.ts';

const MIN_EMAIL_INTERVAL_MS = HOUR_MS;
const MAX_LISTED_NOTIFICATIONS = 10;

const { nextActivityEmailAt } = notificationPreferences;

function isDue(now: Date): SQL | undefined {
  return and(sql`not ${notifications.read}`, lte(notifications.emailDueAt, now));
}

function canReceiveEmail(now: Date): SQL | undefined {
  return or(isNull(nextActivityEmailAt), lte(nextActivityEmailAt, now));
}

/** A recipient whose email has just failed comes last, so failures cannot fill a run. */
async function findRecipientIds(context: Context): Promise<string[]> {
  const now = context.clock.now();
  const rows = await context.db
    .select({ id: users.id })
    .from(users)
    .leftJoin(notificationPreferences, eq(notificationPreferences.userId, users.id))
    .where(
      and(
        exists(
          context.db
            .select({ id: notifications.id })
            .from(notifications)
            .where(and(eq(notifications.userId, users.id), isDue(now))),
        ),
        canReceiveEmail(now),
      ),
    )
    .orderBy(sql`${nextActivityEmailAt} nulls first`)
    .limit(MAX_RECIPIENTS_PER_RUN);
  return rows.map((row) => row.id);
}

/** Returns undefined if the user is deleted, or another process has claimed or emailed them since. */
function claimRecipient(
  context: Context,
  userId: string,
  now: Date,
): Promise<{ mutedEmailCategories: NotificationCategory[] } | undefined> {
  return runTransaction(context, async (context) => {
    const [user] = await lockUsers(context, [userId]);
    if (!user || user.deletedAt) {
      return undefined;
    }
    const claim = { nextActivityEmailAt: addMilliseconds(now, CLAIM_DURATION_MS) };
    const [preferences] = await context.db
      .insert(notificationPreferences)
      .values({ userId, ...claim })
      .onConflictDoUpdate({
        target: notificationPreferences.userId,
        set: claim,
        setWhere: canReceiveEmail(now),
      })
      .returning();
    return preferences;
  });
}

/** Only a moderation outcome is worth an email when it has nothing to open. */
function hasTarget({ link, category }: Notification): boolean {
  return link !== null || category === 'moderation';
}

function buildContent(config: Config, newest: Notification, batch: Notification[]): EmailContent {
  const otherCount = batch.length - 1;
  return {
    subject: otherCount === 0 ? newest.title : `${newest.title}, and ${otherCount} more`,
    heading: 'While you were away',
    paragraphs: [
      `You have ${batch.length} unread ${otherCount === 0 ? 'notification' : 'notifications'} on Etal.`,
    ],
    items: batch.slice(0, MAX_LISTED_NOTIFICATIONS).map((notification) => ({
      label: notification.title,
      description: notification.taskTitle ?? undefined,
      // An explanation is private, so it is read in the app's list.
      url: buildWebUrl(config, (!notification.explanation && notification.link) || 'notifications'),
    })),
    action: { label: 'See all in Etal', url: buildWebUrl(config, 'notifications') },
  };
}

async function sendActivityEmail(context: Context, userId: string): Promise<void> {
  const { config, db } = context;
  const now = context.clock.now();
  const preferences = await claimRecipient(context, userId, now);
  if (!preferences) {
    return;
  }
  const isInBatch = and(eq(notifications.userId, userId), isDue(now));
  const rows = await buildNotificationQuery(db)
    .where(and(isInBatch, isNotificationVisible()))
    .orderBy(desc(notifications.createdAt), desc(notifications.id));
  const batch = (await buildNotifications(context, userId, rows)).filter(
    (item) => hasTarget(item) && !preferences.mutedEmailCategories.includes(item.category),
  );
  const [recipient] = await db
    .select({ email: users.email })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.suspendedAt)));

  const [newest] = batch;
  let nextEmailAt = now;
  if (newest && recipient?.email) {
    const content = buildContent(config, newest, batch);
    const email = renderListEmail(config, recipient.email, { userId, list: 'activity' }, content);
    await deliverEmail(context, userId, email);
    nextEmailAt = addMilliseconds(context.clock.now(), MIN_EMAIL_INTERVAL_MS);
  }
  await db.update(notifications).set({ emailDueAt: null }).where(isInBatch);
  await db
    .update(notificationPreferences)
    .set({ nextActivityEmailAt: nextEmailAt })
    .where(eq(notificationPreferences.userId, userId));
}

/** Sends each user one email of the notifications that have stayed unread past `emailDueAt`. */
export async function sendActivityEmails(context: Context): Promise<void> {
  await processEach(await findRecipientIds(context), (userId) =>
    sendActivityEmail(context, userId),
  );
}
