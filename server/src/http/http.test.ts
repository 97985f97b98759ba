import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createUser } from '../../test/factories.ts';
import { setUpTestServer } from '../../test/testServer.ts';

const server = setUpTestServer();

test('a request without a token returns 401 with a request id', async () => {
  const response = await server.anonymous.get('/me');

  expect(response.body).toEqual({ code: 'unauthenticated', message: 'Sign in to continue' });
  expect(response.status).toBe(401);
  expect(response.headers.get('x-request-id')).toMatch(/^[0-9a-f-]{36}$/);
});

test('a body that is not JSON returns 400', async () => {
  const response = await server.anonymous.post('/auth/code', Buffer.from('{"email":'));

  expect([response.status, response.body.code]).toEqual([400, 'malformed_request']);
});

test('a body of another media type returns 415', async () => {
  const response = await server.anonymous.post('/auth/code', {}, { 'content-type': 'text/plain' });

  expect([response.status, response.body.code]).toEqual([415, 'unsupported_media_type']);
});

test('a body over 256 kB returns 413 naming the limit', async () => {
  const response = await server.anonymous.post('/auth/code', { email: 'a'.repeat(257 * 1024) });

  expect(response.status).toBe(413);
  expect(response.body.message).toContain('256 kB');
});

test('an unknown path returns a JSON 404', async () => {
  const response = await server.anonymous.get('/unknown');

  expect([response.status, response.body.code]).toEqual([404, 'not_found']);
});

test('getMe returns the reason when the user is suspended', async () => {
  const user = await createUser(server.context, {
    suspendedAt: new Date(),
    suspensionReason: 'Spam',
  });

  expect((await server.as(user).get('/me')).body.suspension).toEqual({ reason: 'Spam' });
});

test.each(['/healthz', '/readyz', '/openapi.json'])(
  '%s returns 200 without a token',
  async (path) => {
    expect((await server.anonymous.get(path)).status).toBe(200);
  },
);

test('the keep-alive timeout exceeds the 60 seconds for which a proxy reuses a connection', async () => {
  const { headers } = await server.anonymous.get('/healthz');

  expect(headers.get('keep-alive')).toBe('timeout=75');
});

test('a connection serves the next request after its body was refused with 413', async () => {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  async function postBody(body) {
    const clientRequest = request(`${server.url}/auth/code`, {
      agent,
      method: 'POST',
      headers: { 'content-type': 'application/json' },
    }).end(body);
    const [response] = await once(clientRequest, 'response');
    await once(response.resume(), 'end');
    return response.statusCode;
  }

  expect([await postBody('a'.repeat(500_000)), await postBody('{}')]).toEqual([413, 422]);
});

test('a connection serves the next request after a handler refused an unread upload', async () => {
  const { token } = await createUser(server.context);
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  const url = `${server.url}/conversations/${crypto.randomUUID()}/attachments?fileName=data.bin`;
  async function postFile() {
    const clientRequest = request(url, {
      agent,
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
    }).end(Buffer.alloc(500_000));
    const [response] = await once(clientRequest, 'response');
    await once(response.resume(), 'end');
    return response.statusCode;
  }

  expect([await postFile(), await postFile()]).toEqual([404, 404]);
});
