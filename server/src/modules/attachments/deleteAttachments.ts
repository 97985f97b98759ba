import { and, eq, inArray, lt, notExists } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { attachments, conversationAttachments } from '../../db/schema/index.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../utils/time.ts';

// The write that claims an upload can wait in an offline device's outbox or draft for days.
const UNCLAIMED_LIFETIME_MS = 7 * DAY_MS;

// The files of the form that is being filled in must not evict one another.
const MIN_EVICTION_AGE_MS = HOUR_MS;

/** Frees the uploaders' quota. The foreign keys that refer to the files cascade. */
export async function deleteAttachments({ db }: Context, attachmentIds: string[]): Promise<void> {
  await db.delete(attachments).where(inArray(attachments.id, attachmentIds));
}

/**
 * Deletes the uploads of forms that the viewer has discarded or not yet sent. A draft that still
 * holds one uploads it again from the device. The outbox does not, so a conversation's uploads stay.
 */
export async function evictDraftUploads({ db, clock }: Context, viewerId: string): Promise<void> {
  const conversationLinks = db
    .select()
    .from(conversationAttachments)
    .where(eq(conversationAttachments.attachmentId, attachments.id));
  await db
    .delete(attachments)
    .where(
      and(
        eq(attachments.uploaderId, viewerId),
        eq(attachments.isClaimed, false),
        lt(attachments.createdAt, addMilliseconds(clock.now(), -MIN_EVICTION_AGE_MS)),
        notExists(conversationLinks),
      ),
    );
}

export async function purgeUnclaimedAttachments({ db, clock }: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -UNCLAIMED_LIFETIME_MS);
  await db
    .delete(attachments)
    .where(and(eq(attachments.isClaimed, false), lt(attachments.createdAt, cutoff)));
}
