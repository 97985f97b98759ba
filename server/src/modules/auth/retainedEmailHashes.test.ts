import { expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { createOpenCase } from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { retainedEmailHashes } from '../../db/schema/index.ts';
import { runDailyJobs } from '../../jobs/scheduledJobs.ts';

const server = setUpTestServer();

const SUSPENSION = { action: 'suspend', reason: 'Selling authorship' };

async function signIn(email: string) {
  await server.anonymous.post('/auth/code', { email });
  const code = server.mailer.getLatestCode(email);
  return (await server.anonymous.post('/auth/verify', { email, code })).body;
}

function countHashes(): Promise<number> {
  return server.context.db.$count(retainedEmailHashes);
}

test('signIn creates a fresh account, and no hash is kept, when the deleted user was not reported', async () => {
  const user = await createUser(server.context);
  await server.as(user).delete('/me');
  expect(await countHashes()).toBe(0);

  const session = await signIn(user.email);

  expect(session.user).toMatchObject({ isProfileComplete: false, suspension: null });
  expect(session.user.id).not.toBe(user.id);
});

test('signIn keeps a suspension across repeated deletions', async () => {
  const { author, moderator, resolvePath } = await createOpenCase(server.context, 'user');
  await server.as(moderator).post(resolvePath, SUSPENSION);
  await server.as(author).delete('/me');
  await server.as(await signIn(author.email)).delete('/me');
  await runDailyJobs(server.context);

  expect((await signIn(author.email)).user.suspension).toEqual({ reason: SUSPENSION.reason });
});

test('signIn applies a suspension that was decided after the deletion', async () => {
  const { author, moderator, resolvePath } = await createOpenCase(server.context, 'message');
  await server.as(author).delete('/me');
  await runDailyJobs(server.context);
  await server.as(moderator).post(resolvePath, SUSPENSION);

  expect((await signIn(author.email)).user.suspension).toEqual({ reason: SUSPENSION.reason });
  expect(await countHashes()).toBe(0);
});

test('a suspension reaches the new account when it is decided after the new sign-up', async () => {
  const { author, moderator, resolvePath } = await createOpenCase(server.context, 'task');
  await server.as(author).delete('/me');
  const session = await signIn(author.email);
  expect(session.user.suspension).toBeNull();

  await server.as(moderator).post(resolvePath, SUSPENSION);

  expect((await server.as(session).get('/me')).body.suspension).not.toBeNull();
});

test('a moderator can reinstate a new account that inherited a suspension', async () => {
  const fixture = await createOpenCase(server.context, 'user');
  await server.as(fixture.moderator).post(fixture.resolvePath, SUSPENSION);
  await server.as(fixture.author).delete('/me');
  const session = await signIn(fixture.author.email);

  await server
    .as(fixture.moderator)
    .post(fixture.reversePath, { action: 'reinstate', reason: 'The appeal was upheld' });

  expect((await server.as(session).get('/me')).body.suspension).toBeNull();
});

test('the daily job drops the hash when the last report is dismissed', async () => {
  const { author, moderator, resolvePath } = await createOpenCase(server.context, 'user');
  await server.as(author).delete('/me');
  expect(await countHashes()).toBe(1);

  await server.as(moderator).post(resolvePath, { action: 'dismiss', reason: 'Nothing is wrong' });
  await runDailyJobs(server.context);

  expect(await countHashes()).toBe(0);
});

test('POST /me/email/code sends no code when the address carries a suspension', async () => {
  const suspendedUser = await createUser(server.context, { suspendedAt: new Date() });
  await server.as(suspendedUser).delete('/me');
  const user = await createUser(server.context);

  await server.as(user).post('/me/email/code', { email: suspendedUser.email });

  expect(server.mailer.sentEmails).toMatchObject([
    { subject: 'This address is already in use on Etal' },
  ]);
});
