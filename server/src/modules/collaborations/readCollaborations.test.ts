import { expect, test } from 'vitest';
import {
  createActiveCollaboration,
  createCompletedCollaboration,
  markUserDeleted,
  REVIEW_INPUT,
} from '../../../test/collaborationFixtures.ts';
import {
  createBlock,
  createCollaboration,
  createTask,
  createUser,
  type TestUser,
} from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { tasks, type CollaborationRow } from '../../db/schema/index.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';

const server = setUpTestServer();

/** Creates a user with one collaboration in each state, each titled after its state. */
async function createUserWithEveryState(): Promise<TestUser> {
  const viewer = await createUser(server.context);
  const partner = await createUser(server.context);
  const getPastInstant = (days: number): Date =>
    addMilliseconds(server.clock.now(), -days * DAY_MS);
  const states: Partial<CollaborationRow>[] = [
    { title: 'review closed', status: 'completed', completedAt: getPastInstant(20) },
    { title: 'active', createdAt: getPastInstant(40) },
    { title: 'review due', status: 'completed', completedAt: getPastInstant(3) },
    { title: 'cancelled', status: 'cancelled', cancelledAt: getPastInstant(1) },
    { title: 'confirm', createdAt: getPastInstant(50), ownerConfirmedAt: getPastInstant(2) },
  ];
  for (const state of states) {
    const task = await createTask(server.context, partner);
    await createCollaboration(server.context, task, viewer, state);
  }
  return viewer;
}

async function readTitlesByPage(user: TestUser, path: string): Promise<string[]> {
  const titles: string[] = [];
  let cursor: string | null = null;
  do {
    const { body } = await server
      .as(user)
      .get(`${path}?limit=1${cursor ? `&cursor=${cursor}` : ''}`);
    titles.push(...body.items.map((item: { title: string }) => item.title));
    cursor = body.nextCursor;
  } while (cursor);
  return titles;
}

test('getCollaboration returns the frozen agreement when the task has changed', async () => {
  const { collaborator, task, path } = await createActiveCollaboration(server.context);
  await server.context.db.update(tasks).set({ title: 'Other title', deliverables: 'Other work' });

  expect((await server.as(collaborator).get(path)).body).toMatchObject({
    title: task.title,
    deliverables: task.deliverables,
    viewerRole: 'collaborator',
    partner: { displayName: 'Lena Brandt' },
  });
});

test('getCollaboration returns 404 when the viewer is a moderator but not a member', async () => {
  const { path } = await createActiveCollaboration(server.context);
  const moderator = await createUser(server.context, { isModerator: true });

  expect((await server.as(moderator).get(path)).status).toBe(404);
});

test('getCollaboration omits the links to the task and profile when the partner has blocked the viewer', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await createBlock(server.context, owner, collaborator);

  expect((await server.as(collaborator).get(path)).body).toMatchObject({
    isTaskVisible: false,
    isPartnerVisible: false,
  });
});

test('getCollaboration names "Former researcher" without an id when the partner is deleted', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  await markUserDeleted(server.context, owner);

  const { body } = await server.as(collaborator).get(path);

  expect(body.partner.displayName).toBe('Former researcher');
  expect(JSON.stringify(body)).not.toContain(owner.id);
});

test('listCollaborations orders by next action, active and finished across pages', async () => {
  const viewer = await createUserWithEveryState();

  expect(await readTitlesByPage(viewer, '/collaborations')).toEqual([
    'review due',
    'confirm',
    'active',
    'cancelled',
    'review closed',
  ]);
});

test('listCollaborations reports milestone progress', async () => {
  const { owner, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/milestones`, { title: 'A', done: true });
  await server.as(owner).post(`${path}/milestones`, { title: 'B' });

  expect((await server.as(owner).get('/collaborations')).body.items).toMatchObject([
    { milestoneCount: 2, doneMilestoneCount: 1 },
  ]);
});

test('listCollaborations reports the received rating when it is released', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  await server.as(owner).post(`${path}/reviews`, { ...REVIEW_INPUT, rating: 2 });
  await server.as(collaborator).post(`${path}/reviews`, { ...REVIEW_INPUT, rating: 5 });

  expect((await server.as(owner).get('/collaborations')).body.items).toMatchObject([
    { receivedRating: 5, nextAction: null },
  ]);
});

test('listUserCollaborations lists only the completed ones across pages', async () => {
  const user = await createUserWithEveryState();
  const unrelatedUser = await createUser(server.context);

  expect(await readTitlesByPage(unrelatedUser, `/users/${user.id}/collaborations`)).toEqual([
    'review due',
    'review closed',
  ]);
});

test('listUserCollaborations returns neither the agreement nor the partner', async () => {
  const { collaborator, task, collaboration } = await createCompletedCollaboration(server.context);
  const unrelatedUser = await createUser(server.context);

  const response = await server.as(unrelatedUser).get(`/users/${collaborator.id}/collaborations`);

  expect(response.body.items).toEqual([
    {
      id: collaboration.id,
      taskId: task.id,
      title: task.title,
      taskType: task.type,
      role: 'collaborator',
      completedAt: expect.any(String),
      deliveredAt: null,
    },
  ]);
});

test('listUserCollaborations omits a collaboration when its task is hidden', async () => {
  const { owner, collaborator } = await createCompletedCollaboration(server.context);
  await server.context.db.update(tasks).set({ hiddenAt: server.clock.now() });

  const response = await server.as(owner).get(`/users/${collaborator.id}/collaborations`);

  expect(response.body.items).toEqual([]);
});

test('a profile does not count a collaboration when its task is hidden', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/confirm`);
  await server.as(collaborator).post(`${path}/confirm`);
  await server.context.db.update(tasks).set({ hiddenAt: server.clock.now() });

  const response = await server.as(owner).get(`/users/${collaborator.id}`);

  expect(response.body.completedCount).toBe(0);
});

test('listUserCollaborations returns 404 when the user has blocked the viewer', async () => {
  const { owner, collaborator } = await createCompletedCollaboration(server.context);
  await createBlock(server.context, owner, collaborator);

  const response = await server.as(collaborator).get(`/users/${owner.id}/collaborations`);

  expect(response.status).toBe(404);
});
