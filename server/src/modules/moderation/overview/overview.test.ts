import { expect, test } from 'vitest';
import { createCompletedCollaboration } from '../../../../test/collaborationFixtures.ts';
import { createBlock, createProposal, createTask, createUser } from '../../../../test/factories.ts';
import { createModerator } from '../../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { addMilliseconds, DAY_MS } from '../../../utils/time.ts';
import { resolveTags } from '../../tags/resolveTags.ts';

const server = setUpTestServer();

const getDaysAgo = (dayCount) => addMilliseconds(server.clock.now(), -dayCount * DAY_MS);

async function getOverview(query = '') {
  const moderator = await createModerator(server.context);
  return (await server.as(moderator).get(`/moderation/overview${query}`)).body;
}

async function postTask(daysAgo, overrides = {}) {
  const owner = await createUser(server.context);
  return createTask(server.context, owner, { createdAt: getDaysAgo(daysAgo), ...overrides });
}

async function postTaskWithProposal(daysAgo, delayDays) {
  const task = await postTask(daysAgo);
  await createProposal(server.context, task, await createUser(server.context), {
    createdAt: getDaysAgo(daysAgo - delayDays),
  });
}

async function createMatch() {
  const fieldIds = await resolveTags(server.context, 'field', ['Otolith chemistry'], 'fields');
  const task = await postTask(1, { fieldIds, techniqueIds: [], instrumentIds: [] });
  const researcher = await createUser(server.context, { fieldIds });
  const moderator = await createModerator(server.context);
  return { task, researcher, moderator, path: `/moderation/tasks/${task.id}` };
}

test('getModerationOverview has no share and no median without tasks', async () => {
  expect((await getOverview()).tasks).toMatchObject({
    postedCount: 0,
    shareProposedWithinWeek: null,
    medianSecondsToFirstProposal: null,
  });
});

test('getModerationOverview counts the last 30 days’ tasks by how far they got', async () => {
  await postTask(31);
  await postTask(2, { hiddenAt: server.clock.now() });
  await postTask(2);
  await postTaskWithProposal(2, 1);
  await createCompletedCollaboration(server.context);

  expect((await getOverview()).tasks).toMatchObject({
    postedCount: 3,
    proposedToCount: 2,
    acceptedCount: 1,
    completedCount: 1,
  });
});

test('getModerationOverview takes the share from the tasks that are a week old', async () => {
  await postTaskWithProposal(20, 6);
  await postTaskWithProposal(20, 8);
  await postTask(20);
  await postTask(7);
  await postTaskWithProposal(2, 1);

  expect((await getOverview()).tasks.shareProposedWithinWeek).toBe(0.25);
});

test('getModerationOverview returns the median time to a first proposal', async () => {
  for (const delayDays of [1, 2, 9]) {
    await postTaskWithProposal(20, delayDays);
  }

  const { medianSecondsToFirstProposal } = (await getOverview()).tasks;
  expect((medianSecondsToFirstProposal * 1000) / DAY_MS).toBeCloseTo(2);
});

test('getModerationOverview counts sign-ups in each of 8 weeks', async () => {
  for (const daysAgo of [14, 14, 49, 56]) {
    await createUser(server.context, { createdAt: getDaysAgo(daysAgo) });
  }

  const { signUps } = await getOverview();

  expect(signUps.map((week) => week.userCount)).toEqual([1, 0, 0, 0, 0, 2, 0, 1]);
});

test('getModerationOverview pages through the waiting tasks, oldest first', async () => {
  const newerTask = await postTask(1);
  const olderTask = await postTask(40);
  await postTaskWithProposal(3, 1);

  const firstPage = await getOverview('?limit=1');
  const secondPage = await getOverview(`?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { id: olderTask.id },
    { id: newerTask.id },
  ]);
});

test('getModerationOverview counts an invited-only task without listing it', async () => {
  await postTask(1, { visibility: 'invited' });

  expect(await getOverview()).toMatchObject({
    items: [],
    invitedOnlyWaitingCount: 1,
    tasks: { postedCount: 1 },
  });
});

test('getModerationOverview counts the researchers who match a waiting task', async () => {
  await createMatch();

  expect((await getOverview()).items).toMatchObject([{ matchCount: 1 }]);
});

test.each([
  { blockCount: 0, matchCount: 100 },
  { blockCount: 2, matchCount: 99 },
])(
  'getModerationOverview counts $matchCount of 101 matching researchers after $blockCount blocks',
  async ({ blockCount, matchCount }) => {
    const owner = await createUser(server.context, { fields: ['Ecology'] });
    await createTask(server.context, owner, { fields: ['Ecology'] });
    for (let index = 0; index < 101; index += 1) {
      const researcher = await createUser(server.context, { fields: ['Ecology'] });
      if (index < blockCount) await createBlock(server.context, researcher, owner);
    }

    expect((await getOverview()).items).toMatchObject([{ matchCount }]);
  },
);

test('sendStaffAlerts notifies a suggested researcher once', async () => {
  const { researcher, moderator, path } = await createMatch();
  const body = { userIds: [researcher.id] };
  await server.as(moderator).post(`${path}/alerts`, body);

  expect((await server.as(moderator).post(`${path}/alerts`, body)).body.alertedCount).toBe(0);
  expect((await server.as(researcher).get('/notifications')).body.items).toMatchObject([
    { type: 'task_match' },
  ]);
});

test('sendStaffAlerts skips a researcher who shares no tag with the task', async () => {
  const { moderator, path } = await createMatch();
  const userIds = [(await createUser(server.context)).id];

  expect((await server.as(moderator).post(`${path}/alerts`, { userIds })).body.alertedCount).toBe(
    0,
  );
});

test('listAlertCandidates marks a researcher who was alerted', async () => {
  const { researcher, moderator, path } = await createMatch();
  const client = server.as(moderator);
  const before = await client.get(`${path}/researchers`);
  await client.post(`${path}/alerts`, { userIds: [researcher.id] });

  const after = await client.get(`${path}/researchers`);

  expect([...before.body.items, ...after.body.items]).toMatchObject([
    { id: researcher.id, sharedTags: ['Otolith chemistry'], alertState: 'alertable' },
    { id: researcher.id, alertState: 'alerted' },
  ]);
});

test('listAlertCandidates omits a researcher who blocked the moderator', async () => {
  const { researcher, moderator, path } = await createMatch();
  await createBlock(server.context, researcher, moderator);

  expect((await server.as(moderator).get(`${path}/researchers`)).body.items).toEqual([]);
});

test('listAlertCandidates returns 404 for an invited-only task', async () => {
  const { id } = await postTask(1, { visibility: 'invited' });
  const moderator = await createModerator(server.context);

  expect((await server.as(moderator).get(`/moderation/tasks/${id}/researchers`)).status).toBe(404);
});
