import type { Context } from '../context.ts';
import { purgeEmailChanges, sendDueChangeNotices } from '../modules/account/emailChangeNotices.ts';
import { purgeUnclaimedAttachments } from '../modules/attachments/deleteAttachments.ts';
import { purgeEmailCodes, purgeSessions } from '../modules/auth/purgeCredentials.ts';
import { purgeRetainedEmailHashes } from '../modules/auth/retainedEmailHashes.ts';
import {
  expireReviewReminders,
  sendConfirmationReminders,
  sendReviewReminders,
} from '../modules/collaborations/reminders.ts';
import { releaseDueReviews } from '../modules/collaborations/reviews/releaseReviews.ts';
import { sendWeeklyEmails } from '../modules/feed/sendWeeklyEmails.ts';
import { sendMatchAlerts } from '../modules/matching/sendMatchAlerts.ts';
import { eraseExpiredSnapshots } from '../modules/moderation/eraseExpiredSnapshots.ts';
import { sendSuspensionNotices } from '../modules/moderation/suspensionNotices.ts';
import { sendActivityEmails } from '../modules/notifications/sendActivityEmails.ts';
import { sendMatchEmails } from '../modules/notifications/sendMatchEmails.ts';
import { deleteOrphanedSearchWords } from '../modules/search/deleteOrphanedSearchWords.ts';
import { purgeUnusedCustomTags } from '../modules/tags/deleteUnusedCustomTags.ts';
import { closeExpiredTasks, remindOverdueTaskOwners } from '../modules/tasks/overdueTasks.ts';
import { DAILY_CRON, processEach, type ScheduledJob } from './job.ts';
import { requestJobs } from './requestJobs.ts';

const EVERY_15_SECONDS_CRON = '*/15 * * * * *';
const EVERY_MINUTE_CRON = '* * * * *';
const EVERY_FIVE_MINUTES_CRON = '*/5 * * * *';

export const SCHEDULED_JOBS: ScheduledJob[] = [
  { name: 'send-match-alerts', cron: EVERY_15_SECONDS_CRON, run: sendMatchAlerts },
  { name: 'send-match-emails', cron: EVERY_MINUTE_CRON, run: sendMatchEmails },
  { name: 'send-activity-emails', cron: EVERY_MINUTE_CRON, run: sendActivityEmails },
  { name: 'send-suspension-notices', cron: EVERY_MINUTE_CRON, run: sendSuspensionNotices },
  { name: 'send-weekly-emails', cron: EVERY_MINUTE_CRON, run: sendWeeklyEmails },
  { name: 'send-email-change-notices', cron: EVERY_FIVE_MINUTES_CRON, run: sendDueChangeNotices },
  { name: 'purge-email-changes', cron: DAILY_CRON, run: purgeEmailChanges },
  { name: 'purge-retained-email-hashes', cron: DAILY_CRON, run: purgeRetainedEmailHashes },
  // Covers the tags that an edit dropped, or that were locked during a deletion.
  {
    name: 'delete-unused-custom-tags',
    cron: DAILY_CRON,
    run: purgeUnusedCustomTags,
    isSkippedAtStartup: true,
  },
  { name: 'purge-unsent-uploads', cron: DAILY_CRON, run: purgeUnclaimedAttachments },
  { name: 'purge-email-codes', cron: DAILY_CRON, run: purgeEmailCodes },
  { name: 'purge-sessions', cron: DAILY_CRON, run: purgeSessions },
  { name: 'send-confirmation-reminders', cron: DAILY_CRON, run: sendConfirmationReminders },
  { name: 'send-review-reminders', cron: DAILY_CRON, run: sendReviewReminders },
  { name: 'expire-review-reminders', cron: EVERY_FIVE_MINUTES_CRON, run: expireReviewReminders },
  { name: 'erase-expired-snapshots', cron: DAILY_CRON, run: eraseExpiredSnapshots },
  { name: 'release-reviews', cron: DAILY_CRON, run: releaseDueReviews },
  { name: 'delete-orphaned-search-words', cron: DAILY_CRON, run: deleteOrphanedSearchWords },
  { name: 'remind-overdue-task-owners', cron: DAILY_CRON, run: remindOverdueTaskOwners },
  { name: 'close-expired-tasks', cron: DAILY_CRON, run: closeExpiredTasks },
  ...requestJobs,
];

export async function runDailyJobs(context: Context): Promise<void> {
  const dailyJobs = SCHEDULED_JOBS.filter((job) => job.cron === DAILY_CRON);
  await processEach(dailyJobs, (job) => runJob(context, job));
}

/** Logs the job's failure and rethrows it without its details, which may hold users' data. */
export async function runJob(context: Context, job: ScheduledJob): Promise<void> {
  await job.run(context).catch((error: unknown) => {
    context.logger.error({ error, job: job.name }, 'job failed');
    throw new Error(`job ${job.name} failed`);
  });
}
