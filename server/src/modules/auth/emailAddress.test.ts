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
  ['Example, Ada <Ada@example.org>;', 'ada@example.org'],
  ['mailto:ada@example.org', 'ada@example.org'],
  ['ada@example.org.', 'ada@example.org'],
  ['ada@xn--a.example', 'ada@xn--a.example'],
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
  'ada@example.org, Ben <ben@example.org>',
  'jürgen@example.org',
])('requestCode returns 422 naming email for %s', async (email) => {
  const { status, body } = await requestCode(email);

  expect([status, Object.keys(body.fieldErrors)]).toEqual([422, ['email']]);
});

test('requestCode responds alike to a misplaced dot with and without an account', async () => {
  await createUser(server.context, { email: 'ada..b@example.org' });

  const known = await requestCode('ada..b@example.org');
  const unknown = await requestCode('ben..c@example.org');

  expect([known.status, known.body]).toEqual([422, unknown.body]);
});

test('signIn opens an account with a misplaced dot once the address is repeated', async () => {
  const email = 'ada..b@example.org';
  const user = await createUser(server.context, { email });
  await requestCode(email);
  await requestCode(email);

  const code = server.mailer.getLatestCode(email);
  const { body } = await server.anonymous.post('/auth/verify', { email, code });

  expect(body.user.id).toBe(user.id);
});
