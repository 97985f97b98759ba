import { and, isNull, lt } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { attachments } from '../../db/schema/index.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';

// The message that carries an upload can wait in an offline device's outbox for days.
const UNSENT_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

export async function purgeUnsentUploads({ db, clock }: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -UNSENT_UPLOAD_LIFETIME_MS);
  await db
    .delete(attachments)
    .where(and(isNull(attachments.messageId), lt(attachments.createdAt, cutoff)));
}
