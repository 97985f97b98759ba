import { domainToASCII } from 'node:url';
import { z } from '@hono/zod-openapi';
import type { Context } from '../../context.ts';
import { createLimiter } from '../../db/rateLimits.ts';
import { createFieldError } from '../../errors.ts';
import { computeKeyedHash } from '../../utils/hash.ts';
import { removeInvisibleCharacters } from '../../utils/text.ts';
import { DAY_MS } from '../../utils/time.ts';

const INVALID_MESSAGE = 'Enter a valid email address';
const TYPO_MESSAGE = 'A dot in this address looks like a typo. If it’s right, send again';
const CURLY_APOSTROPHES = /[‘’ʼ]/g;
/** As a mail app copies it: "Ada Example <ada@example.org>". */
const NAMED_ADDRESS = /^[^<>@]*<([^<>]*)>$/;
const TRAILING_PUNCTUATION = /[.,;]$/;
const INTERNATIONAL_DOMAIN = /(?<=@)[^@/?#\\]*\P{ASCII}[^@/?#\\]*$/u;
const MISPLACED_DOT = /^\.|\.\.|\.@/;

/** Returns the ASCII form, under which an address is stored. A stored address stays as it is. */
function normalizeEmail(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKC')
    .trim()
    .replace(TRAILING_PUNCTUATION, '')
    .replace(NAMED_ADDRESS, '$1')
    .replace(/^mailto:/i, '')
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

/**
 * A few providers deliver to an address with a misplaced dot, so it passes when the client repeats
 * it. Whether it has an account must not change the response.
 */
export async function assertNoEmailTypo(
  context: Context,
  email: string,
  clientAddress: string,
): Promise<void> {
  if (!MISPLACED_DOT.test(email)) return;
  const limiter = createLimiter(context, 'emailTypos', { points: 1, windowMs: DAY_MS });
  const { consumedPoints: requestCount } = await limiter.penalty(
    computeKeyedHash(context.config, 'emailTypos', email, clientAddress),
  );
  if (requestCount === 1) {
    throw createFieldError('email', TYPO_MESSAGE);
  }
}
