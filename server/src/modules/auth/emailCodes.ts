import { randomInt } from 'node:crypto';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { consumeRateLimit, refundRateLimit, type RateLimitName } from '../../db/rateLimits.ts';
import { emailCodes } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, createFieldError } from '../../errors.ts';
import { renderEmail, type EmailContent } from '../../mail/renderEmail.ts';
import { computeKeyedHash } from '../../utils/hash.ts';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.ts';
import { assertNoEmailTypo } from './emailAddress.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_LIVE_CODES_PER_EMAIL = 20;

type Purpose = typeof emailCodes.$inferSelect.purpose;

const HEADINGS: Record<Purpose, string> = {
  sign_in: 'Your code to sign in to Etal',
  change_email: 'Your code to use this address on Etal',
  delete_account: 'Your code to delete your Etal account',
};

export interface CodeTarget {
  email: string;
  purpose: Purpose;
  clientAddress: string;
}

export function hashEmail(context: Context, email: string): string {
  return computeKeyedHash(context.config, 'email', email);
}

function hashCode(context: Context, { email, purpose }: CodeTarget, code: string): string {
  return computeKeyedHash(context.config, 'code', purpose, email, code);
}

function getSendLimits({ email, clientAddress }: CodeTarget): [RateLimitName, string][] {
  return [
    ['codesPerEmailAndIp', `${email} ${clientAddress}`],
    ['codesPerIp', clientAddress],
  ];
}

/** Each live code adds to the odds of a guess. Holds a lock on `emailHash` until the commit. */
async function assertBelowLiveCodeLimit({ db, clock }: Context, emailHash: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`);
  const now = clock.now();
  const liveCodes = await db
    .select({ expiresAt: emailCodes.expiresAt })
    .from(emailCodes)
    .where(and(eq(emailCodes.emailHash, emailHash), gt(emailCodes.expiresAt, now)))
    .orderBy(desc(emailCodes.expiresAt));
  const lastAllowedCode = liveCodes[MAX_LIVE_CODES_PER_EMAIL - 1];
  if (lastAllowedCode) {
    throw new ApiError('rate_limited', 'Too many codes requested. Those already sent still work', {
      detail: `the address has ${liveCodes.length} live codes, the limit is ${MAX_LIVE_CODES_PER_EMAIL}`,
      retryAfterSeconds: Math.ceil((lastAllowedCode.expiresAt.getTime() - now.getTime()) / 1000),
    });
  }
}

/** Counts the request against every limit, then stores and returns a new code. */
async function createCode(context: Context, target: CodeTarget): Promise<string> {
  await assertNoEmailTypo(context, target.email, target.clientAddress);
  const emailHash = hashEmail(context, target.email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  return runTransaction(context, async (context) => {
    await assertBelowLiveCodeLimit(context, emailHash);
    for (const [name, subject] of getSendLimits(target)) {
      await consumeRateLimit(context, name, subject);
    }
    await context.db.insert(emailCodes).values({
      emailHash,
      purpose: target.purpose,
      codeHash: hashCode(context, target, code),
      expiresAt: addMilliseconds(context.clock.now(), CODE_LIFETIME_MS),
    });
    return code;
  });
}

async function sendEmail(context: Context, email: string, content: EmailContent): Promise<void> {
  await context.mailer.send(renderEmail(email, content)).catch((cause: unknown) => {
    throw new ApiError('unavailable', 'We couldn’t send the email. Try again in a moment.', {
      cause,
    });
  });
}

/** Earlier codes stay valid, so that a third party cannot cancel them by requesting another. */
export async function sendEmailCode(context: Context, target: CodeTarget): Promise<void> {
  const { email, purpose } = target;
  const code = await createCode(context, target);
  await sendEmail(context, email, {
    subject: `${code} is your Etal code`,
    heading: HEADINGS[purpose],
    code,
    paragraphs: [
      'It works once, for 10 minutes. If you didn’t ask for it, you can ignore this email.',
    ],
  });
}

/** Sends `content` instead of a code. To the requester it is indistinguishable from `sendEmailCode`. */
export async function sendCodeRefusal(
  context: Context,
  target: CodeTarget,
  content: EmailContent,
): Promise<void> {
  // The code is never sent. It makes the limits apply as they do to a real one.
  await createCode(context, target);
  await sendEmail(context, target.email, content);
}

export function createWrongCodeError(): ApiError {
  return createFieldError('code', 'That code is wrong or has expired');
}

/**
 * Accepts `code` and invalidates every code of that email and purpose, or throws a 422. Call it
 * outside a transaction: a rollback would undo the count of wrong attempts.
 */
export async function consumeEmailCode(
  context: Context,
  target: CodeTarget,
  code: string,
): Promise<void> {
  const { email, purpose, clientAddress } = target;
  const attemptLimits: [RateLimitName, string][] = [
    ['attemptsPerEmailAndIp', `${email} ${clientAddress}`],
    ['dailyAttemptsPerEmailAndIp', `${email} ${clientAddress}`],
    ['dailyAttemptsPerEmail', email],
  ];
  // The attempt is counted before the comparison, so that parallel guesses cannot exceed the limit.
  for (const [name, subject] of attemptLimits) {
    await consumeRateLimit(context, name, subject);
  }

  const isForTarget = and(
    eq(emailCodes.emailHash, hashEmail(context, email)),
    eq(emailCodes.purpose, purpose),
  );
  const { rowCount } = await context.db
    .delete(emailCodes)
    .where(
      and(
        isForTarget,
        eq(emailCodes.codeHash, hashCode(context, target, code)),
        gt(emailCodes.expiresAt, context.clock.now()),
      ),
    );
  if (!rowCount) {
    throw createWrongCodeError();
  }

  await context.db.delete(emailCodes).where(isForTarget);
  // A used code costs nothing, so any number of people can sign in from one campus address.
  for (const [name, subject] of [...attemptLimits, ...getSendLimits(target)]) {
    await refundRateLimit(context, name, subject);
  }
}
