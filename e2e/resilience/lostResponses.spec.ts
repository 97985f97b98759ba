import { collaborations, proposals, tasks } from '../../server/src/db/schema';
import { createProposal, createTask, createUser } from '../../server/test/factories';
import { loseProposalResponse, losePublishResponse } from '../steps/lostResponses';
import { APPROACH } from '../steps/proposals';
import { openSettings } from '../steps/settings';
import { addTag } from '../steps/tags';
import { WIZARD_TITLE } from '../steps/tasks';
import { expect, test, type Fixtures } from '../support/fixtures';

const OTHER_TITLE = 'Dendrochronology of three roof beams';

async function setUpLostPublish({ server, openApp }: Pick<Fixtures, 'server' | 'openApp'>) {
  const app = await openApp({ user: await createUser(server.context), pushPermission: 'granted' });
  await losePublishResponse(app, server.context);
  return app;
}

async function setUpLostProposal({ server, openApp }: Pick<Fixtures, 'server' | 'openApp'>) {
  const owner = await createUser(server.context);
  const task = await createTask(server.context, owner);
  const user = await createUser(server.context);
  const app = await openApp({ user, link: `tasks/${task.id}`, pushPermission: 'granted' });
  await loseProposalResponse(app, server.context, task.id);
  return { app, owner, task };
}

test('publishing leaves one task when it is retried after a lost response', async ({
  server,
  openApp,
}) => {
  const app = await setUpLostPublish({ server, openApp });

  await app.getByRole('button', { name: 'Retry' }).click();

  await expect(app.getByRole('button', { name: 'No proposals' })).toBeVisible();
  expect(await server.context.db.$count(tasks)).toBe(1);
});

test('the wizard says that the task was published, and opens empty, after a lost response', async ({
  server,
  openApp,
}) => {
  const app = await setUpLostPublish({ server, openApp });

  await app.launch();
  await app.getByRole('button', { name: 'Post a task' }).click();

  await expect(app.page.getByText('Your earlier task was published')).toBeVisible();
  await expect(app.getByRole('textbox', { name: 'Title' })).toHaveValue('');
});

test('publishing leaves two tasks when the draft is rewritten after a lost response', async ({
  server,
  openApp,
}) => {
  const app = await setUpLostPublish({ server, openApp });
  await app.getByRole('button', { name: 'Edit Title' }).click();
  await app.getByRole('textbox', { name: 'Title' }).fill(OTHER_TITLE);
  await app.getByRole('button', { name: 'Review' }).click();

  await app.launch();
  await app.getByRole('button', { name: 'Post a task' }).click();
  await expect(app.getByText('An earlier version went through')).toBeVisible();
  await app.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(app.getByRole('button', { name: 'No proposals' })).toBeVisible();
  const rows = await server.context.db.select().from(tasks).orderBy(tasks.title);
  expect(rows).toMatchObject([{ title: OTHER_TITLE }, { title: WIZARD_TITLE }]);
});

test('text written after a lost response changes the proposal only when the user asks for it', async ({
  server,
  openApp,
}) => {
  const approach = `${APPROACH} I can also refine the patterns.`;
  const { app } = await setUpLostProposal({ server, openApp });
  await app.getByRole('textbox', { name: 'Your approach' }).fill(approach);
  await app.getByRole('button', { name: 'Retry' }).click();
  await expect(app.getByText('An earlier version went through')).toBeVisible();
  expect(await server.context.db.select().from(proposals)).toMatchObject([{ approach: APPROACH }]);

  await app.getByRole('button', { name: 'Edit it with this text' }).click();
  await app.getByRole('button', { name: 'Save changes' }).click();

  await expect.poll(() => server.context.db.select().from(proposals)).toMatchObject([{ approach }]);
});

test('a draft sends a new proposal when the one whose response was lost is declined and the task reopens', async ({
  server,
  openApp,
  apiAs,
}) => {
  const { app, owner, task } = await setUpLostProposal({ server, openApp });
  const rival = await createProposal(server.context, task, await createUser(server.context));
  const { data: collaboration } = await apiAs(owner).POST('/proposals/{id}/accept', {
    params: { path: { id: rival.id } },
    body: { version: rival.version },
  });
  await apiAs(owner).POST('/collaborations/{id}/cancel', {
    params: { path: { id: collaboration.id } },
    body: {},
  });

  await app.launch(`tasks/${task.id}`);
  await app.getByRole('button', { name: /^Send (proposal|again)/ }).click();
  await expect(app.getByText('This went through earlier')).toBeVisible();
  await app.getByRole('button', { name: 'Send proposal' }).click();

  await expect(app.getByText('Proposal sent')).toBeVisible();
  const rows = await server.context.db.select().from(proposals);
  const statuses = rows.filter(({ id }) => id !== rival.id).map(({ status }) => status);
  expect(statuses.sort()).toEqual(['declined', 'pending']);
});

test('a proposal shows its one collaboration when the response to accepting it is lost', async ({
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

  await expect(app.getByRole('button', { name: 'Open collaboration' })).toBeVisible();
  expect(await server.context.db.$count(collaborations)).toBe(1);
});

test('signing out warns of no draft after the response to the profile setup is lost', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server.context, { fields: [], profileCompletedAt: null });
  const app = await openApp({ user });
  await app.getByRole('button', { name: 'Next' }).click();
  await addTag(app, 'Fields', 'History');
  await app.dropNextResponse('/me');
  await app.getByRole('button', { name: /^Finish/ }).click();

  await openSettings(app);
  await app.getByRole('button', { name: 'Sign out' }).click();

  await expect(app.getByRole('heading', { name: 'Sign out?' })).toBeVisible();
});
