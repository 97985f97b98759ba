import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery, getFirstRow } from '../../db/database.ts';
import { searchDocuments, tags, type SearchScope } from '../../db/schema/index.ts';

const MAX_TEXT_LENGTH = 400;

/** In a scope with fewer documents, every match is ranked against every other. */
export const LARGE_SCOPE_SIZE = 5_000;

/** In a large scope, words are counted in this many of the newest documents, and otherwise in all. */
export const SAMPLE_SIZE = 1_000;

export interface Word {
  text: string;
  stems: string[];
  isStopWord: boolean;
}

/** Consecutive words, by their indexes. */
export interface Span {
  firstIndex: number;
  lastIndex: number;
}

export interface TextAnalysis {
  /** The result of the SQL function `fold_text`. */
  foldedText: string;
  words: Word[];
  /** Sequences of words, each with the stem that it has when written as one word. */
  sequences: (Span & { stem: string })[];
  /** Where the text names a tag: the stems of another name of that tag. */
  synonyms: (Span & { stems: string[] })[];
  /** Null when no document has the text as its title or name. */
  titleKey: string | null;
  isLargeScope: boolean;
  /** The creation time of the oldest document of the sample, or null if there are too few. */
  sampleStart: string | null;
}

const words = sql<Word[]>`array(
  select json_build_object('text', word, 'stems', stems, 'isStopWord', ts_lexize('english_stem', word) = '{}')
  from search_split_words(typed_text, folded_text))`;

const sequences = sql<TextAnalysis['sequences']>`array(
  select json_build_object('firstIndex', first_position - 1, 'lastIndex', last_position - 1, 'stem', search_stem(joined))
  from split_words(apply_word_forms(folded_text)) words, list_word_sequences(words)
  where last_position > first_position and length(joined) <= 30)`;

// An alias stands for the label, and the label for each alias. Two aliases can be unrelated.
const synonyms = sql<TextAnalysis['synonyms']>`array(
  select json_build_object('firstIndex', first_position - 1, 'lastIndex', last_position - 1, 'stems',
    array(select search_stem(word) from unnest(split_words(apply_word_forms(name))) word))
  from find_tag_mentions(typed_text), unnest((
    select case when is_label then folded_names else folded_names[1:1] end from ${tags} where id = tag_id)) name)`;

/** The creation time of the scope's document at `position`, counted from 1 and the newest. */
function selectCreatedAt(position: number): SQL<string | null> {
  return sql`(
    select created_at from ${searchDocuments} where scope = ${sql.placeholder('scope')}
    order by created_at desc offset ${sql.raw(String(position - 1))} limit 1)`;
}

const getAnalysisQuery = cachePreparedQuery((db) =>
  db
    .select({
      foldedText: sql<string>`folded_text`,
      words,
      sequences,
      synonyms,
      titleKey: sql<string | null>`(
        select title_key from ${searchDocuments} where title_key = typed_key order by title_key limit 1)`,
      isLargeScope: sql<boolean>`${selectCreatedAt(LARGE_SCOPE_SIZE)} is not null`,
      sampleStart: selectCreatedAt(SAMPLE_SIZE),
    })
    .from(
      sql`cast(${sql.placeholder('text')} as text) typed_text,
        fold_text(typed_text) folded_text, search_title_key(typed_text) typed_key`,
    )
    .prepare('analyze_search_text'),
);

/** Measures each character as it is normalised, since one can expand to four words (ﷺ). */
function truncateText(text: string): string {
  let length = 0;
  return [...text.slice(0, 2 * MAX_TEXT_LENGTH)]
    .filter((character) => {
      length += [...character.normalize('NFKC')].length;
      return length <= MAX_TEXT_LENGTH;
    })
    .join('');
}

/** Normalises `typedText` as the documents are. What exceeds `MAX_TEXT_LENGTH` is ignored. */
export async function analyzeText(
  context: Context,
  scope: SearchScope,
  typedText: string,
): Promise<TextAnalysis> {
  const text = truncateText(typedText).replaceAll('\0', ' ');
  return getFirstRow(await getAnalysisQuery(context.db).execute({ scope, text }));
}
