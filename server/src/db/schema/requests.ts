import { bigint, integer, pgTable, primaryKey, text, varchar } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.ts';
import { createUserIdColumn } from './users.ts';

/** Stores the id of what a request created and never the response, which may hold personal data. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: createUserIdColumn(),
    key: text().notNull(),
    requestHash: text().notNull(),
    result: text().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

/** rate-limiter-flexible dictates these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
