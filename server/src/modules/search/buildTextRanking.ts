import { sql, type SQL } from 'drizzle-orm';
import { searchDocuments } from '../../db/schema/index.ts';
import { LARGE_SCOPE_SIZE, type TextAnalysis } from './analyzeText.ts';
import type { Term } from './buildTerms.ts';
import { RANKED_WINDOW_SIZE, type Ranking, type Tier } from './rankMatches.ts';
import { hasMatch, matchAll, matchAny, selectTsquery } from './tsquery.ts';
import type { Statistics } from './weighTerms.ts';

/** The tiers from this index on hold the documents that lack a term. */
export const FIRST_PARTIAL_TIER_INDEX = 2;

/** Rare terms together match at most this share of the documents: one window of 100,000. */
const RARE_MATCH_SHARE = 0.01;
const RARE_WINDOW_SIZE = 1_000;

/** `ts_rank`'s weights for the body (D), an unused class, the keywords (B) and the title (A). */
const FIELD_WEIGHTS = sql`'{0.7, 0.7, 0.8, 1}'`;
// For comparison, one exact match scores 0.43 in the body and 0.61 in the title.
const LOOSE_BODY_SCORE = 0.2;
const LOOSE_HEADING_SCORE = 0.3;
const PHRASE_SCORE = 0.1;

const { lexemes } = searchDocuments;

type CountedTerm = Term & { matchCount: number };

/** BM25's inverse document frequency. */
function computeWeight(matchCount: number, sampleSize: number): number {
  return Math.log(1 + (Math.max(sampleSize - matchCount, 0) + 0.5) / (matchCount + 0.5));
}

function selectTermScore({ exact, loose, phrase }: Term): SQL {
  const phraseScore =
    phrase === null ? sql`0` : sql`${PHRASE_SCORE}::real * (${hasMatch(phrase)})::integer`;
  return sql`case
    when ${hasMatch(exact)} then ts_rank(${FIELD_WEIGHTS}, ${lexemes}, ${selectTsquery(exact)}) + ${phraseScore}
    when not ${hasMatch(loose)} then 0
    when ts_filter(${lexemes}, '{a,b}') @@ ${selectTsquery(loose)} then ${LOOSE_HEADING_SCORE}::real
    else ${LOOSE_BODY_SCORE}::real end`;
}

/** A match counts for less in a long document. */
function selectScore(terms: CountedTerm[], sampleSize: number): SQL<number> {
  const scores = terms.map(
    (term) => sql`${computeWeight(term.matchCount, sampleSize)}::float8 * ${selectTermScore(term)}`,
  );
  return sql<number>`(${sql.join(scores, sql` + `)}) / ln(2 + length(${lexemes}))`;
}

function listRareTerms(terms: CountedTerm[], sampleSize: number): CountedTerm[] {
  let matchCount = 0;
  return terms
    .toSorted((first, second) => first.matchCount - second.matchCount)
    .filter((term) => {
      matchCount += term.matchCount;
      return matchCount <= RARE_MATCH_SHARE * sampleSize;
    });
}

function hasAnyTerm(terms: Term[]): SQL {
  return terms.length === 0 ? sql`false` : hasMatch(matchAny(terms.map((term) => term.loose)));
}

/** The index finds the documents by the whole words. IS TRUE keeps the initials out of that scan. */
function hasAllTerms(terms: Term[]): SQL {
  const hasAll = (group: Term[]): SQL => hasMatch(matchAll(group.map((term) => term.loose)));
  const initials = terms.filter((term) => term.isInitial);
  const words = terms.filter((term) => !term.isInitial);
  return initials.length === 0 || words.length === 0
    ? hasAll(terms)
    : sql`(${hasAll(words)} and (${hasAll(initials)}) is true)`;
}

/**
 * The tiers are: the exact title or name, every term, a rare term, any other term. In a small scope
 * each tier is one window, so all terms count as rare.
 */
export function buildTextRanking(
  condition: SQL,
  { titleKey, isLargeScope }: TextAnalysis,
  terms: Term[],
  { sampleSize, matchCounts }: Statistics,
): Ranking {
  const countedTerms = terms.map((term, index) => ({
    ...term,
    matchCount: matchCounts[index] ?? 0,
  }));
  const matchedTerms = countedTerms.filter((term) => term.matchCount > 0);
  const partialTerms = terms.length > 1 ? matchedTerms.filter((term) => term.isSufficient) : [];
  const rareTerms = isLargeScope ? listRareTerms(partialTerms, sampleSize) : partialTerms;
  const commonTerms = partialTerms.filter((term) => !rareTerms.includes(term));

  const hasTitle = sql`${searchDocuments.titleKey} = ${titleKey}`;
  const hasOtherTitle = sql`${searchDocuments.titleKey} is distinct from ${titleKey}`;
  const hasEveryTerm = hasAllTerms(terms);
  const isFull = sql`${hasOtherTitle} and ${hasEveryTerm}`;
  const isPartial = sql`${hasOtherTitle} and not ${hasEveryTerm}`;
  const isRarePartial = sql`${isPartial} and ${hasAnyTerm(rareTerms)}`;
  const isCommonPartial = sql`${isPartial} and ${hasAnyTerm(commonTerms)} and not ${hasAnyTerm(rareTerms)}`;

  const buildTier = (isMatch: SQL, windowSize = RANKED_WINDOW_SIZE): Tier => ({
    condition: sql`${condition} and ${isMatch}`,
    windowSize: isLargeScope ? windowSize : LARGE_SCOPE_SIZE,
  });
  return {
    tiers: [
      titleKey === null ? null : buildTier(hasTitle),
      matchedTerms.length < terms.length ? null : buildTier(isFull),
      rareTerms.length === 0 ? null : buildTier(isRarePartial, RARE_WINDOW_SIZE),
      commonTerms.length === 0 ? null : buildTier(isCommonPartial),
    ],
    rank: selectScore(countedTerms, sampleSize),
  };
}
