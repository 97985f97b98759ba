import { createProposal, createTask, createUser, getFutureDate } from '../server/test/factories';
import { fillProposal } from './steps/proposals';
import { fillWizardUntilTimeline, pickDate, pickInvitee, WIZARD_TITLE } from './steps/tasks';
import { expect, test } from './support/fixtures';

const DETAILS = 'We expect the drought plots to lose nitrifiers first.';

async function createPeople(context) {
  return {
    owner: await createUser(context, { displayName: 'Aditi Nair' }),
    hiro: await createUser(context, { displayName: 'Hiro Tanaka' }),
    maya: await createUser(context, { displayName: 'Maya Okafor' }),
  };
}

function pressButton(app, name) {
  return app.getByRole('button', { name, exact: true }).click();
}

test('an invited-only task reaches its invitee with its details, and no one else', async ({
  server,
  openApp,
  apiAs,
}) => {
  const { owner, hiro, maya } = await createPeople(server.context);
  const ownerApp = await openApp({ user: owner });
  await fillWizardUntilTimeline(ownerApp);
  await pickDate(ownerApp, 'Start date', getFutureDate(server.context, 7));
  await pickDate(ownerApp, 'Due date', getFutureDate(server.context, 30));
  await pressButton(ownerApp, 'Review');
  await pickInvitee(ownerApp, 'Hiro Tanaka');
  await ownerApp.getByRole('textbox', { name: /^Private details/ }).fill(DETAILS);
  await pressButton(ownerApp, 'Publish');
  await expect(ownerApp.getByText('Your task is published')).toBeVisible();
  const { data } = await apiAs(owner).GET('/me/tasks');

  const inviteeApp = await openApp({ user: hiro });
  await inviteeApp.getByText(WIZARD_TITLE).click();
  await expect(inviteeApp.getByText(DETAILS)).toBeVisible();
  await pressButton(inviteeApp, 'Send proposal');
  await fillProposal(inviteeApp, getFutureDate(server.context, 14));
  await pressButton(inviteeApp, 'Send proposal');
  await expect(ownerApp.getByText('1 proposal', { exact: true })).toBeVisible();

  const outsiderApp = await openApp({ user: maya, link: `tasks/${data?.items[0]?.id}` });
  await expect(outsiderApp.getByText('This task is no longer available')).toBeVisible();
});

test('a proposer reads the private details only between a grant and its revocation', async ({
  server,
  openApp,
}) => {
  const { owner, maya } = await createPeople(server.context);
  const task = await createTask(server.context, owner, { privateDetails: DETAILS });
  const proposerApp = await openApp({ user: maya, link: `tasks/${task.id}` });
  await expect(proposerApp.getByText(/This task has private details/)).toBeVisible();
  await pressButton(proposerApp, 'Send proposal');
  await fillProposal(proposerApp, getFutureDate(server.context, 14));
  await pressButton(proposerApp, 'Send proposal');
  await expect(proposerApp.getByText('Proposal sent')).toBeVisible();

  const ownerApp = await openApp({ user: owner, link: `tasks/${task.id}/proposals` });
  await ownerApp.getByText('Maya Okafor').click();
  await pressButton(ownerApp, 'Share private details with Maya Okafor');
  await pressButton(ownerApp, 'Share details');
  await expect(proposerApp.getByText(DETAILS)).toBeVisible();

  await ownerApp.launch(`tasks/${task.id}`);
  await ownerApp.getByRole('button', { name: /^Who has access/ }).click();
  await pressButton(ownerApp, 'Revoke access for Maya Okafor');
  await pressButton(ownerApp, 'Revoke access');
  await expect(proposerApp.getByText(DETAILS)).toBeHidden();
});

test('inviting to a task with private details asks first', async ({ server, openApp, apiAs }) => {
  const { owner, hiro } = await createPeople(server.context);
  const task = await createTask(server.context, owner, { privateDetails: DETAILS });
  const app = await openApp({ user: owner, link: `users/${hiro.id}` });

  await pressButton(app, 'Invite to a task');
  await pressButton(app, `Invite to ${task.title}`);
  await pressButton(app, 'Invite and share');

  await expect(app.getByText('Invitation sent to Hiro Tanaka')).toBeVisible();
  const { data } = await apiAs(hiro).GET('/tasks/{id}', { params: { path: { id: task.id } } });
  expect(data?.privateDetails).toBe(DETAILS);
});

test('a deleted task leaves its owner’s list, and its proposer keeps the proposal', async ({
  server,
  openApp,
}) => {
  const { owner, maya } = await createPeople(server.context);
  const task = await createTask(server.context, owner);
  const proposal = await createProposal(server.context, task, maya);
  const ownerApp = await openApp({ user: owner, link: 'collaborations?segment=tasks' });

  await ownerApp.getByText(task.title).click();
  await pressButton(ownerApp, 'More');
  await ownerApp.getByText('Delete task').click();
  await pressButton(ownerApp, 'Delete it');

  await expect(ownerApp.getByText('No tasks yet')).toBeVisible();
  const proposerApp = await openApp({ user: maya, link: 'notifications' });
  await proposerApp.getByText('A task you sent a proposal for was deleted').click();
  await expect(proposerApp.getByText(proposal.approach)).toBeVisible();
});

test('a task that is posted again keeps its invitee and leads to its successor', async ({
  server,
  openApp,
  apiAs,
}) => {
  const { owner, hiro } = await createPeople(server.context);
  const task = await createTask(server.context, owner, {
    visibility: 'invited',
    privateDetails: DETAILS,
    startDate: '2020-01-01',
    dueDate: '2020-02-01',
  });
  const params = { path: { id: task.id } };
  await apiAs(owner).POST('/tasks/{id}/invitations', { params, body: { userId: hiro.id } });
  await apiAs(owner).POST('/tasks/{id}/close', { params });
  const ownerApp = await openApp({ user: owner, link: `tasks/${task.id}` });

  await pressButton(ownerApp, 'Post again');
  for (const label of ['Next', 'Next', 'Next', 'Next', 'Review', 'Publish']) {
    await pressButton(ownerApp, label);
  }
  await expect(ownerApp.getByText('Your task is published')).toBeVisible();

  const inviteeApp = await openApp({ user: hiro, link: `tasks/${task.id}` });
  await inviteeApp.getByRole('button', { name: /^Posted again/ }).click();
  await expect(inviteeApp.getByRole('button', { name: 'Send proposal' })).toBeVisible();
  await expect(inviteeApp.getByText(DETAILS)).toBeVisible();
});

test('another proposer resends in one tap when the owner needs more people', async ({
  server,
  openApp,
}) => {
  const { owner, hiro, maya } = await createPeople(server.context);
  const task = await createTask(server.context, owner);
  const proposal = await createProposal(server.context, task, hiro);
  await createProposal(server.context, task, maya);
  const ownerApp = await openApp({ user: owner, link: `proposals/${proposal.id}` });

  await pressButton(ownerApp, 'Accept');
  await ownerApp.getByRole('checkbox', { name: 'I need more people' }).click();
  await pressButton(ownerApp, 'Accept proposal');
  await expect(ownerApp.getByText(/the task is posted again/)).toBeVisible();

  const proposerApp = await openApp({ user: maya, link: 'notifications' });
  await proposerApp.getByText(/a place is still open/).click();
  await pressButton(proposerApp, 'Resend proposal');
  await expect(proposerApp.getByText('Pending', { exact: true })).toBeVisible();
});
