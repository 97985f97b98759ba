import { DAILY_CRON, type ScheduledJob } from '../../jobs/job.ts';
import { sendConfirmationReminders, sendReviewReminders } from './reminders.ts';

export const collaborationsJobs: ScheduledJob[] = [
  { name: 'send-confirmation-reminders', cron: DAILY_CRON, run: sendConfirmationReminders },
  { name: 'send-review-reminders', cron: DAILY_CRON, run: sendReviewReminders },
];
