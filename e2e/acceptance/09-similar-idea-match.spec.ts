import { createTask, createUser } from '../../server/test/factories';
import { expect, test } from '../support/fixtures';

test('check 9: two taps on "Similar idea" count 2 and open one conversation', async ({
  server,
  openApp,
  apiAs,
}) => {
  const task = await createTask(server.context, await createUser(server.context));
  const userA = await createUser(server.context, { displayName: 'Amira Said' });
  const userC = await createUser(server.context, { displayName: 'Chen Wei' });
  const appA = await openApp({ user: userA, link: `tasks/${task.id}` });
  const appC = await openApp({ user: userC, link: `tasks/${task.id}` });

  await appA.getByRole('button', { name: /^Similar idea/ }).click();
  const firstTap = appA.page.waitForResponse(
    (response) => response.url().endsWith('/similar') && response.request().method() === 'POST',
  );
  await appA.getByRole('button', { name: 'I’m in' }).click();
  await firstTap;
  await expect(appA.getByText('Waiting for a match')).toBeVisible();
  await appC.getByRole('button', { name: /^Similar idea/ }).click();
  await appC.getByRole('button', { name: 'I’m in' }).click();

  await expect(appC.getByText('Similar idea · 2')).toBeVisible();
  await expect(appA.getByText('Similar idea · 2')).toBeVisible();
  const { data: conversations } = await apiAs(userC).GET('/conversations');
  expect(conversations?.items).toMatchObject([{ kind: 'similar_idea', taskId: task.id }]);
  await appA.getByRole('button', { name: 'Open chat' }).click();
  await expect(appA.getByText('Chen Wei', { exact: true }).first()).toBeVisible();
});
