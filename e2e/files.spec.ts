import { readFile } from 'node:fs/promises';

import { setTaskFiles } from '../server/src/modules/tasks/taskFiles';
import { createUpload } from '../server/test/attachmentFactories';
import { createTask, createUser, getFutureDate } from '../server/test/factories';
import { pickFile } from './steps/files';
import { fillProposal } from './steps/proposals';
import { fillWizardUntilTimeline } from './steps/tasks';
import { expect, test, type Device } from './support/fixtures';

const PROTOCOL = {
  name: 'protocol [v2].txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Keep at 4 °C'),
};
const SHEET = { name: 'sheet.csv', mimeType: 'text/csv', buffer: Buffer.from('A1,soil') };

async function openReviewStep(app: Device): Promise<void> {
  await fillWizardUntilTimeline(app);
  await app.getByRole('button', { name: '1 month' }).click();
  await app.getByRole('button', { name: 'Review' }).click();
}

async function downloadText(app: Device, fileName: string): Promise<string> {
  const download = app.page.waitForEvent('download');
  await app.getByRole('button', { name: `${fileName},` }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a visitor can open a published task’s open file and does not see its private one', async ({
  server,
  apiAs,
  openApp,
}) => {
  const owner = await createUser(server.context);
  const app = await openApp({ user: owner, pushPermission: 'denied' });
  await openReviewStep(app);
  await pickFile(app, PROTOCOL, { isFirst: true });
  await app.getByText('B · Everyone on Etal').waitFor();
  await pickFile(app, SHEET);
  await app.getByRole('button', { name: 'Make sheet.csv private' }).click();
  await app.getByText('7 B · Private').waitFor();

  await app.getByRole('button', { name: 'Publish' }).click();

  await expect(app.getByRole('button', { name: 'sheet.csv, 7 B · Private' })).toBeVisible();
  const { data } = await apiAs(owner).GET('/me/tasks');
  const visitorApp = await openApp({
    user: await createUser(server.context),
    link: `tasks/${data?.items[0]?.id}`,
  });
  expect(await downloadText(visitorApp, PROTOCOL.name)).toBe('Keep at 4 °C');
  await expect(visitorApp.getByText('sheet.csv')).toHaveCount(0);
});

test('a file whose upload failed is uploaded after a restart', async ({ server, openApp }) => {
  const app = await openApp({ user: await createUser(server.context), pushPermission: 'denied' });
  await openReviewStep(app);
  await app.page.route('**/attachments/**', (route) => route.abort());
  await pickFile(app, SHEET, { isFirst: true });
  await app.getByRole('button', { name: 'Retry sheet.csv' }).waitFor();
  await app.page.unroute('**/attachments/**');

  await app.launch();
  await app.getByRole('button', { name: 'Post a task' }).click();
  await app.getByText('7 B · Everyone on Etal').waitFor();
  await app.getByRole('button', { name: 'Publish' }).click();

  expect(await downloadText(app, SHEET.name)).toBe('A1,soil');
});

test('an owner makes a file private in Edit task', async ({ server: { context }, openApp }) => {
  const owner = await createUser(context);
  const task = await createTask(context, owner);
  const id = await createUpload(context, owner, 'sheet.csv', 'A1,soil');
  await setTaskFiles(context, owner.id, task.id, [{ id, isPrivate: false }]);
  const app = await openApp({ user: owner, link: `tasks/${task.id}` });
  await app.getByRole('button', { name: 'Edit', exact: true }).click();

  await app.getByRole('button', { name: 'Make sheet.csv private' }).click();
  await app.getByRole('button', { name: /^Save/ }).click();

  await expect(app.getByRole('button', { name: 'sheet.csv, 7 B · Private' })).toBeVisible();
});

test('an owner can open the file of a proposal', async ({
  server: { context },
  apiAs,
  openApp,
}) => {
  const owner = await createUser(context);
  const proposer = await createUser(context);
  const task = await createTask(context, owner);
  const app = await openApp({ user: proposer, link: `tasks/${task.id}` });
  await app.getByRole('button', { name: 'Send proposal' }).click();
  await fillProposal(app, getFutureDate(context, 20));
  await pickFile(app, SHEET, { isFirst: true });
  await app.getByText('7 B', { exact: true }).waitFor();

  await app.getByRole('button', { name: 'Send proposal' }).click();
  await app.getByText('Proposal sent').waitFor();

  const { data } = await apiAs(proposer).GET('/me/proposals');
  const ownerApp = await openApp({ user: owner, link: `proposals/${data?.items[0]?.id}` });
  expect(await downloadText(ownerApp, SHEET.name)).toBe('A1,soil');
});
