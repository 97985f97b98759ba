import { createCompletedCollaboration } from '../../server/test/collaborationFixtures';
import { submitReview } from '../steps/collaborations';
import { expect, test } from '../support/fixtures';

const FIRST_COMMENT = 'Explained every choice and sent code I could rerun.';
const SECOND_COMMENT = 'Clear brief, and the samples arrived on time.';

test('check 7: a review stays hidden until the other member submits', async ({
  server,
  openApp,
}) => {
  const { owner, collaborator, collaboration } = await createCompletedCollaboration(server.context);
  const link = `collaborations/${collaboration.id}`;
  const firstApp = await openApp({ user: owner, link });

  await submitReview(firstApp, 5, FIRST_COMMENT);
  await expect(firstApp.getByText('Only you can see this for now')).toBeVisible();

  const secondApp = await openApp({ user: collaborator, link });
  await expect(secondApp.getByText(/Lena Brandt has written a review/)).toBeVisible();
  await expect(secondApp.getByText(FIRST_COMMENT)).toBeHidden();

  await submitReview(secondApp, 4, SECOND_COMMENT);

  for (const app of [secondApp, firstApp]) {
    await expect(app.getByText(FIRST_COMMENT)).toBeVisible();
    await expect(app.getByText(SECOND_COMMENT)).toBeVisible();
  }
});
