import { expect, test } from 'vitest';
import { createActiveCollaboration } from '../../../test/collaborationFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { hideTarget } from '../moderation/hideTarget.ts';

const server = setUpTestServer();

async function createBlockedCollaboration() {
  const fixture = await createActiveCollaboration(server.context);
  const blockerApi = server.as(fixture.owner);
  const milestone = await blockerApi.post(`${fixture.path}/milestones`, { title: 'Post samples' });
  await blockerApi.put(`/users/${fixture.collaborator.id}/block`);
  const milestonePath = `/milestones/${milestone.body.id}`;
  return { ...fixture, blockerApi, blockedApi: server.as(fixture.collaborator), milestonePath };
}

test('a blocked partner cannot add or rename a milestone', async () => {
  const { blockedApi, path, milestonePath } = await createBlockedCollaboration();

  expect((await blockedApi.post(`${path}/milestones`, { title: 'An insult' })).status).toBe(403);
  expect((await blockedApi.patch(milestonePath, { title: 'An insult' })).status).toBe(403);
});

test('a blocked partner can still tick a milestone', async () => {
  const { blockedApi, milestonePath } = await createBlockedCollaboration();

  expect((await blockedApi.patch(milestonePath, { done: true })).body.done).toBe(true);
});

test('a blocked partner’s reason for cancelling does not reach the blocker', async () => {
  const { blockerApi, blockedApi, path } = await createBlockedCollaboration();

  await blockedApi.post(`${path}/cancel`, { reason: 'An insult' });

  expect((await blockerApi.get(path)).body.cancellation).toEqual({
    isByViewer: false,
    reason: null,
  });
});

test('the blocker keeps the name that they blocked', async () => {
  const { blockerApi, blockedApi, path, collaborator } = await createBlockedCollaboration();

  await blockedApi.patch('/me', { displayName: 'An Insult' });

  expect((await blockerApi.get(path)).body.partner.displayName).toBe(collaborator.displayName);
});

test('blocking back does not disclose the blocker’s current name', async () => {
  const { blockedApi, owner } = await createBlockedCollaboration();

  await blockedApi.put(`/users/${owner.id}/block`);

  expect((await blockedApi.get('/me/blocks')).body.items).toMatchObject([
    { displayName: 'Unavailable researcher' },
  ]);
});

test('the blocked user reads the same collaboration and chat as when the partner is hidden', async () => {
  const { blockerApi, blockedApi, owner, collaborator, collaboration, path } =
    await createBlockedCollaboration();
  const readBodies = async () => [
    (await blockedApi.get(path)).body,
    (await blockedApi.get(`/conversations/${collaboration.conversationId}`)).body,
  ];
  const bodiesWhileBlocked = await readBodies();

  await blockerApi.delete(`/users/${collaborator.id}/block`);
  await hideTarget(server.context, { targetType: 'user', targetId: owner.id }, 'Impersonation.');

  expect(await readBodies()).toEqual(bodiesWhileBlocked);
});
