import type { MiddlewareHandler } from 'hono';
import { Pool } from 'pg';
import { createUnavailableError } from '../errors.ts';
import type { Environment } from './environment.ts';

export const MAX_WAITING_QUERIES_PER_CONNECTION = 50;

// Refusing these would have a busy process restarted, or its load moved to the others.
const HEALTH_PATHS = ['/healthz', '/readyz'];

/**
 * Refuses a new request while the pool's queue is full. A request joins that queue once for each
 * of its queries, so without a bound every request would be slow and none would finish in time.
 */
export const shedLoad: MiddlewareHandler<Environment> = async (c, next) => {
  const pool = c.var.context.db.$client;
  if (
    pool instanceof Pool &&
    pool.waitingCount >= pool.options.max * MAX_WAITING_QUERIES_PER_CONNECTION &&
    !HEALTH_PATHS.includes(c.req.path)
  ) {
    throw createUnavailableError({ detail: `${pool.waitingCount} queries wait for a connection` });
  }
  await next();
};
