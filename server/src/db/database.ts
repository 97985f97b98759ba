import { DrizzleQueryError, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { DatabaseError, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import { MINUTE_MS } from '../utils/time.ts';

const KEEP_ALIVE_DELAY_MS = 10_000;

export interface DatabaseTimeouts {
  /** The wait for a connection of the pool. */
  connectionMs: number;
  lockMs: number;
  statementMs: number;
}

/** Shorter than the app's 15-second request timeout, so that it receives the 503. */
export const REQUEST_TIMEOUTS: DatabaseTimeouts = {
  connectionMs: 5_000,
  lockMs: 5_000,
  statementMs: 10_000,
};

export const JOB_TIMEOUTS: DatabaseTimeouts = {
  connectionMs: MINUTE_MS,
  lockMs: MINUTE_MS,
  statementMs: 10 * MINUTE_MS,
};

// PostgreSQL's defaults suit long queries on spinning disks. Ours read a few cached rows, so
// compiling them, starting parallel workers, or trying every order of more than four joins, takes
// longer than running them. In such a query, write the most selective table first.
const PLANNER_SETTINGS = `set random_page_cost = 1.1; set jit = off;
  set max_parallel_workers_per_gather = 0; set join_collapse_limit = 4`;

export type Database = NodePgDatabase & { $client: Pool | PoolClient };

export function createPool(
  config: Pick<Config, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  logger: Logger,
  { connectionMs, lockMs, statementMs }: DatabaseTimeouts,
): Pool {
  const settings = `${PLANNER_SETTINGS};
    set lock_timeout = ${lockMs}; set statement_timeout = ${statementMs}`;
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: connectionMs,
    // Without probes, a query waits forever for a database host that vanished.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, though its type says void.
    onConnect: (client) => client.query(settings),
  });
  // An "error" event without a listener ends the process. The pool repeats the event of an idle
  // client, so only the client's listener logs it.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection lost'));
  });
  pool.on('error', () => undefined);
  return pool;
}

export function createDatabase(client: Pool | PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/**
 * Caches the result of `prepare` per `Database`, so that a hot query's SQL is built once. PostgreSQL
 * then reuses one plan for all values, so prepare no query whose best plan depends on them.
 */
export function cachePreparedQuery<Query>(
  prepare: (db: Database) => Query,
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}

/**
 * `id` is in the array that a prepared query receives as `placeholderName`. The subquery hides its
 * length, because PostgreSQL would plan again for each array that is shorter than it assumes.
 */
export function isInIdList(id: SQLWrapper, placeholderName: string): SQL {
  return sql`${id} = any((select ${sql.placeholder(placeholderName)}::uuid[])::uuid[])`;
}

/** Returns the row of a statement that always yields one, such as INSERT … RETURNING. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('query returned 0 rows, expected at least 1');
  }
  return row;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof DatabaseError &&
    error.cause.constraint === constraintName
  );
}
