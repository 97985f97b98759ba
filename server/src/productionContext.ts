import type { Pool } from 'pg';
import { destination } from 'pino';
import { parseConfig } from './config.ts';
import { systemClock, type Context } from './context.ts';
import { createDatabase, createPool } from './db/database.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';

// Under load, one write carries the lines of many requests. pino flushes the rest on exit.
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 100 };

/** Builds the real dependencies from the environment. The caller ends `pool`. */
export function createProductionContext(): { context: Context; pool: Pool } {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL, destination(LOG_BUFFER_OPTIONS));
  const pool = createPool(config, logger);
  const mailer = createSmtpMailer(config);
  return {
    context: { config, db: createDatabase(pool), clock: systemClock, mailer, logger },
    pool,
  };
}
