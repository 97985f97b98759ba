import { createTask, createUser } from '../../server/test/factories';
import { expect, test, type Device } from '../support/fixtures';
import { createScreenVisits, type ScreenVisit } from './screenVisits';

const OFFLINE_BANNER = /^You’re offline\./;
const OFFLINE_STATE_TITLE = 'Not saved on this phone yet';

async function openScreen(
  app: Device,
  { link, buttons = [], content }: ScreenVisit,
): Promise<void> {
  await app.openLink('feed');
  await expect(app.getByRole('heading', { name: 'For You' })).toBeVisible();
  await app.openLink(link);
  for (const name of buttons) await app.getByRole('button', { name }).first().click();
  await expect(app.getByText(content).first()).toBeVisible();
}

async function waitForSavedCache(app: Device, text: string): Promise<void> {
  await expect
    .poll(() => app.page.evaluate(() => localStorage.getItem('apiCache')))
    .toContain(text);
}

test('every visited screen shows its content and the banner after an offline restart', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { user, visits } = await createScreenVisits(server);
  const app = await openApp({ user });
  await expect(app.getByText(visits.ForYou.content)).toBeVisible();
  for (const [name, visit] of Object.entries(visits)) {
    await test.step(`${name} online`, () => openScreen(app, visit));
  }
  await waitForSavedCache(app, visits.AuditLog.content);

  await app.goOffline();
  await app.launch();

  await expect(app.getByText(visits.ForYou.content)).toBeVisible();
  for (const [name, visit] of Object.entries(visits)) {
    await test.step(`${name} offline`, async () => {
      await openScreen(app, visit);
      await expect.soft(app.getByText(OFFLINE_BANNER), name).toBeVisible();
      await expect.soft(app.getByText(OFFLINE_STATE_TITLE), name).toHaveCount(0);
    });
  }
});

test('an unvisited screen shows the offline state and loads on reconnect', async ({
  server,
  openApp,
}) => {
  const { user, visits } = await createScreenVisits(server);
  const app = await openApp({ user });
  await waitForSavedCache(app, visits.ForYou.content);
  await app.goOffline();

  const { Search, Task, Questions, Proposals, Conversation, Collaboration, Network, Profile } =
    visits;
  for (const { link } of [
    Search,
    Task,
    Questions,
    Proposals,
    Conversation,
    Collaboration,
    Network,
    Profile,
  ]) {
    await test.step(link, () => openScreen(app, { link, content: OFFLINE_STATE_TITLE }));
  }
  await app.goOnline();

  await expect(app.getByText(Profile.content)).toBeVisible();
});

test('the offline toast says what was not done, below the banner', async ({ server, openApp }) => {
  const task = await createTask(server.context, await createUser(server.context));
  const app = await openApp({ user: await createUser(server.context), link: `tasks/${task.id}` });
  const saveButton = app.getByRole('button', { name: 'Save task' });
  await saveButton.waitFor();
  await app.goOffline();
  const banner = await app.getByRole('status').filter({ hasText: OFFLINE_BANNER }).boundingBox();

  await saveButton.click();

  const toast = app.getByRole('status').filter({ hasText: 'Your saved tasks weren’t changed' });
  await expect
    .poll(async () => (await toast.boundingBox())?.y)
    .toBeGreaterThan(banner!.y + banner!.height);
});
