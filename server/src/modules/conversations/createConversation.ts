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

/** Creates a conversation in the caller's transaction and returns its id. */
export async function createConversation(
  context: Context,
  { kind, memberIds, taskId }: NewConversation,
): Promise<string> {
  const now = context.clock.now();
  const [firstUserId, secondUserId] = memberIds;
  const { id: conversationId } = getFirstRow(
    await context.db
      .insert(conversations)
      .values({ kind, taskId, createdAt: now })
      .returning({ id: conversations.id }),
  );
  await context.db.insert(conversationMembers).values([
    { conversationId, userId: firstUserId, otherUserId: secondUserId, lastMessageAt: now },
    { conversationId, userId: secondUserId, otherUserId: firstUserId, lastMessageAt: now },
  ]);
  await publishEvents(context, [{ type: 'conversation.new', userIds: memberIds, conversationId }]);
  return conversationId;
}
