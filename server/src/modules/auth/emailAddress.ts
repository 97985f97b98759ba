import { domainToASCII } from 'node:url';
import { z } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { users } from '../../db/schema/index.ts';
import { createFieldError } from '../../errors.ts';
import { removeInvisibleCharacters } from '../../utils/text.ts';

const INVALID_MESSAGE = 'Enter a valid email address';
const CURLY_APOSTROPHES = /[‘’ʼ]/g;
const INTERNATIONAL_DOMAIN = /(?<=@)[^@/?#\\]*\P{ASCII}[^@/?#\\]*$/u;
const MISPLACED_DOT = /^\.|\.\.|\.@/;

/** Returns the ASCII form, under which an address is stored. A stored address stays as it is. */
function normalizeEmail(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKC')
    .trim()
    .replace(CURLY_APOSTROPHES, "'")
    .replace(INTERNATIONAL_DOMAIN, (domain) => domainToASCII(domain))
    .toLowerCase();
}

export const emailSchema = z
  .string()
  // The first check bounds the work of normalising, and the second applies to the result.
  .refine((text) => text.length <= 1000, { message: 'Use at most 254 characters', abort: true })
  .overwrite(normalizeEmail)
  .max(254, 'Use at most 254 characters')
  .check(z.email({ pattern: z.regexes.html5Email, message: INVALID_MESSAGE }))
  .regex(/@.+\./, INVALID_MESSAGE);

/** A few providers deliver to an address with a misplaced dot, so one that has an account passes. */
export async function assertNoEmailTypo(context: Context, email: string): Promise<void> {
  if (MISPLACED_DOT.test(email) && (await context.db.$count(users, eq(users.email, email))) === 0) {
    throw createFieldError('email', 'Check the dots in this address: one looks like a typo');
  }
}
