import { expect, test } from 'vitest';
import { createOpenCase } from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { MINUTE_MS } from '../../utils/time.ts';
import { deleteAccount } from '../account/deletion/deleteAccount.ts';
import { moderateCase } from './moderateCase.ts';
import { sendSuspensionNotices } from './suspensionNotices.ts';

const server = setUpTestServer();

const SUBJECTS = ['Your Etal account is suspended', 'Your Etal account is reinstated'];

function decide({ moderator, reportId }, action) {
  return moderateCase(server.context, moderator.id, reportId, { action, reason: `To ${action}.` });
}

async function createSuspension(targetType = 'task') {
  const fixture = await createOpenCase(server.context, targetType);
  await decide(fixture, 'suspend');
  return fixture;
}

test('sendSuspensionNotices emails the reason of a suspension once', async () => {
  const { author } = await createSuspension();

  await Promise.all([sendSuspensionNotices(server.context), sendSuspensionNotices(server.context)]);

  expect(server.mailer.sentEmails).toMatchObject([
    { to: author.email, text: expect.stringContaining('To suspend.') },
  ]);
});

test('sendSuspensionNotices keeps the staff’s reason out of a reinstatement', async () => {
  await decide(await createSuspension(), 'reinstate');

  await sendSuspensionNotices(server.context);

  expect(server.mailer.sentEmails[1].text).not.toContain('To reinstate.');
});

test('sendSuspensionNotices sends both emails in order after SMTP failed', async () => {
  const fixture = await createSuspension();
  server.mailer.isFailing = true;
  await expect(sendSuspensionNotices(server.context)).rejects.toThrow();
  server.mailer.isFailing = false;
  await decide(fixture, 'reinstate');
  await sendSuspensionNotices(server.context);
  server.clock.advance(2 * MINUTE_MS);

  await sendSuspensionNotices(server.context);

  expect(server.mailer.sentEmails.map((email) => email.subject)).toEqual(SUBJECTS);
});

test('sendSuspensionNotices sends nothing to a deleted account', async () => {
  await deleteAccount(server.context, (await createSuspension()).author.id);

  await sendSuspensionNotices(server.context);

  expect(server.mailer.sentEmails).toEqual([]);
});

test('reinstateUser replaces the partner’s notice of the suspension', async () => {
  const fixture = await createSuspension('amendment');

  await decide(fixture, 'reinstate');

  const { items } = (await server.as(fixture.reader).get('/notifications')).body;
  const unreadTypes = items.filter((item) => !item.read).map((item) => item.type);
  expect(unreadTypes.filter((type) => type.startsWith('partner_'))).toEqual(['partner_reinstated']);
});
