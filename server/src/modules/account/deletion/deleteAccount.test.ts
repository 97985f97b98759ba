import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createAccountFixture, MARKERS } from '../../../../test/accountFixtures.ts';
import {
  countNotificationEvents,
  createActiveCollaboration,
  createCompletedCollaboration,
  getUserRow,
  REVIEW_INPUT,
} from '../../../../test/collaborationFixtures.ts';
import { createTask, createUser } from '../../../../test/factories.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { searchWords, tags } from '../../../db/schema/index.ts';
import { runDailyJobs } from '../../../jobs/scheduledJobs.ts';
import { DAY_MS } from '../../../utils/time.ts';

const server = setUpTestServer();

async function createDeletedFixture() {
  const fixture = await createAccountFixture(server);
  expect((await server.as(fixture.user).delete('/me')).status).toBe(204);
  return { ...fixture, api: server.as(fixture.partner) };
}

test.each([
  ['a member', {}],
  ['a suspended user', { suspendedAt: new Date(), suspensionReason: 'Spam' }],
  ['a user with an incomplete profile', { profileCompletedAt: null }],
])('DELETE /me ends the session of %s', async (_, overrides) => {
  const api = server.as(await createUser(server.context, overrides));

  expect((await api.delete('/me')).status).toBe(204);
  expect((await api.get('/me')).status).toBe(401);
});

test('every list of the other party, and every item in it, opens after a deletion', async () => {
  const { api, partner } = await createDeletedFixture();
  const getDetailPaths = {
    '/collaborations': (id) => [`/collaborations/${id}`],
    '/conversations': (id) =>
      ['', '/messages', '/attachments'].map((suffix) => `/conversations/${id}${suffix}`),
    '/me/proposals': (id) => [`/proposals/${id}`],
    '/me/tasks': (id) => ['', '/proposals', '/questions'].map((suffix) => `/tasks/${id}${suffix}`),
  };
  const paths = [
    ...Object.keys(getDetailPaths),
    ...['/me', '/feed', '/notifications', '/connections', '/conversations/unread-count'],
    ...['/search?scope=tasks', '/search?scope=researchers'],
    ...['export', 'saved-tasks', 'followers', 'following'].map((name) => `/me/${name}`),
    ...['', '/reviews', '/collaborations', '/tasks'].map(
      (suffix) => `/users/${partner.id}${suffix}`,
    ),
  ];
  for (const [listPath, getPaths] of Object.entries(getDetailPaths)) {
    const { items } = (await api.get(listPath)).body;
    expect(items, listPath).not.toEqual([]);
    paths.push(...items.flatMap((item) => getPaths(item.id)));
  }

  for (const path of paths) {
    const { status, body } = await api.get(path);
    expect(status, path).toBe(200);
    expect(JSON.stringify(body).replaceAll(MARKERS.agreement, ''), path).not.toMatch(
      /zqx(?!partner)/,
    );
  }
});

test('deleteAccount makes the profile and its tasks 404', async () => {
  const { api, user, userTaskId } = await createDeletedFixture();

  expect((await api.get(`/users/${user.id}`)).status).toBe(404);
  expect((await api.get(`/tasks/${userTaskId}`)).status).toBe(404);
});

test('deleteAccount corrects the proposal, tap and follow counts', async () => {
  const { api, partner, partnerTaskId, reopeningTaskId } = await createDeletedFixture();

  expect((await api.get(`/tasks/${partnerTaskId}`)).body).toMatchObject({
    proposalCount: 0,
    similarCount: 1,
  });
  expect((await api.get(`/tasks/${reopeningTaskId}`)).body.proposalCount).toBe(0);
  expect(await getUserRow(server.context, partner)).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
});

test('deleteAccount corrects the user count of each tag', async () => {
  await createUser(server.context, { fields: ['Materials chemistry'] });
  const user = await createUser(server.context, { methods: ['X-ray diffraction'] });

  await server.as(user).delete('/me');

  const countedTags = await server.context.db
    .select({ label: tags.label, userCount: tags.userCount })
    .from(tags)
    .where(sql`${tags.userCount} <> 0`);
  expect(countedTags).toEqual([{ label: 'Materials chemistry', userCount: 1 }]);
});

