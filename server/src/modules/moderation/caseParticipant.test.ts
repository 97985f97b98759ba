import { expect, test } from 'vitest';
import { createModerator, createOpenCase } from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { deleteAccount } from '../account/deletion/deleteAccount.ts';

const server = setUpTestServer();

async function createDecidedCase(action, targetType = 'task') {
  const fixture = await createOpenCase(server.context, targetType);
  await server.as(fixture.moderator).post(fixture.resolvePath, { action, reason: 'Spam.' });
  return fixture;
}

async function listAuditEntries() {
  const reader = await createModerator(server.context);
  return (await server.as(reader).get('/moderation/audit-log')).body.items;
}

test('listAuditLog gives a deleted moderator and a deleted author different pseudonyms', async () => {
  const { moderator, author } = await createDecidedCase('suspend');
  await deleteAccount(server.context, moderator.id);
  await deleteAccount(server.context, author.id);

  const [entry] = await listAuditEntries();

  const pseudonymous = {
    id: null,
    displayName: expect.stringMatching(/^Former researcher \w{6}$/),
  };
  expect(entry).toMatchObject({ moderator: pseudonymous, author: pseudonymous });
  expect(entry.moderator.displayName).not.toBe(entry.author.displayName);
});

test('listAuditLog names one subject when a suspended user signed up again and was reinstated', async () => {
  const { moderator, author, reversePath } = await createDecidedCase('suspend');
  const { email } = author;
  await deleteAccount(server.context, author.id);
  await server.anonymous.post('/auth/code', { email });
  await server.anonymous.post('/auth/verify', { email, code: server.mailer.getLatestCode(email) });
  await server.as(moderator).post(reversePath, { action: 'reinstate', reason: 'An appeal.' });

  const [reinstatement, suspension] = await listAuditEntries();

  expect(reinstatement.author.displayName).toMatch(/^New account \w{6}$/);
  expect(suspension.author).toEqual(reinstatement.author);
});

test('getModerationCase names the author of a hidden profile', async () => {
  const { moderator, author, casePath } = await createDecidedCase('hide', 'user');

  const { body } = await server.as(moderator).get(casePath);

  expect(body.author).toMatchObject({ id: author.id, displayName: author.displayName });
});
