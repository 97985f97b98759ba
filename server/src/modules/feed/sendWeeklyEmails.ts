import dayjs from 'dayjs';
import { and, desc, eq, gt, isNotNull, lte, ne, sql } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { notificationPreferences, tasks, users, type UserRow } from '../../db/schema/index.ts';
import { isTaskListed } from '../../db/visibility.ts';
import { processEach } from '../../jobs/job.ts';
import { buildWebUrl } from '../../mail/appLinks.ts';
import { SMTP_POOL_SIZE } from '../../mail/mailer.ts';
import type { EmailContent } from '../../mail/renderEmail.ts';
import { addMilliseconds } from '../../utils/time.ts';
import {
  CLAIM_DURATION_MS,
  deliverEmail,
  MAX_RECIPIENTS_PER_RUN,
} from '../notifications/deliverEmail.ts';
import { acceptsOffers, WEEKLY_EMAIL_INTERVAL_MS } from '../notifications/preferences.ts';
import { renderListEmail } from '../notifications/renderListEmail.ts';
import { hasAnyTag, selectOverlapScore } from '../tags/tagOverlap.ts';
import { addTaskSummaries, type TaskSummary } from '../tasks/taskSummary.ts';

const MAX_LISTED_TASKS = 8;

const { nextWeeklyEmailAt } = notificationPreferences;

/** Returns the best matches published in the week before `now`, by the feed's weights. */
async function findNewMatches(context: Context, user: UserRow, now: Date): Promise<TaskSummary[]> {
  const score = selectOverlapScore(
    { field: tasks.fieldIds, method: tasks.techniqueIds, instrument: tasks.instrumentIds },
    user.tagIds,
  );
  const rows = await context.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(
      and(
        sql`${tasks.status} = 'open'`,
        gt(tasks.createdAt, addMilliseconds(now, -WEEKLY_EMAIL_INTERVAL_MS)),
        lte(tasks.createdAt, now),
        hasAnyTag(tasks.tagIds, user.tagIds),
        ne(tasks.ownerId, user.id),
        isTaskListed(user.id),
        acceptsOffers(user.id, tasks.openTo),
      ),
    )
    .orderBy(desc(score), desc(tasks.createdAt), desc(tasks.id))
    .limit(MAX_LISTED_TASKS);
  return addTaskSummaries(context, user.id, rows);
}

function buildContent(config: Config, matches: TaskSummary[]): EmailContent {
  return {
    subject:
      matches.length === 1 ? 'A new task matches your expertise' : 'New tasks match your expertise',
    heading: 'New for you this week',
    paragraphs: ['Researchers are looking for what you know.'],
    items: matches.map((task) => ({
      label: task.title,
      description: `${task.sharedTags.join(', ')} · Due ${dayjs(task.dueDate).format('D MMM YYYY')}`,
      url: buildWebUrl(config, `tasks/${task.id}`),
    })),
    action: { label: 'See all matches', url: buildWebUrl(config, 'feed') },
  };
}

/** Has no effect if the user has unsubscribed, which they can do during a send. */
async function scheduleWeeklyEmail({ db }: Context, userId: string, dueAt: Date): Promise<void> {
  await db
    .update(notificationPreferences)
    .set({ nextWeeklyEmailAt: dueAt })
    .where(and(eq(notificationPreferences.userId, userId), isNotNull(nextWeeklyEmailAt)));
}

async function sendWeeklyEmail(context: Context, userId: string): Promise<void> {
  const { config, db } = context;
  const now = context.clock.now();
  const claimedRows = await db
    .update(notificationPreferences)
    .set({ nextWeeklyEmailAt: addMilliseconds(now, CLAIM_DURATION_MS) })
    .where(and(eq(notificationPreferences.userId, userId), lte(nextWeeklyEmailAt, now)))
    .returning({ userId: notificationPreferences.userId });
  if (claimedRows.length === 0) {
    return;
  }
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (user?.email && !user.suspendedAt) {
    const matches = await findNewMatches(context, user, now);
    if (matches.length > 0) {
      const content = buildContent(config, matches);
      const email = renderListEmail(config, user.email, { userId, list: 'weekly' }, content);
      await deliverEmail(context, {
        key: `weekly:${userId}`,
        email,
        scheduleRetry: (retryAt) => scheduleWeeklyEmail(context, userId, retryAt),
      });
    }
  }
  await scheduleWeeklyEmail(context, userId, addMilliseconds(now, WEEKLY_EMAIL_INTERVAL_MS));
}

/** Each subscriber has their own weekly schedule, which starts when they turn the email on. */
export async function sendWeeklyEmails(context: Context): Promise<void> {
  const rows = await context.db
    .select({ userId: notificationPreferences.userId })
    .from(notificationPreferences)
    .where(lte(nextWeeklyEmailAt, context.clock.now()))
    .orderBy(nextWeeklyEmailAt)
    .limit(MAX_RECIPIENTS_PER_RUN);
  await processEach(rows, ({ userId }) => sendWeeklyEmail(context, userId), SMTP_POOL_SIZE);
}
