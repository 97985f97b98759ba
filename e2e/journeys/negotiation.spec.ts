import { createProposal, createTask, createUser, getFutureDate } from '../../server/test/factories';
import { sendMessage } from '../steps/messages';
import { fillProposal } from '../steps/proposals';
import { expect, test } from '../support/fixtures';
import { goBack, JOURNEY_TIMEOUT_MS } from './steps';

const NEW_DELIVERABLES = 'Raw patterns and Rietveld fits.';
const QUESTION = 'Could you fit the patterns too?';

test.setTimeout(JOURNEY_TIMEOUT_MS);

test('an owner and a proposer negotiate, and both accept the same agreement', async ({
  server: { context },
  apiAs,
  openApp,
}) => {
  const owner = await createUser(context, { displayName: 'Lena Brandt' });
  const proposer = await createUser(context, { displayName: 'Maya Okafor' });
  const task = await createTask(context, owner, { deliverables: 'Raw patterns.' });
  await createProposal(context, task, await createUser(context));

  const proposerApp = await openApp({
    user: proposer,
    link: `tasks/${task.id}`,
    pushPermission: 'granted',
  });
  await test.step('the proposer names a role', async () => {
    await proposerApp.getByRole('button', { name: 'Send proposal' }).click();
    await fillProposal(proposerApp, getFutureDate(context, 20));
    await proposerApp.getByRole('button', { name: 'Choose roles' }).click();
    await proposerApp.getByRole('checkbox', { name: 'Investigation' }).click();
    await proposerApp.getByRole('button', { name: 'Done', exact: true }).click();
    await proposerApp.getByRole('button', { name: 'Send proposal' }).click();
    await proposerApp.getByRole('button', { name: /^Proposal sent/ }).click();
  });

  const ownerApp = await openApp({ user: owner, link: `tasks/${task.id}/proposals` });
  const acceptSheet = ownerApp.getByRole('dialog');
  await test.step('the owner asks for more and edits the deliverables', async () => {
    await ownerApp.getByRole('button', { name: 'Compare' }).click();
    await ownerApp.getByRole('button', { name: 'Read the proposal from Maya Okafor' }).click();
    await ownerApp.getByRole('button', { name: 'Message', exact: true }).click();
    await sendMessage(ownerApp, QUESTION);
    await goBack(ownerApp);
    await apiAs(owner).PATCH('/tasks/{id}', {
      params: { path: { id: task.id } },
      body: { deliverables: NEW_DELIVERABLES },
    });
    await ownerApp.getByRole('button', { name: 'Accept', exact: true }).click();
    await expect(acceptSheet).toContainText('you agree on the earlier ones');
  });

  await test.step('the proposer adopts them, which the owner reads before accepting', async () => {
    await proposerApp.getByRole('button', { name: 'Adopt the new deliverables' }).click();
    await expect(acceptSheet).toContainText('Maya Okafor just edited this proposal');
    await expect(acceptSheet.getByRole('button', { name: 'Accept proposal' })).toBeDisabled();
    await acceptSheet.getByRole('button', { name: 'I’ve read the changes' }).click();
    await expect(acceptSheet).toContainText('Investigation');
    await acceptSheet.getByRole('button', { name: 'Accept proposal' }).click();
    await ownerApp.getByRole('button', { name: 'Confirm completion' }).waitFor();
    await expect(ownerApp.getByText(NEW_DELIVERABLES)).toBeVisible();
  });

  await test.step('Back skips the comparison', async () => {
    await goBack(ownerApp);
    await goBack(ownerApp);
    await expect(ownerApp.getByRole('button', { name: /^Maya Okafor, Accepted/ })).toBeVisible();
  });

  await test.step('Message on the profile opens the same chat, a tap from the agreement', async () => {
    await proposerApp.openLink(`users/${owner.id}`);
    await proposerApp.getByRole('button', { name: 'Message', exact: true }).click();
    await expect(proposerApp.getByText(QUESTION)).toBeVisible();
    await proposerApp.getByRole('button', { name: 'Open agreement' }).click();
    await expect(proposerApp.getByRole('button', { name: 'Confirm completion' })).toBeVisible();
  });
});
