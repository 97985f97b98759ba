import { DAILY_CRON, type ScheduledJob } from '../../jobs/job.ts';
import { closeExpiredTasks, remindOverdueTaskOwners } from './overdueTasks.ts';

export const tasksJobs: ScheduledJob[] = [
  { name: 'remind-overdue-task-owners', cron: DAILY_CRON, run: remindOverdueTaskOwners },
  { name: 'close-expired-tasks', cron: DAILY_CRON, run: closeExpiredTasks },
];
