import { createProposal, createTask, createUser } from '../../server/test/factories';
import { askQuestion } from '../steps/proposals';
import { expect, test } from '../support/fixtures';
import { goBack, JOURNEY_TIMEOUT_MS, openNotification, sendFirstProposal } from './steps';

const TITLE = 'Survival model for a seedling trial';
const ANSWER = 'About a third of them.';
const REMOTE_PAID_ANALYSIS = {
  type: 'statistical_analysis',
  workMode: 'remote',
  openTo: ['paid_work'],
} satisfies Parameters<typeof createTask>[2];

test.setTimeout(JOURNEY_TIMEOUT_MS);

test('a statistician filters tasks, asks, saves, proposes and tracks several proposals', async ({
  server,
  apiAs,
  openApp,
}) => {
  const { context } = server;
  const owner = await createUser(context, { displayName: 'Lena Brandt' });
  const statistician = await createUser(context, { fields: ['Statistics'] });
  const createAnalysis = (title, overrides = {}) =>
    createTask(context, owner, { ...REMOTE_PAID_ANALYSIS, title, ...overrides });
  await createAnalysis(TITLE);
  await createAnalysis('Raman maps of pigments', { type: 'instrument_run' });
  const onSiteTask = await createAnalysis('Mixed model for a field plot', { workMode: 'on_site' });
  const unpaidTask = await createAnalysis('Power analysis for a sleep trial', { openTo: [] });
  const acceptedProposal = await createProposal(context, onSiteTask, statistician);
  const declinedProposal = await createProposal(context, unpaidTask, statistician);
  const app = await openApp({ user: statistician });

  await test.step('the filters leave only remote, paid statistical work', async () => {
    await app.getByRole('tab', { name: 'Search', exact: true }).click();
    await expect(app.getByTestId('task-card')).toHaveCount(4);
    await app.getByRole('button', { name: 'Filters' }).click();
    await app.getByRole('checkbox', { name: 'Statistical analysis' }).click();
    await app.getByRole('checkbox', { name: 'Paid work' }).click();
    await app.getByRole('checkbox', { name: 'Remote' }).click();
    await app.getByRole('button', { name: 'Show results' }).click();
    await expect(app.getByTestId('task-card')).toHaveText([new RegExp(TITLE)]);
  });

  await test.step('the statistician asks a question and saves the task', async () => {
    await app.getByRole('button', { name: TITLE }).click();
    await askQuestion(app, 'How many seedlings were censored?');
    await app.getByRole('button', { name: 'Save task' }).click();
    await goBack(app);
    await expect(app.getByTestId('task-card')).toContainText('Saved');
  });

  await test.step('the owner answers', async () => {
    const ownerApp = await openApp({ user: owner });
    await openNotification(ownerApp, 'asked a question about your task');
    await ownerApp.getByRole('button', { name: 'Answer', exact: true }).click();
    await ownerApp.getByRole('textbox', { name: 'Your answer' }).fill(ANSWER);
    await ownerApp.getByRole('button', { name: 'Publish answer' }).click();
    await expect(ownerApp.getByText('Answer published')).toBeVisible();
  });

  await test.step('the statistician reads the answer on the saved task and proposes', async () => {
    await app.getByRole('tab', { name: 'For You' }).click();
    await app.getByRole('button', { name: 'Saved tasks' }).click();
    await expect(app.getByTestId('task-card')).toHaveCount(1);
    await app.getByRole('button', { name: TITLE }).click();
    await expect(app.getByText(ANSWER)).toBeVisible();
    await sendFirstProposal(app, server);
    await goBack(app);
    await expect(app.getByTestId('task-card')).toContainText('Applied');
  });

  await test.step('My proposals follows each decision without a refresh', async () => {
    await goBack(app);
    await app.getByRole('tab', { name: /^Collaborations/ }).click();
    await app.getByRole('tab', { name: 'My proposals' }).click();
    await expect(app.getByRole('button', { name: /, Pending$/ })).toHaveCount(3);

    await apiAs(owner).POST('/proposals/{id}/accept', {
      params: { path: { id: acceptedProposal.id } },
      body: { version: acceptedProposal.version },
    });
    await apiAs(owner).POST('/proposals/{id}/decline', {
      params: { path: { id: declinedProposal.id } },
    });

    await expect(app.getByRole('button', { name: `${onSiteTask.title}, Accepted` })).toBeVisible();
    await expect(app.getByRole('button', { name: `${unpaidTask.title}, Declined` })).toBeVisible();
    await expect(app.getByRole('button', { name: `${TITLE}, Pending` })).toBeVisible();
  });
});
