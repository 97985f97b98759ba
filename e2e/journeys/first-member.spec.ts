import { createUser, getFutureDate } from '../../server/test/factories';
import { fillWizardUntilTimeline, pickDate } from '../steps/tasks';
import { expect, test } from '../support/fixtures';

test('the only member posts the first task and invites colleagues', async ({ server, openApp }) => {
  const { context } = server;
  const user = await createUser(context, { methods: ['X-ray diffraction'] });
  const app = await openApp({ user, pushPermission: 'granted' });

  async function expectInvitationToShareLandingPage(): Promise<void> {
    const previousLinks = await app.getSharedLinks();
    await app.getByLabel('Invite a colleague').first().click();
    await expect
      .poll(() => app.getSharedLinks())
      .toMatchObject([...previousLinks, { url: `${app.apiUrl}/` }]);
  }

  await expect(app.getByText(/^(Post the first task|Add methods or instruments)/)).toHaveText([
    'Post the first task',
    'Add methods or instruments to improve matches',
  ]);
  await expectInvitationToShareLandingPage();

  await fillWizardUntilTimeline(app);
  await pickDate(app, 'Start date', getFutureDate(context, 3));
  await pickDate(app, 'Due date', getFutureDate(context, 30));
  await app.getByRole('button', { name: 'Review', exact: true }).click();
  await app.getByRole('button', { name: 'Publish' }).click();
  await app.getByText('Your task is published').waitFor();
  await expect(app.getByText(/^Nobody matches yet/)).toBeVisible();
  await expectInvitationToShareLandingPage();

  await app.getByRole('button', { name: 'Back' }).click();
  await expect(app.getByText('You’re the first here')).toBeVisible();

  await app.launch('network');
  await expect(app.getByText('No connections yet')).toBeVisible();
  await expectInvitationToShareLandingPage();
});
