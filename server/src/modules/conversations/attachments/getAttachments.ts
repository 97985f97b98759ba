import { and, desc, eq, isNotNull, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import {
  buildPage,
  isAfterTimeCursor,
  type Page,
  type PageRequest,
} from '../../../db/pagination.ts';
import { attachments, conversationAttachments, messages } from '../../../db/schema/index.ts';
import { isMessageContentVisible } from '../../../db/visibility.ts';
import { createNotFoundError } from '../../../errors.ts';
import { attachmentColumns, buildAttachment, type Attachment } from '../../attachments/schemas.ts';
import { assertMember, isMember } from '../membership.ts';

/** The query must join `conversationAttachments` and left-join `messages`. */
function isReadableAttachment(viewerId: string, attachmentId: string): SQL | undefined {
  return and(
    eq(attachments.id, attachmentId),
    isMember(viewerId, conversationAttachments.conversationId),
    isMessageContentVisible(),
    or(isNotNull(conversationAttachments.messageId), eq(attachments.uploaderId, viewerId)),
  );
}

export async function getAttachment(
  context: Context,
  viewerId: string,
  attachmentId: string,
): Promise<Attachment> {
  const [row] = await context.db
    .select(attachmentColumns)
    .from(conversationAttachments)
    .innerJoin(attachments, eq(attachments.id, conversationAttachments.attachmentId))
    .leftJoin(messages, eq(messages.id, conversationAttachments.messageId))
    .where(isReadableAttachment(viewerId, attachmentId));
  if (!row) {
    throw createNotFoundError('file', attachmentId);
  }
  return buildAttachment(row);
}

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
