import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { Mailer } from './mail/mailer.ts';

export interface Clock {
  now(): Date;
}

/** The dependencies that an entry point builds and that every use case receives. */
export interface Context {
  config: Config;
  /** The connection pool, or one connection inside `runTransaction`. */
  db: Database;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
  /** Transactions that share a key wait for each other in `TransactionQueue`, without a connection. */
  queueKeys?: string[];
}

export const systemClock: Clock = { now: () => new Date() };
