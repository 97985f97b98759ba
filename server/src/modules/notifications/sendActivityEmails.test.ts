import { eq } from 'drizzle-orm';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createConversationPair, createMessage } from '../../../test/conversationFactories.ts';
import { createBlock, createUser } from '../../../test/factories.ts';
import { createProposalNotification } from '../../../test/notificationFactories.ts';
import { runBehindLocks } from '../../../test/overlap.ts';
import { startSmtpServer } from '../../../test/smtpServer.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import type { Context } from '../../context.ts';
import { lockUsers } from '../../db/locks.ts';
import { notificationPreferences, tasks, users } from '../../db/schema/index.ts';
import { createSmtpMailer } from '../../mail/mailer.ts';
import { HOUR_MS, MINUTE_MS } from '../../utils/time.ts';
import { deleteAccount } from '../account/deletion/deleteAccount.ts';
import { FIRST_RETRY_DELAY_MS } from './deliverEmail.ts';
import { updatePreferences } from './preferences.ts';
import { sendActivityEmails } from './sendActivityEmails.ts';

const EMAIL_DELAY_MS = 15 * MINUTE_MS;

const server = setUpTestServer();

beforeEach(() => server.clock.freeze());

function runJobAfter(durationMs: number, context = server.context): Promise<void> {
  server.clock.advance(durationMs);
  return sendActivityEmails(context);
}

function createSmtpContext(url: string): Context {
  const mailer = createSmtpMailer({ SMTP_URL: url, MAIL_FROM: 'etal@example.org' });
  return { ...server.context, mailer };
}

test('sendActivityEmails sends once a notification has been unread for 15 minutes', async () => {
  const { owner, proposal } = await createProposalNotification(server.context);

  await runJobAfter(EMAIL_DELAY_MS - 1);
  expect(server.mailer.sentEmails).toEqual([]);
  await runJobAfter(1);

  const link = expect.stringContaining(
    `${server.context.config.PUBLIC_URL}/web/proposals/${proposal.id}`,
  );
  expect(server.mailer.sentEmails).toMatchObject([
    { to: owner.email, subject: 'Ben Example sent you a proposal', text: link, html: link },
  ]);
});

test('sendActivityEmails batches notifications without message or proposal text', async () => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  const { proposal } = await createProposalNotification(server.context, ben);
  server.clock.advance(1000);
  const message = await createMessage(server.context, conversationId, ada);

  await runJobAfter(EMAIL_DELAY_MS);

  expect(server.mailer.sentEmails).toMatchObject([
    { subject: 'Ada Example sent you a message, and 1 more' },
  ]);
  for (const privateText of [message.body, proposal.approach, proposal.terms]) {
    expect(JSON.stringify(server.mailer.sentEmails)).not.toContain(privateText);
  }
});

test('sendActivityEmails holds a later notification until an hour has passed', async () => {
  const { owner, proposal: first } = await createProposalNotification(server.context);
  await runJobAfter(EMAIL_DELAY_MS);
  const { proposal: second } = await createProposalNotification(server.context, owner);

  await runJobAfter(HOUR_MS - 1);
  expect(server.mailer.sentEmails).toHaveLength(1);
  await runJobAfter(1);

  expect(server.mailer.sentEmails[1].text).toContain(second.id);
  expect(server.mailer.sentEmails[1].text).not.toContain(first.id);
});

test('sendActivityEmails sends once when several runs overlap', async () => {
  await createProposalNotification(server.context);
  server.clock.advance(EMAIL_DELAY_MS);

  await Promise.all([1, 2, 3, 4].map(() => sendActivityEmails(server.context)));
  await runJobAfter(2 * HOUR_MS);

  expect(server.mailer.sentEmails).toHaveLength(1);
});

test('sendActivityEmails skips a notification that was read', async () => {
  const { owner } = await createProposalNotification(server.context);
  await server.as(owner).post('/notifications/read', {});

  await runJobAfter(EMAIL_DELAY_MS);

  expect(server.mailer.sentEmails).toEqual([]);
});

