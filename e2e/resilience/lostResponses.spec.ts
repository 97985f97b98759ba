import { collaborations, proposals, tasks } from '../../server/src/db/schema';
import { createProposal, createTask, createUser, getFutureDate } from '../../server/test/factories';
import { acceptProposal, APPROACH, fillProposal } from '../steps/proposals';
import { fillWizardUntilTimeline, pickDate } from '../steps/tasks';
import { expect, test } from '../support/fixtures';

test('publishing leaves one task, with the edit, when the draft is edited after a lost response', async ({
  server,
  openApp,
}) => {
  const dueDate = getFutureDate(server.context, 40);
  const app = await openApp({ user: await createUser(server.context), pushPermission: 'granted' });
  await fillWizardUntilTimeline(app);
  await pickDate(app, 'Start date', getFutureDate(server.context, 7));
  await pickDate(app, 'Due date', getFutureDate(server.context, 30));
  await app.getByRole('button', { name: 'Review' }).click();
  await app.dropNextResponse('/tasks');
  await app.getByRole('button', { name: 'Publish' }).click();
  await expect(app.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(await server.context.db.$count(tasks)).toBe(1);

  await app.launch();
  await app.getByRole('button', { name: 'Post a task' }).click();
  await app.getByRole('button', { name: 'Edit Timeline' }).click();
  await pickDate(app, 'Due date', dueDate);
  await app.getByRole('button', { name: 'Review' }).click();
  await app.getByRole('button', { name: 'Publish' }).click();

  await expect(app.getByRole('button', { name: 'No proposals' })).toBeVisible();
  expect(await server.context.db.select().from(tasks)).toMatchObject([{ dueDate }]);
});

test('proposing leaves one proposal, with the edit, when it is edited after a lost response', async ({
  server,
  openApp,
}) => {
  const approach = `${APPROACH} I can also refine the patterns.`;
  const task = await createTask(server.context, await createUser(server.context));
  const user = await createUser(server.context);
  const app = await openApp({ user, link: `tasks/${task.id}`, pushPermission: 'granted' });
  await app.getByRole('button', { name: 'Send proposal' }).click();
  await fillProposal(app, getFutureDate(server.context, 20));
  await app.dropNextResponse(`/tasks/${task.id}/proposals`);
  await app.getByRole('button', { name: 'Send proposal' }).click();
  await expect(app.getByRole('button', { name: 'Retry' })).toBeVisible();

  await app.getByRole('textbox', { name: 'Your approach' }).fill(approach);
  await app.getByRole('button', { name: 'Retry' }).click();

  await expect(app.getByText('Proposal sent')).toBeVisible();
  expect(await server.context.db.select().from(proposals)).toMatchObject([{ approach }]);
});

test('accepting leaves one collaboration when it is retried after a lost response', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server.context);
  const task = await createTask(server.context, user);
  const proposal = await createProposal(server.context, task, await createUser(server.context));
  const app = await openApp({ user, link: `proposals/${proposal.id}` });
  await app.getByRole('button', { name: 'Accept', exact: true }).click();
  await app.dropNextResponse(`/proposals/${proposal.id}/accept`);
  await app.getByRole('button', { name: 'Accept proposal' }).click();
  await expect(app.page.getByText(/^We couldn’t reach Etal/)).toBeVisible();
  await expect(app.getByRole('button', { name: 'Accept proposal' })).toHaveCount(0);

  await acceptProposal(app);

  expect(await server.context.db.$count(collaborations)).toBe(1);
});
