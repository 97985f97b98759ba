const PLAIN_CHARACTERS = '0123456789+-−–=()';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾';
const SUBSCRIPT_CHARACTERS = '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎';
/** These read the same on the baseline. */
const ORDINAL_OR_MARK = /^(st|nd|rd|th|er|ère|i?ème|[®™©*∗†‡°′'])$/;
const SYMBOLS_BY_SUPERSCRIPT = new Map(Object.entries({ TM: '™', '∘': '°' }));

/** Adds parentheses if `expression` has several terms, so that it can follow "^" or "/". */
export function parenthesizeTerms(expression: string): string {
  return /\S\s*[-+−–±/]\s*\S|\w\s\w/.test(expression) ? `(${expression})` : expression;
}

/** Uses `scriptCharacters` if they cover all of `text`, and otherwise writes `sign` before it. */
function formatScript(text: string, scriptCharacters: string, sign: string): string {
  const characters = [...text].map(
    (character) => scriptCharacters[PLAIN_CHARACTERS.indexOf(character)],
  );
  return characters.includes(undefined) ? `${sign}${parenthesizeTerms(text)}` : characters.join('');
}

/** Returns "⁶" for "6", and "^4.5" for "4.5". */
export function formatSuperscript(text: string): string {
  if (ORDINAL_OR_MARK.test(text)) return text;
  return SYMBOLS_BY_SUPERSCRIPT.get(text) ?? formatScript(text, SUPERSCRIPT_CHARACTERS, '^');
}

/** Returns "₂" for "2", and "_eff" for "eff". */
export function formatSubscript(text: string): string {
  return formatScript(text, SUBSCRIPT_CHARACTERS, '_');
}

/** A fraction of numbers is written "¹⁄₂", which stays apart from a number before it. */
export function formatFraction(numerator: string, denominator: string): string {
  return /^\d+$/.test(numerator + denominator)
    ? `${formatSuperscript(numerator)}⁄${formatSubscript(denominator)}`
    : `${parenthesizeTerms(numerator)}/${parenthesizeTerms(denominator)}`;
}
