import { createProposal, createTask, createUser, getFutureDate } from '../server/test/factories';
import { APPROACH, askQuestion, fillProposal } from './steps/proposals';
import { expect, test } from './support/fixtures';

async function createOpenTask(context) {
  const owner = await createUser(context, { displayName: 'Lena Brandt' });
  const visitor = await createUser(context, { displayName: 'Maya Okafor' });
  return { owner, visitor, task: await createTask(context, owner) };
}

test('a proposal draft survives a restart and can then be sent', async ({ server, openApp }) => {
  const { visitor, task } = await createOpenTask(server.context);
  const app = await openApp({ user: visitor, link: `tasks/${task.id}` });
  await app.getByRole('button', { name: 'Send proposal' }).click();
  await fillProposal(app, getFutureDate(server.context, 14));

  await app.launch('collaborations?segment=proposals');
  await app.getByRole('button', { name: /Draft/ }).click();

  await expect(app.getByRole('textbox', { name: 'Your approach' })).toHaveValue(APPROACH);
  await app.getByRole('button', { name: 'Send proposal' }).click();
  await expect(app.getByText('Proposal sent')).toBeVisible();
});

async function openProposal({ server, openApp }, role: 'owner' | 'visitor') {
  const { task, ...users } = await createOpenTask(server.context);
  const proposal = await createProposal(server.context, task, users.visitor);
  return openApp({ user: users[role], link: `proposals/${proposal.id}` });
}

test('Proposal shows the terms that its proposer edited', async ({ server, openApp }) => {
  const app = await openProposal({ server, openApp }, 'visitor');

  await app.getByRole('button', { name: 'Edit' }).click();
  await app.getByRole('textbox', { name: /^Proposed terms/ }).fill('You cover the postage.');
  await app.getByRole('button', { name: 'Save changes' }).click();

  await expect(app.getByRole('button', { name: 'Withdraw' })).toBeVisible();
  await expect(app.getByText('You cover the postage.')).toBeVisible();
});

test('Proposal reads Withdrawn after its proposer withdraws it', async ({ server, openApp }) => {
  const app = await openProposal({ server, openApp }, 'visitor');

  await app.getByRole('button', { name: 'Withdraw' }).click();
  await app.getByRole('button', { name: 'Withdraw proposal' }).click();

  await expect(app.getByText('Withdrawn', { exact: true })).toBeVisible();
});

test('Message opens the owner’s conversation with the proposer', async ({ server, openApp }) => {
  const app = await openProposal({ server, openApp }, 'owner');

  await app.getByRole('button', { name: 'Message' }).click();

  await expect(app.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('Proposal reads Declined after the owner declines it', async ({ server, openApp }) => {
  const app = await openProposal({ server, openApp }, 'owner');

  await app.getByRole('button', { name: 'Decline' }).click();
  await app.getByRole('button', { name: 'Decline proposal' }).click();

  await expect(app.getByText('Declined', { exact: true })).toBeVisible();
});

test('an asker sees the owner’s answer without refreshing', async ({ server, openApp }) => {
  const { owner, visitor, task } = await createOpenTask(server.context);
  const askerApp = await openApp({ user: visitor, link: `tasks/${task.id}` });
  await askQuestion(askerApp, 'Are the powders hygroscopic?');

  const ownerApp = await openApp({ user: owner, link: `tasks/${task.id}/questions` });
  await ownerApp.getByRole('button', { name: 'Answer' }).click();
  await ownerApp.getByRole('textbox', { name: 'Your answer' }).fill('Only two of them.');
  await ownerApp.getByRole('button', { name: 'Publish answer' }).click();

  await expect(askerApp.getByText('Only two of them.')).toBeVisible();
});
