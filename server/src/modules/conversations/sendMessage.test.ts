import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createConversationPair, createMessage } from '../../../test/conversationFactories.ts';
import { createBlock, createUser } from '../../../test/factories.ts';
import { waitForBlockedQueries } from '../../../test/overlap.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { lockActor } from '../../db/locks.ts';
import {
  connections,
  conversations,
  messages,
  notifications,
  users,
} from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { MAX_MESSAGES_PER_MINUTE, sendMessage } from './sendMessage.ts';

const server = setUpTestServer();

test('sendMessage stores one message when a clientId is repeated, also concurrently', async () => {
  const { ada, conversationId } = await createConversationPair(server.context);
  const message = { clientId: randomUUID(), conversationId, body: 'Once' };

  const results = await Promise.all(
    [1, 2, 3, 4].map(() => sendMessage(server.context, ada.id, message)),
  );

  expect(new Set(results.map((result) => result.id)).size).toBe(1);
  expect(await server.context.db.select().from(conversations)).toMatchObject([{ lastSequence: 1 }]);
});

test('sendMessage returns the stored message for a repeat after the conversation became read-only', async () => {
  const { ada, conversationId } = await createConversationPair(server.context);
  const stored = await createMessage(server.context, conversationId, ada);
  await server.context.db.delete(connections);

  const repeat = { clientId: stored.clientId, conversationId, body: 'Changed' };

  expect(await sendMessage(server.context, ada.id, repeat)).toEqual(stored);
});

test('sendMessage gives concurrent messages of both members consecutive sequences', async () => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);

  const results = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      createMessage(server.context, conversationId, index % 2 ? ada : ben),
    ),
  );

  expect(results.map((message) => message.sequence).sort((left, right) => left - right)).toEqual(
    Array.from({ length: 20 }, (_, index) => index + 1),
  );
});

test('sendMessage collapses the recipient’s notifications per conversation', async () => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);

  await createMessage(server.context, conversationId, ada);
  await createMessage(server.context, conversationId, ada);

  expect(await server.context.db.select().from(notifications)).toMatchObject([
    { userId: ben.id, type: 'message', refId: conversationId, actorId: ada.id, eventCount: 2 },
  ]);
});

test('sendMessage refuses a non-member with not_found', async () => {
  const { conversationId } = await createConversationPair(server.context);
  const unrelatedUser = await createUser(server.context);

  await expect(createMessage(server.context, conversationId, unrelatedUser)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('sendMessage refuses both members after a block', async () => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  await createBlock(server.context, ada, ben);

  for (const sender of [ada, ben]) {
    await expect(createMessage(server.context, conversationId, sender)).rejects.toMatchObject({
      code: 'forbidden',
    });
  }
});

test('sendMessage refuses both members while one is suspended', async () => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  await server.context.db
    .update(users)
    .set({ suspendedAt: new Date() })
    .where(eq(users.id, ada.id));

  await expect(createMessage(server.context, conversationId, ada)).rejects.toMatchObject({
    code: 'account_suspended',
  });
  await expect(createMessage(server.context, conversationId, ben)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('sendMessage stores nothing when the sender’s deletion commits while it waits', async () => {
  const { ada, conversationId } = await createConversationPair(server.context);

  const { outcome } = await runTransaction(server.context, async (context) => {
    await lockActor(context, ada.id);
    const outcome = createMessage(server.context, conversationId, ada).catch((error) => error);
    await waitForBlockedQueries(server.context, 1);
    await context.db.update(users).set({ deletedAt: new Date() }).where(eq(users.id, ada.id));
    return { outcome };
  });

  expect(await outcome).toMatchObject({ code: 'unauthenticated' });
  expect(await server.context.db.$count(messages)).toBe(0);
});

test('sendMessage refuses the 601st message of a minute until the minute has passed', async () => {
  const { ada, conversationId } = await createConversationPair(server.context);
  const { db } = server.context;
  server.clock.freeze();
  await db.update(conversations).set({ lastSequence: MAX_MESSAGES_PER_MINUTE - 1 });
  await db.insert(messages).values(
    Array.from({ length: MAX_MESSAGES_PER_MINUTE - 1 }, (_, index) => ({
      conversationId,
      senderId: ada.id,
      clientId: randomUUID(),
      sequence: index + 1,
      body: 'Earlier',
      sentAt: server.clock.now(),
    })),
  );
  await createMessage(server.context, conversationId, ada);

  server.clock.advance(20_000);
  await expect(createMessage(server.context, conversationId, ada)).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 40,
  });
  server.clock.advance(40_000);
  expect((await createMessage(server.context, conversationId, ada)).sequence).toBe(601);
});
