import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runDailyJobs } from '../../src/jobs/scheduledJobs.ts';
import { publishChanges } from '../../src/realtime/events.ts';
import { DAY_MS } from '../../src/utils/time.ts';
import { createCompletedCollaboration, REVIEW_INPUT } from '../collaborationFixtures.ts';
import { createConversationPair } from '../conversationFactories.ts';
import { createBlock, createTask, createUser, getFutureDate, type TestUser } from '../factories.ts';
import { connectSocket } from '../socketClient.ts';
import { setUpTestServer } from '../testServer.ts';

const server = setUpTestServer();

/** Returns the changes that a device of `user` is told of while `write` runs. */
async function collectChanges(user: TestUser, write: () => Promise<unknown>) {
  const socket = await connectSocket(server.url, user);
  await write();
  // Events arrive in commit order, so this one marks the end.
  const endId = randomUUID();
  await publishChanges(server.context, [{ resource: 'user', id: endId, userIds: [user.id] }]);
  await expect
    .poll(() => socket.getFrames('resource.changed').at(-1)?.id, { timeout: 20_000 })
    .toBe(endId);
  return socket
    .getFrames('resource.changed')
    .slice(0, -1)
    .map(({ resource, id }) => ({ resource, id }));
}

test('publishChanges reaches the last of 1,000 recipients once', async () => {
  const user = await createUser(server.context);
  const change = { resource: 'task', id: randomUUID() } as const;
  const userIds = [...Array.from({ length: 999 }, () => randomUUID()), user.id, user.id];

  const changes = await collectChanges(user, () =>
    publishChanges(server.context, [{ ...change, userIds }]),
  );

  expect(changes).toEqual([change]);
});

test('signIn tells the account’s other devices', async () => {
  const user = await createUser(server.context);
  await server.anonymous.post('/auth/code', { email: user.email });
  const code = server.mailer.getLatestCode(user.email);

  const changes = await collectChanges(user, () =>
    server.anonymous.post('/auth/verify', { email: user.email, code }),
  );

  expect(changes).toEqual([{ resource: 'account', id: user.id }]);
});

test('blockUser tells the blocked user nothing when it retracts a request to them', async () => {
  const [ada, ben] = [await createUser(server.context), await createUser(server.context)];
  await server.as(ada).post('/connections', { addresseeId: ben.id });

  expect(await collectChanges(ben, () => server.as(ada).put(`/users/${ben.id}/block`))).toEqual([]);
});

test('unblockUser tells the other user of their conversation and nothing else', async () => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  await createBlock(server.context, ada, ben);

  const changes = await collectChanges(ben, () => server.as(ada).delete(`/users/${ben.id}/block`));

  expect(changes).toEqual([{ resource: 'conversation', id: conversationId }]);
});

test('closeTask tells someone who asked a question', async () => {
  const [owner, asker] = [await createUser(server.context), await createUser(server.context)];
  const task = await createTask(server.context, owner);
  await server.as(asker).post(`/tasks/${task.id}/questions`, { body: 'How large is a sample?' });

  const changes = await collectChanges(asker, () =>
    server.as(owner).post(`/tasks/${task.id}/close`),
  );

  expect(changes).toEqual([{ resource: 'task', id: task.id }]);
});

test('runDailyJobs tells the owner that a task is overdue', async () => {
  const owner = await createUser(server.context);
  const date = getFutureDate(server.context, 1);
  const task = await createTask(server.context, owner, { startDate: date, dueDate: date });
  server.clock.advance(4 * DAY_MS);

  expect(await collectChanges(owner, () => runDailyJobs(server.context))).toEqual([
    { resource: 'task', id: task.id },
  ]);
});

test('runDailyJobs tells the author that a lone review is released', async () => {
  const { owner, collaboration, path } = await createCompletedCollaboration(server.context);
  await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);
  server.clock.advance(15 * DAY_MS);

  expect(await collectChanges(owner, () => runDailyJobs(server.context))).toContainEqual({
    resource: 'collaboration',
    id: collaboration.id,
  });
});
