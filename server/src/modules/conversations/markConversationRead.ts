import { and, eq, gt, ne } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import { conversationMembers, conversations, messages } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isUnblocked } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { publishEvents } from '../../realtime/events.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { isMemberRow } from './membership.ts';

/**
 * Moves the member's read position forward to `requestedSequence`, at most to the last message.
 * Reaching the last message also marks the conversation's notifications as read.
 */
export function markConversationRead(
  context: Context,
  viewerId: string,
  conversationId: string,
  requestedSequence: number,
): Promise<void> {
  return runTransaction(context, async (context) => {
    // A send locks both members too, so no message can arrive during the count.
    await lockActor(context, viewerId);
    const [member] = await context.db
      .select({
        otherUserId: conversationMembers.otherUserId,
        lastReadSequence: conversationMembers.lastReadSequence,
        lastSequence: conversations.lastSequence,
        isUnblocked: isUnblocked(viewerId, conversationMembers.otherUserId),
      })
      .from(conversationMembers)
      .innerJoin(conversations, eq(conversations.id, conversationMembers.conversationId))
      .where(isMemberRow(viewerId, conversationId));
    if (!member) {
      throw createNotFoundError('conversation', conversationId);
    }
    const sequence = Math.max(
      member.lastReadSequence,
      Math.min(requestedSequence, member.lastSequence),
    );
    const isUnreadMessage = and(
      eq(messages.conversationId, conversationId),
      gt(messages.sequence, sequence),
      ne(messages.senderId, viewerId),
    );
    await context.db
      .update(conversationMembers)
      .set({
        lastReadSequence: sequence,
        unreadCount: context.db.$count(messages, isUnreadMessage),
      })
      .where(isMemberRow(viewerId, conversationId));
    if (sequence === member.lastSequence) {
      await resolveNotifications(context, {
        types: ['message', 'similar_idea_match'],
        refIds: [conversationId],
        userIds: [viewerId],
      });
    }
    const userIds = member.isUnblocked ? [viewerId, member.otherUserId] : [viewerId];
    await publishEvents(context, [
      { type: 'conversation.read', userIds, conversationId, userId: viewerId, sequence },
    ]);
  });
}
