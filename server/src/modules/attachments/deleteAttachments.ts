import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { attachments } from '../../db/schema/index.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';

// The write that claims an upload can wait in an offline device's outbox or draft for days.
const UNCLAIMED_LIFETIME_MS = 7 * DAY_MS;

/** Frees the uploaders' quota. The foreign keys that refer to the files cascade. */
export async function deleteAttachments({ db }: Context, attachmentIds: string[]): Promise<void> {
  await db.delete(attachments).where(inArray(attachments.id, attachmentIds));
}

export async function purgeUnclaimedAttachments({ db, clock }: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -UNCLAIMED_LIFETIME_MS);
  await db
    .delete(attachments)
    .where(and(eq(attachments.isClaimed, false), lt(attachments.createdAt, cutoff)));
}
