import type { SearchScope } from '../../db/schema/index.ts';
import type { Span, TextAnalysis, Word } from './analyzeText.ts';
import { matchAny, matchLexeme, matchPhrase, matchPrefix, matchTitlePrefix } from './tsquery.ts';

export const MAX_TERM_COUNT = 24;

/** A longer text is pasted, not typed, and its words are whole. A prefix is slow to look up. */
const MAX_TYPED_WORD_COUNT = 8;

/** Ignored like stop words. `fold_text` writes "+" as "plus". */
const OTHER_SMALL_WORDS = new Set(['dr', 'prof', 'professor', 'mr', 'mrs', 'mx', 'plus']);

/** One character of a script without spaces, which `fold_text` makes a word of its own. */
const UNSPACED_CHARACTER = /^[\u{0E00}-\u{10FFFF}]$/u;

/** A word that a document must have to be a full match. */
export interface Term {
  word: string;
  /** A tsquery for the word in any inflection or spelling. */
  exact: string;
  /** A tsquery for that, a longer word, the word joined to its neighbours, or a synonym. */
  loose: string;
  /** A tsquery for the word before the next, which can be a small word ("vitamin A"). */
  phrase: string | null;
  /** The term alone makes a partial match. The O of "O'Brien" and the 6 of "IL-6" do not. */
  isSufficient: boolean;
  /** `loose` has a prefix of one letter, for which the index would read every word with that letter. */
  isInitial: boolean;
}

function matchWord(word: Word): string {
  return matchAny(word.stems.map(matchLexeme));
}

/** A single letter is an initial or a name ("S. aureus", "T cells"), except for English "a" and "I". */
function isSmallWord({ text, isStopWord }: Word, scope: SearchScope): boolean {
  if (text.length === 1) {
    return scope !== 'researchers' && (text === 'a' || text === 'i');
  }
  return isStopWord || OTHER_SMALL_WORDS.has(text);
}

function containsIndex(span: Span, index: number): boolean {
  return span.firstIndex <= index && index <= span.lastIndex;
}

function isInsideLongerSpan(span: Span, spans: Span[]): boolean {
  return spans.some(
    (other) =>
      containsIndex(other, span.firstIndex) &&
      containsIndex(other, span.lastIndex) &&
      other.lastIndex - other.firstIndex > span.lastIndex - span.firstIndex,
  );
}

/** The words of `span` are written without a space between them. */
function isCompound({ foldedText }: TextAnalysis, { firstIndex, lastIndex }: Span): boolean {
  const separators = foldedText.match(/[ -]/g) ?? [];
  return separators.slice(firstIndex, lastIndex).every((separator) => separator === '-');
}

/** A single letter starts a word only as an initial ("E. coli") or as the last word ("Hiro T"). */
function listPrefixMatches(words: Word[], word: Word, index: number, scope: SearchScope): string[] {
  const nextWord = words[index + 1];
  if (words.length > MAX_TYPED_WORD_COUNT && nextWord) {
    return [];
  }
  if (word.text.length > 1 || (index > 0 && !nextWord)) {
    return [matchPrefix(word.text)];
  }
  if (!nextWord) {
    return [];
  }
  const initial = matchPhrase([matchPrefix(word.text), matchWord(nextWord)]);
  return scope === 'researchers' ? [initial, matchTitlePrefix(word.text)] : [initial];
}

/** Joins the parts of a compound ("IL-6"), and two words unless one is a stop word ("in formation"). */
function listJoinedMatches(analysis: TextAnalysis, index: number): string[] {
  const isPair = ({ firstIndex, lastIndex }: Span): boolean =>
    lastIndex === firstIndex + 1 &&
    !analysis.words.slice(firstIndex, lastIndex + 1).some((word) => word.isStopWord);
  return analysis.sequences
    .filter((span) => containsIndex(span, index) && (isPair(span) || isCompound(analysis, span)))
    .map((span) => matchLexeme(span.stem));
}

function listSynonymMatches({ synonyms }: TextAnalysis, index: number): string[] {
  return synonyms
    .filter((span) => containsIndex(span, index) && !isInsideLongerSpan(span, synonyms))
    .map((span) => matchPhrase(span.stems.map(matchLexeme)));
}

function buildWordTerm(
  analysis: TextAnalysis,
  word: Word,
  index: number,
  scope: SearchScope,
): Term {
  const { words } = analysis;
  const pair = index + 1 < words.length ? words.slice(index, index + 2) : [];
  const exact = matchWord(word);
  const prefixMatches = listPrefixMatches(words, word, index, scope);
  const namesTag = analysis.synonyms.some(
    (span) => span.firstIndex === index && span.lastIndex === index,
  );
  return {
    word: word.text,
    exact,
    loose: matchAny([
      exact,
      ...prefixMatches,
      ...listJoinedMatches(analysis, index),
      ...listSynonymMatches(analysis, index),
    ]),
    phrase: pair.length === 0 ? null : matchPhrase(pair.map(matchWord)),
    isSufficient: word.text.length > 1 || namesTag,
    isInitial: word.text.length === 1 && prefixMatches.length > 0,
  };
}

/** Without spaces, each two adjacent characters are a term, so that their order counts. */
function buildCharacterTerms(analysis: TextAnalysis, word: Word, index: number): Term[] {
  const isPairAt = (firstIndex: number): boolean =>
    isCompound(analysis, { firstIndex, lastIndex: firstIndex + 1 }) &&
    [firstIndex, firstIndex + 1].every((wordIndex) =>
      UNSPACED_CHARACTER.test(analysis.words[wordIndex]?.text ?? ''),
    );
  if (!isPairAt(index) && isPairAt(index - 1)) {
    return [];
  }
  const characters = analysis.words.slice(index, index + (isPairAt(index) ? 2 : 1));
  const exact = matchPhrase(characters.map(matchWord));
  return [
    { word: word.text, exact, loose: exact, phrase: null, isSufficient: true, isInitial: false },
  ];
}

/** Returns the distinct terms of a text. Small words are left out unless they are all there is. */
export function buildTerms(analysis: TextAnalysis, scope: SearchScope): Term[] {
  const hasOtherWords = analysis.words.some((word) => !isSmallWord(word, scope));
  const terms = analysis.words.flatMap((word, index) => {
    if (hasOtherWords && isSmallWord(word, scope)) {
      return [];
    }
    return UNSPACED_CHARACTER.test(word.text)
      ? buildCharacterTerms(analysis, word, index)
      : [buildWordTerm(analysis, word, index, scope)];
  });
  return terms
    .filter((term, index) => terms.findIndex(({ exact }) => exact === term.exact) === index)
    .slice(0, MAX_TERM_COUNT);
}
