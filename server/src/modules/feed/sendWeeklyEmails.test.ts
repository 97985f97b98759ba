import { beforeEach, expect, test } from 'vitest';
import { createBlock, createTask, createUser, type TestUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS } from '../../utils/time.ts';
import { CLAIM_DURATION_MS } from '../notifications/deliverEmail.ts';
import { updatePreferences } from '../notifications/preferences.ts';
import { sendWeeklyEmails } from './sendWeeklyEmails.ts';

const server = setUpTestServer();

let subscriber: TestUser;
let owner: TestUser;

// Each test starts one day after the subscription, so the first email is due in six days.
beforeEach(async () => {
  server.clock.freeze();
  subscriber = await createUser(server.context, { methods: ['X-ray diffraction'] });
  owner = await createUser(server.context);
  await updatePreferences(server.context, subscriber.id, { weeklyEmail: true });
  server.clock.advance(DAY_MS);
});

function runJobAfter(durationMs: number): Promise<void> {
  server.clock.advance(durationMs);
  return sendWeeklyEmails(server.context);
}

test('sendWeeklyEmails lists new matching tasks, best first, to subscribers only', async () => {
  const taskOwner = await createUser(server.context);
  const best = await createTask(server.context, taskOwner, { techniques: ['X-ray diffraction'] });
  server.clock.advance(1000);
  const second = await createTask(server.context, taskOwner);

  await runJobAfter(6 * DAY_MS);

  expect(server.mailer.sentEmails).toMatchObject([
    { to: subscriber.email, text: expect.stringMatching(`(?s:${best.id}.*${second.id})`) },
  ]);
});

test('sendWeeklyEmails sends nothing when no visible open task of another user matches', async () => {
  const blockedOwner = await createUser(server.context);
  await createBlock(server.context, subscriber, blockedOwner);
  await createTask(server.context, blockedOwner);
  await createTask(server.context, subscriber);
  await createTask(server.context, owner, { fields: ['History'] });
  await createTask(server.context, owner, { status: 'closed' });
  await createTask(server.context, owner, { visibility: 'invited' });
  await createTask(server.context, owner, { hiddenAt: server.clock.now() });

  await runJobAfter(6 * DAY_MS);

  expect(server.mailer.sentEmails).toEqual([]);
});

test('sendWeeklyEmails waits a week between emails and repeats no task', async () => {
  const first = await createTask(server.context, owner);
  await runJobAfter(6 * DAY_MS);
  server.clock.advance(DAY_MS);
  const second = await createTask(server.context, owner);

  await runJobAfter(6 * DAY_MS - 1);
  expect(server.mailer.sentEmails).toHaveLength(1);
  await runJobAfter(1);

  expect(server.mailer.sentEmails[1].text).toContain(second.id);
  expect(server.mailer.sentEmails[1].text).not.toContain(first.id);
});

test('sendWeeklyEmails sends once when several runs overlap', async () => {
  await createTask(server.context, owner);
  server.clock.advance(6 * DAY_MS);

  await Promise.all([1, 2, 3, 4].map(() => sendWeeklyEmails(server.context)));

  expect(server.mailer.sentEmails).toHaveLength(1);
});

test('sendWeeklyEmails delivers on a later run when the mailer failed', async () => {
  await createTask(server.context, owner);
  server.mailer.isFailing = true;
  await expect(runJobAfter(6 * DAY_MS)).rejects.toThrow('1 of 1 items failed');
  server.mailer.isFailing = false;

  await runJobAfter(CLAIM_DURATION_MS);

  expect(server.mailer.sentEmails).toHaveLength(1);
});

test('sendWeeklyEmails sends nothing after the user turns it off', async () => {
  await createTask(server.context, owner);
  await updatePreferences(server.context, subscriber.id, { weeklyEmail: false });

  await runJobAfter(6 * DAY_MS);

  expect(server.mailer.sentEmails).toEqual([]);
});

test('sendWeeklyEmails lists only tasks that are open to an offer the subscriber selected', async () => {
  const offers = [{ offer: 'paid_work', isSelected: true }];
  await updatePreferences(server.context, subscriber.id, { offers });
  const paidTask = await createTask(server.context, owner, { openTo: ['paid_work'] });
  const unpaidTask = await createTask(server.context, owner, { openTo: ['coauthorship'] });

  await runJobAfter(6 * DAY_MS);

  expect(server.mailer.sentEmails[0].text).toContain(paidTask.id);
  expect(server.mailer.sentEmails[0].text).not.toContain(unpaidTask.id);
});
