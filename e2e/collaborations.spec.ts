import {
  createActiveCollaboration,
  createCompletedCollaboration,
  REVIEW_INPUT,
} from '../server/test/collaborationFixtures';
import { fillReview, openCancellationSheet } from './steps/collaborations';
import { expect, test } from './support/fixtures';

const MILESTONE_TITLE = 'Samples received';

async function openOnBothPhones({ server, openApp, apiAs }, { hasMilestone }) {
  const { owner, collaborator, collaboration } = await createActiveCollaboration(server.context);
  if (hasMilestone) {
    await apiAs(owner).POST('/collaborations/{id}/milestones', {
      params: { path: { id: collaboration.id } },
      body: { title: MILESTONE_TITLE, done: true },
    });
  }
  const link = `collaborations/${collaboration.id}`;
  return {
    partnerApp: await openApp({ user: collaborator, link }),
    ownerApp: await openApp({ user: owner, link }),
  };
}

test('Collaboration shows the partner an added milestone', async ({ server, openApp, apiAs }) => {
  const { ownerApp, partnerApp } = await openOnBothPhones(
    { server, openApp, apiAs },
    { hasMilestone: false },
  );

  await ownerApp.getByRole('button', { name: 'Add milestone' }).click();
  const sheet = ownerApp.getByRole('dialog', { name: 'New milestone' });
  await sheet.getByRole('textbox', { name: 'Milestone' }).fill(MILESTONE_TITLE);
  await sheet.getByRole('button', { name: /^Due date/ }).click();
  await ownerApp.getByTestId('date-picker').fill('2099-03-15');
  await sheet.getByRole('button', { name: 'Add milestone' }).click();

  await expect(partnerApp.getByText('15 Mar 2099')).toBeVisible();
});

test('Collaboration shows the owner a milestone that the partner unticks', async ({
  server,
  openApp,
  apiAs,
}) => {
  const { ownerApp, partnerApp } = await openOnBothPhones(
    { server, openApp, apiAs },
    { hasMilestone: true },
  );
  const ownerCheckbox = ownerApp.getByRole('checkbox', { name: MILESTONE_TITLE });
  await expect(ownerCheckbox).toBeChecked();

  await partnerApp.getByRole('checkbox', { name: MILESTONE_TITLE }).click();

  await expect(ownerCheckbox).not.toBeChecked();
});

test('Undo restores a deleted milestone for the partner', async ({ server, openApp, apiAs }) => {
  const { ownerApp, partnerApp } = await openOnBothPhones(
    { server, openApp, apiAs },
    { hasMilestone: true },
  );
  const partnerCheckbox = partnerApp.getByRole('checkbox', { name: MILESTONE_TITLE });
  await ownerApp.getByRole('button', { name: 'Edit milestones' }).click();
  await ownerApp.getByRole('button', { name: `Delete ${MILESTONE_TITLE}` }).click();
  await expect(partnerCheckbox).toBeHidden();

  await ownerApp.getByRole('button', { name: 'Undo' }).click();

  await expect(partnerCheckbox).toBeChecked();
});

test('Collaboration shows the partner the reason and reopens the task when a member cancels', async ({
  server,
  apiAs,
  openApp,
}) => {
  const { owner, collaborator, task, collaboration } = await createActiveCollaboration(
    server.context,
  );
  const link = `collaborations/${collaboration.id}`;
  const ownerApp = await openApp({ user: owner, link });
  const collaboratorApp = await openApp({ user: collaborator, link });

  await openCancellationSheet(collaboratorApp);
  const sheet = collaboratorApp.getByRole('dialog', { name: 'Cancel this collaboration?' });
  await sheet.getByRole('textbox').fill('Our detector failed.');
  await sheet.getByRole('button', { name: 'Cancel collaboration' }).click();

  await expect(ownerApp.getByText(/Kwame Asante cancelled.*Our detector failed/s)).toBeVisible();
  await expect(ownerApp.getByRole('button', { name: 'Add milestone' })).toBeHidden();
  const { data } = await apiAs(owner).GET('/tasks/{id}', { params: { path: { id: task.id } } });
  expect(data?.status).toBe('open');
});

test('ReviewForm restores the draft when the app restarts', async ({ server, openApp }) => {
  const { owner, collaboration } = await createCompletedCollaboration(server.context);
  const link = `collaborations/${collaboration.id}/review`;
  const app = await openApp({ user: owner, link });
  await fillReview(app, 4, REVIEW_INPUT.comment);

  await app.launch(link);

  await expect(app.getByRole('textbox', { name: 'Your review' })).toHaveValue(REVIEW_INPUT.comment);
  await expect(app.getByRole('radio', { name: '4 stars' })).toBeChecked();
});
