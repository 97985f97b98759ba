import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getTermIndex, type Term, type TermIndex } from './termIndex.ts';

export interface Passage {
  text: string;
  /** A keyword or a venue, in which an everyday word such as "Evolution" does name a subject. */
  isHeading: boolean;
}

/** The meanings of one phrase of a passage. */
export type Mention = Term[];

type WordSequence = { clause: string; first: number; last: number; key: string };

/** No term spans these marks: "statistical power. Analysis…" does not name power analysis. */
const CLAUSE_BOUNDARY = /[.,:](?!\S)|[;!?()[\]\n•—]/;

/** The vocabulary is written in Latin and Greek letters. */
const OTHER_LETTERS = /[^\P{L}\p{Script=Latin}\p{Script=Greek}µ]+/gu;

/** The work grows with the square of a clause's length, so a long one is cut at a space. */
const BOUNDED_CLAUSE = /\S.{0,300}(?!\S)|\S{300}/g;

/** The query's time grows with both counts. 300 papers with keywords stay within them. */
const MAX_CLAUSE_COUNT = 3_000;
const MAX_WORD_COUNT = 12_000;

function splitClauses(text: string): string[] {
  return text
    .replace(OTHER_LETTERS, '\n')
    .split(CLAUSE_BOUNDARY)
    .flatMap((clause) => clause.trim().match(BOUNDED_CLAUSE) ?? []);
}

/** Returns the first distinct clauses, up to `MAX_CLAUSE_COUNT` and `MAX_WORD_COUNT`. */
function truncateClauses(clauses: string[]): string[] {
  let wordCount = 0;
  return [...new Set(clauses)].slice(0, MAX_CLAUSE_COUNT).filter((clause) => {
    wordCount += clause.split(/[^\p{L}\p{N}]+/u).length;
    return wordCount <= MAX_WORD_COUNT;
  });
}

/** Returns the word sequences of each clause that have one of `keys`, in reading order. */
async function findSequences(
  context: Context,
  clauses: string[],
  keys: string[],
): Promise<Map<string, WordSequence[]>> {
  const { rows } = await context.db.execute<WordSequence>(sql`
    select clause, first_position as first, last_position as last, key
    from unnest(${sql.param(truncateClauses(clauses))}::text[]) clause,
      split_tag_words(clause) words, list_word_sequences(words), fold_plurals(joined) key
    where key = any(${sql.param(keys)}::text[])
    order by first_position`);
  return Map.groupBy(rows, (row) => row.clause);
}

function isInside(inner: WordSequence, outer: WordSequence): boolean {
  return inner !== outer && outer.first <= inner.first && inner.last <= outer.last;
}

/**
 * A longer phrase hides the terms inside it, so "art history" is not History. It leaves a method or
 * an instrument of another kind than its own: "NMR spectrometer" also suggests NMR spectroscopy.
 */
function isHiddenBy({ tag }: Term, outerTerms: Term[]): boolean {
  return (
    tag.kind === 'field' ||
    outerTerms.length === 0 ||
    outerTerms.some((outer) => outer.tag.kind === tag.kind || outer.tag.kind === 'field')
  );
}

function listClauseMentions(
  { termsByKey, everydayKeys }: TermIndex,
  sequences: WordSequence[],
  isHeading: boolean,
): Mention[] {
  const phrases = sequences
    .map((sequence) => {
      const isEveryday = everydayKeys.has(sequence.key);
      const terms = (termsByKey.get(sequence.key) ?? [])
        .filter((term) => !isEveryday || (isHeading && term.tag.kind === 'field'))
        .filter((term) => term.spelling?.test(sequence.clause) ?? true);
      return { sequence, terms, isEveryday };
    })
    .filter(({ terms, isEveryday }) => terms.length > 0 || isEveryday);
  return phrases.map(({ sequence, terms }) => {
    const outerPhrases = phrases.filter((outer) => isInside(sequence, outer.sequence));
    return terms.filter((term) => !outerPhrases.some((outer) => isHiddenBy(term, outer.terms)));
  });
}

/** Returns the mentions of vocabulary tags in each document, in reading order. */
export async function findMentions(context: Context, documents: Passage[][]): Promise<Mention[][]> {
  const index = await getTermIndex(context);
  const sequencesByClause = await findSequences(
    context,
    documents.flat().flatMap(({ text }) => splitClauses(text)),
    [...index.termsByKey.keys()],
  );
  return documents.map((passages) =>
    passages.flatMap(({ text, isHeading }) =>
      splitClauses(text).flatMap((clause) =>
        listClauseMentions(index, sequencesByClause.get(clause) ?? [], isHeading),
      ),
    ),
  );
}
