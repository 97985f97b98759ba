/** Counts as the server does: Unicode code points after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
