import { readFile } from 'node:fs/promises';

import { createUser } from '../../server/test/factories';
import { confirmCompletion } from '../steps/collaborations';
import { attachFirstFile, sendMessage } from '../steps/messages';
import { acceptProposal } from '../steps/proposals';
import { addTag } from '../steps/tags';
import { expect, test } from '../support/fixtures';
import {
  fillWizardUntilExpertise,
  goBack,
  JOURNEY_TIMEOUT_MS,
  openNotification,
  publishFirstTask,
  sendFirstProposal,
} from './steps';

const TITLE = 'Powder XRD on twelve perovskite films';
const SCAN_FILE = {
  name: 'film-01.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('two_theta,counts\n14.1,9120\n'),
};

test.setTimeout(JOURNEY_TIMEOUT_MS);

test('a chemist who needs diffraction time invites a researcher, receives a file and completes', async ({
  server,
  openApp,
}) => {
  const { context } = server;
  const chemist = await createUser(context, { displayName: 'Lena Brandt' });
  await createUser(context, { displayName: 'Aditi Nair', fields: ['Materials chemistry'] });
  const invitee = await createUser(context, {
    displayName: 'Hiro Tanaka',
    fields: ['Geology'],
    methods: ['X-ray diffraction'],
  });
  const chemistApp = await openApp({ user: chemist });

  await test.step('the audience grows as the chemist adds a technique', async () => {
    await fillWizardUntilExpertise(chemistApp, {
      title: TITLE,
      type: 'Instrument run',
      objective: 'Our diffractometer is down. I need to confirm phase purity before we resubmit.',
    });
    await addTag(chemistApp, 'Fields', 'Materials chemistry');
    await expect(chemistApp.getByText('1 researcher matches so far')).toBeVisible();
    await addTag(chemistApp, 'Techniques', 'pxrd', 'X-ray diffraction');
    await expect(chemistApp.getByText('2 researchers match so far')).toBeVisible();
  });

  await test.step('the chemist publishes and invites a suggested researcher', async () => {
    await publishFirstTask(chemistApp, server, 'Raw files and a short methods paragraph.');
    await chemistApp.getByRole('button', { name: 'Invite Hiro Tanaka' }).click();
    await expect(chemistApp.getByText('Invited', { exact: true })).toBeVisible();
  });

  const inviteeApp = await openApp({ user: invitee });
  await test.step('the invitee proposes and the chemist accepts', async () => {
    await openNotification(inviteeApp, 'Lena Brandt invited you');
    await sendFirstProposal(inviteeApp, server);
    await chemistApp.getByRole('button', { name: /^1 proposal/ }).click();
    await chemistApp.getByRole('button', { name: /^Hiro Tanaka, Pending/ }).click();
    await acceptProposal(chemistApp);
  });

  await test.step('the invitee sends a file, which the collaboration lists', async () => {
    await goBack(inviteeApp);
    await inviteeApp.getByRole('button', { name: 'Lena Brandt accepted your proposal' }).click();
    await inviteeApp.getByRole('button', { name: /^Chat/ }).click();
    await attachFirstFile(inviteeApp, SCAN_FILE);
    await sendMessage(inviteeApp, 'Here is the first scan.');

    const download = chemistApp.page.waitForEvent('download');
    await chemistApp.getByRole('button', { name: /^film-01\.csv/ }).click();
    expect(await readFile(await (await download).path())).toEqual(SCAN_FILE.buffer);
  });

  await test.step('both confirm completion', async () => {
    await goBack(inviteeApp);
    await confirmCompletion(inviteeApp);
    await expect(inviteeApp.getByText(/Waiting for Lena Brandt/)).toBeVisible();
    await confirmCompletion(chemistApp);
    await expect(chemistApp.getByRole('button', { name: /^Write review/ })).toBeVisible();
    await expect(inviteeApp.getByText('Completed', { exact: true })).toBeVisible();
  });
});
