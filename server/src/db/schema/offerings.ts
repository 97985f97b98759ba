import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createInstantColumn,
  createModerationColumns,
  createTagIdsColumn,
} from './columns.ts';
import { workMode } from './tasks.ts';
import { createUserIdColumn } from './users.ts';

/** What a researcher can do for others. The app calls it an offer. */
export const offerings = pgTable(
  'offerings',
  {
    id: createIdColumn(),
    ownerId: createUserIdColumn(),
    title: text().notNull(),
    description: text().notNull(),
    fieldIds: createTagIdsColumn(),
    methodIds: createTagIdsColumn(),
    instrumentIds: createTagIdsColumn(),
    tagIds: integer()
      .array()
      .notNull()
      .generatedAlwaysAs(sql`field_ids || method_ids || instrument_ids`),
    workMode: workMode(),
    /** An ISO 3166-1 alpha-2 code. */
    country: text(),
    isAvailable: boolean().notNull().default(true),
    createdAt: createInstantColumn().notNull(),
    ...createModerationColumns(),
  },
  (table) => [
    index('offerings_owner_id_index').on(table.ownerId, table.createdAt, table.id),
    index('offerings_tag_ids_index').using('gin', table.tagIds.op('gin__int_ops')),
  ],
);

export type OfferingRow = typeof offerings.$inferSelect;
