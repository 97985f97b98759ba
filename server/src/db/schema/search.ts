import { sql } from 'drizzle-orm';
import { customType, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.ts';

// Only the SQL function search_refresh_documents, which triggers call, adds to these tables.

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const searchScope = pgEnum('search_scope', ['tasks', 'researchers', 'offerings']);

/** One row for each row of the view search_sources. */
export const searchDocuments = pgTable(
  'search_documents',
  {
    /** The id of the task, user or offering. */
    id: uuid().primaryKey(),
    scope: searchScope().notNull(),
    createdAt: createInstantColumn().notNull(),
    /** `search_title_key` of the title or the user's name. */
    titleKey: text().notNull(),
    lexemes: tsvector().notNull(),
  },
  (table) => [
    index('search_documents_created_at_index').on(table.scope, table.createdAt, table.id),
    index('search_documents_title_key_index').on(table.titleKey),
    ...searchScope.enumValues.map((scope) =>
      index(`search_documents_${scope}_lexemes_index`)
        .using('gin', table.lexemes)
        // In kB. Each search reads the whole pending list.
        .with({ gin_pending_list_limit: 512 })
        .where(sql.raw(`scope = '${scope}'`)),
    ),
  ],
);

/**
 * The words that a misspelling can be corrected to. Each row names one document that contains the
 * word, and only the writer of that document deletes the row. The table deliberately has no unique
 * key: concurrent writers of one word would otherwise conflict or deadlock.
 */
export const searchWords = pgTable(
  'search_words',
  { documentId: uuid().notNull(), word: text().notNull() },
  (table) => [
    index('search_words_document_id_index').on(table.documentId),
    index('search_words_word_index').on(table.word),
    // Partial, so that only a query with this predicate can use it. The planner would otherwise
    // choose it for equality too, which is far slower on it than on the B-tree.
    index('search_words_trigram_index')
      .using('gist', table.word.op('gist_trgm_ops'))
      .where(sql`word <> ''`),
  ],
);

export type SearchScope = (typeof searchScope.enumValues)[number];
