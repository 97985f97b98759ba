const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
/** Everything but letters, digits, their marks, and the `+` and `#` that tell C, C++ and C# apart. */
const SEPARATORS = /[^\p{L}\p{N}\p{M}+#]\p{M}*/gu;
const LEADING_SIGNS = /^[+#]+/;
/** In other scripts a combining mark makes a different letter (й, が, कि), so it is kept. */
const ACCENTS = /(?<=[\p{Script=Latin}\p{Script=Greek}])\p{M}+/gu;

/** Characters with a plain spelling that Unicode normalisation does not produce. */
const REPLACEMENTS: Record<string, string> = {
  '&': 'and',
  '♯': '#',
  ß: 'ss',
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ς: 'σ',
};

/**
 * Returns the key under which tag labels and aliases are compared: `value` without case, accents,
 * punctuation or spacing. Returns '' when `value` contains no letter or digit.
 */
export function foldTagKey(value: string): string {
  const visibleText = value.replace(INVISIBLE_CHARACTERS, '');
  if (!LETTER_OR_DIGIT.test(visibleText)) return '';

  const characters = [...visibleText.normalize('NFKD').toLowerCase()];
  return characters
    .map((character) => REPLACEMENTS[character] ?? character)
    .join('')
    .replace(SEPARATORS, '')
    .replace(LEADING_SIGNS, '')
    .replace(ACCENTS, '')
    .normalize('NFC');
}
