import { z } from '@hono/zod-openapi';
import { removeInvisibleCharacters } from '../../utils/text.ts';

const ORCID_PATTERN = /(?<!\d)\d{15}[\dX](?!\d)/g;

/** Computes the ISO 7064 MOD 11-2 check character of the first 15 digits. */
function computeCheckCharacter(digits: string): string {
  const total = [...digits].reduce((sum, digit) => (sum + Number(digit)) * 2, 0);
  const checkValue = (12 - (total % 11)) % 11;
  return checkValue === 10 ? 'X' : String(checkValue);
}

/** Finds the one iD in a pasted label or URL, and yields 0000-0000-0000-0000. An empty string yields null. */
export const orcidSchema = z
  .string()
  .max(500, 'An ORCID iD has 16 characters')
  .transform((text, context) => {
    const compactText = removeInvisibleCharacters(text)
      .replace(/[\s\p{Dash}]/gu, '')
      .toUpperCase();
    if (compactText === '') {
      return null;
    }
    const [characters, otherCharacters] = new Set(compactText.match(ORCID_PATTERN));
    if (characters === undefined || otherCharacters !== undefined) {
      context.addIssue('An ORCID iD has 16 characters, like 0000-0002-1825-0097');
      return z.NEVER;
    }
    if (!characters.endsWith(computeCheckCharacter(characters.slice(0, 15)))) {
      context.addIssue('This ORCID iD has a typo: its last character does not match its checksum');
      return z.NEVER;
    }
    return characters.replace(/(.{4})(?!$)/g, '$1-');
  });
