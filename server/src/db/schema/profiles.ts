import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import {
  createByteaColumn,
  createIdColumn,
  createInstantColumn,
  createTextListColumn,
} from './columns.ts';
import { createUserIdColumn } from './users.ts';

/** The resized photo. The upload itself is not kept. */
export const profilePhotos = pgTable('profile_photos', {
  userId: createUserIdColumn().primaryKey(),
  content: createByteaColumn().notNull(),
});

export const educationEntries = pgTable(
  'education_entries',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    degree: text().notNull(),
    institution: text().notNull(),
    startYear: integer().notNull(),
    endYear: integer(),
  },
  (table) => [index('education_entries_user_id_index').on(table.userId)],
);

export const publications = pgTable(
  'publications',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    title: text().notNull(),
    venue: text().notNull().default(''),
    year: integer().notNull(),
    doi: text(),
    url: text(),
    /** From the imported file. They are used only to suggest tags. */
    keywords: createTextListColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('publications_user_id_index').on(table.userId, table.year, table.id)],
);
