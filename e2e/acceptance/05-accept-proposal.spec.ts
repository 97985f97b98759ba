import { createProposal, createTask, createUser } from '../../server/test/factories';
import { acceptProposal } from '../steps/proposals';
import { expect, test } from '../support/fixtures';

test('check 5: accepting declines the others, starts the task and opens a chat for both', async ({
  server,
  openApp,
}) => {
  const { context } = server;
  const owner = await createUser(context, { displayName: 'Lena Brandt' });
  const task = await createTask(context, owner);
  const collaborator = await createUser(context, { displayName: 'Maya Okafor' });
  for (const proposer of [collaborator, await createUser(context), await createUser(context)]) {
    await createProposal(context, task, proposer);
  }
  const collaboratorApp = await openApp({ user: collaborator, link: 'messages' });
  const ownerApp = await openApp({ user: owner, link: `tasks/${task.id}` });

  await ownerApp.getByRole('button', { name: /^3 proposals/ }).click();
  await ownerApp.getByRole('button', { name: /^Maya Okafor, Pending/ }).click();
  await acceptProposal(ownerApp);

  await ownerApp.launch(`tasks/${task.id}/proposals`);
  await expect(ownerApp.getByRole('button', { name: /^Ada Example, Declined/ })).toHaveCount(2);
  await ownerApp.launch(`tasks/${task.id}`);
  await expect(ownerApp.getByText('In progress', { exact: true })).toBeVisible();
  await ownerApp.launch('messages');
  await expect(ownerApp.getByRole('button', { name: /Maya Okafor.*Collaboration/ })).toBeVisible();
  await expect(
    collaboratorApp.getByRole('button', { name: /Lena Brandt.*Collaboration/ }),
  ).toBeVisible();
});
