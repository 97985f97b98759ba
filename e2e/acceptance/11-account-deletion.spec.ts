import { createAccountFixture, MARKERS } from '../../server/test/accountFixtures';
import {
  createCompletedCollaboration,
  REVIEW_INPUT,
} from '../../server/test/collaborationFixtures';
import { confirmDeletion } from '../steps/settings';
import { expect, test } from '../support/fixtures';

test('check 11: a released review shows "Former researcher" once its author is deleted', async ({
  server,
  openApp,
  apiAs,
}) => {
  const { owner, collaborator, collaboration } = await createCompletedCollaboration(server.context);
  for (const member of [owner, collaborator]) {
    await apiAs(member).POST('/collaborations/{id}/reviews', {
      params: { path: { id: collaboration.id } },
      body: REVIEW_INPUT,
    });
  }
  const authorApp = await openApp({ user: collaborator, link: `users/${collaborator.id}` });

  await authorApp.getByRole('button', { name: 'Edit profile' }).click();
  await authorApp.getByRole('button', { name: 'Delete account' }).click();
  await expect(authorApp.getByText('What stays')).toBeVisible();
  await confirmDeletion(authorApp);

  const subjectApp = await openApp({ user: owner, link: `users/${owner.id}` });
  await expect(subjectApp.getByText(REVIEW_INPUT.comment)).toBeVisible();
  await expect(subjectApp.getByText('Former researcher').first()).toBeVisible();
  await expect(subjectApp.getByText(collaborator.displayName)).toHaveCount(0);
});

test('check 11: every screen of the other party opens after a deletion', async ({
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
    '': 'For You',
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
  const app = await openApp({ user: partner });

  for (const [link, expectedText] of Object.entries(expectedTextByLink)) {
    await test.step(`open "${link}"`, async () => {
      await app.launch(link);
      await expect(app.getByText(expectedText).first()).toBeVisible();
      await expect(app.getByText(MARKERS.name)).toHaveCount(0);
    });
  }
});
