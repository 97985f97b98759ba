import { beforeEach, describe, expect, test } from 'vitest';
import { createBlock, createProposal, createTask, createUser } from '../../../test/factories.ts';
import { buildTaskRequest } from '../../../test/taskRequest.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { notifications, tasks } from '../../db/schema/index.ts';

const server = setUpTestServer();
let owner, invitee, outsider;

beforeEach(async () => {
  [owner, invitee, outsider] = await Promise.all([1, 2, 3].map(() => createUser(server.context)));
});

function publishTask(overrides) {
  return server.as(owner).post('/tasks', buildTaskRequest(server.context, overrides));
}

async function listIds(user, path) {
  return (await server.as(user).get(path)).body.items.map((item) => item.id);
}

describe('POST /tasks', () => {
  test('defaults to the visibility "members"', async () => {
    expect((await publishTask()).body.visibility).toBe('members');
  });

  test('notifies an invitee once when inviteeIds repeats them', async () => {
    const { body } = await publishTask({ inviteeIds: [invitee.id, invitee.id] });

    expect(await server.context.db.select().from(notifications)).toMatchObject([
      { userId: invitee.id, type: 'invitation', refId: body.id, eventCount: 1 },
    ]);
  });

  test.each([
    ['the owner', () => owner.id],
    ['an unknown id', () => crypto.randomUUID()],
    ['a user who blocked the owner', () => outsider.id],
  ])('returns 422 and publishes nothing when inviteeIds has %s', async (_, getId) => {
    await createBlock(server.context, outsider, owner);

    const { status, body } = await publishTask({ inviteeIds: [invitee.id, getId()] });

    expect([status, Object.keys(body.fieldErrors)]).toEqual([422, ['inviteeIds']]);
    expect(await server.context.db.$count(tasks)).toBe(0);
  });

  test('counts each of inviteeIds against the daily limit of invitations', async () => {
    const invitees = await Promise.all(
      Array.from({ length: 26 }, () => createUser(server.context)),
    );
    const inviteeIds = invitees.map((user) => user.id);
    await publishTask({ inviteeIds });

    expect((await publishTask({ inviteeIds })).status).toBe(429);
  });
});

describe.each([
  ['the feed', () => '/feed'],
  ['the owner’s profile', () => `/users/${owner.id}/tasks`],
])('%s', (_, getPath) => {
  test('lists an invited-only task for its invitee alone', async () => {
    const { body } = await publishTask({ visibility: 'invited', inviteeIds: [invitee.id] });

    expect(await listIds(invitee, getPath())).toEqual([body.id]);
    expect(await listIds(outsider, getPath())).toEqual([]);
  });

  test('lists a task with the visibility "link" for every member', async () => {
    const { body } = await publishTask({ visibility: 'link' });

    expect(await listIds(outsider, getPath())).toEqual([body.id]);
  });
});

describe('a task that is changed to invited-only', () => {
  let task;

  beforeEach(async () => {
    task = await createTask(server.context, owner);
    await createProposal(server.context, task, invitee);
    await server.as(outsider).put(`/me/saved-tasks/${task.id}`);
    await server.as(owner).patch(`/tasks/${task.id}`, { visibility: 'invited' });
  });

  test('stays visible to a proposer', async () => {
    expect((await server.as(invitee).get(`/tasks/${task.id}`)).status).toBe(200);
  });

  test('leaves the saved tasks of anyone else', async () => {
    expect(await listIds(outsider, '/me/saved-tasks')).toEqual([]);
  });

  test('leaves the search results', async () => {
    expect(await listIds(outsider, '/search?scope=tasks&q=oxide')).toEqual([]);
  });
});
