import { createTask, createUser, getFutureDate } from '../server/test/factories';
import { fillWizardUntilTimeline, pickDate, startTask, WIZARD_TITLE } from './steps/tasks';
import { expect, test } from './support/fixtures';

test('the wizard publishes a task that another researcher opens from For You', async ({
  server,
  openApp,
}) => {
  const ownerApp = await openApp({ user: await createUser(server.context) });
  await fillWizardUntilTimeline(ownerApp);
  await pickDate(ownerApp, 'Start date', getFutureDate(server.context, 7));
  await pickDate(ownerApp, 'Due date', getFutureDate(server.context, 30));
  await ownerApp.getByRole('radio', { name: 'Samples by post' }).click();
  await ownerApp.getByRole('searchbox', { name: 'Search countries' }).fill('swe');
  await ownerApp.getByRole('button', { name: 'Sweden' }).click();
  await ownerApp.getByRole('button', { name: 'Review' }).click();
  await ownerApp.getByRole('button', { name: 'Publish' }).click();
  await ownerApp.getByRole('button', { name: 'Not now' }).click();
  await expect(ownerApp.getByRole('button', { name: 'No proposals' })).toBeVisible();

  const app = await openApp({ user: await createUser(server.context) });
  await app.getByRole('button', { name: WIZARD_TITLE }).click();
  await expect(app.getByText('Samples by post · Sweden')).toBeVisible();
  await expect(app.getByText('Open to co-authorship')).toBeVisible();
});

test('Saved tasks lists a task that was saved on its screen', async ({ server, openApp }) => {
  const task = await createTask(server.context, await createUser(server.context));
  const app = await openApp({ user: await createUser(server.context), link: `tasks/${task.id}` });

  await app.getByRole('button', { name: 'Save task' }).click();
  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('button', { name: 'Saved tasks' }).click();

  await expect(app.getByRole('heading', { name: 'Saved tasks' })).toBeVisible();
  await expect(app.getByTestId('task-card')).toContainText(task.title);
});

test('the wizard resumes its draft after a restart', async ({ server, openApp }) => {
  const app = await openApp({ user: await createUser(server.context) });
  const objectiveField = app.getByRole('textbox', { name: 'Objective' });
  await startTask(app);
  await objectiveField.fill('Half a thought');

  await app.launch();
  await app.getByRole('button', { name: 'Post a task' }).click();

  await expect(objectiveField).toHaveValue('Half a thought');
  await app.getByRole('button', { name: 'Previous step' }).click();
  await expect(app.getByRole('textbox', { name: 'Title' })).toHaveValue(WIZARD_TITLE);
});
