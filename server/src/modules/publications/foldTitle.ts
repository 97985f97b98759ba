/** In other scripts a combining mark makes a different letter (й, が), so it is kept. */
const ACCENTS = /(?<=[\p{Script=Latin}\p{Script=Greek}])\p{M}+/gu;
/** Everything but letters, digits, their marks, and the signs that tell C, C++ and C# apart. */
const SEPARATORS = /[^\p{L}\p{N}\p{M}+#]+/gu;

/** Returns `title` without case, accents, punctuation or spacing, for comparison. */
export function foldTitle(title: string): string {
  const key = title
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(ACCENTS, '')
    .replace(SEPARATORS, '');
  return key || title;
}
