import { randomUUID } from 'node:crypto';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { emailChanges } from '../../db/schema/index.ts';
import { processEach } from '../../jobs/job.ts';
import { buildWebUrl } from '../../mail/appLinks.ts';
import { renderEmail } from '../../mail/renderEmail.ts';
import { computeKeyedHash } from '../../utils/hash.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';
import { CLAIM_DURATION_MS, deliverEmail } from '../notifications/deliverEmail.ts';

const UNDO_WINDOW_MS = 7 * DAY_MS;

/** The token is derived and not stored, so that a retry can send the same link. */
function createUndoToken(context: Context, changeId: string): string {
  return computeKeyedHash(context.config, 'undo_email_change', changeId);
}

export function hashUndoToken(context: Context, token: string): string {
  return computeKeyedHash(context.config, 'undo_token', token);
}

/** Stores the change with its notice due at once, in the caller's transaction. Returns its id. */
export async function recordEmailChange(
  context: Context,
  userId: string,
  previousEmail: string,
): Promise<string> {
  const id = randomUUID();
  const now = context.clock.now();
  await context.db.insert(emailChanges).values({
    id,
    userId,
    previousEmail,
    undoTokenHash: hashUndoToken(context, createUndoToken(context, id)),
    createdAt: now,
    expiresAt: addMilliseconds(now, UNDO_WINDOW_MS),
    noticeDueAt: now,
  });
  return id;
}

/** Emails the undo link if the notice is due. The undo window restarts when the email is sent. */
export async function sendChangeNotice(context: Context, changeId: string): Promise<void> {
  const now = context.clock.now();
  const [change] = await context.db
    .update(emailChanges)
    .set({ noticeDueAt: addMilliseconds(now, CLAIM_DURATION_MS) })
    .where(and(eq(emailChanges.id, changeId), lte(emailChanges.noticeDueAt, now)))
    .returning();
  if (!change) {
    return;
  }
  const token = createUndoToken(context, changeId);
  const email = renderEmail(change.previousEmail, {
    subject: 'Your Etal email address was changed',
    heading: 'Your email address was changed',
    paragraphs: [
      'Your Etal account now signs in with a different address. If you changed it, there is nothing to do.',
      'If you didn’t, undo the change within 7 days. That restores this address and signs out every device.',
    ],
    action: {
      label: 'Undo the change',
      url: buildWebUrl(context.config, `undo-email-change?token=${token}`),
    },
  });
  await deliverEmail(context, {
    key: `email-change:${changeId}`,
    email,
    scheduleRetry: (noticeDueAt) =>
      context.db.update(emailChanges).set({ noticeDueAt }).where(eq(emailChanges.id, changeId)),
  });
  await context.db
    .update(emailChanges)
    .set({ noticeDueAt: null, expiresAt: addMilliseconds(now, UNDO_WINDOW_MS) })
    .where(eq(emailChanges.id, changeId));
}

export async function sendDueChangeNotices(context: Context): Promise<void> {
  const now = context.clock.now();
  const dueChanges = await context.db
    .select({ id: emailChanges.id })
    .from(emailChanges)
    .where(and(lte(emailChanges.noticeDueAt, now), gt(emailChanges.expiresAt, now)));
  await processEach(dueChanges, (change) => sendChangeNotice(context, change.id));
}

export async function purgeEmailChanges({ db, clock }: Context): Promise<void> {
  await db.delete(emailChanges).where(lte(emailChanges.expiresAt, clock.now()));
}
