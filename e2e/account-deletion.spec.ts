import { createAccountFixture, MARKERS } from '../server/test/accountFixtures';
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
    [`tasks/${ids.reopeningTaskId}/proposals`]: 'No proposals',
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
