import { lte } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { emailCodes, sessions } from '../../db/schema/index.ts';
import { addMilliseconds } from '../../utils/time.ts';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions.ts';

export async function purgeEmailCodes({ db, clock }: Context): Promise<void> {
  await db.delete(emailCodes).where(lte(emailCodes.expiresAt, clock.now()));
}

export async function purgeSessions({ db, clock }: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS);
  await db.delete(sessions).where(lte(sessions.lastUsedAt, cutoff));
}
