import { expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

const requestCode = (email) => server.anonymous.post('/auth/code', { email });

test.each([
  ['ada@bücher.example', 'ada@xn--bcher-kva.example'],
  ['Ada@BU\u0308CHER.example', 'ada@xn--bcher-kva.example'],
  ['sean.o’neil@example.org', "sean.o'neil@example.org"],
  ['\u200Bada@example.org\u200B ', 'ada@example.org'],
  ['\u202Aada@example.org\u202C', 'ada@example.org'],
  ['ａｄａ＠example.org', 'ada@example.org'],
  ['ada@xn--a.example', 'ada@xn--a.example'],
  ['ada..b@example.org', 'ada..b@example.org'],
])('signIn with %j opens the account stored as %s', async (email, storedEmail) => {
  const user = await createUser(server.context, { email: storedEmail });
  await requestCode(email);

  const code = server.mailer.getLatestCode(storedEmail);
  const { body } = await server.anonymous.post('/auth/verify', { email, code });

  expect(body.user.id).toBe(user.id);
});

test.each([
  'ada..b@example.org',
  'ada.@example.org',
  '.ada@example.org',
  'ada@example..org',
  'ada@bücher.example/path',
  'jürgen@example.org',
])('requestCode returns 422 naming email for %s', async (email) => {
  const { status, body } = await requestCode(email);

  expect([status, Object.keys(body.fieldErrors)]).toEqual([422, ['email']]);
});
