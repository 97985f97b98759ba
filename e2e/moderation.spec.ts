import { moderateCase } from '../server/src/modules/moderation/moderateCase';
import { createActiveCollaboration } from '../server/test/collaborationFixtures';
import { createBlock, createTask, createUser } from '../server/test/factories';
import {
  createModerator,
  createOpenCase,
  createSpamReport,
} from '../server/test/moderationFactories';
import { decideCase, openStaffCase } from './steps/moderation';
import { expect, test } from './support/fixtures';

const TITLE = 'Author positions for sale';

async function createReportedTask(context) {
  const author = await createUser(context, { displayName: 'Victor Hale' });
  const task = await createTask(context, author, { title: TITLE });
  const reader = await createUser(context);
  await createSpamReport(context, reader, { targetType: 'task', targetId: task.id });
  return { task, reader, moderator: await createModerator(context) };
}

test('a sent report offers to block the author', async ({ server, openApp }) => {
  const author = await createUser(server.context, { displayName: 'Victor Hale' });
  const task = await createTask(server.context, author, { title: TITLE });
  const app = await openApp({ user: await createUser(server.context), link: `tasks/${task.id}` });

  await app.getByRole('button', { name: 'More' }).click();
  await app.getByRole('button', { name: 'Report', exact: true }).click();
  await app.getByRole('radio', { name: 'Authorship for sale' }).click();
  await app.getByRole('button', { name: 'Send report' }).click();

  await expect(app.getByRole('button', { name: 'Block Victor Hale' })).toBeVisible();
});

test('a hidden task leaves the feed, search and its link', async ({ server, openApp }) => {
  const { task, reader, moderator } = await createReportedTask(server.context);
  const app = await openApp({ user: reader });
  await expect(app.getByText(TITLE)).toBeVisible();
  const staffApp = await openApp({ user: moderator, link: 'staff' });
  await openStaffCase(staffApp);

  await decideCase(staffApp, 'Hide task', 'Authorship cannot be sold.');

  await app.launch(`tasks/${task.id}`);
  await expect(app.getByText(/no longer available/i).first()).toBeVisible();
  await app.getByRole('button', { name: 'Go back' }).last().click();
  await expect(app.getByText('Add methods or instruments to improve matches')).toBeVisible();
  await expect(app.getByText(TITLE)).toBeHidden();
  await app.getByRole('tab', { name: 'Search' }).click();
  await app.getByRole('searchbox').fill('Author positions');
  await expect(app.getByText('No tasks found')).toBeVisible();
});

test('a hidden user’s refused question leads to another look by staff', async ({
  server,
  openApp,
}) => {
  const { author, reader, moderator, reportId } = await createOpenCase(server.context, 'user');
  const task = await createTask(server.context, reader);
  await moderateCase(server.context, moderator.id, reportId, {
    action: 'hide',
    reason: 'Not you.',
  });
  const app = await openApp({ user: author, link: `tasks/${task.id}/questions` });
  await app.getByRole('button', { name: 'Ask a question' }).first().click();
  await app.getByRole('textbox').fill('Are the powders air-sensitive?');
  await app.getByRole('button', { name: 'Send question' }).click();
  await expect(app.getByText('Not you.')).toBeVisible();

  await app.getByRole('button', { name: 'Ask for another look' }).click();
  const staffApp = await openApp({ user: moderator, link: 'staff' });
  await openStaffCase(staffApp);
  await decideCase(staffApp, 'Restore profile', 'The name is corrected.');

  await expect(app.getByText('Your profile is visible')).toBeVisible();
});

test('a restored task returns to the feed', async ({ server, openApp }) => {
  const { reader, moderator } = await createReportedTask(server.context);
  const staffApp = await openApp({ user: moderator, link: 'staff' });
  await openStaffCase(staffApp);
  await decideCase(staffApp, 'Hide task', 'Authorship cannot be sold.');

  await decideCase(staffApp, 'Restore task', 'The owner has explained it.');

  await expect((await openApp({ user: reader })).getByText(TITLE)).toBeVisible();
});

test('blocking a collaborator offers to cancel the work', async ({ server, openApp }) => {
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

  const blockedApp = await openApp({
    user: collaborator,
    link: `collaborations/${collaboration.id}`,
  });
  await expect(blockedApp.getByText('Cancelled', { exact: true })).toBeVisible();
});

test('unblocking shows the blocked user the profile again', async ({ server, openApp }) => {
  const owner = await createUser(server.context, { displayName: 'Lena Brandt' });
  const blockedUser = await createUser(server.context, { displayName: 'Kwame Asante' });
  await createBlock(server.context, owner, blockedUser);
  const blockedApp = await openApp({ user: blockedUser, link: `users/${owner.id}` });
  await expect(blockedApp.getByText('This profile isn’t available')).toBeVisible();
  const app = await openApp({ user: owner, link: 'settings' });

  await app.getByRole('button', { name: /^Blocked/ }).click();
  await app.getByRole('button', { name: 'Unblock Kwame Asante' }).click();
  await app.getByRole('button', { name: 'Unblock', exact: true }).click();
  await expect(app.getByText('No one is blocked')).toBeVisible();

  await blockedApp.launch(`users/${owner.id}`);
  await expect(blockedApp.getByRole('button', { name: 'Follow Lena Brandt' })).toBeVisible();
});

async function suspendOpenApp({ server, openApp }) {
  const { author, moderator } = await createOpenCase(server.context, 'message');
  const app = await openApp({ user: author });
  await expect(app.getByRole('heading', { name: 'For You' })).toBeVisible();
  const staffApp = await openApp({ user: moderator, link: 'staff' });
  await openStaffCase(staffApp);
  await decideCase(staffApp, 'Suspend account', 'Repeated advertising.');
  await expect(app.getByText('Your account is suspended', { exact: true })).toBeVisible();
  return { app, staffApp };
}

test('a suspension replaces the open app with its reason', async ({ server, openApp }) => {
  const { app } = await suspendOpenApp({ server, openApp });

  await expect(app.getByText('Repeated advertising.')).toBeVisible();
});

test('a suspended user can export their data', async ({ server, openApp }) => {
  const { app } = await suspendOpenApp({ server, openApp });

  const download = app.page.waitForEvent('download');
  await app.getByRole('button', { name: 'Export my data' }).click();

  expect((await download).suggestedFilename()).toMatch(/\.json$/);
});

test('a reinstated user returns to For You without a tap', async ({ server, openApp }) => {
  const { app, staffApp } = await suspendOpenApp({ server, openApp });

  await decideCase(staffApp, 'Reinstate account', 'Appeal upheld.');

  await app.getByRole('heading', { name: 'For You' }).waitFor();
  await expect(app.getByText('Your account is suspended', { exact: true })).toBeHidden();
});
