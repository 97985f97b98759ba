import type { Context } from '../../src/context.ts';
import { notifications } from '../../src/db/schema/index.ts';
import { runTransaction } from '../../src/db/transaction.ts';
import { runDailyJobs } from '../../src/jobs/scheduledJobs.ts';
import { markNotificationsRead } from '../../src/modules/notifications/markNotificationsRead.ts';
import { blocks, connections, follows } from './data/network.ts';
import { offerings } from './data/offerings.ts';
import { reports } from './data/reports.ts';
import { researchers } from './data/researchers.ts';
import { tasks } from './data/tasks.ts';
import { scheduleBlock, scheduleConnection, scheduleFollow } from './scheduleNetwork.ts';
import { scheduleOffering } from './scheduleOffering.ts';
import { scheduleReport } from './scheduleReport.ts';
import { scheduleResearcher } from './scheduleResearcher.ts';
import { scheduleStaffWork } from './scheduleStaffWork.ts';
import { scheduleTask } from './scheduleTask.ts';
import { Timeline } from './Timeline.ts';

const NOTIFICATIONS_READ_DAYS_AGO = 1;
const DAILY_JOBS_DAYS_AGO = 0.4;

/** Looks up the id of a seeded row by its key in the data. */
export type SeededCommunity = Pick<Timeline, 'getUser' | 'getTaskId'>;

/**
 * Replays the history of the sample community through the use cases, ending at the clock's current
 * time. It is one transaction, so an interrupted run leaves the database as it was.
 */
export async function seedCommunity(context: Context): Promise<SeededCommunity> {
  const timeline = new Timeline(context.clock.now());
  researchers.forEach((researcher) => scheduleResearcher(timeline, researcher));
  offerings.forEach((offering) => scheduleOffering(timeline, offering));
  tasks.forEach((task) => scheduleTask(timeline, task));
  follows.forEach((follow) => scheduleFollow(timeline, follow));
  connections.forEach((connection) => scheduleConnection(timeline, connection));
  blocks.forEach((block) => scheduleBlock(timeline, block));
  reports.forEach((report) => scheduleReport(timeline, report));
  scheduleStaffWork(timeline);
  timeline.schedule(NOTIFICATIONS_READ_DAYS_AGO, async (context) => {
    for (const userId of timeline.userIds.values()) {
      await markNotificationsRead(context, userId);
    }
  });
  timeline.schedule(DAILY_JOBS_DAYS_AGO, runDailyJobs);

  await runTransaction(context, async (context) => {
    await timeline.replay(context);
    // Otherwise the email job would print the backlog among the sign-in codes.
    await context.db.update(notifications).set({ emailDueAt: null });
  });
  return timeline;
}
