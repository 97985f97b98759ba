import { useSessionStore } from '@/stores/session';
import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createMe } from '@/test/fixtures/users';
import { setUpSession, TEST_TOKEN } from '@/test/session';

import { client, REQUEST_TIMEOUT_MS } from './client';
import { startSession } from './session';

const body = { email: 'ada@example.org' };

test('client.GET sends the session token as a bearer header', async () => {
  const server = new FakeApi();
  await setUpSession({ api: server });

  await client.GET('/me');

  expect(server.getRequests('get', '/me')[0]?.headers.get('Authorization')).toBe(
    `Bearer ${TEST_TOKEN}`,
  );
});

test('client.GET sends no Authorization header while signed out', async () => {
  const server = new FakeApi().on('get', '/me', createMe());
  await setUpSession({ api: server, me: null });

  await client.GET('/me');

  expect(server.getRequests('get', '/me')[0]?.headers.has('Authorization')).toBe(false);
});

test('client.POST rejects with the code, message and field errors of a refusal', async () => {
  const refusal = {
    code: 'invalid_input',
    message: 'Check the form',
    fieldErrors: { email: 'Too long' },
  };
  await setUpSession({
    api: new FakeApi().on('post', '/auth/code', createErrorResponse(422, refusal)),
  });

  await expect(client.POST('/auth/code', { body })).rejects.toMatchObject({
    status: 422,
    code: 'invalid_input',
    userMessage: 'Check the form',
    fieldErrors: { email: 'Too long' },
  });
});

test('client.POST rejects with a generic message when a proxy answers with HTML', async () => {
  const response = new Response('<h1>Bad Gateway</h1>', { status: 502 });
  await setUpSession({ api: new FakeApi().on('post', '/auth/code', response) });

  await expect(client.POST('/auth/code', { body })).rejects.toMatchObject({
    code: 'unexpected_response',
    userMessage: 'Something went wrong. Please try again.',
  });
});

test('client.POST rejects with network_error when the connection fails', async () => {
  await setUpSession({
    api: new FakeApi().on('post', '/auth/code', new Error('Connection reset')),
  });

  await expect(client.POST('/auth/code', { body })).rejects.toMatchObject({
    status: 0,
    code: 'network_error',
  });
});

test('client.POST rejects with timeout when no response arrives', async () => {
  await setUpSession({ api: new FakeApi().on('post', '/auth/code', createPendingReply) });
  jest.useFakeTimers();

  const result = client.POST('/auth/code', { body }).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ status: 0, code: 'timeout' });
});

test('client.GET keeps the current session when the 401 belongs to an earlier token', async () => {
  const server = new FakeApi();
  const services = await setUpSession({ api: server });
  server.on('get', '/me', async () => {
    await startSession(services, { token: 'new-token', user: createMe() });
    return createErrorResponse(401);
  });

  await expect(client.GET('/me')).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().token).toBe('new-token');
});

test('client.DELETE succeeds when the resource is already gone', async () => {
  await setUpSession({
    api: new FakeApi().on('delete', '/questions/{id}', createErrorResponse(404)),
  });

  await expect(
    client.DELETE('/questions/{id}', { params: { path: { id: 'q1' } } }),
  ).resolves.toMatchObject({ data: undefined });
});

test('client.GET rejects with network_error when a captive portal answers with a page', async () => {
  await setUpSession({ api: new FakeApi().on('get', '/me', new Response('<h1>Log in</h1>')) });

  await expect(client.GET('/me')).rejects.toMatchObject({ code: 'network_error' });
});

test.each([200, 204])(
  'client accepts status %i from expo/fetch, whose response is no Response',
  async (status) => {
    const response = { ok: true, status, headers: new Headers(), text: async () => '{}' };
    await setUpSession({ services: { fetch: async () => response } });

    expect((await client.POST('/auth/code', { body })).response.status).toBe(status);
  },
);
