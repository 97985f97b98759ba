import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { tags, wordForms } from '../../db/schema/index.ts';

type WordForm = typeof wordForms.$inferSelect;

const LIST_NAMES = ['greekLetters', 'plurals', 'spellings'];

/** `pattern` is a whole word, unless it starts or ends with `*`, which stands for any letters. */
function parseWordForm([pattern, replacement]: [string, string]): WordForm {
  const start = pattern.startsWith('*') ? '' : ' ';
  const end = pattern.endsWith('*') ? '' : ' ';
  return {
    fragment: start + pattern.replaceAll('*', '') + end,
    replacement: start + replacement + end,
  };
}

async function readWordForms(listName: string): Promise<WordForm[]> {
  const fileUrl = new URL(`../../../data/words/${listName}.json`, import.meta.url);
  const list = JSON.parse(await readFile(fileUrl, 'utf8')) as Record<string, string>;
  return Object.entries(list).map(parseWordForm);
}

function mapByFragment(forms: WordForm[]): Map<string, string> {
  return new Map(forms.map((form) => [form.fragment, form.replacement]));
}

/**
 * Stores the lists of data/words. If they have changed, it rebuilds the search documents and marks
 * the tag keys as stale, for `loadVocabulary` to compute.
 */
export async function loadWordForms(db: Database): Promise<void> {
  const forms = (await Promise.all(LIST_NAMES.map(readWordForms))).flat();
  const storedForms = await db.select().from(wordForms);
  if (isDeepStrictEqual(mapByFragment(forms), mapByFragment(storedForms))) {
    return;
  }
  await db.transaction(async (transaction) => {
    // A writer would otherwise index its row with the previous lists, or lose it to the rebuild.
    await transaction.execute(sql`lock table users, search_sources in exclusive mode`);
    await transaction.delete(wordForms);
    await transaction.insert(wordForms).values(forms);
    await transaction.update(tags).set({ foldedNames: [] });
    await transaction.execute(sql`delete from search_words`);
    await transaction.execute(
      sql`select search_refresh_documents(array(select id from search_sources))`,
    );
  });
}
