import { createActiveCollaboration } from '../server/test/collaborationFixtures';
import { createTask, createUser } from '../server/test/factories';
import { createModerator, createOpenCase } from '../server/test/moderationFactories';
import { decideCase, openStaffCase } from './steps/moderation';
import { expect, test } from './support/fixtures';

const TITLE = 'Author positions for sale';

test('a reported task leaves the feed, search and its link when hidden, and returns when restored', async ({
  server,
  openApp,
}) => {
  const spammer = await createUser(server.context, { displayName: 'Victor Hale' });
  const task = await createTask(server.context, spammer, { title: TITLE });
  const reader = await openApp({
    user: await createUser(server.context),
    link: `tasks/${task.id}`,
  });
  await reader.getByRole('button', { name: 'More' }).click();
  await reader.getByRole('button', { name: 'Report', exact: true }).click();
  await reader.getByRole('radio', { name: 'Authorship for sale' }).click();
  await reader.getByRole('button', { name: 'Send report' }).click();
  await expect(reader.getByRole('button', { name: 'Block Victor Hale' })).toBeVisible();

  const staff = await openApp({ user: await createModerator(server.context), link: 'staff' });
  await openStaffCase(staff);
  await decideCase(staff, 'Hide task', 'Authorship cannot be sold.');

  await reader.launch(`tasks/${task.id}`);
  await expect(reader.getByText(/no longer available/i).first()).toBeVisible();
  await reader.getByRole('button', { name: 'Go back' }).last().click();
  await expect(reader.getByText('Add methods or instruments to improve matches')).toBeVisible();
  await expect(reader.getByText(TITLE)).toBeHidden();
  await reader.getByRole('tab', { name: 'Search' }).click();
  await reader.getByRole('searchbox').fill('Author positions');
  await expect(reader.getByText('No tasks found')).toBeVisible();

  await decideCase(staff, 'Restore task', 'The owner has explained it.');

  await reader.launch();
  await reader.getByText(TITLE).click();
  await expect(reader.getByRole('button', { name: 'Send proposal' })).toBeVisible();
});

test('blocking a collaborator offers to cancel the work, and unblocking brings back their profile', async ({
  server,
  openApp,
}) => {
  const { owner, collaborator, collaboration } = await createActiveCollaboration(server.context);
  const app = await openApp({ user: owner, link: `users/${collaborator.id}` });
  await app.getByRole('button', { name: 'More actions' }).click();
  await app.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(app.getByText('Block Kwame Asante?')).toBeVisible();
  await app
    .getByRole('dialog', { name: 'Block Kwame Asante?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await app.getByRole('button', { name: 'Cancel collaboration' }).click();
  await expect(app.getByText('Cancel your collaboration too?')).toBeHidden();

  const blocked = await openApp({ user: collaborator, link: `collaborations/${collaboration.id}` });
  await expect(blocked.getByText('Cancelled', { exact: true })).toBeVisible();
  await blocked.launch(`users/${owner.id}`);
  await expect(blocked.getByText('This profile isn’t available')).toBeVisible();

  await app.launch('settings');
  await app.getByRole('button', { name: /^Blocked/ }).click();
  await app.getByRole('button', { name: 'Unblock Kwame Asante' }).click();
  await app.getByRole('button', { name: 'Unblock', exact: true }).click();
  await expect(app.getByText('No one is blocked')).toBeVisible();

  await blocked.launch(`users/${owner.id}`);
  await expect(blocked.getByRole('button', { name: 'Follow Lena Brandt' })).toBeVisible();
});

test('a suspension replaces the open app with its reason until the user is reinstated', async ({
  server,
  openApp,
}) => {
  const { author, moderator } = await createOpenCase(server.context, 'message');
  const app = await openApp({ user: author });
  await expect(app.getByRole('heading', { name: 'For You' })).toBeVisible();
  const staff = await openApp({ user: moderator, link: 'staff' });
  await openStaffCase(staff);

  await decideCase(staff, 'Suspend account', 'Repeated advertising.');

  await expect(app.getByText('Your account is suspended', { exact: true })).toBeVisible();
  await expect(app.getByText('Repeated advertising.')).toBeVisible();
  const download = app.page.waitForEvent('download');
  await app.getByRole('button', { name: 'Export my data' }).click();
  expect((await download).suggestedFilename()).toMatch(/\.json$/);

  await decideCase(staff, 'Reinstate account', 'Appeal upheld.');
  await app.getByRole('button', { name: 'Check my status' }).click();

  await expect(app.getByRole('heading', { name: 'For You' })).toBeVisible();
});
