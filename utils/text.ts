const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Counts as the server does for a minimum length: without zero-width spaces and the like. */
export function countVisibleCharacters(text: string): number {
  return Array.from(text.replace(INVISIBLE_CHARACTERS, '').trim()).length;
}

/** Counts as the server does for a maximum length: Unicode code points after trimming. */
export function countCharacters(text: string): number {
  return countVisibleCharacters(text) === 0 ? 0 : Array.from(text.trim()).length;
}