test('deleteAccount keeps a written review as "Former researcher", and its rating', async () => {
  const { api, partner } = await createDeletedFixture();

  expect((await api.get(`/users/${partner.id}/reviews`)).body.items).toMatchObject([
    { rating: 5, authorId: null, author: { id: null, displayName: 'Former researcher' } },
  ]);
  expect((await api.get('/me')).body).toMatchObject({ ratingAvg: 5, reviewCount: 1 });
});

test('an unreleased review keeps its release date when its author is deleted', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);
  await server.as(collaborator).post(`${path}/reviews`, REVIEW_INPUT);
  const getReviews = async () => (await server.as(owner).get(`/users/${owner.id}/reviews`)).body;

  await server.as(collaborator).delete('/me');
  await runDailyJobs(server.context);
  expect((await getReviews()).items).toEqual([]);

  server.clock.advance(14 * DAY_MS);
  await runDailyJobs(server.context);
  expect((await getReviews()).items).toMatchObject([{ ...REVIEW_INPUT, authorId: null }]);
});

test('deleteAccount declines the pending proposals on the user’s tasks, with notice', async () => {
  const { api, partner, userTaskId } = await createDeletedFixture();

  const { items } = (await api.get('/me/proposals')).body;
  expect(items.find((item) => item.taskId === userTaskId).status).toBe('declined');
  expect(await countNotificationEvents(server.context, partner, 'task_closed')).toBe(1);
});

test('deleteAccount cancels the collaboration and reopens the task when its owner remains', async () => {
  const { owner, collaborator, task, path } = await createActiveCollaboration(server.context);

  await server.as(collaborator).delete('/me');

  expect((await server.as(owner).get(path)).body.status).toBe('cancelled');
  expect((await server.as(owner).get(`/tasks/${task.id}`)).body.status).toBe('open');
  expect(await countNotificationEvents(server.context, owner, 'collaboration_cancelled')).toBe(1);
});

test('deleteAccount leaves the collaborator the agreement when the owner is deleted', async () => {
  const { owner, collaborator, collaboration, path } = await createActiveCollaboration(
    server.context,
  );
  const { title, deliverables, approach, terms } = collaboration;

  await server.as(owner).delete('/me');

  expect((await server.as(collaborator).get(path)).body).toMatchObject({
    status: 'cancelled',
    partner: { id: null, displayName: 'Former researcher' },
    title,
    deliverables,
    approach,
    terms,
  });
  expect((await server.as(collaborator).get('/feed')).body.items).toEqual([]);
});

test('deleteAccount does not lower similarCount for a tap that was already withdrawn', async () => {
  const [owner, user, tapper] = await Promise.all([1, 2, 3].map(() => createUser(server.context)));
  const path = `/tasks/${(await createTask(server.context, owner)).id}`;
  await server.as(user).post(`${path}/similar`, { active: true });
  await server.as(user).post(`${path}/similar`, { active: false });
  await server.as(tapper).post(`${path}/similar`, { active: true });

  await server.as(user).delete('/me');

  expect((await server.as(owner).get(path)).body.similarCount).toBe(1);
});

test('deleteAccount keeps only the custom tags that another user also has', async () => {
  const user = await createUser(server.context, { methods: ['Shared method', 'Own method'] });
  await createTask(server.context, user, { techniques: ['Own technique'] });
  await createUser(server.context, { methods: ['Shared method'] });

  await server.as(user).delete('/me');

  expect(await server.context.db.select().from(tags).where(eq(tags.isCustom, true))).toMatchObject([
    { label: 'Shared method', userCount: 1 },
  ]);
});

test('deleteAccount changes nothing when a late step fails', async () => {
  const { user, partner, partnerTaskId } = await createAccountFixture(server);
  const { db } = server.context;
  await db.execute(
    sql`alter table reports add constraint keeps_details check (details is not null) not valid`,
  );

  const response = await server.as(user).delete('/me');
  await db.execute(sql`alter table reports drop constraint keeps_details`);

  expect(response.status).toBe(500);
  expect((await server.as(user).get('/me')).body.bio).toBe(MARKERS.bio);
  expect((await server.as(partner).get(`/tasks/${partnerTaskId}`)).body.proposalCount).toBe(1);
});

test('deleteAccount succeeds when another document already has a row for a search word', async () => {
  const user = await createUser(server.context);
  const otherUser = await createUser(server.context);
  // Two profiles that are saved simultaneously each store the words that are new.
  await server.context.db.insert(searchWords).values({ documentId: otherUser.id, word: 'example' });

  expect((await server.as(user).delete('/me')).status).toBe(204);
});
