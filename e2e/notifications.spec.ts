import { getPreferences } from '../server/src/modules/notifications/preferences';
import { createConversationPair, createMessage } from '../server/test/conversationFactories';
import { createTask, createUser, getFutureDate } from '../server/test/factories';
import { createProposalNotification } from '../server/test/notificationFactories';
import { sendProposal } from './steps/proposals';
import { signIn } from './steps/signIn';
import { addTag } from './steps/tags';
import { expect, test, type Device } from './support/fixtures';

const PROPOSAL_TITLE = 'Ben Example sent you a proposal';

/** Resolves once the app's socket is open, so that the next event arrives as a frame. */
async function launchConnected(app: Device, link?: string): Promise<void> {
  await app.page.addInitScript(() => {
    window.WebSocket = class extends WebSocket {
      constructor(url: string | URL, protocols?: string | string[]) {
        super(url, protocols);
        if (!String(url).endsWith('/ws')) return;
        this.addEventListener('open', () => (document.body.dataset.socket = 'open'));
      }
    };
  });
  await app.launch(link);
  await app.page.locator('body[data-socket=open]').waitFor({ state: 'attached' });
}

async function getAlertTitles(app: Device): Promise<string[]> {
  return (await app.getDisplayedPushMessages()).map(({ title }) => title);
}

test('a notification that arrives live raises an alert and counts on the bell', async ({
  server,
  createDevice,
}) => {
  const user = await createUser(server.context);
  const app = await createDevice({ user, pushPermission: 'granted' });
  await launchConnected(app);

  await createProposalNotification(server.context, user);

  await expect.poll(() => getAlertTitles(app)).toEqual([PROPOSAL_TITLE]);
  await expect(app.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('a notification’s row opens the proposal and becomes read', async ({ server, openApp }) => {
  const { owner, proposal } = await createProposalNotification(server.context);
  const app = await openApp({ user: owner, link: 'notifications' });

  await app.getByRole('button', { name: `Unread, ${PROPOSAL_TITLE}` }).click();

  await expect(app.getByText(proposal.approach)).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(app.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Mark all as read' })).toBeHidden();
});

test('an alert that is tapped while signed out opens its target after sign-in', async ({
  server,
  openApp,
  apiAs,
}) => {
  const { owner, proposal } = await createProposalNotification(server.context);
  const { data } = await apiAs(owner).GET('/notifications');
  const app = await openApp({});
  await app.getByRole('button', { name: 'Continue with email' }).waitFor();

  const url = `etal://proposals/${proposal.id}`;
  await app.tapPushMessage({ id: data?.items[0]?.id ?? '', title: '', body: '', url });
  await signIn(app, server, owner.email);

  await expect(app.getByText(proposal.approach)).toBeVisible();
  await expect
    .poll(async () => (await apiAs(owner).GET('/notifications/unread-count')).data)
    .toEqual({ unreadCount: 0 });
});

test('the permission is asked only once', async ({ server, createDevice }) => {
  const [user, owner] = [await createUser(server.context), await createUser(server.context)];
  const firstTask = await createTask(server.context, owner);
  const secondTask = await createTask(server.context, owner);
  const app = await createDevice({ user });
  await app.launch(`tasks/${firstTask.id}`);
  await sendProposal(app, getFutureDate(server.context, 20));
  await app.page.evaluate(() => (window.etalPreview.pushGateway.promptAnswer = 'denied'));

  await app.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect.poll(() => app.getPushPromptCount()).toBe(1);

  await app.launch(`tasks/${secondTask.id}`);
  await sendProposal(app, getFutureDate(server.context, 20));
  await expect(app.getByRole('button', { name: 'Turn on notifications' })).toBeHidden();
});

test('an alert appears only in the app when the permission is denied', async ({
  server,
  createDevice,
}) => {
  const user = await createUser(server.context);
  const app = await createDevice({ user, pushPermission: 'denied' });
  await launchConnected(app);

  await createProposalNotification(server.context, user);

  await expect(app.getByRole('status').filter({ hasText: PROPOSAL_TITLE })).toBeVisible();
  expect(await getAlertTitles(app)).toEqual([]);
});

test('a muted category raises no alert', async ({ server, createDevice }) => {
  const user = await createUser(server.context);
  const app = await createDevice({ user, pushPermission: 'granted' });
  await app.launch('settings/notifications');
  await app.getByRole('switch', { name: 'Proposals: Alert' }).click();
  await expect
    .poll(async () => (await getPreferences(server.context, user.id)).categories)
    .toContainEqual({ category: 'proposals', alert: false, email: true });
  await launchConnected(app);

  await createProposalNotification(server.context, user);

  await expect(app.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  expect(await getAlertTitles(app)).toEqual([]);
});

test('a message of the open conversation raises no alert', async ({ server, createDevice }) => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  const app = await createDevice({ user: ben, pushPermission: 'granted' });
  await launchConnected(app, `conversations/${conversationId}`);
  await app.getByRole('textbox', { name: 'Message' }).waitFor();

  const message = await createMessage(server.context, conversationId, ada);

  await expect(app.getByText(message.body)).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(app.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  expect(await getAlertTitles(app)).toEqual([]);
});

test('the weekly email is offered after Profile setup and then shows as on', async ({
  server,
  openApp,
}) => {
  const profile = { displayName: '', fields: [], profileCompletedAt: null };
  const app = await openApp({ user: await createUser(server.context, profile) });
  await app.getByRole('textbox', { name: 'Name' }).fill('Ada Example');
  await app.getByRole('button', { name: 'Next' }).click();
  await addTag(app, 'Fields', 'Materials chemistry');
  await app.getByRole('button', { name: 'Finish now' }).click();

  await app.getByRole('button', { name: 'Email me weekly' }).click();

  await app.getByRole('button', { name: 'Notifications', exact: true }).click();
  await app.getByRole('button', { name: 'Notification settings' }).click();
  await expect(app.getByRole('switch', { name: 'Weekly email' })).toBeChecked();
});
