import type { Pool } from 'pg';
import { parseConfig } from './config.ts';
import { systemClock, type Context } from './context.ts';
import { createDatabase, createPool } from './db/database.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';

/** Builds the real dependencies from the environment. The caller ends `pool`. */
export function createProductionContext(): { context: Context; pool: Pool } {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config, logger);
  const mailer = createSmtpMailer(config);
  return {
    context: { config, db: createDatabase(pool), clock: systemClock, mailer, logger },
    pool,
  };
}
