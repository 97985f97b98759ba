import { readFile } from 'node:fs/promises';

import { createSession } from '../server/src/modules/auth/sessions';
import { createConversationPair, createMessage } from '../server/test/conversationFactories';
import { createUser } from '../server/test/factories';
import { openSettings, requestEmailChange } from './steps/settings';
import { enterCode, signIn } from './steps/signIn';
import { startTask, WIZARD_TITLE } from './steps/tasks';
import { expect, test } from './support/fixtures';

test('Settings keeps the chosen appearance after a restart', async ({ server, openApp }) => {
  const app = await openApp({ user: await createUser(server.context), link: 'settings' });
  const heading = app.getByRole('heading', { name: 'Settings' });
  const lightColor = await heading.evaluate((element) => getComputedStyle(element).color);

  await app.getByRole('button', { name: 'Appearance, System' }).click();
  await app.getByRole('radio', { name: 'Dark' }).click();
  await expect(heading).not.toHaveCSS('color', lightColor);
  await app.launch('settings');

  await expect(app.getByRole('button', { name: 'Appearance, Dark' })).toBeVisible();
});

test('Settings shares the export as a JSON file', async ({ server, openApp }) => {
  const { ada, conversationId } = await createConversationPair(server.context);
  await createMessage(server.context, conversationId, ada, 'Grüße aus 東京');
  const app = await openApp({ user: ada, link: 'settings' });

  const download = app.page.waitForEvent('download');
  await app.getByRole('button', { name: 'Export my data' }).click();

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    profile: { email: ada.email },
    messages: [{ body: 'Grüße aus 東京' }],
  });
});

test('Devices returns the revoked device to Welcome', async ({ server, openApp }) => {
  const user = await createUser(server.context);
  const token = await createSession(server.context, user.id, 'iPad Air');
  const tablet = await openApp({ user: { ...user, token } });
  await expect(tablet.getByRole('heading', { name: 'For You' })).toBeVisible();
  const phone = await openApp({ user, link: 'settings' });

  await phone.getByRole('button', { name: 'Signed-in devices' }).click();
  await phone.getByRole('button', { name: 'Sign out iPad Air' }).click();
  await phone.getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(tablet.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect(phone.getByText('iPad Air', { exact: true })).toBeHidden();
});

test('the old address undoes an email change and signs the app out', async ({
  server,
  openApp,
  page,
}) => {
  const user = await createUser(server.context);
  const newEmail = 'ada@new.example.edu';
  const app = await openApp({ user, link: 'settings' });

  await requestEmailChange(app, newEmail);
  await enterCode(app, server.mailer.getLatestCode(newEmail));
  await expect(app.getByText(newEmail, { exact: true })).toBeVisible();

  const notice = server.mailer.sentEmails.find((email) => email.to === user.email);
  await page.goto(notice?.text.match(/http\S+/)?.[0] ?? '');
  await page.getByRole('button', { name: 'Undo the change' }).click();

  await expect(page.getByRole('heading', { name: 'Your address is restored' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});

test('the web page deletes an account with an emailed code', async ({ server, page }) => {
  const { email } = await createUser(server.context);
  await page.goto(`${server.url}/web/delete-account`);

  await page.getByLabel('Your account’s email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByLabel('Six-digit code').fill(server.mailer.getLatestCode(email));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
});

test('a second account on the same device shares nothing with the first', async ({
  server,
  openApp,
}) => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  await createMessage(server.context, conversationId, ben, 'The unpublished yield is 93%');
  const secondUser = await createUser(server.context, { displayName: 'Noor Haddad' });
  const app = await openApp({ user: ada, link: 'messages' });
  const readStorage = (): Promise<string> => app.page.evaluate(() => JSON.stringify(localStorage));
  await startTask(app);
  await expect.poll(readStorage).toContain(WIZARD_TITLE);
  await expect.poll(readStorage).toContain('unpublished yield');
  await app.launch();

  await openSettings(app);
  await app.getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getByText('Sign out and lose unsent work?')).toBeVisible();
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(app, server, secondUser.email);

  await app.getByRole('tab', { name: 'Messages', exact: true }).click();
  await expect(app.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();
  await expect(app.getByText(ben.displayName)).toBeHidden();
  await app.getByRole('button', { name: 'Post a task' }).click();
  await expect(app.getByRole('textbox', { name: 'Title' })).toHaveValue('');
  const storage = await readStorage();
  for (const text of [ada.id, ada.email, ada.token, WIZARD_TITLE, 'unpublished yield']) {
    expect(storage).not.toContain(text);
  }
});
