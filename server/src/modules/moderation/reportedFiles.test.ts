import { expect, test } from 'vitest';
import { createUpload } from '../../../test/attachmentFactories.ts';
import { createProposal, createTask, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { detailGrants } from '../../db/schema/index.ts';
import { setProposalFiles } from '../proposals/proposalFiles.ts';
import { eraseTaskFiles, setTaskFiles } from '../tasks/taskFiles.ts';

const server = setUpTestServer();

async function createTaskWithFiles() {
  const { context } = server;
  const owner = await createUser(context);
  const task = await createTask(context, owner);
  await setTaskFiles(context, owner.id, task.id, [
    { id: await createUpload(context, owner, 'private.csv'), isPrivate: true },
    { id: await createUpload(context, owner, 'open.csv'), isPrivate: false },
  ]);
  return { owner, task, visitor: await createUser(context) };
}

async function report(reporter: { token: string }, targetType: string, targetId: string) {
  const { body } = await server
    .as(reporter)
    .post('/reports', { targetType, targetId, reason: 'personal_data' });
  const staffApi = server.as(await createUser(server.context, { isModerator: true }));
  return {
    getCase: () => staffApi.get(`/moderation/cases/${targetType}/${targetId}`),
    download: (fileIndex: number) =>
      staffApi.get(`/moderation/reports/${body.id}/attachment?fileIndex=${fileIndex}`),
  };
}

test('a task’s report keeps a file that the owner then removes', async () => {
  const { task, visitor } = await createTaskWithFiles();
  const { download } = await report(visitor, 'task', task.id);

  await eraseTaskFiles(server.context, [task.id]);

  expect((await download(0)).body).toBe('Content of open.csv');
});

test('a report by a user without a grant omits the private file', async () => {
  const { task, visitor } = await createTaskWithFiles();

  const { getCase, download } = await report(visitor, 'task', task.id);

  expect((await getCase()).body).toMatchObject({
    reports: [{ snapshot: { files: [{ fileName: 'open.csv' }] } }],
  });
  expect((await download(1)).status).toBe(404);
});

test('a report by a user with a grant holds each file at its index', async () => {
  const { task, visitor } = await createTaskWithFiles();
  const grant = { taskId: task.id, userId: visitor.id, createdAt: server.clock.now() };
  await server.context.db.insert(detailGrants).values(grant);

  const { download } = await report(visitor, 'task', task.id);

  expect((await download(0)).body).toBe('Content of private.csv');
  expect((await download(1)).body).toBe('Content of open.csv');
});

test('a proposal’s report holds its file', async () => {
  const { owner, task, visitor } = await createTaskWithFiles();
  const { id } = await createProposal(server.context, task, visitor);
  const fileId = await createUpload(server.context, visitor, 'quote.pdf');
  await setProposalFiles(server.context, visitor.id, id, [fileId]);

  const { download } = await report(owner, 'proposal', id);

  expect((await download(0)).body).toBe('Content of quote.pdf');
});
