import { expect, test } from 'vitest';
import { lockTask, lockUsers } from '../src/db/locks.ts';
import { runTransaction } from '../src/db/transaction.ts';
import { MAX_TRANSACTIONS_PER_KEY } from '../src/db/TransactionQueue.ts';
import { createConversationPair } from './conversationFactories.ts';
import { createTask, createUser } from './factories.ts';
import { waitForBlockedQueries } from './overlap.ts';
import { connectSocket } from './socketClient.ts';
import { setUpTestServer } from './testServer.ts';

// More than the pool has connections.
const WRITE_COUNT = 12;

const server = setUpTestServer();

/** Sends another user's write while `writes` wait for a lock. */
async function writeBehindLock(acquireLock, writes) {
  const otherUser = await createUser(server.context);
  const { responses, otherResponse } = await runTransaction(server.context, async (context) => {
    await acquireLock(context);
    const responses = writes.map((write) => write());
    await waitForBlockedQueries(server.context, MAX_TRANSACTIONS_PER_KEY);
    return { responses, otherResponse: await server.as(otherUser).patch('/me', { bio: 'Hello' }) };
  });
  return { otherResponse, responses: await Promise.all(responses) };
}

test('a write succeeds while many writes of one other user wait for that user’s lock', async () => {
  const user = await createUser(server.context);

  const { otherResponse, responses } = await writeBehindLock(
    (context) => lockUsers(context, [user.id]),
    Array(WRITE_COUNT).fill(() => server.as(user).patch('/me', { bio: 'Hello' })),
  );

  expect(otherResponse.status).toBe(200);
  expect(responses).toMatchObject(Array(WRITE_COUNT).fill({ status: 200 }));
});

test('a write succeeds while the taps of many users wait for one task’s lock', async () => {
  const task = await createTask(server.context, await createUser(server.context));
  const users = await Promise.all(
    Array.from({ length: WRITE_COUNT }, () => createUser(server.context)),
  );

  const { otherResponse, responses } = await writeBehindLock(
    (context) => lockTask(context, task.id),
    users.map((user) => () => server.as(user).post(`/tasks/${task.id}/similar`, { active: true })),
  );

  expect(otherResponse.status).toBe(200);
  expect(responses).toMatchObject(Array(WRITE_COUNT).fill({ status: 200 }));
});

test('a write succeeds while the messages of one other user’s sockets wait for a lock', async () => {
  const { ada, conversationId } = await createConversationPair(server.context);
  const sockets = await Promise.all(
    Array.from({ length: WRITE_COUNT }, () => connectSocket(server.url, ada)),
  );

  const { otherResponse, responses } = await writeBehindLock(
    (context) => lockUsers(context, [ada.id]),
    sockets.map((socket) => () => socket.sendMessage(conversationId, 'Hello')),
  );

  expect(otherResponse.status).toBe(200);
  expect(responses).toMatchObject(Array(WRITE_COUNT).fill({ type: 'message.ack' }));
});
