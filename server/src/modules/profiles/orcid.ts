import { z } from '@hono/zod-openapi';

const ORCID_PATTERN = /^(?:(?:HTTPS?:\/\/)?(?:WWW\.)?ORCID\.ORG\/)?(\d{15}[\dX])\/?$/;

/** Computes the ISO 7064 MOD 11-2 check character of the first 15 digits. */
function computeCheckCharacter(digits: string): string {
  const total = [...digits].reduce((sum, digit) => (sum + Number(digit)) * 2, 0);
  const checkValue = (12 - (total % 11)) % 11;
  return checkValue === 10 ? 'X' : String(checkValue);
}

/** Accepts an iD or its URL and yields 0000-0000-0000-0000. An empty string yields null. */
export const orcidSchema = z
  .string()
  .max(100, 'An ORCID iD has 16 characters')
  .transform((text, context) => {
    const compactText = text.replace(/[\s\p{Dash}]/gu, '').toUpperCase();
    if (compactText === '') {
      return null;
    }
    const characters = ORCID_PATTERN.exec(compactText)?.[1];
    if (characters === undefined) {
      context.addIssue('An ORCID iD has 16 characters, like 0000-0002-1825-0097');
      return z.NEVER;
    }
    if (!characters.endsWith(computeCheckCharacter(characters.slice(0, 15)))) {
      context.addIssue('This ORCID iD has a typo: its last character does not match its checksum');
      return z.NEVER;
    }
    return characters.replace(/(.{4})(?!$)/g, '$1-');
  });
