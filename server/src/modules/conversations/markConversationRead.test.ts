import { describe, expect, test } from 'vitest';
import { createConversationPair, createMessage } from '../../../test/conversationFactories.ts';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { createConversation } from './createConversation.ts';
import { markConversationRead } from './markConversationRead.ts';
import type { Conversation } from './schemas.ts';

const server = setUpTestServer();

async function getConversation(viewer: { token: string }, id: string): Promise<Conversation> {
  return (await server.as(viewer).get(`/conversations/${id}`)).body;
}

describe('markConversationRead', () => {
  async function createUnreadThread() {
    const pair = await createConversationPair(server.context);
    for (const sender of [pair.ada, pair.ada, pair.ben, pair.ada]) {
      await createMessage(server.context, pair.conversationId, sender);
    }
    return pair;
  }

  test('leaves the other member’s later messages unread', async () => {
    const { ben, conversationId } = await createUnreadThread();

    await markConversationRead(server.context, ben.id, conversationId, 1);

    expect((await server.as(ben).get('/conversations/unread-count')).body).toEqual({
      unreadCount: 2,
    });
  });

  test.each([
    [3, false],
    [4, true],
  ])('up to sequence %s of 4 leaves the notification with read: %s', async (sequence, read) => {
    const { ben, conversationId } = await createUnreadThread();

    await markConversationRead(server.context, ben.id, conversationId, sequence);

    expect((await server.as(ben).get('/notifications')).body.items).toMatchObject([{ read }]);
  });

  test('neither passes the last message nor moves back', async () => {
    const { ada, ben, conversationId } = await createUnreadThread();

    await markConversationRead(server.context, ben.id, conversationId, 99);
    await markConversationRead(server.context, ben.id, conversationId, 1);

    expect((await getConversation(ada, conversationId)).otherLastReadSequence).toBe(4);
  });

  test('keeps the count exact while messages arrive', async () => {
    const { ada, ben, conversationId } = await createUnreadThread();

    await Promise.all(
      Array.from({ length: 10 }, () => [
        createMessage(server.context, conversationId, ada),
        markConversationRead(server.context, ben.id, conversationId, 4),
      ]).flat(),
    );

    expect((await getConversation(ben, conversationId)).unreadCount).toBe(10);
  });

  test('clears the unread mark of a similar-idea match', async () => {
    const [ada, ben] = [await createUser(server.context), await createUser(server.context)];
    const id = await createConversation(server.context, {
      kind: 'similar_idea',
      memberIds: [ada.id, ben.id],
    });

    await markConversationRead(server.context, ada.id, id, 0);

    expect((await getConversation(ada, id)).unreadCount).toBe(0);
    expect((await getConversation(ben, id)).unreadCount).toBe(1);
  });

  test('refuses a non-member', async () => {
    const { conversationId } = await createUnreadThread();
    const unrelatedUser = await createUser(server.context);

    await expect(
      markConversationRead(server.context, unrelatedUser.id, conversationId, 1),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
