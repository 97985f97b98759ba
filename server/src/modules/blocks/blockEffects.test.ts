import { beforeEach, describe, expect, test } from 'vitest';
import type { ApiClient } from '../../../test/apiClient.ts';
import { createConversationPair, createMessage } from '../../../test/conversationFactories.ts';
import { createTask, createUser, getFutureDate, type TestUser } from '../../../test/factories.ts';
import { connectSocket } from '../../../test/socketClient.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { HOUR_MS } from '../../utils/time.ts';
import { sendActivityEmails } from '../notifications/sendActivityEmails.ts';
import { blockUser } from './blocks.ts';

const server = setUpTestServer();

describe.each(['blocker', 'blocked user'])('a block, for the %s,', (viewerRole) => {
  let viewer: TestUser;
  let other: TestUser;
  let client: ApiClient;
  let conversationId: string;
  let ownTaskId: string;
  let otherTaskId: string;

  function applyBlock(): Promise<unknown> {
    return viewerRole === 'blocker'
      ? blockUser(server.context, viewer.id, other.id)
      : blockUser(server.context, other.id, viewer.id);
  }

  beforeEach(async () => {
    ({ ada: viewer, ben: other, conversationId } = await createConversationPair(server.context));
    client = server.as(viewer);
    ownTaskId = (await createTask(server.context, viewer)).id;
    otherTaskId = (await createTask(server.context, other)).id;
  });

  test.each<[string, () => string]>([
    ['the feed', () => '/feed'],
    ['task search', () => '/search?scope=tasks&q=oxide'],
    ['researcher search', () => '/search?scope=researchers&q=Example'],
    ['suggestions', () => `/tasks/${ownTaskId}/suggested-researchers`],
    ['their profile', () => `/users/${other.id}`],
    ['their task', () => `/tasks/${otherTaskId}`],
    ['connections', () => '/connections'],
  ])('removes the other user from %s', async (_description, getPath) => {
    const before = await client.get(getPath());

    await applyBlock();

    expect(JSON.stringify(before.body)).toContain(other.id);
    expect(JSON.stringify((await client.get(getPath())).body)).not.toContain(other.id);
  });

  test('refuses a message', async () => {
    const socket = await connectSocket(server.url, viewer);
    await applyBlock();

    expect(await socket.sendMessage(conversationId, 'Hello')).toMatchObject({
      type: 'message.error',
    });
  });

  test('refuses a proposal', async () => {
    await applyBlock();

    const response = await client.post(`/tasks/${otherTaskId}/proposals`, {
      approach: 'I can measure all eight powders next week and fit each pattern.',
      estimatedDate: getFutureDate(server.context, 14),
    });

    expect(response.status).toBe(404);
  });

  test('refuses a question', async () => {
    await applyBlock();

    expect(
      (
        await client.post(`/tasks/${otherTaskId}/questions`, {
          body: 'How many samples are there?',
        })
      ).status,
    ).toBe(404);
  });

  test('refuses an invitation', async () => {
    await applyBlock();

    expect(
      (await client.post(`/tasks/${ownTaskId}/invitations`, { userId: other.id })).status,
    ).toBe(404);
  });

  test('refuses a connection request', async () => {
    await applyBlock();

    expect((await client.post('/connections', { addresseeId: other.id })).status).toBe(404);
  });

  test('refuses a follow', async () => {
    await applyBlock();

    expect((await client.put(`/users/${other.id}/follow`)).status).toBe(404);
  });

  test('prevents a similar-idea pairing', async () => {
    const task = await createTask(server.context, await createUser(server.context));
    await server.as(other).post(`/tasks/${task.id}/similar`, { active: true });
    await applyBlock();

    const response = await client.post(`/tasks/${task.id}/similar`, { active: true });

    expect(response.body).toMatchObject({ active: true, conversationId: null });
  });

  test('removes the other user’s earlier notifications', async () => {
    await createMessage(server.context, conversationId, other);
    const before = await client.get('/notifications');

    await applyBlock();

    expect(before.body.items).toHaveLength(1);
    expect((await client.get('/notifications')).body.items).toEqual([]);
  });

  test('stops the email about the other user’s unread message', async () => {
    await createMessage(server.context, conversationId, other);
    await applyBlock();
    server.clock.advance(HOUR_MS);

    await sendActivityEmails(server.context);

    expect(server.mailer.sentEmails).toEqual([]);
  });
});
