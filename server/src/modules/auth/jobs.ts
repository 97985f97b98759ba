import { lte } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { emailCodes, sessions } from '../../db/schema/index.ts';
import { DAILY_CRON, type ScheduledJob } from '../../jobs/job.ts';
import { addMilliseconds } from '../../utils/time.ts';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions.ts';

async function purgeEmailCodes({ db, clock }: Context): Promise<void> {
  await db.delete(emailCodes).where(lte(emailCodes.expiresAt, clock.now()));
}

async function purgeSessions({ db, clock }: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS);
  await db.delete(sessions).where(lte(sessions.lastUsedAt, cutoff));
}

export const authJobs: ScheduledJob[] = [
  { name: 'purge-email-codes', cron: DAILY_CRON, run: purgeEmailCodes },
  { name: 'purge-sessions', cron: DAILY_CRON, run: purgeSessions },
];
