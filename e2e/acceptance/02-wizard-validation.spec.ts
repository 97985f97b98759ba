import { createUser, getFutureDate } from '../../server/test/factories';
import { fillWizardUntilTimeline, pickDate } from '../steps/tasks';
import { expect, test } from '../support/fixtures';

test('check 2: Publish is disabled with an inline error when the due date precedes the start date', async ({
  server,
  openApp,
}) => {
  const app = await openApp({ user: await createUser(server.context) });
  const inlineError = app.getByText('The due date can’t be before the start date');
  await fillWizardUntilTimeline(app);

  await pickDate(app, 'Start date', getFutureDate(server.context, 20));
  await pickDate(app, 'Due date', getFutureDate(server.context, 10));
  await expect(inlineError).toBeVisible();
  await app.getByRole('button', { name: 'Review' }).click();

  await expect(app.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await expect(inlineError).toBeVisible();
});
