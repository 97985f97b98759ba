import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import {
  buildPage,
  isAfterTimeCursor,
  type Page,
  type PageRequest,
} from '../../../db/pagination.ts';
import { attachments, conversationAttachments, messages } from '../../../db/schema/index.ts';
import { isMessageContentVisible } from '../../../db/visibility.ts';
import { attachmentColumns, buildAttachment, type Attachment } from '../../attachments/schemas.ts';
import { assertMember } from '../membership.ts';

/** Lists the files that were sent in a conversation, newest first. */
export async function getAttachmentPage(
  context: Context,
  viewerId: string,
  conversationId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Attachment>> {
  await assertMember(context, viewerId, conversationId);
  const rows = await context.db
    .select(attachmentColumns)
    .from(conversationAttachments)
    .innerJoin(attachments, eq(attachments.id, conversationAttachments.attachmentId))
    .innerJoin(messages, eq(messages.id, conversationAttachments.messageId))
    .where(
      and(
        eq(conversationAttachments.conversationId, conversationId),
        isMessageContentVisible(),
        isAfterTimeCursor(
          cursor,
          conversationAttachments.createdAt,
          conversationAttachments.attachmentId,
        ),
      ),
    )
    .orderBy(desc(conversationAttachments.createdAt), desc(conversationAttachments.attachmentId))
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id], buildAttachment);
}
