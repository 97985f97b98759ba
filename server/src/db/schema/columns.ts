import { sql } from 'drizzle-orm';
import { customType, integer, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers the column types. */

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

/** Has the millisecond precision of a JavaScript Date, so that a cursor compares exactly. */
export const createInstantColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const createByteaColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const createCounterColumn = () => integer().notNull().default(0);

export const createTagIdsColumn = () =>
  integer()
    .array()
    .notNull()
    .default(sql`'{}'`);

export const createTextListColumn = () =>
  text()
    .array()
    .notNull()
    .default(sql`'{}'`);

/** The columns of content that a moderator can hide. The author is shown `hiddenReason`. */
export const createModerationColumns = () => ({
  hiddenAt: createInstantColumn(),
  hiddenReason: text(),
});
