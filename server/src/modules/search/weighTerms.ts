import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { searchDocuments, type SearchScope } from '../../db/schema/index.ts';
import { LARGE_SCOPE_SIZE, SAMPLE_SIZE } from './analyzeText.ts';
import { MAX_TERM_COUNT, type Term } from './buildTerms.ts';
import { findCorrections } from './findCorrections.ts';
import { hasMatch, matchAny, matchLexeme } from './tsquery.ts';

/** What weighs the terms. A cursor carries it, so that new documents do not reorder later pages. */
export const statisticsSchema = z.object({
  sampleSize: z.int().min(0).max(LARGE_SCOPE_SIZE),
  /** For each term, its matches in the sample. It is 0 only if no visible document matches. */
  matchCounts: z.array(z.int().min(0).max(LARGE_SCOPE_SIZE)).max(MAX_TERM_COUNT),
  /** The terms that match only in a corrected spelling. */
  correctedIndexes: z.array(z.int()).max(MAX_TERM_COUNT),
});

export type Statistics = z.infer<typeof statisticsSchema>;

/** The documents of a scope that the viewer may see. */
interface Corpus {
  scope: SearchScope;
  isLargeScope: boolean;
  visibility: SQL;
  /** Equals `visibility` for the documents of the sample, and is faster to check. */
  sampleVisibility: SQL;
}

type SampleCounts = Pick<Statistics, 'sampleSize' | 'matchCounts'>;

/** Counts the exact matches of each term, or its loose matches if it has no exact one. */
async function countInSample(
  context: Context,
  { scope, isLargeScope, sampleVisibility }: Corpus,
  terms: Term[],
): Promise<SampleCounts> {
  const selectCount = (tsquery: string): SQL => sql`count(*) filter (where ${hasMatch(tsquery)})`;
  const matchCounts = terms.map(
    ({ exact, loose }) => sql`coalesce(nullif(${selectCount(exact)}, 0), ${selectCount(loose)})`,
  );
  const { rows } = await context.db.execute<SampleCounts>(sql`
    select count(*)::integer as "sampleSize", array[${sql.join(matchCounts, sql`, `)}]::integer[] as "matchCounts"
    from (
      select * from ${searchDocuments} where scope = ${scope}
      order by created_at desc, id desc limit ${isLargeScope ? SAMPLE_SIZE : LARGE_SCOPE_SIZE}
    ) ${searchDocuments}
    where ${sampleVisibility}`);
  return getFirstRow(rows);
}

/** Returns those of `terms` that any visible document matches. */
async function findMatchedTerms(context: Context, visibility: SQL, terms: Term[]): Promise<Term[]> {
  if (terms.length === 0) {
    return [];
  }
  // MATERIALIZED hides the EXISTS, for which the planner could scan documents until one matches.
  const { rows } = await context.db.execute<{ loose: string }>(sql`
    select loose from unnest(${sql.param(terms.map((term) => term.loose))}::text[]) loose, cast(loose as tsquery) query
    where exists (
      with matches as materialized (
        select from ${searchDocuments} where ${visibility} and ${searchDocuments.lexemes} @@ query)
      select from matches)`);
  return terms.filter((term) => rows.some((row) => row.loose === term.loose));
}

/** A term that occurs only outside the sample counts as occurring in it once. An initial is assumed to. */
async function countMatches(
  context: Context,
  corpus: Corpus,
  terms: Term[],
): Promise<SampleCounts> {
  const { sampleSize, matchCounts } = await countInSample(context, corpus, terms);
  const unsampledTerms = terms.filter(
    (_, index) => corpus.isLargeScope && matchCounts[index] === 0,
  );
  const unsampledWords = unsampledTerms.filter((term) => !term.isInitial);
  const rareTerms = [
    ...unsampledTerms.filter((term) => term.isInitial),
    ...(await findMatchedTerms(context, corpus.visibility, unsampledWords)),
  ];
  return {
    sampleSize,
    matchCounts: terms.map((term, index) =>
      rareTerms.includes(term) ? 1 : (matchCounts[index] ?? 0),
    ),
  };
}

/** Lets each term at `indexes` match its close spellings, loosely. */
export async function correctTerms(
  context: Context,
  terms: Term[],
  indexes: number[],
): Promise<Term[]> {
  const words = terms.filter((_, index) => indexes.includes(index)).map((term) => term.word);
  const correctionsByWord = await findCorrections(context, words);
  return terms.map((term) => {
    const corrections = correctionsByWord.get(term.word);
    return corrections ? { ...term, loose: matchAny(corrections.map(matchLexeme)) } : term;
  });
}

/** Counts the visible matches of each term, and corrects the spelling of the terms without any. */
export async function weighTerms(
  context: Context,
  corpus: Corpus,
  typedTerms: Term[],
): Promise<{ terms: Term[]; statistics: Statistics }> {
  const typedCounts = await countMatches(context, corpus, typedTerms);
  const unmatchedIndexes = [...typedTerms.keys()].filter(
    (index) => typedCounts.matchCounts[index] === 0,
  );
  const terms = await correctTerms(context, typedTerms, unmatchedIndexes);
  const isCorrected = terms.some((term) => !typedTerms.includes(term));
  const counts = isCorrected ? await countMatches(context, corpus, terms) : typedCounts;
  const correctedIndexes = unmatchedIndexes.filter((index) => counts.matchCounts[index] !== 0);
  return { terms, statistics: { ...counts, correctedIndexes } };
}
