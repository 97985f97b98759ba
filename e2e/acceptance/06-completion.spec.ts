import { createActiveCollaboration } from '../../server/test/collaborationFixtures';
import { confirmCompletion } from '../steps/collaborations';
import { expect, test } from '../support/fixtures';

test('check 6: a collaboration stays active until both members confirm', async ({
  server,
  openApp,
}) => {
  const { owner, collaborator, collaboration } = await createActiveCollaboration(server.context);
  const ownerApp = await openApp({ user: owner, link: `collaborations/${collaboration.id}` });

  await confirmCompletion(ownerApp);

  await expect(ownerApp.getByText(/Waiting for Kwame Asante/)).toBeVisible();
  await expect(ownerApp.getByText('Active', { exact: true })).toBeVisible();

  const collaboratorApp = await openApp({ user: collaborator, link: 'collaborations' });
  await confirmCompletion(collaboratorApp);

  await expect(collaboratorApp.getByRole('button', { name: /^Write review/ })).toBeVisible();
  await expect(ownerApp.getByText('Completed', { exact: true })).toBeVisible();
});
