import { createProposal, createTask, createUser } from '../../server/test/factories';
import { expect, test } from '../support/fixtures';

test('check 4: a task shows "Proposal pending" and takes no second proposal', async ({
  server,
  openApp,
}) => {
  const proposer = await createUser(server.context);
  const task = await createTask(server.context, await createUser(server.context));
  await createProposal(server.context, task, proposer);

  const app = await openApp({ user: proposer, link: `tasks/${task.id}` });

  await expect(app.getByRole('button', { name: 'Proposal pending' })).toBeDisabled();
  await expect(app.getByRole('button', { name: 'Send proposal' })).toHaveCount(0);
});
