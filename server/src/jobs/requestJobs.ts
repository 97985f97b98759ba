import { lt } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { idempotencyKeys, rateLimits } from '../db/schema/index.ts';
import { KEY_LIFETIME_DAYS } from '../http/idempotency.ts';
import { addMilliseconds, DAY_MS } from '../utils/time.ts';
import { DAILY_CRON, type ScheduledJob } from './job.ts';

async function purgeIdempotencyKeys({ db, clock }: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -KEY_LIFETIME_DAYS * DAY_MS);
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, cutoff));
}

async function purgeRateLimits({ db, clock }: Context): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, clock.now().getTime()));
}

export const requestJobs: ScheduledJob[] = [
  { name: 'purge-idempotency-keys', cron: DAILY_CRON, run: purgeIdempotencyKeys },
  { name: 'purge-rate-limits', cron: DAILY_CRON, run: purgeRateLimits },
];
