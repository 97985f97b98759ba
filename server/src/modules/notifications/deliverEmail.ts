import { z } from 'zod';
import type { Context } from '../../context.ts';
import type { Email } from '../../mail/mailer.ts';
import { MINUTE_MS } from '../../utils/time.ts';

/**
 * A job claims a recipient by moving the time of their next email this far ahead, and holds no lock
 * while it talks to SMTP. Other processes skip the recipient; after a failure the claim expires and
 * a later run retries. It exceeds the sum of the mailer's timeouts.
 */
export const CLAIM_DURATION_MS = 2 * MINUTE_MS;

export const MAX_RECIPIENTS_PER_RUN = 1000;

const rejectedRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

/** Throws unless `email` was sent or SMTP rejected its address for good, which no retry can change. */
export async function deliverEmail(context: Context, userId: string, email: Email): Promise<void> {
  try {
    await context.mailer.send(email);
  } catch (error) {
    const rejection = rejectedRecipientSchema.safeParse(error);
    if (!rejection.success) {
      throw error;
    }
    context.logger.warn({ userId, ...rejection.data }, 'SMTP rejected the recipient');
  }
}
