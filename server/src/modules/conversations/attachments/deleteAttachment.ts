import { eq } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { lockActor } from '../../../db/locks.ts';
import { attachments, messages } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { ApiError } from '../../../errors.ts';
import { publishChanges } from '../../../realtime/events.ts';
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
      .returning({ conversationId: attachments.conversationId, messageId: attachments.messageId });
    // The other member has never seen an upload that was not sent.
    if (deleted?.messageId) {
      const { conversationId, messageId } = deleted;
      await context.db
        .update(messages)
        .set({ isAttachmentDeleted: true })
        .where(eq(messages.id, messageId));
      const userIds = await getMemberIds(context, conversationId);
      await publishChanges(context, [{ resource: 'conversation', id: conversationId, userIds }]);
    }
  });
}
