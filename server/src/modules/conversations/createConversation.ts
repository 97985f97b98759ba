import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import {
  conversationMembers,
  conversations,
  type ConversationKind,
} from '../../db/schema/index.ts';
import { publishEvents } from '../../realtime/events.ts';

interface NewConversation {
  kind: ConversationKind;
  memberIds: [string, string];
  taskId?: string;
}

export function buildDirectKey(memberIds: string[], taskId?: string): string {
  return [...memberIds.toSorted(), taskId].join(':');
}

/** Creates a conversation in the caller's transaction and returns its id. */
export async function createConversation(
  context: Context,
  { kind, memberIds, taskId }: NewConversation,
): Promise<string> {
  const now = context.clock.now();
  const [firstUserId, secondUserId] = memberIds;
  const directKey = kind === 'direct' ? buildDirectKey(memberIds, taskId) : null;
  const { id: conversationId } = getFirstRow(
    await context.db
      .insert(conversations)
      .values({ kind, taskId, directKey, createdAt: now })
      .returning({ id: conversations.id }),
  );
  // A similar-idea match counts as unread until the member opens it or a message arrives.
  const member = {
    conversationId,
    lastMessageAt: now,
    unreadCount: kind === 'similar_idea' ? 1 : 0,
  };
  await context.db.insert(conversationMembers).values([
    { ...member, userId: firstUserId, otherUserId: secondUserId },
    { ...member, userId: secondUserId, otherUserId: firstUserId },
  ]);
  await publishEvents(context, [{ type: 'conversation.new', userIds: memberIds, conversationId }]);
  return conversationId;
}
