import type { ScheduledJob } from '../../jobs/job.ts';
import { sendActivityEmails } from './sendActivityEmails.ts';
import { sendWeeklyEmails } from './sendWeeklyEmails.ts';

const EVERY_MINUTE_CRON = '* * * * *';

export const notificationsJobs: ScheduledJob[] = [
  { name: 'send-activity-emails', cron: EVERY_MINUTE_CRON, run: sendActivityEmails },
  { name: 'send-weekly-emails', cron: EVERY_MINUTE_CRON, run: sendWeeklyEmails },
];
