import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { searchDocuments, searchWords } from '../../db/schema/index.ts';

/**
 * When the last two documents with a word lose it simultaneously, each transaction still sees the
 * word in the other document and keeps it. This deletes such words.
 */
export async function deleteOrphanedSearchWords({ db }: Context): Promise<void> {
  await db.execute(sql`
    delete from ${searchWords} where (document_id, word) in (
      select document_id, word from ${searchWords}
      where not exists (
        select from ${searchDocuments}
        where id = document_id and lexemes @@ array_to_tsvector(array[word])::text::tsquery)
      for update skip locked)`);
}
