import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { emailCodes, sessions } from '../../db/schema/index.ts';
import { runDailyJobs } from '../../jobs/scheduledJobs.ts';
import { DAY_MS, MINUTE_MS } from '../../utils/time.ts';

const EMAIL = 'ada@example.org';
const server = setUpTestServer({ TRUSTED_PROXY_COUNT: '1' });

function postCodeRequest(email = EMAIL, headers = {}) {
  return server.anonymous.post('/auth/code', { email }, headers);
}

async function requestCode() {
  await postCodeRequest();
  return server.mailer.getLatestCode(EMAIL);
}

function verifyCode(code, headers = {}) {
  return server.anonymous.post('/auth/verify', { email: EMAIL, code }, headers);
}

function mockNextRandomInt(value) {
  const randomInt = vi.spyOn(crypto, 'randomInt').mockReturnValueOnce(value);
  syncBuiltinESMExports();
  onTestFinished(() => {
    randomInt.mockRestore();
    syncBuiltinESMExports();
  });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function repeatRequest(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) {
    statuses.push((await sendRequest(index)).status);
  }
  return statuses;
}

test('signIn creates a user with an incomplete profile when the email is new', async () => {
  const { body } = await verifyCode(await requestCode());

  const me = await server.as(body).get('/me');
  expect(me.body).toMatchObject({ email: EMAIL, isProfileComplete: false, ratingAvg: null });
});

test('signIn finds the same account when the email differs in case and spacing', async () => {
  const user = await createUser(server.context, { email: EMAIL });
  await postCodeRequest('Ada@Example.org ');

  const { body } = await verifyCode(server.mailer.getLatestCode(EMAIL));

  expect(body.user.id).toBe(user.id);
});

test('signIn keeps the leading zeros of a code', async () => {
  mockNextRandomInt(4217);

  expect(await requestCode()).toBe('004217');
  expect((await verifyCode('004217')).status).toBe(200);
});

test('signIn returns 422 naming the code when it is wrong', async () => {
  const response = await verifyCode(getWrongCode(await requestCode()));

  expect(response.status).toBe(422);
  expect(response.body.fieldErrors).toHaveProperty('code');
});

test('signIn returns 422 when the code is 10 minutes old', async () => {
  const code = await requestCode();
  server.clock.advance(10 * MINUTE_MS);

  expect((await verifyCode(code)).status).toBe(422);
});

test('signIn accepts a code once when it is sent five times at once', async () => {
  const code = await requestCode();

  const responses = await Promise.all(Array.from({ length: 5 }, () => verifyCode(code)));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 422, 422, 422, 422]);
});

test('signIn accepts an earlier code after a new request, and then ends the later one', async () => {
  const earlierCode = await requestCode();
  const laterCode = await requestCode();

  expect((await verifyCode(earlierCode)).status).toBe(200);
  expect((await verifyCode(laterCode)).status).toBe(422);
});

test('signIn returns 429 with Retry-After after 10 wrong attempts', async () => {
  const code = await requestCode();
  await repeatRequest(10, () => verifyCode(getWrongCode(code)));

  const response = await verifyCode(code);

  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('signIn succeeds when the wrong attempts came from another IP address', async () => {
  const code = await requestCode();
  await repeatRequest(11, () => verifyCode(getWrongCode(code), { 'x-forwarded-for': '192.0.2.1' }));

  expect((await verifyCode(code, { 'x-forwarded-for': '192.0.2.2' })).status).toBe(200);
});

test('signIn stores neither the code nor the token in clear', async () => {
  const code = await requestCode();
  const [storedCode] = await server.context.db.select().from(emailCodes);
  const { body } = await verifyCode(code);
  const [storedSession] = await server.context.db.select().from(sessions);

  expect(storedCode.codeHash).not.toContain(code);
  expect(storedSession.tokenHash).not.toContain(body.token);
});

test('requestSignInCode returns 429 on the sixth request, whatever the client adds to X-Forwarded-For', async () => {
  const statuses = await repeatRequest(6, (index) =>
    postCodeRequest(EMAIL, { 'x-forwarded-for': `198.51.100.${index}, 192.0.2.1` }),
  );

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

test.each([
  '',
  'ada',
  'ada@example',
  'ada@example.org, eve@example.org',
  'ada@example.org\r\nBcc: x',
])('requestSignInCode returns 422 naming the email when it is %j', async (email) => {
  const response = await postCodeRequest(email);

  expect(response.status).toBe(422);
  expect(response.body.fieldErrors).toEqual({ email: 'Enter a valid email address' });
});

test('requestSignInCode returns 503 when the email cannot be sent', async () => {
  server.mailer.isFailing = true;

  expect((await postCodeRequest()).status).toBe(503);
});

test('signOut invalidates the token', async () => {
  const api = server.as(await createUser(server.context));

  await api.post('/auth/signout');

  expect((await api.get('/me')).status).toBe(401);
});

test('a session expires after 90 days unused, counted from its last use', async () => {
  const api = server.as(await createUser(server.context));

  const statuses = await repeatRequest(3, (index) => {
    server.clock.advance([89, 89, 90][index] * DAY_MS);
    return api.get('/me');
  });

  expect(statuses).toEqual([200, 200, 401]);
});

test('runDailyJobs purges expired codes and sessions and keeps the others', async () => {
  await createUser(server.context);
  await requestCode();
  server.clock.advance(90 * DAY_MS);
  await createUser(server.context);
  await requestCode();

  await runDailyJobs(server.context);

  expect(await server.context.db.$count(sessions)).toBe(1);
  expect(await server.context.db.$count(emailCodes)).toBe(1);
});
