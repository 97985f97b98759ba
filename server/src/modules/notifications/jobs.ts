import type { ScheduledJob } from '../../jobs/job.ts';

export const notificationsJobs: ScheduledJob[] = [];
