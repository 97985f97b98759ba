import { createTask, createUser } from '../server/test/factories';
import { expect, test } from './support/fixtures';

test('an invitation to a suggested researcher reaches them as a notification that opens the task', async ({
  server,
  openApp,
}) => {
  const owner = await createUser(server.context, { displayName: 'Lena Brandt' });
  const invitee = await createUser(server.context, { displayName: 'Hiro Tanaka' });
  const task = await createTask(server.context, owner);
  const ownerApp = await openApp({ user: owner, link: `tasks/${task.id}` });

  await ownerApp.getByRole('button', { name: 'Invite Hiro Tanaka' }).click();
  await expect(ownerApp.getByText('Invited', { exact: true })).toBeVisible();

  const inviteeApp = await openApp({ user: invitee, link: 'notifications' });
  await inviteeApp.getByRole('button', { name: /Lena Brandt invited you/ }).click();
  await expect(inviteeApp.getByRole('heading', { name: task.title })).toBeVisible();
});
