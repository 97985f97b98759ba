import type { RateLimiterPostgres } from 'rate-limiter-flexible';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { createLimiter } from '../../db/rateLimits.ts';
import { JOB_SEND_TIMEOUT_MS, type Email } from '../../mail/mailer.ts';
import { computeKeyedHash } from '../../utils/hash.ts';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../utils/time.ts';

/**
 * A job claims a recipient by moving the time of their next email this far ahead, and holds no lock
 * while it talks to SMTP. Other processes skip the recipient; if the process dies, the claim expires.
 */
export const CLAIM_DURATION_MS = JOB_SEND_TIMEOUT_MS + MINUTE_MS;

export const MAX_RECIPIENTS_PER_RUN = 1000;

/** The delay doubles after each failure, so the last attempt is 17 hours after the first. */
export const FIRST_RETRY_DELAY_MS = 2 * MINUTE_MS;
export const MAX_ATTEMPT_COUNT = 10;

/**
 * The statuses of RFC 3463 and RFC 7505 that blame the recipient's address. A reply code alone does
 * not: a relay that refuses this server also answers `RCPT TO` with 550 or 554.
 */
const rejectedAddressSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.(1\.([1236]|10)|2\.1)\b/),
});

interface Delivery {
  /** The same for every attempt at this email, and for no other email that is due. */
  key: string;
  email: Email;
  /** Stores the time of the next attempt. */
  scheduleRetry(retryAt: Date): Promise<unknown>;
}

function createFailureCounter(context: Context): RateLimiterPostgres {
  return createLimiter(context, 'emailFailures', {
    points: MAX_ATTEMPT_COUNT,
    windowMs: 2 * DAY_MS,
  });
}

/** Resolves once `email` is sent or given up. Otherwise it schedules the retry and throws. */
export async function deliverEmail(
  context: Context,
  { key, email, scheduleRetry }: Delivery,
): Promise<void> {
  const failureCounter = createFailureCounter(context);
  const counterKey = computeKeyedHash(context.config, 'emailFailures', key);
  try {
    await context.mailer.send(email);
  } catch (error) {
    if (rejectedAddressSchema.safeParse(error).success) {
      context.logger.warn({ error, key }, 'SMTP rejected the recipient');
    } else {
      const { consumedPoints: failureCount } = await failureCounter.penalty(counterKey);
      if (failureCount < MAX_ATTEMPT_COUNT) {
        const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
        await scheduleRetry(addMilliseconds(context.clock.now(), delayMs));
        throw error;
      }
      context.logger.error({ error, key, failureCount }, 'email given up');
    }
  }
  // A failure here must not keep the caller from recording that the email is done.
  await failureCounter.delete(counterKey).catch((error: unknown) => {
    context.logger.warn({ error, key }, 'email failure count was not reset');
  });
}
