import { Hono } from 'hono';
import { beforeEach, expect, test } from 'vitest';
import { createTask, createUser } from '../../test/factories.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { tasks } from '../db/schema/index.ts';
import { createFieldError } from '../errors.ts';
import { sendErrorResponse } from './errorResponses.ts';
import { createOnce } from './idempotency.ts';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server.context);
});

async function postTask(viewer, title, { isRefused = false } = {}) {
  const app = new Hono().onError(sendErrorResponse).post('/', async (c) => {
    c.set('context', server.context);
    c.set('viewer', viewer);
    const taskId = await createOnce(c, async (context) => {
      const task = await createTask(context, viewer, { title });
      if (isRefused) {
        throw createFieldError('title', 'Refused');
      }
      return task.id;
    });
    return c.json({ taskId });
  });
  const response = await app.request('/', {
    method: 'POST',
    body: title,
    headers: { 'idempotency-key': 'key' },
  });
  return { status: response.status, ...(await response.json()) };
}

test('createOnce creates one row when a request is sent 20 times at once', async () => {
  const results = await Promise.all(Array.from({ length: 20 }, () => postTask(user, 'First')));

  const storedTasks = await server.context.db.select({ taskId: tasks.id }).from(tasks);
  expect(storedTasks).toHaveLength(1);
  expect(results).toEqual(Array(20).fill({ status: 200, ...storedTasks[0] }));
});

test('createOnce returns 409 with the created id when the key was used with another body', async () => {
  const { taskId } = await postTask(user, 'First');

  expect(await postTask(user, 'Second')).toMatchObject({
    status: 409,
    code: 'idempotency_key_reused',
    createdId: taskId,
  });
});

test('createOnce frees the key and stores nothing when the request is refused', async () => {
  await postTask(user, 'First', { isRefused: true });
  await postTask(user, 'Second');

  expect(await server.context.db.select({ title: tasks.title }).from(tasks)).toEqual([
    { title: 'Second' },
  ]);
});

test('createOnce keeps the keys of two users apart', async () => {
  await postTask(user, 'First');
  await postTask(await createUser(server.context), 'First');

  expect(await server.context.db.$count(tasks)).toBe(2);
});
