import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { createProposalNotification } from '../../../test/notificationFactories.ts';
import { startSmtpServer } from '../../../test/smtpServer.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { createLogger } from '../../logger.ts';
import { createPooledSmtpMailer, SMTP_POOL_SIZE } from '../../mail/mailer.ts';
import { DAY_MS, HOUR_MS } from '../../utils/time.ts';
import { FIRST_RETRY_DELAY_MS, MAX_ATTEMPT_COUNT } from './deliverEmail.ts';
import { sendActivityEmails } from './sendActivityEmails.ts';

const ADDRESS = 'ada@example.org';
const RELAY_REFUSAL = { recipientRefusals: { [ADDRESS]: '554 5.7.1 Relay access denied' } };

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  server.clock.freeze();
  owner = await createUser(server.context, { email: ADDRESS });
  await createProposalNotification(server.context, owner);
});

/** `runJobAfter` resolves with whether the job succeeded. */
async function setUpSmtp(behavior) {
  const smtp = await startSmtpServer(0, behavior);
  const mailer = createPooledSmtpMailer({ ...server.context.config, SMTP_URL: smtp.url });
  onTestFinished(() => {
    mailer.close();
    return smtp.stop();
  });
  const logLines = [];
  const logger = createLogger('error', { write: (line) => logLines.push(JSON.parse(line)) });
  function runJobAfter(durationMs) {
    server.clock.advance(durationMs);
    return sendActivityEmails({ ...server.context, mailer, logger }).then(
      () => true,
      () => false,
    );
  }
  return { smtp, logLines, runJobAfter };
}

test(
  'an email job sends one email when SMTP acknowledges it after the timeout of a request',
  { timeout: 60_000 },
  async () => {
    const { smtp, runJobAfter } = await setUpSmtp({ beforeAcknowledgement: () => sleep(11_000) });

    await runJobAfter(HOUR_MS);
    await runJobAfter(DAY_MS);

    expect(smtp.receivedEmails).toHaveLength(1);
  },
);

test.each(['554 5.7.1 Relay access denied', '550 relay not permitted', '553 5.1.8 Bad sender'])(
  'an email job fails and keeps the email when SMTP answers RCPT TO with "%s"',
  async (reply) => {
    const refusing = await setUpSmtp({ recipientRefusals: { [ADDRESS]: reply } });
    expect(await refusing.runJobAfter(HOUR_MS)).toBe(false);
    const repaired = await setUpSmtp({});

    await repaired.runJobAfter(FIRST_RETRY_DELAY_MS);

    expect(repaired.smtp.receivedEmails).toHaveLength(1);
  },
);

test('an email job doubles the retry delay after a second failure', async () => {
  const refusing = await setUpSmtp(RELAY_REFUSAL);
  await refusing.runJobAfter(HOUR_MS);
  await refusing.runJobAfter(FIRST_RETRY_DELAY_MS);
  const { smtp, runJobAfter } = await setUpSmtp({});

  await runJobAfter(2 * FIRST_RETRY_DELAY_MS - 1);
  expect(smtp.receivedEmails).toHaveLength(0);
  await runJobAfter(1);
  expect(smtp.receivedEmails).toHaveLength(1);
});

test.each([
  ['RCPT TO', RELAY_REFUSAL],
  ['DATA', { dataRefusal: '554 5.6.0 Message rejected' }],
])(
  'an email job gives up and reports an email that is always refused at %s',
  async (_, behavior) => {
    const { logLines, runJobAfter } = await setUpSmtp(behavior);
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
      await runJobAfter(DAY_MS);
    }
    const repaired = await setUpSmtp({});

    await repaired.runJobAfter(DAY_MS);

    expect(repaired.smtp.receivedEmails).toEqual([]);
    expect(logLines).toMatchObject([{ msg: 'email given up', failureCount: MAX_ATTEMPT_COUNT }]);
  },
);

test('an email job counts failures from zero again after a success', async () => {
  const refusing = await setUpSmtp(RELAY_REFUSAL);
  const accepting = await setUpSmtp({});
  await refusing.runJobAfter(HOUR_MS);
  await accepting.runJobAfter(FIRST_RETRY_DELAY_MS);
  await createProposalNotification(server.context, owner);
  await refusing.runJobAfter(DAY_MS);

  await accepting.runJobAfter(FIRST_RETRY_DELAY_MS);

  expect(accepting.smtp.receivedEmails).toHaveLength(2);
});

test('an email job sends several emails at a time, and reuses its connections', async () => {
  const emailCount = SMTP_POOL_SIZE + 3;
  for (let index = 1; index < emailCount; index += 1) {
    await createProposalNotification(server.context);
  }
  // No email is acknowledged until every connection of the pool carries one.
  const saturation = Promise.withResolvers();
  const { smtp, runJobAfter } = await setUpSmtp({
    beforeAcknowledgement() {
      if (smtp.receivedEmails.length === SMTP_POOL_SIZE) saturation.resolve();
      return saturation.promise;
    },
  });

  await runJobAfter(HOUR_MS);

  expect(smtp.receivedEmails).toHaveLength(emailCount);
  expect(smtp.connectionIds.size).toBe(SMTP_POOL_SIZE);
});
