import { pgTable, text } from 'drizzle-orm/pg-core';

/** The lists of data/words, for the SQL function `apply_word_forms`. A space is a word boundary. */
export const wordForms = pgTable('word_forms', {
  fragment: text().primaryKey(),
  replacement: text().notNull(),
});
