import type { Context } from '../context.ts';
import { accountJobs } from '../modules/account/jobs.ts';
import { attachmentsJobs } from '../modules/attachments/jobs.ts';
import { authJobs } from '../modules/auth/jobs.ts';
import { collaborationsJobs } from '../modules/collaborations/jobs.ts';
import { moderationJobs } from '../modules/moderation/jobs.ts';
import { notificationsJobs } from '../modules/notifications/jobs.ts';
import { reviewsJobs } from '../modules/reviews/jobs.ts';
import { searchJobs } from '../modules/search/jobs.ts';
import { tasksJobs } from '../modules/tasks/jobs.ts';
import { DAILY_CRON, processEach, type ScheduledJob } from './job.ts';
import { requestJobs } from './requestJobs.ts';

export const SCHEDULED_JOBS: ScheduledJob[] = [
  ...accountJobs,
  ...attachmentsJobs,
  ...authJobs,
  ...collaborationsJobs,
  ...moderationJobs,
  ...notificationsJobs,
  ...reviewsJobs,
  ...searchJobs,
  ...tasksJobs,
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
