import { runDailyJobs } from '../../server/src/jobs/scheduledJobs';
import { DAY_MS } from '../../server/src/utils/time';
import {
  createCompletedCollaboration,
  REVIEW_INPUT,
} from '../../server/test/collaborationFixtures';
import { expect, test } from '../support/fixtures';

test('check 8: the daily job releases a single review 14 days after completion', async ({
  server,
  apiAs,
  openApp,
}) => {
  const { owner, collaborator, collaboration } = await createCompletedCollaboration(server.context);
  await apiAs(owner).POST('/collaborations/{id}/reviews', {
    params: { path: { id: collaboration.id } },
    body: REVIEW_INPUT,
  });
  server.clock.advance(14 * DAY_MS);
  const app = await openApp({ user: collaborator, link: `collaborations/${collaboration.id}` });
  await expect(app.getByText(/Lena Brandt wrote a review/)).toBeVisible();
  await expect(app.getByText(REVIEW_INPUT.comment)).toBeHidden();

  await runDailyJobs(server.context);

  await expect(app.getByText(REVIEW_INPUT.comment)).toBeVisible();
  await expect(app.getByRole('button', { name: 'Write review' })).toBeHidden();
});
