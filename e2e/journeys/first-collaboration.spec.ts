import { createTask, createUser } from '../../server/test/factories';
import { acceptProposal, APPROACH } from '../steps/proposals';
import { addTag } from '../steps/tags';
import { expect, test } from '../support/fixtures';
import {
  fillWizardUntilExpertise,
  goBack,
  JOURNEY_TIMEOUT_MS,
  publishFirstTask,
  sendFirstProposal,
  signUp,
} from './steps';

const TITLE = 'Powder XRD on six layered oxides';
const FIELD = 'Materials chemistry';

test.setTimeout(JOURNEY_TIMEOUT_MS);

test('two new researchers go from a fresh install to a collaboration', async ({
  server,
  openApp,
}) => {
  const ownerApp = await openApp({});
  await test.step('the owner signs up and posts a task', async () => {
    await signUp(ownerApp, server, {
      email: 'lena@example.org',
      name: 'Lena Brandt',
      field: FIELD,
    });
    await fillWizardUntilExpertise(ownerApp, {
      title: TITLE,
      type: 'Instrument run',
      objective: 'Confirm that each powder is a single phase.',
    });
    await addTag(ownerApp, 'Fields', FIELD);
    await publishFirstTask(ownerApp, server, 'Raw patterns and the instrument settings.');
    await expect(ownerApp.getByRole('heading', { name: TITLE })).toBeVisible();
  });
  await createTask(server.context, await createUser(server.context), {
    title: 'A newer task in another field',
    fields: ['Archaeology'],
  });

  const proposerApp = await openApp({});
  await test.step('the proposer signs up, finds it first in For You and proposes', async () => {
    const proposer = { email: 'maya@example.edu', name: 'Maya Okafor', field: FIELD };
    await signUp(proposerApp, server, proposer);
    await expect(proposerApp.getByTestId('task-card')).toContainText([TITLE, 'A newer task']);
    await proposerApp.getByRole('button', { name: TITLE }).click();
    await sendFirstProposal(proposerApp, server);
    await expect(proposerApp.getByRole('button', { name: 'Proposal pending' })).toBeVisible();
  });

  await test.step('the owner reads the proposal and accepts it', async () => {
    await ownerApp.getByRole('button', { name: /^1 proposal/ }).click();
    await ownerApp.getByRole('button', { name: /^Maya Okafor, Pending/ }).click();
    await expect(ownerApp.getByText(APPROACH)).toBeVisible();
    await acceptProposal(ownerApp);
    await expect(ownerApp.getByText('Active', { exact: true })).toBeVisible();
  });

  await test.step('the proposer sees the acceptance and the chat without refreshing', async () => {
    await expect(proposerApp.getByText('In progress', { exact: true })).toBeVisible();
    await goBack(proposerApp);
    await proposerApp.getByRole('tab', { name: /^Messages/ }).click();
    await expect(
      proposerApp.getByRole('button', { name: /Lena Brandt.*Collaboration/ }),
    ).toBeVisible();
  });
});
