import { and, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery, getFirstRow } from '../../db/database.ts';
import { searchDocuments, tags } from '../../db/schema/index.ts';
import { foldTagKey } from '../tags/foldTagKey.ts';

const MAX_TEXT_LENGTH = 200;
const MAX_WORD_COUNT = 12;

/** Consecutive words of the text. `tagLabels` are the tags that they name, by label or by alias. */
interface Term {
  words: string[];
  tagLabels: string[];
}

export interface SearchText {
  /** Null when no document has the text as its title or name. */
  titleKey: string | null;
  /** Empty when the text has no letter or digit. */
  terms: Term[];
}

/** The close spellings of each word. */
export type Corrections = Map<string, string[]>;

type NamedTag = Pick<typeof tags.$inferSelect, 'label' | 'key' | 'aliasKeys'>;

/** Returns `words`, `words` without the last one, and so on. */
function listPrefixes(words: string[]): string[][] {
  return words.map((_, index) => words.slice(0, words.length - index));
}

const getNamedTagsQuery = cachePreparedQuery((db) => {
  const keys = sql`${sql.placeholder('keys')}::text[]`;
  return db
    .select({ label: tags.label, key: tags.key, aliasKeys: tags.aliasKeys })
    .from(tags)
    .where(
      and(
        not(tags.isCustom),
        sql`(${tags.kind} = any(enum_range(null::tag_kind)) and ${tags.key} = any(${keys}) or ${tags.aliasKeys} && ${keys})`,
      ),
    )
    .prepare('get_named_tags');
});

function selectNamedTags(context: Context, words: string[]): Promise<NamedTag[]> {
  const keys = words
    .flatMap((_, index) => listPrefixes(words.slice(index)))
    .map((sequence) => foldTagKey(sequence.join('')));
  return getNamedTagsQuery(context.db).execute({ keys });
}

/** Takes, from the left, the longest sequence of words that names a tag, or else one word. */
function groupTerms(words: string[], namedTags: NamedTag[]): Term[] {
  const term = listPrefixes(words)
    .map((sequence) => {
      const key = foldTagKey(sequence.join(''));
      const matches = namedTags.filter((tag) => tag.key === key || tag.aliasKeys.includes(key));
      return { words: sequence, tagLabels: matches.map((tag) => tag.label) };
    })
    .find((candidate) => candidate.tagLabels.length > 0 || candidate.words.length === 1);
  return term ? [term, ...groupTerms(words.slice(term.words.length), namedTags)] : [];
}

const getNormalizedTextQuery = cachePreparedQuery((db) =>
  db
    .select({
      words: sql<string[]>`string_to_array(search_normalize(typed_text), ' ')`,
      titleKey: sql<string | null>`(
        select title_key from ${searchDocuments} where title_key = search_title_key(typed_text)
        order by title_key limit 1)`,
    })
    .from(sql`cast(${sql.placeholder('text')} as text) typed_text`)
    .prepare('normalize_search_text'),
);

/** Accepts any string. What exceeds `MAX_TEXT_LENGTH` or `MAX_WORD_COUNT` is ignored. */
export async function parseSearchText(context: Context, typedText: string): Promise<SearchText> {
  const text = [...typedText.replaceAll('\0', ' ')].slice(0, MAX_TEXT_LENGTH).join('');
  const rows = await getNormalizedTextQuery(context.db).execute({ text });
  const { words: allWords, titleKey } = getFirstRow(rows);
  const words = allWords.slice(0, MAX_WORD_COUNT);
  const namedTags = words.length === 0 ? [] : await selectNamedTags(context, words);
  return { titleKey, terms: groupTerms(words, namedTags) };
}

function requireAll(tsqueries: SQL[]): SQL {
  return sql`(${sql.join(tsqueries, sql` && `)})`;
}

function requireAny(tsqueries: SQL[]): SQL {
  return sql`(${sql.join(tsqueries, sql` || `)})`;
}

/** `search_normalize` has removed every character that `to_tsquery` reads as syntax. */
function buildWordTsquery(word: string, isPrefix: boolean, corrections: string[] = []): SQL {
  return requireAny([
    sql`to_tsquery('search_unstemmed', ${isPrefix ? `${word}:*` : word})`,
    sql`plainto_tsquery('search_stemmed', ${word})`,
    ...corrections.map((correction) => sql`plainto_tsquery('search_unstemmed', ${correction})`),
  ]);
}

/**
 * Builds the tsquery that requires every term: its words, each as a prefix or by its stem, or the
 * label of a tag that it names. A single character is a prefix only as the last of several words
 * ("Hiro T"); elsewhere it is a name ("R").
 */
export function buildTsquery({ terms }: SearchText, corrections?: Corrections): SQL {
  const [, ...laterWords] = terms.flatMap((term) => term.words);
  const isPrefix = (word: string): boolean => word.length > 1 || word === laterWords.at(-1);
  return requireAll(
    terms.map(({ words, tagLabels }) =>
      requireAny([
        requireAll(
          words.map((word) => buildWordTsquery(word, isPrefix(word), corrections?.get(word))),
        ),
        ...tagLabels.map(
          (label) => sql`plainto_tsquery('search_unstemmed', search_normalize(${label}))`,
        ),
      ]),
    ),
  );
}
