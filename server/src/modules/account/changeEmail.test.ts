import { expect, test } from 'vitest';
import { getUserRow } from '../../../test/collaborationFixtures.ts';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { emailChanges } from '../../db/schema/index.ts';
import { runDailyJobs } from '../../jobs/scheduledJobs.ts';
import { DAY_MS, MINUTE_MS } from '../../utils/time.ts';
import { createSession } from '../auth/sessions.ts';
import { sendDueChangeNotices } from './emailChangeNotices.ts';

const server = setUpTestServer();

const OLD_EMAIL = 'ada@old.example.edu';
const NEW_EMAIL = 'ada@new.example.org';

function createAda(overrides = {}) {
  return createUser(server.context, { email: OLD_EMAIL, ...overrides });
}

async function requestCode(user, email = NEW_EMAIL): Promise<string> {
  await server.as(user).post('/me/email/code', { email });
  return server.mailer.getLatestCode(email);
}

async function changeEmail(user, email = NEW_EMAIL) {
  return server.as(user).post('/me/email', { email, code: await requestCode(user, email) });
}

function getUndoPaths(email = OLD_EMAIL): string[] {
  return server.mailer.sentEmails
    .filter((sent) => sent.to === email)
    .flatMap((sent) => sent.text.match(/\/web\/undo-email-change\S+/) ?? []);
}

async function getEmail(user): Promise<string | null> {
  return (await getUserRow(server.context, user)).email;
}

test('POST /me/email changes the address, whatever its case, when the code is right', async () => {
  const user = await createAda();
  const code = await requestCode(user);

  const response = await server.as(user).post('/me/email', { email: ' ADA@new.example.org', code });

  expect(response).toMatchObject({ status: 200, body: { id: user.id, email: NEW_EMAIL } });
});

test('POST /me/email returns 422 when the code is a sign-in code', async () => {
  const user = await createAda();
  await server.anonymous.post('/auth/code', { email: NEW_EMAIL });
  const code = server.mailer.getLatestCode(NEW_EMAIL);

  expect((await server.as(user).post('/me/email', { email: NEW_EMAIL, code })).status).toBe(422);
});

test('POST /me/email returns 200 and sends one notice when it is repeated', async () => {
  const user = await createAda();
  const body = { email: NEW_EMAIL, code: await requestCode(user) };
  await server.as(user).post('/me/email', body);

  expect((await server.as(user).post('/me/email', body)).status).toBe(200);
  expect(getUndoPaths()).toHaveLength(1);
});

test('POST /me/email/code returns 422 when the address is the user’s own', async () => {
  const response = await server.as(await createAda()).post('/me/email/code', { email: OLD_EMAIL });

  expect(response.status).toBe(422);
  expect(response.body.fieldErrors).toEqual({ email: 'This is already your address' });
});

test('both routes answer the same, limits included, when the address is taken', async () => {
  const api = server.as(await createAda());
  const { email: takenEmail } = await createUser(server.context);
  async function collectAnswers(email: string) {
    const responses = [await api.post('/me/email', { email, code: '123456' })];
    for (let index = 0; index < 6; index++) {
      responses.push(await api.post('/me/email/code', { email }));
    }
    return responses.map(({ status, body }) => ({ status, body }));
  }

  const answers = await collectAnswers(takenEmail);

  expect(answers).toEqual(await collectAnswers(NEW_EMAIL));
  expect(answers.map((answer) => answer.status)).toEqual([422, 204, 204, 204, 204, 204, 429]);
  expect(() => server.mailer.getLatestCode(takenEmail)).toThrow('has no code');
});

test('POST /me/email returns the wrong-code error when the address was taken after the code', async () => {
  const user = await createAda();
  const code = await requestCode(user);
  await createUser(server.context, { email: NEW_EMAIL });

  const response = await server.as(user).post('/me/email', { email: NEW_EMAIL, code });

  expect(response.body.fieldErrors).toEqual({ code: 'That code is wrong or has expired' });
});

