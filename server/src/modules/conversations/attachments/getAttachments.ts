import { and, desc, eq, isNotNull, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import {
  buildPage,
  isAfterTimeCursor,
  type Page,
  type PageRequest,
} from '../../../db/pagination.ts';
import { attachments, messages } from '../../../db/schema/index.ts';
import { isMessageContentVisible } from '../../../db/visibility.ts';
import { createNotFoundError } from '../../../errors.ts';
import { assertMember, isMember } from '../membership.ts';
import { attachmentColumns, buildAttachment, type Attachment } from '../../files/schemas.ts';

/** The query must left-join `messages`. */
function isReadableAttachment(viewerId: string, attachmentId: string): SQL | undefined {
  return and(
    eq(attachments.id, attachmentId),
    isMember(viewerId, attachments.conversationId),
    isMessageContentVisible(),
    or(isNotNull(attachments.messageId), eq(attachments.uploaderId, viewerId)),
  );
}

export async function getAttachment(
  context: Context,
  viewerId: string,
  attachmentId: string,
): Promise<Attachment> {
  const [row] = await context.db
    .select(attachmentColumns)
    .from(attachments)
    .leftJoin(messages, eq(messages.id, attachments.messageId))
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
    .from(attachments)
    .innerJoin(messages, eq(messages.id, attachments.messageId))
    .where(
      and(
        eq(attachments.conversationId, conversationId),
        isMessageContentVisible(),
        isAfterTimeCursor(cursor, attachments.createdAt, attachments.id),
      ),
    )
    .orderBy(desc(attachments.createdAt), desc(attachments.id))
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id], buildAttachment);
}
