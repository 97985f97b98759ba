import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.ts';
import { userIdColumn } from './users.ts';

export const educationEntries = pgTable(
  'education_entries',
  {
    id: idColumn(),
    userId: userIdColumn(),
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
    id: idColumn(),
    userId: userIdColumn(),
    title: text().notNull(),
    venue: text().notNull().default(''),
    year: integer().notNull(),
    doi: text(),
    url: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index('publications_user_id_index').on(table.userId, table.year, table.id)],
);
