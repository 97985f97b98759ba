import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTask, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { ASSETS } from './assets.ts';

const ID = randomUUID();

const server = setUpTestServer();

test.each([
  `tasks/${ID}`,
  `tasks/${ID}/questions`,
  `proposals/${ID}`,
  `conversations/${ID}`,
  `collaborations/${ID}`,
  `collaborations/${ID}/review`,
  `users/${ID}`,
  'network?segment=requests',
  'feed',
  'notifications',
  'settings/notifications',
  'staff',
])('GET /web/%s links to the same path in the app', async (link) => {
  const response = await server.anonymous.get(`/web/${link}`);

  expect(response.status).toBe(200);
  expect(response.body).toContain(`href="etal://${link}"`);
});

test('GET /web/tasks/{id} is the same page for a members-only and an unknown task', async () => {
  const task = await createTask(server.context, await createUser(server.context));

  const existing = await server.anonymous.get(`/web/tasks/${task.id}`);
  const unknown = await server.anonymous.get(`/web/tasks/${ID}`);

  expect(existing.body.replace(task.id, ID)).toBe(unknown.body);
});

test('renderPage allows no script and sends no referrer', async () => {
  const { headers } = await server.anonymous.get('/web/notifications');

  expect(headers.get('content-security-policy')).toMatch(/^default-src 'none';(?!.*script-src)/);
  expect(headers.get('referrer-policy')).toBe('no-referrer');
});

test('GET /web/tasks/{id} returns a 404 page for a truncated id', async () => {
  const response = await server.anonymous.get(`/web/tasks/${ID.slice(0, 20)}`);

  expect(response.status).toBe(404);
  expect(response.body).toContain('This page doesn’t exist');
});

test.each(Object.keys(ASSETS))('GET /web/assets/%s returns a cacheable file', async (name) => {
  const { headers } = await server.anonymous.get(`/web/assets/${name}`);

  expect(headers.get('content-type')).toBe(ASSETS[name].contentType);
  expect(headers.get('cache-control')).toBe('public, max-age=86400');
});
