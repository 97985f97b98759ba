import type { Pool } from 'pg';
import { destination } from 'pino';
import { parseConfig } from './config.ts';
import { systemClock, type Context } from './context.ts';
import { createDatabase, createPool, JOB_TIMEOUTS, REQUEST_TIMEOUTS } from './db/database.ts';
import { createLogger } from './logger.ts';
import { createPooledSmtpMailer, createSmtpMailer } from './mail/mailer.ts';

// Under load, one write carries the lines of many requests. pino flushes the rest on exit.
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 100 };

const JOB_POOL_SIZE = 4;

interface ProductionContexts {
  /** For requests and socket frames. */
  context: Context;
  pool: Pool;
  /** For jobs, commands and migrations, with connections and timeouts of their own. */
  jobContext: Context;
  jobPool: Pool;
  closeConnections: () => Promise<void>;
}

/** Builds the real dependencies from the environment. They connect on first use. */
export function createProductionContexts(): ProductionContexts {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL, destination(LOG_BUFFER_OPTIONS));
  const common = { config, clock: systemClock, logger };
  const pool = createPool(config, logger, REQUEST_TIMEOUTS);
  const jobPool = createPool(
    { ...config, DATABASE_POOL_SIZE: JOB_POOL_SIZE },
    logger,
    JOB_TIMEOUTS,
  );
  const jobMailer = createPooledSmtpMailer(config);
  return {
    context: { ...common, db: createDatabase(pool), mailer: createSmtpMailer(config) },
    pool,
    jobContext: { ...common, db: createDatabase(jobPool), mailer: jobMailer },
    jobPool,
    async closeConnections() {
      jobMailer.close();
      await Promise.all([pool.end(), jobPool.end()]);
    },
  };
}
