import { beforeEach, describe, expect, test } from 'vitest';
import {
  createProposal,
  createTask,
  createUser,
  getFutureDate,
  type TestUser,
} from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { notifications, proposals } from '../../db/schema/index.ts';

const server = setUpTestServer();
const PAST_TIMELINE = { startDate: '2020-01-01', dueDate: '2020-02-01' };
let owner: TestUser;
let proposer: TestUser;

beforeEach(async () => {
  owner = await createUser(server.context);
  proposer = await createUser(server.context);
});

describe('PATCH /tasks/{id}', () => {
  test('changes only the given properties', async () => {
    const task = await createTask(server.context, owner, {
      techniques: ['X-ray diffraction'],
      country: 'SE',
      openTo: ['paid_work'],
    });

    const { body } = await server
      .as(owner)
      .patch(`/tasks/${task.id}`, { title: 'A new title', country: null });

    expect(body).toMatchObject({
      title: 'A new title',
      country: null,
      techniques: ['X-ray diffraction'],
      openTo: ['paid_work'],
      createdAt: task.createdAt.toISOString(),
    });
  });

  test('notifies pending proposers once when the request is repeated', async () => {
    const task = await createTask(server.context, owner);
    await createProposal(server.context, task, proposer);
    await createProposal(server.context, task, await createUser(server.context), {
      status: 'withdrawn',
    });

    await server.as(owner).patch(`/tasks/${task.id}`, { fields: ['History'] });
    await server.as(owner).patch(`/tasks/${task.id}`, { fields: ['History'] });

    expect(await server.context.db.select().from(notifications)).toMatchObject([
      { userId: proposer.id, type: 'task_edited', eventCount: 1 },
    ]);
  });

  test('leaves a sent proposal unchanged', async () => {
    const task = await createTask(server.context, owner);
    const proposal = await createProposal(server.context, task, proposer);

    await server.as(owner).patch(`/tasks/${task.id}`, { deliverables: 'A full report.' });

    expect(await server.context.db.select().from(proposals)).toEqual([proposal]);
  });

  test('accepts past dates that are unchanged', async () => {
    const task = await createTask(server.context, owner, PAST_TIMELINE);

    const { status } = await server
      .as(owner)
      .patch(`/tasks/${task.id}`, { ...PAST_TIMELINE, title: 'A new title' });

    expect(status).toBe(200);
  });

  test.each(['startDate', 'dueDate'])('returns 422 when %s moves to a past date', async (name) => {
    const task = await createTask(server.context, owner, PAST_TIMELINE);

    const { status, body } = await server
      .as(owner)
      .patch(`/tasks/${task.id}`, { [name]: '2020-01-15' });

    expect(status).toBe(422);
    expect(Object.keys(body.fieldErrors)).toEqual([name]);
  });

  test('returns 422 when startDate moves after the stored dueDate', async () => {
    const task = await createTask(server.context, owner);
    const startDate = getFutureDate(server.context, 100);

    expect((await server.as(owner).patch(`/tasks/${task.id}`, { startDate })).status).toBe(422);
  });

  test('returns 403 when the viewer is not the owner', async () => {
    const task = await createTask(server.context, owner);

    expect((await server.as(proposer).patch(`/tasks/${task.id}`, {})).status).toBe(403);
  });

  test.each(['in_progress', 'completed', 'closed'] as const)(
    'returns 409 when the status is %s',
    async (status) => {
      const task = await createTask(server.context, owner, { status });

      expect(await server.as(owner).patch(`/tasks/${task.id}`, {})).toMatchObject({
        status: 409,
        body: { code: 'task_not_open', message: 'This task is no longer open' },
      });
    },
  );
});

describe('POST /tasks/{id}/close', () => {
  test('declines pending proposals and notifies their authors', async () => {
    const task = await createTask(server.context, owner);
    await createProposal(server.context, task, proposer);

    const { body } = await server.as(owner).post(`/tasks/${task.id}/close`);

    expect(body).toMatchObject({ status: 'closed', proposalCount: 0 });
    expect(await server.context.db.select().from(proposals)).toMatchObject([
      { status: 'declined', declineCause: 'task_closed' },
    ]);
    expect(await server.context.db.select().from(notifications)).toMatchObject([
      { userId: proposer.id, type: 'task_closed' },
    ]);
  });

  test.each([
    ['closed', 200],
    ['in_progress', 409],
  ] as const)('answers a task that is %s with %i', async (status, expectedStatus) => {
    const task = await createTask(server.context, owner, { status });

    expect((await server.as(owner).post(`/tasks/${task.id}/close`)).status).toBe(expectedStatus);
  });

  test.each(['open', 'closed'] as const)(
    'returns 403 for another user’s %s task',
    async (status) => {
      const task = await createTask(server.context, owner, { status });

      expect((await server.as(proposer).post(`/tasks/${task.id}/close`)).status).toBe(403);
    },
  );
});

describe('PATCH /tasks/{id} with only the visibility', () => {
  test('turns the link on without notifying proposers or changing the version', async () => {
    const task = await createTask(server.context, owner);
    await createProposal(server.context, task, proposer);

    const { body } = await server.as(owner).patch(`/tasks/${task.id}`, { visibility: 'link' });

    expect(body).toMatchObject({ visibility: 'link', version: task.version });
    expect(await server.context.db.$count(notifications)).toBe(0);
  });

  test('turns the link off when the task is no longer open', async () => {
    const task = await createTask(server.context, owner, {
      visibility: 'link',
      status: 'completed',
    });

    const { body } = await server.as(owner).patch(`/tasks/${task.id}`, { visibility: 'members' });

    expect(body.visibility).toBe('members');
  });

  test('returns 403 to anyone but the owner', async () => {
    const task = await createTask(server.context, owner);

    const response = await server.as(proposer).patch(`/tasks/${task.id}`, { visibility: 'link' });

    expect(response.status).toBe(403);
  });

  test('returns 409 when an invited-only task is no longer open', async () => {
    const task = await createTask(server.context, owner, {
      visibility: 'invited',
      status: 'closed',
    });

    const response = await server.as(owner).patch(`/tasks/${task.id}`, { visibility: 'link' });

    expect(response.status).toBe(409);
  });
});
