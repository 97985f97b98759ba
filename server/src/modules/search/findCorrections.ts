import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { searchWords } from '../../db/schema/index.ts';

const MIN_WORD_LENGTH = 4;
const MAX_WORD_LENGTH = 40;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const CANDIDATE_COUNT = 30;
const CORRECTION_COUNT = 4;
/** Each word costs a search of the trigram index. */
const MAX_WORD_COUNT = 4;

/** Swapping two letters changes most trigrams of a short word, so these are looked up directly. */
function listTranspositions(word: string): string[] {
  const letters = [...word];
  return letters
    .slice(1)
    .map((letter, index) => letters.toSpliced(index, 2, letter, ...letters.slice(index, index + 1)))
    .map((swappedLetters) => swappedLetters.join(''));
}

/**
 * Finds the indexed words that are one or two edits away from each of `words`. They can come
 * from content that the viewer may not see, so they may widen a query but must never be returned.
 */
export async function findCorrections(
  context: Context,
  words: string[],
): Promise<Map<string, string[]>> {
  const typedWords = words
    .filter((word) => word.length >= MIN_WORD_LENGTH && word.length <= MAX_WORD_LENGTH)
    .slice(0, MAX_WORD_COUNT)
    .map((word) => ({
      word,
      swaps: listTranspositions(word),
      edits: word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2,
    }));
  if (typedWords.length === 0) {
    return new Map();
  }
  const { rows } = await context.db.execute<{ word: string; corrections: string[] }>(sql`
    select typed.word, array(
      select candidate.word
      from (
        select word, 1 as distance from ${searchWords} where word = any(typed.swaps)
        union
        (select word, levenshtein(word, typed.word) from ${searchWords}
          where word <> '' -- The predicate of search_words_trigram_index.
          order by word <-> typed.word limit ${CANDIDATE_COUNT})
      ) candidate
      where distance between 1 and typed.edits
      order by distance, candidate.word <-> typed.word, candidate.word
      limit ${CORRECTION_COUNT}
    ) as corrections
    from json_to_recordset(${JSON.stringify(typedWords)}) typed (word text, swaps text[], edits integer)`);
  return new Map(
    rows.filter((row) => row.corrections.length > 0).map((row) => [row.word, row.corrections]),
  );
}
