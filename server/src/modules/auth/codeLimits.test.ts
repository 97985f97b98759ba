import { expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { MINUTE_MS } from '../../utils/time.ts';

const EMAIL = 'ada@example.org';
const server = setUpTestServer({ TRUSTED_PROXY_COUNT: '1' });

function requestCode(forwardedFor, email = EMAIL) {
  return server.anonymous.post('/auth/code', { email }, { 'x-forwarded-for': forwardedFor });
}

function verifyCode(forwardedFor, email, code = server.mailer.getLatestCode(email)) {
  const headers = { 'x-forwarded-for': forwardedFor };
  return server.anonymous.post('/auth/verify', { email, code }, headers);
}

async function countAccepted(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index + 1)),
  );
  return responses.filter((response) => response.status < 300).length;
}

test.each([
  ['one IPv6 /64', (index) => `2001:db8:0:1:${index}::1`],
  ['an IPv4 address with ports', (index) => `192.0.2.1:${5000 + index}`],
  ['one IPv6 /64 with ports', (index) => `[2001:db8::${index}]:${5000 + index}`],
  ['a plain and a mapped IPv4 address', (index) => `${index % 2 ? '::ffff:' : ''}192.0.2.1`],
  ['an IPv6 /64 with a zone', (index) => `fe80::${index}%eth0`],
  ['entries that are not addresses', (index) => `unknown-${index}`],
])('requestSignInCode applies one limit to %s', async (_name, getAddress) => {
  expect(await countAccepted(6, (index) => requestCode(getAddress(index)))).toBe(5);
});

test.each([
  ['IPv6 networks', (index) => `2001:db8:0:${index}::1`],
  ['IPv4 addresses with a port', (index) => `192.0.2.${index}:443`],
  ['mapped IPv4 addresses', (index) => `::ffff:192.0.2.${index}`],
])('requestSignInCode limits different %s separately', async (_name, getAddress) => {
  expect(await countAccepted(6, (index) => requestCode(getAddress(index)))).toBe(6);
});

test('requestSignInCode sends 20 codes when 25 IP addresses ask at once', async () => {
  expect(await countAccepted(25, (index) => requestCode(`192.0.2.${index}`))).toBe(20);
});

test('signIn accepts the first code when the address has 20 live codes', async () => {
  await requestCode('198.51.100.1');
  const firstCode = server.mailer.getLatestCode(EMAIL);
  await countAccepted(25, (index) => requestCode(`192.0.2.${index}`));

  expect((await verifyCode('198.51.100.1', EMAIL, firstCode)).status).toBe(200);
});

test('requestSignInCode sends one more code when one of 20 has expired', async () => {
  await requestCode('198.51.100.1');
  server.clock.advance(MINUTE_MS);
  await countAccepted(19, (index) => requestCode(`192.0.2.${index}`));
  server.clock.advance(9 * MINUTE_MS);

  expect(await countAccepted(2, (index) => requestCode(`203.0.113.${index}`))).toBe(1);
});

test('requestEmailChange limits an address that has an account like any other', async () => {
  await createUser(server.context, { email: EMAIL });
  const client = server.as(await createUser(server.context));

  const acceptedCount = await countAccepted(25, (index) =>
    client.post('/me/email/code', { email: EMAIL }, { 'x-forwarded-for': `192.0.2.${index}` }),
  );

  expect(acceptedCount).toBe(20);
});

test('requestSignInCode counts only the unused codes of an IP address towards its 300', async () => {
  const campusAddress = '192.0.2.1';
  await consumeRateLimit(server.context, 'codesPerIp', campusAddress, 299);

  for (const email of ['ada@example.org', 'ben@example.org', 'cleo@example.org']) {
    await requestCode(campusAddress, email);
    expect((await verifyCode(campusAddress, email)).status).toBe(200);
  }
  expect(await countAccepted(2, () => requestCode(campusAddress))).toBe(1);
});
