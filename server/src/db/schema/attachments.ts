import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createByteaColumn, createIdColumn, createInstantColumn } from './columns.ts';
import { conversations, messages } from './conversations.ts';
import { createUserIdColumn } from './users.ts';

export const attachments = pgTable(
  'attachments',
  {
    id: createIdColumn(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    uploaderId: createUserIdColumn(),
    /** Null between the upload and the message that carries it. */
    messageId: uuid()
      .unique('attachments_message_id_key')
      .references(() => messages.id),
    fileName: text().notNull(),
    mediaType: text().notNull(),
    byteCount: integer().notNull(),
    content: createByteaColumn().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('attachments_conversation_id_index').on(table.conversationId, table.createdAt, table.id),
    index('attachments_uploader_id_index').on(table.uploaderId),
  ],
);
