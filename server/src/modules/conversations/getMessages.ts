import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import { buildPage, decodeCursor, type Page } from '../../db/pagination.ts';
import { attachments, conversationAttachments, messages } from '../../db/schema/index.ts';
import { attachmentColumns, buildAttachment, type AttachmentRow } from '../attachments/schemas.ts';
import { assertMember } from './membership.ts';
import { sequenceSchema, type Message, type MessageQuery } from './schemas.ts';

export interface MessageRow {
  message: typeof messages.$inferSelect;
  attachment: AttachmentRow | null;
}

const messageColumns = { message: messages, attachment: attachmentColumns };

function getMessageStatus(message: MessageRow['message']): Message['status'] {
  if (message.deletedAt) {
    return 'deleted';
  }
  return message.hiddenAt ? 'hidden' : 'visible';
}

export function buildMessage({ message, attachment }: MessageRow, viewerId: string): Message {
  const status = getMessageStatus(message);
  return {
    id: message.id,
    conversationId: message.conversationId,
    senderId: status === 'deleted' ? null : message.senderId,
    clientId: message.clientId,
    sequence: message.sequence,
    status,
    body: status === 'visible' ? message.body : '',
    attachment: status === 'visible' && attachment ? buildAttachment(attachment) : null,
    isAttachmentDeleted: status === 'visible' && message.isAttachmentDeleted,
    hiddenReason:
      status === 'hidden' && message.senderId === viewerId ? message.hiddenReason : null,
    sentAt: message.sentAt.toISOString(),
  };
}

const getMessageByIdQuery = cachePreparedQuery((db) =>
  db
    .select(messageColumns)
    .from(messages)
    .leftJoin(conversationAttachments, eq(conversationAttachments.messageId, messages.id))
    .leftJoin(attachments, eq(attachments.id, conversationAttachments.attachmentId))
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('get_message_by_id'),
);

/** Does not check membership. */
export async function findMessageRow(
  context: Context,
  messageId: string,
): Promise<MessageRow | undefined> {
  const [row] = await getMessageByIdQuery(context.db).execute({ messageId });
  return row;
}

const getSentMessageQuery = cachePreparedQuery((db) =>
  db
    .select(messageColumns)
    .from(messages)
    .leftJoin(conversationAttachments, eq(conversationAttachments.messageId, messages.id))
    .leftJoin(attachments, eq(attachments.id, conversationAttachments.attachmentId))
    .where(
      and(
        eq(messages.senderId, sql.placeholder('senderId')),
        eq(messages.clientId, sql.placeholder('clientId')),
      ),
    )
    .prepare('get_sent_message'),
);

export async function findSentMessage(
  context: Context,
  viewerId: string,
  clientId: string,
): Promise<Message | undefined> {
  const [row] = await getSentMessageQuery(context.db).execute({ senderId: viewerId, clientId });
  return row && buildMessage(row, viewerId);
}

/** Lists the messages of a conversation, newest first. */
export async function getMessagePage(
  context: Context,
  viewerId: string,
  conversationId: string,
  { cursor, limit, afterSequence }: MessageQuery,
): Promise<Page<Message>> {
  await assertMember(context, viewerId, conversationId);
  const rows = await context.db
    .select(messageColumns)
    .from(messages)
    .leftJoin(conversationAttachments, eq(conversationAttachments.messageId, messages.id))
    .leftJoin(attachments, eq(attachments.id, conversationAttachments.attachmentId))
    .where(
      and(
        eq(messages.conversationId, conversationId),
        gt(messages.sequence, afterSequence),
        cursor === undefined
          ? undefined
          : lt(messages.sequence, decodeCursor(cursor, sequenceSchema)),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => row.message.sequence,
    (row) => buildMessage(row, viewerId),
  );
}
