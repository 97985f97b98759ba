import { expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS, MINUTE_MS } from '../../utils/time.ts';
import { createSession } from '../auth/sessions.ts';

const server = setUpTestServer();

async function createUserWithTablet() {
  const user = await createUser(server.context);
  server.clock.advance(MINUTE_MS);
  const tablet = { token: await createSession(server.context, user.id, 'iPad Air') };
  const { items } = (await server.as(user).get('/me/sessions')).body;
  return { user, tablet, items, tabletPath: `/me/sessions/${items[0].id}` };
}

test('GET /me/sessions lists only the user’s devices and marks the current one', async () => {
  await createUser(server.context);

  const { items } = await createUserWithTablet();

  expect(items).toMatchObject([
    { deviceName: 'iPad Air', isCurrent: false },
    { deviceName: null, isCurrent: true },
  ]);
});

test('GET /me/sessions omits a session that was unused for 90 days', async () => {
  const { user } = await createUserWithTablet();
  server.clock.advance(50 * DAY_MS);
  await server.as(user).get('/me');
  server.clock.advance(40 * DAY_MS);

  expect((await server.as(user).get('/me/sessions')).body.items).toMatchObject([
    { isCurrent: true },
  ]);
});

test('DELETE /me/sessions/{id} ends only that session', async () => {
  const { user, tablet, tabletPath } = await createUserWithTablet();

  expect((await server.as(user).delete(tabletPath)).status).toBe(204);

  expect((await server.as(tablet).get('/me')).status).toBe(401);
  expect((await server.as(user).get('/me')).status).toBe(200);
});

test('DELETE /me/sessions/{id} returns 404 when the session is another user’s', async () => {
  const { tablet, tabletPath } = await createUserWithTablet();

  expect((await server.as(await createUser(server.context)).delete(tabletPath)).status).toBe(404);
  expect((await server.as(tablet).get('/me')).status).toBe(200);
});

test('DELETE /me/sessions ends every session but the current one', async () => {
  const { user, tablet } = await createUserWithTablet();

  await server.as(user).delete('/me/sessions');

  expect((await server.as(tablet).get('/me')).status).toBe(401);
  expect((await server.as(user).get('/me')).status).toBe(200);
});
