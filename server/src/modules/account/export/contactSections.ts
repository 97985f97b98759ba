import { and, eq, isNull, sql } from 'drizzle-orm';
import {
  blocks,
  connections,
  conversationMembers,
  conversations,
  follows,
  messages,
  users,
} from '../../../db/schema/index.ts';
import { selectParticipantName } from '../../users/userSummary.ts';
import { selectPerson, type SectionLoader } from './section.ts';

export const CONTACT_SECTIONS: Record<string, SectionLoader> = {
  following: ({ db }, userId) =>
    db
      .select({ person: selectPerson(userId, follows.followeeId), createdAt: follows.createdAt })
      .from(follows)
      .where(eq(follows.followerId, userId))
      .orderBy(follows.createdAt),

  followers: ({ db }, userId) =>
    db
      .select({ person: selectPerson(userId, follows.followerId), createdAt: follows.createdAt })
      .from(follows)
      .where(eq(follows.followeeId, userId))
      .orderBy(follows.createdAt),

  // A decline is silent, so a declined request reads as pending.
  connectionRequestsSent: ({ db }, userId) =>
    db
      .select({
        person: selectPerson(userId, connections.addresseeId),
        status: sql`case when ${connections.status} = 'accepted' then 'accepted' else 'pending' end`,
        createdAt: connections.createdAt,
      })
      .from(connections)
      .where(and(eq(connections.requesterId, userId), isNull(connections.withdrawnAt)))
      .orderBy(connections.createdAt),

  connectionRequestsReceived: ({ db }, userId) =>
    db
      .select({
        person: selectPerson(userId, connections.requesterId),
        status: connections.status,
        createdAt: connections.createdAt,
      })
      .from(connections)
      .where(eq(connections.addresseeId, userId))
      .orderBy(connections.createdAt),

  blocks: ({ db }, userId) =>
    db
      .select({
        person: { id: users.id, displayName: selectParticipantName(userId) },
        createdAt: blocks.createdAt,
      })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(eq(blocks.blockerId, userId))
      .orderBy(blocks.createdAt),

  conversations: ({ db }, userId) =>
    db
      .select({
        id: conversations.id,
        kind: conversations.kind,
        person: selectPerson(userId, conversationMembers.otherUserId),
        createdAt: conversations.createdAt,
      })
      .from(conversationMembers)
      .innerJoin(conversations, eq(conversations.id, conversationMembers.conversationId))
      .where(eq(conversationMembers.userId, userId))
      .orderBy(conversations.createdAt),

  // The messages that the user received are their senders' data.
  messages: ({ db }, userId) =>
    db
      .select({
        id: messages.id,
        conversationId: messages.conversationId,
        body: messages.body,
        hiddenReason: messages.hiddenReason,
        sentAt: messages.sentAt,
      })
      .from(messages)
      .where(eq(messages.senderId, userId))
      .orderBy(messages.sentAt, messages.sequence),
};
