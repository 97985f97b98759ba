import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../test/apiClient.ts';
import { createTask, createUser } from '../../../test/factories.ts';
import { createProfilePhoto } from '../../../test/imageFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { users, type TaskRow } from '../../db/schema/index.ts';

const server = setUpTestServer();

async function createTaskWithPhoto(visibility: TaskRow['visibility']) {
  const owner = await createUser(server.context);
  await createProfilePhoto(server.context, owner);
  const task = await createTask(server.context, owner, { visibility });
  return { owner, path: `/web/tasks/${task.id}`, visitor: createApiClient(server.url) };
}

test('the page of a public task shows its owner’s photo', async () => {
  const { path, visitor } = await createTaskWithPhoto('link');

  expect((await visitor.get(path)).body).toContain(`<img src="${path}/photo"`);
  expect((await visitor.get(`${path}/photo`)).headers.get('content-type')).toBe('image/webp');
});

test('the owner’s photo returns 404 for a task that is not public', async () => {
  const { path, visitor } = await createTaskWithPhoto('invited');

  expect((await visitor.get(`${path}/photo`)).status).toBe(404);
});

test('the owner’s photo returns 404 while the profile is hidden', async () => {
  const { owner, path, visitor } = await createTaskWithPhoto('link');

  await server.context.db
    .update(users)
    .set({ hiddenAt: server.clock.now() })
    .where(eq(users.id, owner.id));

  expect((await visitor.get(`${path}/photo`)).status).toBe(404);
});
