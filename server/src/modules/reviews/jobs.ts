import { DAILY_CRON, type ScheduledJob } from '../../jobs/job.ts';
import { releaseDueReviews } from './releaseReviews.ts';

export const reviewsJobs: ScheduledJob[] = [
  { name: 'release-reviews', cron: DAILY_CRON, run: releaseDueReviews },
];