test.each([
  ['old.example.edu', NEW_EMAIL, 'new.example.org'],
  ['old.example.edu', 'ada@gmail.com', null],
  [null, NEW_EMAIL, null],
])('POST /me/email turns the badge %s, for %s, into %s', async (emailDomain, email, expected) => {
  const response = await changeEmail(await createAda({ emailDomain }), email);

  expect(response.body.emailDomain).toBe(expected);
});

test('the notice is sent once, with a link valid for 7 more days, when SMTP recovers', async () => {
  const user = await createAda();
  const code = await requestCode(user);
  server.mailer.isFailing = true;
  expect((await server.as(user).post('/me/email', { email: NEW_EMAIL, code })).status).toBe(200);

  server.mailer.isFailing = false;
  server.clock.advance(3 * DAY_MS);
  await Promise.all([sendDueChangeNotices(server.context), sendDueChangeNotices(server.context)]);
  server.clock.advance(7 * DAY_MS - MINUTE_MS);
  await sendDueChangeNotices(server.context);

  expect(getUndoPaths()).toHaveLength(1);
  expect((await server.anonymous.get(getUndoPaths()[0])).status).toBe(200);
});

test('GET on the undo link shows a form and changes nothing', async () => {
  const user = await createAda();
  await changeEmail(user);

  const response = await server.anonymous.get(getUndoPaths()[0]);

  expect(response.body).toContain('<form method="post">');
  expect((await server.as(user).get('/me')).body.email).toBe(NEW_EMAIL);
});

test('POST on the undo link restores the address and badge and revokes every session', async () => {
  const user = await createAda({ emailDomain: 'old.example.edu' });
  const otherSession = { token: await createSession(server.context, user.id) };
  await changeEmail(user);

  expect((await server.anonymous.post(getUndoPaths()[0])).status).toBe(200);

  expect(await getUserRow(server.context, user)).toMatchObject({
    email: OLD_EMAIL,
    emailDomain: 'old.example.edu',
  });
  expect((await server.as(user).get('/me')).status).toBe(401);
  expect((await server.as(otherSession).get('/me')).status).toBe(401);
});

test('the undo link returns 404, and the daily job erases the old address, after 7 days', async () => {
  await changeEmail(await createAda());
  server.clock.advance(7 * DAY_MS);

  expect((await server.anonymous.post(getUndoPaths()[0])).status).toBe(404);
  await runDailyJobs(server.context);
  expect(await server.context.db.$count(emailChanges)).toBe(0);
});

test.each(['', '?token=unknown', '?token=%00'])(
  'the undo page returns 404 for the query "%s"',
  async (query) => {
    expect((await server.anonymous.post(`/web/undo-email-change${query}`)).status).toBe(404);
  },
);

test('an undo invalidates its own link and the links of later changes', async () => {
  const user = await createAda();
  await changeEmail(user);
  await changeEmail(user, 'third@example.org');

  await server.anonymous.post(getUndoPaths()[0]);

  expect((await server.anonymous.post(getUndoPaths()[0])).status).toBe(404);
  expect((await server.anonymous.post(getUndoPaths(NEW_EMAIL)[0])).status).toBe(404);
  expect(await getEmail(user)).toBe(OLD_EMAIL);
});

test('an undo restores the address when an account without a profile has taken it', async () => {
  const user = await createAda();
  await changeEmail(user);
  await createAda({ profileCompletedAt: null });

  await server.anonymous.post(getUndoPaths()[0]);

  expect(await getEmail(user)).toBe(OLD_EMAIL);
});

test('an undo only revokes the sessions when an account with a profile has taken the address', async () => {
  const user = await createAda();
  await changeEmail(user);
  const newerUser = await createAda();

  expect((await server.anonymous.post(getUndoPaths()[0])).status).toBe(409);

  expect((await server.as(user).get('/me')).status).toBe(401);
  expect(await getEmail(newerUser)).toBe(OLD_EMAIL);
});
