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
import { SMTP_POOL_SIZE } from '../../mail/mailer.ts';
import type { EmailContent } from '../../mail/renderEmail.ts';
import { addMilliseconds } from '../../utils/time.ts';
import { buildNotifications } from './buildNotifications.ts';
import { CLAIM_DURATION_MS, deliverEmail, MAX_RECIPIENTS_PER_RUN } from './deliverEmail.ts';
import { buildNotificationQuery, isNotificationVisible } from './notificationRows.ts';
import { renderListEmail } from './renderListEmail.ts';
import type { Notification } from './schemas.ts';
import type { MailingList } from './unsubscribe.ts';

export const MAX_LISTED_NOTIFICATIONS = 10;

/** An email that collects unread notifications. */
interface Digest {
  list: MailingList;
  /** Selects the digest's notifications. No notification belongs to two digests. */
  condition: SQL;
  nextEmailKey: 'nextActivityEmailAt' | 'nextMatchEmailAt';
  minIntervalMs: number;
  buildContent(config: Config, newest: Notification, batch: Notification[]): EmailContent;
}

function isDue({ condition }: Digest, now: Date): SQL | undefined {
  return and(sql`not ${notifications.read}`, lte(notifications.emailDueAt, now), condition);
}

function canReceiveEmail({ nextEmailKey }: Digest, now: Date): SQL | undefined {
  const nextEmailAt = notificationPreferences[nextEmailKey];
  return or(isNull(nextEmailAt), lte(nextEmailAt, now));
}

/** A recipient whose email has just failed comes last, so failures cannot fill a run. */
async function findRecipientIds(context: Context, digest: Digest): Promise<string[]> {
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
            .where(and(eq(notifications.userId, users.id), isDue(digest, now))),
        ),
        canReceiveEmail(digest, now),
      ),
    )
    .orderBy(sql`${notificationPreferences[digest.nextEmailKey]} nulls first`)
    .limit(MAX_RECIPIENTS_PER_RUN);
  return rows.map((row) => row.id);
}

/** Returns undefined if the user is deleted, or another process has claimed or emailed them since. */
function claimRecipient(
  context: Context,
  digest: Digest,
  userId: string,
  now: Date,
): Promise<{ mutedEmailCategories: NotificationCategory[] } | undefined> {
  return runTransaction(context, async (context) => {
    const [user] = await lockUsers(context, [userId]);
    if (!user || user.deletedAt) {
      return undefined;
    }
    const claim = { [digest.nextEmailKey]: addMilliseconds(now, CLAIM_DURATION_MS) };
    const [preferences] = await context.db
      .insert(notificationPreferences)
      .values({ userId, ...claim })
      .onConflictDoUpdate({
        target: notificationPreferences.userId,
        set: claim,
        setWhere: canReceiveEmail(digest, now),
      })
      .returning();
    return preferences;
  });
}

/** Only a moderation outcome is worth an email when it has nothing to open. */
function hasTarget({ link, category }: Notification): boolean {
  return link !== null || category === 'moderation';
}

async function setNextEmailAt(
  { db }: Context,
  digest: Digest,
  userId: string,
  nextEmailAt: Date,
): Promise<void> {
  await db
    .update(notificationPreferences)
    .set({ [digest.nextEmailKey]: nextEmailAt })
    .where(eq(notificationPreferences.userId, userId));
}

async function sendDigestEmail(context: Context, digest: Digest, userId: string): Promise<void> {
  const { config, db } = context;
  const now = context.clock.now();
  const preferences = await claimRecipient(context, digest, userId, now);
  if (!preferences) {
    return;
  }
  const isInBatch = and(eq(notifications.userId, userId), isDue(digest, now));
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
    const content = digest.buildContent(config, newest, batch);
    const email = renderListEmail(config, recipient.email, { userId, list: digest.list }, content);
    await deliverEmail(context, {
      key: `${digest.list}:${userId}`,
      email,
      scheduleRetry: (retryAt) => setNextEmailAt(context, digest, userId, retryAt),
    });
    nextEmailAt = addMilliseconds(context.clock.now(), digest.minIntervalMs);
  }
  await db.update(notifications).set({ emailDueAt: null }).where(isInBatch);
  await setNextEmailAt(context, digest, userId, nextEmailAt);
}

/** Sends each user one email of the digest's notifications that stayed unread past `emailDueAt`. */
export async function sendDigestEmails(context: Context, digest: Digest): Promise<void> {
  await processEach(
    await findRecipientIds(context, digest),
    (userId) => sendDigestEmail(context, digest, userId),
    SMTP_POOL_SIZE,
  );
}
