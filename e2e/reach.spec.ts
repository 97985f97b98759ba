import { sendMatchAlerts } from '../server/src/modules/matching/sendMatchAlerts';
import { createTask, createUser, getFutureDate } from '../server/test/factories';
import { sendProposal } from './steps/proposals';
import { signIn } from './steps/signIn';
import { addTag } from './steps/tags';
import { expect, test } from './support/fixtures';

const METHOD = 'X-ray diffraction';

test('an alert leads to a proposal', async ({ server, openApp }) => {
  const owner = await createUser(server.context, { displayName: 'Lena Brandt' });
  const expert = await createUser(server.context, { methods: [METHOD] });
  const task = await createTask(server.context, owner, { techniques: [METHOD] });
  const ownerApp = await openApp({ user: owner, link: `tasks/${task.id}` });
  const expertApp = await openApp({ user: expert, pushPermission: 'granted' });
  await expect(ownerApp.getByText(task.objective)).toBeVisible();

  await sendMatchAlerts(server.context);

  await expect(ownerApp.getByText('1 matching researcher was told')).toBeVisible();
  await expertApp.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expertApp
    .getByRole('button', { name: `Lena Brandt posted a task that matches ${METHOD}` })
    .click();
  await sendProposal(expertApp, getFutureDate(server.context, 20));
  await expect(ownerApp.getByRole('button', { name: /^1 proposal/ })).toBeVisible();
});

test('a visitor follows a shared link, signs up and lands on the task', async ({
  server,
  openApp,
  createDevice,
}) => {
  const owner = await createUser(server.context, { displayName: 'Lena Brandt' });
  const task = await createTask(server.context, owner);
  const ownerApp = await openApp({ user: owner, link: `tasks/${task.id}` });
  await ownerApp.getByRole('button', { name: 'Share task' }).click();
  await ownerApp.getByRole('switch', { name: 'Anyone with the link' }).click();
  await expect(ownerApp.getByRole('switch', { name: 'Anyone with the link' })).toBeChecked();
  await ownerApp.getByRole('button', { name: 'Share link' }).click();
  const sharedUrl = (await ownerApp.getSharedLinks())[0]?.url ?? '';

  const app = await createDevice();
  await app.page.goto(sharedUrl);
  await expect(app.getByRole('heading', { name: task.title })).toBeVisible();
  // A universal link gives the app the page's own path.
  await app.launch(new URL(sharedUrl).pathname);
  await expect(app.getByText('your link opens next')).toBeVisible();
  await signIn(app, server, 'visitor@example.org');
  await expect(app.getByRole('textbox', { name: 'Name' })).toBeVisible();
  // The system ends the app during profile setup.
  await app.launch();
  await app.getByRole('textbox', { name: 'Name' }).fill('Ada Example');
  await app.getByRole('button', { name: 'Next' }).click();
  await addTag(app, 'Fields', 'Materials chemistry');
  await app.getByRole('button', { name: 'Finish now' }).click();
  await app.getByRole('button', { name: 'Not now' }).click();

  await expect(app.getByRole('heading', { name: task.title })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Send proposal' })).toBeVisible();
});
