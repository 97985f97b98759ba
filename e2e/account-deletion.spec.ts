import { createAccountFixture, MARKERS } from '../server/test/accountFixtures';
import { createUser } from '../server/test/factories';
import { startTask, WIZARD_TITLE } from './steps/tasks';
import { expect, test } from './support/fixtures';

test('every screen of the other party opens after a deletion', async ({
  server,
  openApp,
  apiAs,
}) => {
  test.slow();
  const { user, partner, ...ids } = await createAccountFixture(server);
  await apiAs(user).DELETE('/me');
  const collaborations = (await apiAs(partner).GET('/collaborations')).data?.items ?? [];
  const proposals = (await apiAs(partner).GET('/me/proposals')).data?.items ?? [];
  const declinedProposal = proposals.find((proposal) => proposal.status === 'declined');
  const expectedTextByLink = {
    messages: 'Former researcher',
    [`conversations/${ids.directConversationId}`]: 'This message was deleted',
    collaborations: 'Finished',
    'collaborations?segment=tasks': 'Task about oxides',
    'collaborations?segment=proposals': 'Declined',
    ...Object.fromEntries(
      collaborations.map(({ id }) => [`collaborations/${id}`, 'Post the samples']),
    ),
    [`proposals/${declinedProposal?.id}`]: 'Declined',
    [`tasks/${ids.partnerTaskId}`]: 'Task about oxides',
    [`tasks/${ids.reopeningTaskId}/proposals`]: 'No pending proposals',
    [`tasks/${ids.userTaskId}`]: 'no longer available',
    [`users/${user.id}`]: 'available',
    network: 'No connections',
    notifications: 'cancelled',
  };
  const notificationId = (await apiAs(partner).GET('/notifications')).data?.items[0]?.id ?? '';
  const app = await openApp({ user: partner });
  const feedHeading = app.getByRole('heading', { name: 'For You' });
  // A tapped notification opens a link without restarting the app, which is much faster.
  const openLink = (link: string): Promise<void> =>
    app.tapPushMessage({ id: notificationId, title: '', body: '', url: `etal://${link}` });
  await expect(feedHeading).toBeVisible();

  for (const [link, expectedText] of Object.entries(expectedTextByLink)) {
    await test.step(`open "${link}"`, async () => {
      await openLink(link);
      await expect(feedHeading).toBeHidden();
      await expect(app.getByText(expectedText).first()).toBeVisible();
      await expect(app.getByText(MARKERS.name)).toHaveCount(0);
      await openLink('feed');
      await expect(feedHeading).toBeVisible();
    });
  }
});

test('a deletion whose response is lost is reported, and erases the phone', async ({
  server,
  openApp,
}) => {
  const app = await openApp({ user: await createUser(server.context) });
  const readStorage = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await startTask(app);
  await expect.poll(readStorage).toContain(WIZARD_TITLE);
  await app.openLink('settings');
  await app.getByRole('button', { name: 'Data deletion request' }).click();
  await app.getByRole('button', { name: 'Delete account' }).click();
  await app.dropNextResponse('/me');

  await app.getByRole('button', { name: 'Delete for good' }).click();

  await expect(app.getByText(/account .*deleted/)).toBeVisible();
  await expect(app.getByText(/Sign in again/)).toBeHidden();
  await expect.poll(readStorage).not.toContain(WIZARD_TITLE);
});
