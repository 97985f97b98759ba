import { Pool, type PoolClient } from 'pg';
import type { Context } from '../context.ts';
import { createDatabase, type Database } from './database.ts';
import { TransactionQueue } from './TransactionQueue.ts';

const databasesByClient = new WeakMap<PoolClient, Database>();
const queuesByPool = new WeakMap<Pool, TransactionQueue>();

/** Names the rows that a user's write locks: their own and, as a rule, that of `resourceId`. */
export function addQueueKeys(context: Context, viewerId: string, resourceId?: string): Context {
  const resourceKeys = resourceId === undefined ? [] : [`resource ${resourceId}`];
  return { ...context, queueKeys: [`viewer ${viewerId}`, ...resourceKeys] };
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
  const queue = queuesByPool.get(pool) ?? new TransactionQueue(pool);
  queuesByPool.set(pool, queue);
  return queue.enqueue(context.queueKeys ?? [], async () => {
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
