import { randomUUID } from 'node:crypto';
import type { Context } from '../src/context.ts';
import { createConversation } from '../src/modules/conversations/createConversation.ts';
import type { Message } from '../src/modules/conversations/schemas.ts';
import { sendMessage } from '../src/modules/conversations/sendMessage.ts';
import { createConnection, createUser, type TestUser } from './factories.ts';

/** Creates two connected users and their direct conversation. */
export async function createConversationPair(
  context: Context,
): Promise<{ ada: TestUser; ben: TestUser; conversationId: string }> {
  const ada = await createUser(context, { displayName: 'Ada Example' });
  const ben = await createUser(context, { displayName: 'Ben Example' });
  await createConnection(context, ada, ben);
  const conversationId = await createConversation(context, {
    kind: 'direct',
    memberIds: [ada.id, ben.id],
  });
  return { ada, ben, conversationId };
}

export function createMessage(
  context: Context,
  conversationId: string,
  sender: { id: string },
  body = 'The samples have arrived.',
  attachmentId?: string,
): Promise<Message> {
  return sendMessage(context, sender.id, {
    clientId: randomUUID(),
    conversationId,
    body,
    attachmentId,
  });
}
