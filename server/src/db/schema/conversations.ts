import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { attachments } from './attachments.ts';
import {
  createCounterColumn,
  createIdColumn,
  createInstantColumn,
  createModerationColumns,
} from './columns.ts';
import { createTaskIdColumn } from './tasks.ts';
import { createUserIdColumn } from './users.ts';

export const conversationKind = pgEnum('conversation_kind', [
  'direct',
  'collaboration',
  'similar_idea',
]);

export const conversations = pgTable('conversations', {
  id: createIdColumn(),
  kind: conversationKind().notNull(),
  taskId: createTaskIdColumn(),
  /** Identifies the members and the task of a direct conversation; null for the other kinds. */
  directKey: text().unique('conversations_direct_key_key'),
  lastSequence: createCounterColumn(),
  createdAt: createInstantColumn().notNull(),
});

/** A conversation has two rows here, one for each member. */
export const conversationMembers = pgTable(
  'conversation_members',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    userId: createUserIdColumn(),
    otherUserId: createUserIdColumn(),
    lastReadSequence: createCounterColumn(),
    unreadCount: createCounterColumn(),
    /** The conversation's creation time until it has a message. */
    lastMessageAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index('conversation_members_user_id_index').on(
      table.userId,
      table.lastMessageAt,
      table.conversationId,
    ),
    index('conversation_members_pair_index').on(table.userId, table.otherUserId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: createIdColumn(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    senderId: createUserIdColumn(),
    clientId: uuid().notNull(),
    sequence: integer().notNull(),
    body: text().notNull(),
    sentAt: createInstantColumn().notNull(),
    isAttachmentDeleted: boolean().notNull().default(false),
    ...createModerationColumns(),
    /** Set, and `body` erased, when the sender deletes their account. */
    deletedAt: createInstantColumn(),
  },
  (table) => [
    unique('messages_conversation_id_sequence_key').on(table.conversationId, table.sequence),
    unique('messages_sender_id_client_id_key').on(table.senderId, table.clientId),
    index('messages_sender_id_sent_at_index').on(table.senderId, table.sentAt),
  ],
);

export type ConversationKind = (typeof conversationKind.enumValues)[number];

export const conversationAttachments = pgTable(
  'conversation_attachments',
  {
    attachmentId: uuid()
      .primaryKey()
      .references(() => attachments.id, { onDelete: 'cascade' }),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    /** Null between the upload and the message that carries it. */
    messageId: uuid()
      .unique('conversation_attachments_message_id_key')
      .references(() => messages.id),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('conversation_attachments_conversation_id_index').on(
      table.conversationId,
      table.createdAt,
      table.attachmentId,
    ),
  ],
);
