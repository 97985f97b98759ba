import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery, getFirstRow } from '../../db/database.ts';
import { conversationMembers, conversations, messages } from '../../db/schema/index.ts';
import type { MessageRow } from './getMessages.ts';

export type StoredMessage = MessageRow['message'];

const getInsertQuery = cachePreparedQuery((db) => {
  const conversationId = sql.placeholder('conversationId');
  const senderId = sql.placeholder('senderId');
  const sentAt = sql.placeholder('sentAt');

  const conversation = db.$with('conversation').as(
    db
      .update(conversations)
      .set({ lastSequence: sql`${conversations.lastSequence} + 1` })
      .where(eq(conversations.id, conversationId))
      .returning({ lastSequence: conversations.lastSequence }),
  );
  const sequence = sql`(select ${conversation.lastSequence} from ${conversation})`;
  // The first message replaces the unread mark of a similar-idea match.
  const previousUnreadCount = sql`case when ${sequence} = 1 then 0 else ${conversationMembers.unreadCount} end`;
  const members = db.$with('members').as(
    db
      .update(conversationMembers)
      .set({
        lastMessageAt: sql`${sentAt}`,
        unreadCount: sql`${previousUnreadCount} + (${conversationMembers.userId} <> ${senderId})::int`,
      })
      .where(eq(conversationMembers.conversationId, conversationId)),
  );
  return db
    .with(conversation, members)
    .insert(messages)
    .values({
      conversationId,
      senderId,
      clientId: sql.placeholder('clientId'),
      sequence,
      body: sql.placeholder('body'),
      sentAt,
    })
    .returning()
    .prepare('insert_message');
});

/** Appends the message to its conversation and updates both members' counters. */
export async function insertMessage(
  { db, clock }: Context,
  message: Pick<StoredMessage, 'conversationId' | 'senderId' | 'clientId' | 'body'>,
): Promise<StoredMessage> {
  return getFirstRow(await getInsertQuery(db).execute({ ...message, sentAt: clock.now() }));
}