test('sendActivityEmails skips a muted category and does not delay the next email for it', async () => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  await updatePreferences(server.context, ben.id, {
    categories: [{ category: 'messages', email: false }],
  });
  await createMessage(server.context, conversationId, ada);
  await runJobAfter(EMAIL_DELAY_MS);
  await createProposalNotification(server.context, ben);

  await runJobAfter(EMAIL_DELAY_MS);

  expect(server.mailer.sentEmails).toMatchObject([{ subject: 'Ben Example sent you a proposal' }]);
});

test('sendActivityEmails skips the notifications of a blocked actor', async () => {
  const { owner, proposer } = await createProposalNotification(server.context);
  await createBlock(server.context, owner, proposer);

  await runJobAfter(EMAIL_DELAY_MS);

  expect(server.mailer.sentEmails).toEqual([]);
});

test.each(['owner', 'proposer'] as const)(
  'sendActivityEmails sends nothing about a proposal when the %s is suspended',
  async (role) => {
    const fixture = await createProposalNotification(server.context);
    await server.context.db
      .update(users)
      .set({ suspendedAt: server.clock.now() })
      .where(eq(users.id, fixture[role].id));

    await runJobAfter(EMAIL_DELAY_MS);

    expect(server.mailer.sentEmails).toEqual([]);
  },
);

test('sendActivityEmails escapes a task title in the HTML part', async () => {
  await createProposalNotification(server.context);
  await server.context.db.update(tasks).set({ title: 'Grains <i>in situ</i> & after' });

  await runJobAfter(EMAIL_DELAY_MS);

  expect(server.mailer.sentEmails[0].html).toContain('Grains &lt;i&gt;in situ&lt;/i&gt; &amp;');
});

test('sendActivityEmails delivers on a later run when SMTP was down', async () => {
  await createProposalNotification(server.context);
  const stoppedSmtp = await startSmtpServer();
  await stoppedSmtp.stop();
  const context = createSmtpContext(stoppedSmtp.url);
  await expect(runJobAfter(EMAIL_DELAY_MS, context)).rejects.toThrow('1 of 1 items failed');
  const smtp = await startSmtpServer(stoppedSmtp.port);
  onTestFinished(() => smtp.stop());

  await runJobAfter(FIRST_RETRY_DELAY_MS, context);

  expect(smtp.receivedEmails).toMatchObject([{ subject: 'Ben Example sent you a proposal' }]);
  expect(smtp.receivedEmails[0].headerLines).toContainEqual({
    key: 'list-unsubscribe-post',
    line: 'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
  });
});

test('sendActivityEmails delivers to others and retries when SMTP defers one address', async () => {
  const smtp = await startSmtpServer(0, {
    recipientRefusals: { 'full@example.org': '452 4.2.2 Mailbox full' },
  });
  onTestFinished(() => smtp.stop());
  const context = createSmtpContext(smtp.url);
  await createProposalNotification(
    context,
    await createUser(context, { email: 'full@example.org' }),
  );
  await createProposalNotification(context);

  await expect(runJobAfter(EMAIL_DELAY_MS, context)).rejects.toThrow('1 of 2 items failed');
  await expect(runJobAfter(FIRST_RETRY_DELAY_MS, context)).rejects.toThrow('1 of 1 items failed');

  expect(smtp.receivedEmails).toHaveLength(1);
});

test('sendActivityEmails does not retry an address that SMTP rejects for good', async () => {
  const smtp = await startSmtpServer(0, {
    recipientRefusals: { 'gone@example.org': '550 5.1.1 No such user' },
  });
  onTestFinished(() => smtp.stop());
  const context = createSmtpContext(smtp.url);
  await createProposalNotification(
    context,
    await createUser(context, { email: 'gone@example.org' }),
  );

  await runJobAfter(EMAIL_DELAY_MS, context);
  await runJobAfter(2 * HOUR_MS);

  expect(server.mailer.sentEmails).toEqual([]);
});

test('sendActivityEmails stores no preferences when the recipient is deleted during the run', async () => {
  const { owner } = await createProposalNotification(server.context);

  await runBehindLocks(server.context, (context) => lockUsers(context, [owner.id]), [
    () => deleteAccount(server.context, owner.id),
    () => runJobAfter(EMAIL_DELAY_MS),
  ]);

  expect(await server.context.db.select().from(notificationPreferences)).toEqual([]);
});
