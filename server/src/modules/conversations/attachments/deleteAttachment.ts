import { eq } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { lockActor } from '../../../db/locks.ts';
import { attachments, conversationAttachments, messages } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { getFirstRow } from '../../../db/database.ts';
import { ApiError } from '../../../errors.ts';
import { publishChanges } from '../../../realtime/events.ts';
import { deleteAttachments } from '../../attachments/deleteAttachments.ts';
import { getAttachment } from '../../attachments/getAttachment.ts';
import { getMemberIds } from '../membership.ts';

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
    const { isClaimed, link } = getFirstRow(
      await context.db
        .select({ isClaimed: attachments.isClaimed, link: conversationAttachments })
        .from(attachments)
        .leftJoin(conversationAttachments, eq(conversationAttachments.attachmentId, attachments.id))
        .where(eq(attachments.id, attachmentId)),
    );
    if (isClaimed && !link) {
      throw new ApiError('conflict', 'Edit the task or proposal to remove this file', {
        detail: `attachment ${attachmentId} belongs to a task or proposal`,
      });
    }
    await deleteAttachments(context, [attachmentId]);
    // The other member has never seen an upload that was not sent.
    if (link?.messageId) {
      const { conversationId, messageId } = link;
      await context.db
        .update(messages)
        .set({ isAttachmentDeleted: true })
        .where(eq(messages.id, messageId));
      const userIds = await getMemberIds(context, conversationId);
      await publishChanges(context, [{ resource: 'conversation', id: conversationId, userIds }]);
    }
  });
}
