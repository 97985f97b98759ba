import type { MiddlewareHandler } from 'hono';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { parseConfig } from '../src/config.ts';
import { systemClock, type Clock, type Context } from '../src/context.ts';
import {
  createDatabase,
  createPool,
  JOB_TIMEOUTS,
  REQUEST_TIMEOUTS,
  type DatabaseTimeouts,
} from '../src/db/database.ts';
import { createLogger } from '../src/logger.ts';
import type { Mailer } from '../src/mail/mailer.ts';
import { startServer } from '../src/startServer.ts';
import { browserMiddleware } from './browserMiddleware.ts';
import { LoggingMailer } from './LoggingMailer.ts';

export interface DevServerOptions {
  databaseUrl: string;
  port?: number;
  clock?: Clock;
  mailer?: Mailer;
  logger?: Logger;
  middleware?: MiddlewareHandler[];
  /** Overrides configuration variables. */
  environment?: Record<string, string | undefined>;
}

export interface DevServer {
  url: string;
  context: Context;
  stop(): Promise<void>;
}

/** The caller ends `pool`. */
export function createDevContext(
  options: DevServerOptions,
  timeouts: DatabaseTimeouts = JOB_TIMEOUTS,
): { context: Context; pool: Pool } {
  const {
    databaseUrl,
    port = 0,
    clock = systemClock,
    mailer = new LoggingMailer(),
    logger = createLogger('error'),
  } = options;
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Etal <hello@example.org>',
    AUTH_SECRET: 'development-secret-for-local-use-only',
    PUBLIC_URL: `http://localhost:${port}`,
    TRUSTED_PROXY_COUNT: '0',
    HOST: '127.0.0.1',
    PORT: String(port),
    ...options.environment,
  });
  const pool = createPool(config, logger, timeouts);
  return { context: { config, db: createDatabase(pool), clock, mailer, logger }, pool };
}

/** Serves the API on a migrated database. It runs no scheduled jobs. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { context, pool } = createDevContext(options, REQUEST_TIMEOUTS);
  const server = await startServer(context, [...browserMiddleware, ...(options.middleware ?? [])]);
  const url = `http://127.0.0.1:${server.port}`;
  context.config.PUBLIC_URL = options.environment?.PUBLIC_URL ?? url;
  return {
    url,
    context,
    async stop() {
      await server.stop();
      await pool.end();
    },
  };
}
