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
