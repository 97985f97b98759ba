import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { Context } from '../src/context.ts';
import { runTransaction } from '../src/db/transaction.ts';

export async function waitForBlockedQueries({ db }: Context, expectedCount: number): Promise<void> {
  await vi.waitUntil(
    async () => {
      const { rowCount } = await db.execute(
        sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rowCount === expectedCount;
    },
    { timeout: 20_000, interval: 5 },
  );
}

/**
 * Starts the operations while the locks of `acquireLocks` are held, so that all have read the same
 * state before any of them writes. PostgreSQL then grants the locks in the order of `operations`.
 */
export async function runBehindLocks<Result>(
  context: Context,
  acquireLocks: (context: Context) => Promise<unknown>,
  operations: (() => Promise<Result>)[],
): Promise<Result[]> {
  const results: Promise<Result>[] = [];
  await runTransaction(context, async (lockingContext) => {
    await acquireLocks(lockingContext);
    for (const operation of operations) {
      results.push(operation());
      await waitForBlockedQueries(context, results.length);
    }
  });
  return Promise.all(results);
}
