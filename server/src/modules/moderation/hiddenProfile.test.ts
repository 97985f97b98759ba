import { describe, expect, test } from 'vitest';
import { createActiveCollaboration } from '../../../test/collaborationFixtures.ts';
import { createTask, createUser } from '../../../test/factories.ts';
import { createOpenCase } from '../../../test/moderationFactories.ts';
import { connectSocket } from '../../../test/socketClient.ts';
import { buildTaskRequest } from '../../../test/taskRequest.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { hideTarget } from './hideTarget.ts';

const server = setUpTestServer();

const REASON = 'This is not your name.';

async function createHiddenProfile() {
  const fixture = await createOpenCase(server.context, 'user');
  await server.as(fixture.moderator).post(fixture.resolvePath, { action: 'hide', reason: REASON });
  return fixture;
}

async function createCorrectedProfile() {
  const fixture = await createHiddenProfile();
  await server.as(fixture.author).patch('/me', { displayName: 'Ben Corrected' });
  await server.as(fixture.author).put('/me/profile-review');
  return fixture;
}

async function listOpenCases(moderator) {
  return (await server.as(moderator).get('/moderation/reports?status=open')).body.items;
}

describe('a hidden user', () => {
  test('gets 403 when they post, propose, invite or ask', async () => {
    const { author, reader } = await createHiddenProfile();
    const ownTask = await createTask(server.context, author);
    const task = await createTask(server.context, await createUser(server.context));
    const api = server.as(author);

    const responses = [
      await api.post('/tasks', buildTaskRequest(server.context)),
      await api.post(`/tasks/${task.id}/proposals`, {}),
      await api.post(`/tasks/${ownTask.id}/invitations`, { userId: reader.id }),
      await api.post(`/tasks/${task.id}/questions`, { body: 'Are the powders dry?' }),
    ];

    for (const response of responses) {
      expect(response).toMatchObject({ status: 403, body: { code: 'profile_hidden' } });
    }
  });

  test('cannot send a message', async () => {
    const { author, conversationId } = await createHiddenProfile();
    const socket = await connectSocket(server.url, author);

    expect(await socket.sendMessage(conversationId, 'Hello')).toMatchObject({
      error: { code: 'profile_hidden' },
    });
  });

  test('can still cancel a collaboration', async () => {
    const { owner, path } = await createActiveCollaboration(server.context);
    await hideTarget(server.context, { targetType: 'user', targetId: owner.id }, REASON);

    expect((await server.as(owner).post(`${path}/cancel`, {})).body.status).toBe('cancelled');
  });
});

describe('requestProfileReview', () => {
  test('reopens the case with the corrected profile', async () => {
    const { moderator, casePath } = await createCorrectedProfile();

    const { body } = await server.as(moderator).get(casePath);

    expect(await listOpenCases(moderator)).toHaveLength(1);
    expect(JSON.stringify(body.reports)).toContain('Ben Corrected');
    expect(body.allowedActions).toEqual(['hide', 'restore', 'suspend']);
  });

  test('ends when staff restore the profile', async () => {
    const { author, moderator, reversePath } = await createCorrectedProfile();

    await server.as(moderator).post(reversePath, { action: 'restore', reason: 'Corrected.' });

    expect(await listOpenCases(moderator)).toEqual([]);
    expect((await server.as(author).get('/me')).body.hiding).toBeNull();
  });

  test('gives the user the new reason when staff keep the profile hidden', async () => {
    const { author, moderator, resolvePath } = await createCorrectedProfile();
    const reason = 'The affiliation is still false.';

    await server.as(moderator).post(resolvePath, { action: 'hide', reason });

    const { body } = await server.as(author).get('/me');
    expect(body.hiding).toEqual({ reason, isReviewRequested: false });
  });
});
