import { PgBoss } from 'pg-boss';
import type { Context } from '../context.ts';
import { runJob, SCHEDULED_JOBS } from './scheduledJobs.ts';

const POLLING_INTERVAL_SECONDS = 10;

export type JobResult = 'success' | 'failure';

export interface JobRunner {
  stop(): Promise<void>;
}

/** Runs the scheduled jobs. pg-boss gives each run to one process and retries a failed run. */
export async function startJobRunner(
  context: Context,
  onJobResult?: (jobName: string, result: JobResult) => void,
): Promise<JobRunner> {
  const boss = new PgBoss({ connectionString: context.config.DATABASE_URL, max: 2 });
  boss.on('error', (error) => context.logger.error({ error }, 'job runner failed'));
  await boss.start();

  for (const job of SCHEDULED_JOBS) {
    await boss.createQueue(job.name, {
      policy: 'stately',
      retryLimit: 5,
      retryDelay: 15,
      retryBackoff: true,
      heartbeatSeconds: 30,
    });
    await boss.schedule(job.name, job.cron, null, { precision: 'second' });
    // Catches up on whatever fell due while no process was running. Queued before the worker starts,
    // the job is found by its first poll.
    if (!job.isSkippedAtStartup) {
      await boss.send(job.name);
    }
    await boss.work(job.name, { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS }, () =>
      runJob(context, job).then(
        () => onJobResult?.(job.name, 'success'),
        (error: unknown) => {
          onJobResult?.(job.name, 'failure');
          throw error;
        },
      ),
    );
  }
  return { stop: () => boss.stop() };
}
