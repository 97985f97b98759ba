import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  countNotificationEvents,
  createCompletedCollaboration,
  REVIEW_INPUT,
} from '../../test/collaborationFixtures.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { DAY_MS } from '../utils/time.ts';
import { DAILY_CRON } from './job.ts';
import { startJobRunner, type JobResult } from './jobRunner.ts';
import { SCHEDULED_JOBS } from './scheduledJobs.ts';

const TIMEOUT_MS = 60_000;
const STARTUP_JOBS = SCHEDULED_JOBS.filter((job) => job.name !== 'delete-unused-custom-tags');

const server = setUpTestServer();

/** Starts `runnerCount` runners and returns each job's result once every job has run. */
async function runStartupJobs(runnerCount: number): Promise<Record<string, JobResult>> {
  const resultsByJobName: Record<string, JobResult> = {};
  const runners = await Promise.all(
    Array.from({ length: runnerCount }, () =>
      startJobRunner(server.context, (jobName, result) => {
        resultsByJobName[jobName] = result;
      }),
    ),
  );
  onTestFinished(async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
  });
  await vi.waitUntil(() => Object.keys(resultsByJobName).length === STARTUP_JOBS.length, {
    timeout: TIMEOUT_MS,
  });
  return resultsByJobName;
}

test('startJobRunner schedules the release, reminder, overdue and purge jobs daily', async () => {
  const runner = await startJobRunner(server.context);
  await runner.stop();

  const { rows } = await server.context.db.execute(
    sql`select name from pgboss.schedule where cron = ${DAILY_CRON} and timezone = 'UTC'`,
  );

  expect(rows.map((row) => row.name)).toEqual(
    expect.arrayContaining([
      'release-reviews',
      'send-confirmation-reminders',
      'send-review-reminders',
      'remind-overdue-task-owners',
      'close-expired-tasks',
      'purge-email-codes',
      'purge-sessions',
      'purge-idempotency-keys',
    ]),
  );
});

test(
  'startJobRunner runs every job but the tag clean-up when it starts',
  { timeout: TIMEOUT_MS },
  async () => {
    const resultsByJobName = await runStartupJobs(1);

    expect(resultsByJobName).toEqual(
      Object.fromEntries(STARTUP_JOBS.map((job) => [job.name, 'success'])),
    );
  },
);

test(
  'startJobRunner releases a review once when two runners start after downtime',
  { timeout: TIMEOUT_MS },
  async () => {
    const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
    await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);
    server.clock.advance(20 * DAY_MS);

    await runStartupJobs(2);

    expect(await countNotificationEvents(server.context, collaborator, 'review_released')).toBe(1);
  },
);
