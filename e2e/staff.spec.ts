import { resolveTags } from '../server/src/modules/tags/resolveTags';
import { createTask, createUser } from '../server/test/factories';
import { createModerator, createTarget } from '../server/test/moderationFactories';
import { addTag } from './steps/tags';
import { expect, test } from './support/fixtures';

test('a moderator suspends an answer’s author and hides the answer from its menu', async ({
  server,
  openApp,
}) => {
  const { taskId, reader } = await createTarget(server.context, 'answer');
  const link = `tasks/${taskId}/questions`;
  const askerApp = await openApp({ user: reader, link });
  await expect(askerApp.getByRole('button', { name: 'Report answer' })).toBeVisible();
  const app = await openApp({ user: await createModerator(server.context), link });

  await app.getByRole('button', { name: /’s answer$/ }).click();
  await app.getByRole('button', { name: /^Suspend/ }).click();
  await expect(app.getByRole('checkbox', { name: /Hide this answer too/ })).toBeChecked();
  await app.getByRole('textbox', { name: 'Reason' }).fill('Insulting.');
  await app.getByRole('button', { name: 'Suspend account' }).click();

  await expect(app.getByText('Account suspended')).toBeVisible();
  await expect(app.getByText(/^Hid .*’s answer/)).toBeVisible();
  await expect(askerApp.getByText('Only a fool would ask.')).toBeHidden();
});

test('a moderator hides a profile and opens it from its case', async ({ server, openApp }) => {
  const { id } = await createUser(server.context, {
    displayName: 'Victor Hale',
    bio: 'A laureate.',
  });
  const app = await openApp({ user: await createModerator(server.context), link: `users/${id}` });

  await app.getByRole('button', { name: 'More actions' }).click();
  await app.getByRole('button', { name: 'Hide profile' }).click();
  await app.getByRole('textbox', { name: 'Reason' }).fill('Impersonation.');
  await app.getByRole('button', { name: 'Hide profile' }).click();
  await app.getByRole('button', { name: /^Victor Hale/ }).click();

  await expect(app.getByText('Hidden by Etal staff')).toBeVisible();
  await expect(app.getByText('A laureate.')).toBeVisible();
});

test('a moderator alerts a researcher about a waiting task', async ({ server, openApp }) => {
  const { context } = server;
  const fieldIds = await resolveTags(context, 'field', ['Ecology'], 'fields');
  await createTask(context, await createUser(context), { title: 'Count the newts', fieldIds });
  await createUser(context, { displayName: 'Maya Okafor', fieldIds });
  const app = await openApp({ user: await createModerator(context), link: 'staff' });

  await app.getByRole('tab', { name: 'Overview' }).click();
  await app.getByRole('button', { name: /^Count the newts/ }).click();
  await app.getByRole('button', { name: 'Alert Maya Okafor' }).click();

  await expect(app.getByText('Alerted', { exact: true })).toBeVisible();
});

test('a moderator merges a custom tag and finds that in the audit log', async ({
  server,
  openApp,
}) => {
  const { context } = server;
  await resolveTags(context, 'field', ['Eccology'], 'fields');
  const app = await openApp({ user: await createModerator(context), link: 'staff?section=tags' });

  await app.getByRole('button', { name: /^Eccology/ }).click();
  await app.getByRole('button', { name: 'Merge into another tag' }).click();
  await addTag(app, 'Merge into', 'Ecology');
  await app.getByRole('textbox', { name: 'Reason' }).fill('A typo.');
  await app.getByRole('button', { name: 'Merge tags' }).click();
  await app.getByRole('button', { name: 'Audit log' }).click();

  await expect(app.getByText('Merged “Eccology” into “Ecology”')).toBeVisible();
});
