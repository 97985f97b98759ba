import { eq } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { lockActor } from '../../../db/locks.ts';
import { attachments } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { ApiError } from '../../../errors.ts';
import { publishEvents } from '../../../realtime/events.ts';
import { getMemberIds } from '../membership.ts';
import { getAttachment } from './getAttachments.ts';

/** Frees the uploader's quota. The message that carried the file stays. */
export function deleteAttachment(
  context: Context,
  viewerId: string,
  attachmentId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    const { uploaderId } = await getAttachment(context, viewerId, attachmentId);
    if (uploaderId !== viewerId) {
      throw new ApiError('forbidden', 'Only the person who sent a file can delete it', {
        detail: `attachment ${attachmentId} has uploader ${uploaderId}, expected ${viewerId}`,
      });
    }
    const [deleted] = await context.db
      .delete(attachments)
      .where(eq(attachments.id, attachmentId))
      .returning({ conversationId: attachments.conversationId });
    if (deleted) {
      const userIds = await getMemberIds(context, deleted.conversationId);
      await publishEvents(context, [
        { type: 'resource.changed', userIds, resource: 'conversation', id: deleted.conversationId },
      ]);
    }
  });
}
