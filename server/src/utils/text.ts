/** The braille blank is not default-ignorable, but draws nothing either. */
const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Removes zero-width spaces, direction marks and the like, which come along with pasted text. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

export function countVisibleCharacters(text: string): number {
  return [...removeInvisibleCharacters(text).trim()].length;
}
