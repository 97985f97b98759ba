import { beforeEach, describe, expect, test } from 'vitest';
import {
  createBlock,
  createProposal,
  createTask,
  createUser,
  type TestUser,
} from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { questions } from '../../db/schema/index.ts';

const server = setUpTestServer();
let owner: TestUser;
let visitor: TestUser;

beforeEach(async () => {
  owner = await createUser(server.context);
  visitor = await createUser(server.context);
});

/** Reads the list one item per page, which exercises its cursor. */
async function listTitles(user: TestUser, path: string, query = ''): Promise<string[]> {
  const { body } = await server.as(user).get(`${path}?limit=1${query}`);
  const titles = body.items.map((task: { title: string }) => task.title);
  return body.nextCursor === null
    ? titles
    : [...titles, ...(await listTitles(user, path, `&cursor=${body.nextCursor}`))];
}

describe('GET /me/tasks', () => {
  test('orders tasks that need the owner before open, running and finished ones', async () => {
    const proposedTask = await createTask(server.context, owner, { title: 'proposed' });
    await createProposal(server.context, proposedTask, visitor);
    for (const columns of [
      { title: 'overdue', startDate: '2020-01-01', dueDate: '2020-02-01' },
      { title: 'open' },
      { title: 'running', status: 'in_progress' as const },
      { title: 'closed', status: 'closed' as const },
    ]) {
      server.clock.advance(1000);
      await createTask(server.context, owner, columns);
    }
    await createTask(server.context, visitor);

    expect(await listTitles(owner, '/me/tasks')).toEqual([
      'overdue',
      'proposed',
      'open',
      'running',
      'closed',
    ]);
  });

  test('counts only the proposals and questions that the owner can read', async () => {
    const task = await createTask(server.context, owner);
    const suspendedUser = await createUser(server.context, { suspendedAt: new Date() });
    for (const user of [visitor, suspendedUser]) {
      await createProposal(server.context, task, user);
      await server.context.db
        .insert(questions)
        .values({ taskId: task.id, askerId: user.id, body: 'How many?', createdAt: new Date() });
    }

    expect((await server.as(owner).get('/me/tasks')).body.items).toMatchObject([
      { group: 'needs_owner', pendingProposalCount: 1, unansweredQuestionCount: 1 },
    ]);
  });
});

describe('GET /users/{id}/tasks', () => {
  test('lists open tasks that are not hidden, newest first', async () => {
    await createTask(server.context, owner, { title: 'older', createdAt: new Date(0) });
    await createTask(server.context, owner, { title: 'newer' });
    await createTask(server.context, owner, { status: 'closed' });
    await createTask(server.context, owner, { hiddenAt: new Date() });

    expect(await listTitles(visitor, `/users/${owner.id}/tasks`)).toEqual(['newer', 'older']);
  });

  test('returns 404 when the user blocked the viewer', async () => {
    await createBlock(server.context, owner, visitor);

    expect((await server.as(visitor).get(`/users/${owner.id}/tasks`)).status).toBe(404);
  });
});

describe('/me/saved-tasks', () => {
  test('GET lists each saved task once, last saved first', async () => {
    const firstTask = await createTask(server.context, owner, { title: 'first' });
    const secondTask = await createTask(server.context, owner, { title: 'second' });
    for (const task of [secondTask, firstTask, firstTask]) {
      server.clock.advance(1000);
      await server.as(visitor).put(`/me/saved-tasks/${task.id}`);
    }

    expect(await listTitles(visitor, '/me/saved-tasks')).toEqual(['first', 'second']);
    expect(await listTitles(owner, '/me/saved-tasks')).toEqual([]);
  });

  test('GET omits a task when its owner is blocked', async () => {
    const task = await createTask(server.context, owner);
    await server.as(visitor).put(`/me/saved-tasks/${task.id}`);
    await createBlock(server.context, visitor, owner);

    expect(await listTitles(visitor, '/me/saved-tasks')).toEqual([]);
  });

  test('PUT and DELETE set isSaved on the task', async () => {
    const task = await createTask(server.context, owner);
    const client = server.as(visitor);

    await client.put(`/me/saved-tasks/${task.id}`);
    expect((await client.get(`/tasks/${task.id}`)).body.isSaved).toBe(true);
    await client.delete(`/me/saved-tasks/${task.id}`);
    expect((await client.get(`/tasks/${task.id}`)).body.isSaved).toBe(false);
  });

  test('PUT returns 404 when the task is hidden', async () => {
    const task = await createTask(server.context, owner, { hiddenAt: new Date() });

    expect((await server.as(visitor).put(`/me/saved-tasks/${task.id}`)).status).toBe(404);
  });
});
