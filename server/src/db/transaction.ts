import PQueue from 'p-queue';
import { Pool, type PoolClient } from 'pg';
import type { Context } from '../context.ts';
import { createUnavailableError } from '../errors.ts';
import { createDatabase, type Database } from './database.ts';

// Transactions can all be waiting for one row's lock. The rest of the pool stays free for reads.
const MAX_TRANSACTION_SHARE = 0.7;

const databasesByClient = new WeakMap<PoolClient, Database>();
const queuesByPool = new WeakMap<Pool, PQueue>();

function getTransactionQueue(pool: Pool): PQueue {
  const concurrency = Math.max(1, Math.floor(pool.options.max * MAX_TRANSACTION_SHARE));
  const queue = queuesByPool.get(pool) ?? new PQueue({ concurrency });
  queuesByPool.set(pool, queue);
  return queue;
}

/** Waits in the pool's transaction queue for at most the pool's connection timeout. */
function enqueueTransaction<Result>(pool: Pool, run: () => Promise<Result>): Promise<Result> {
  const timeoutMs = pool.options.connectionTimeoutMillis;
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(createUnavailableError({ detail: `transaction queued for ${timeoutMs} ms` }));
  }, timeoutMs);
  return getTransactionQueue(pool).add(
    () => {
      clearTimeout(timer);
      return run();
    },
    { signal: controller.signal },
  );
}

/**
 * Runs `callback` with a context whose `db` is inside a transaction. If `context` is already inside
 * one, `callback` joins it. Name the callback's parameter `context` too, so that the outer context
 * cannot be used by mistake.
 */
export async function runTransaction<Result>(
  context: Context,
  callback: (context: Context) => Promise<Result>,
): Promise<Result> {
  const pool = context.db.$client;
  if (!(pool instanceof Pool)) {
    return callback(context);
  }
  return enqueueTransaction(pool, async () => {
    // Drizzle never releases a client that it checked out itself if BEGIN fails.
    const client = await pool.connect();
    const db = databasesByClient.get(client) ?? createDatabase(client);
    databasesByClient.set(client, db);
    try {
      return await db.transaction(() => callback({ ...context, db }));
    } finally {
      client.release();
    }
  });
}
