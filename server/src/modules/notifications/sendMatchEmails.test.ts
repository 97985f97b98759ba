import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createTask, createUser, type TestUser } from '../../../test/factories.ts';
import { createProposalNotification } from '../../../test/notificationFactories.ts';
import { startSmtpServer } from '../../../test/smtpServer.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { createSmtpMailer } from '../../mail/mailer.ts';
import { DAY_MS, HOUR_MS } from '../../utils/time.ts';
import { sendMatchAlerts } from '../matching/sendMatchAlerts.ts';
import { getPreferences, updatePreferences } from './preferences.ts';
import { sendActivityEmails } from './sendActivityEmails.ts';
import { sendMatchEmails } from './sendMatchEmails.ts';

const server = setUpTestServer();

let owner: TestUser;
let expert: TestUser;

beforeEach(async () => {
  owner = await createUser(server.context, { fields: ['Ecology'] });
  expert = await createUser(server.context, { fields: ['Ecology'] });
});

async function createAlert(title = 'Moth counts') {
  const task = await createTask(server.context, owner, { title, fields: ['Ecology'] });
  await sendMatchAlerts(server.context);
  return task;
}

async function runJobsAfter(delayMs: number): Promise<string[]> {
  server.clock.advance(delayMs);
  await sendActivityEmails(server.context);
  await sendMatchEmails(server.context);
  return server.mailer.sentEmails.map((email) => email.subject);
}

test('sendMatchEmails delivers the title, the tags and the link over SMTP', async () => {
  const task = await createAlert('Moths <i>in situ</i>');
  const smtp = await startSmtpServer();
  onTestFinished(() => smtp.stop());
  const mailer = createSmtpMailer({ ...server.context.config, SMTP_URL: smtp.url });
  server.clock.advance(HOUR_MS);

  await sendMatchEmails({ ...server.context, mailer });

  const [email] = smtp.receivedEmails;
  expect(email.subject).toBe('A task matches your expertise: Moths <i>in situ</i>');
  expect(email.text).toContain(`matches Ecology\n${server.url}/web/tasks/${task.id}`);
  expect(email.html).not.toContain('<i>');
});

test('sendMatchEmails collects the alerts that follow an email until a day has passed', async () => {
  await createAlert();
  await runJobsAfter(HOUR_MS);
  await createAlert();
  await createAlert();

  expect(await runJobsAfter(DAY_MS - HOUR_MS)).toHaveLength(1);
  expect((await runJobsAfter(HOUR_MS)).slice(1)).toEqual(['2 new tasks match your expertise']);
});

test('sendActivityEmails and sendMatchEmails each take only their own notifications', async () => {
  await createAlert();
  await createProposalNotification(server.context, expert);

  expect(await runJobsAfter(HOUR_MS)).toEqual([
    'Ben Example sent you a proposal',
    'A task matches your expertise: Moth counts',
  ]);
});

test('sendMatchEmails sends nothing when the category’s email is off', async () => {
  const categories = [{ category: 'matching_tasks', email: false }];
  await updatePreferences(server.context, expert.id, { categories });
  await createAlert();

  expect(await runJobsAfter(HOUR_MS)).toEqual([]);
});

test('sendMatchEmails omits a task that has become invited-only', async () => {
  const task = await createAlert();

  await server.as(owner).patch(`/tasks/${task.id}`, { visibility: 'invited' });

  expect(await runJobsAfter(HOUR_MS)).toEqual([]);
});

test('POST to the List-Unsubscribe URL turns off only the email of matching tasks', async () => {
  await createAlert();
  await runJobsAfter(HOUR_MS);
  const url = String(server.mailer.sentEmails[0].headers?.['List-Unsubscribe']).slice(1, -1);

  await fetch(url, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });

  const { categories } = await getPreferences(server.context, expert.id);
  expect(categories.filter(({ alert, email }) => !alert || !email)).toEqual([
    { category: 'matching_tasks', alert: true, email: false },
  ]);
});
