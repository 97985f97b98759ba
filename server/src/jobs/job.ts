import PQueue from 'p-queue';
import type { Context } from '../context.ts';
import { DAY_MS, HOUR_MS } from '../utils/time.ts';

const DAILY_UTC_HOUR = 3;

export const DAILY_CRON = `0 ${DAILY_UTC_HOUR} * * *`;

/** Returns the first time that `DAILY_CRON` matches, at or after `instant`. */
export function getNextDailyRun(instant: Date): Date {
  const offsetMs = DAILY_UTC_HOUR * HOUR_MS;
  return new Date(Math.ceil((instant.getTime() - offsetMs) / DAY_MS) * DAY_MS + offsetMs);
}

/**
 * A job has no payload: it finds its due rows in the database. It must be idempotent and safe to
 * run in several processes at once, and it then catches up after downtime by itself.
 */
export interface ScheduledJob {
  name: string;
  /** A cron expression in UTC. */
  cron: string;
  /** For a scan of whole tables, which can wait for its next scheduled run. */
  isSkippedAtStartup?: boolean;
  run(context: Context): Promise<void>;
}

/** Calls `processItem` for every item, even if some fail, and then throws the failures. */
export async function processEach<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<void>,
  concurrency = 1,
): Promise<void> {
  const errors: unknown[] = [];
  await new PQueue({ concurrency }).addAll(
    items.map((item) => () => processItem(item).catch((error: unknown) => errors.push(error))),
  );
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${items.length} items failed`);
  }
}
