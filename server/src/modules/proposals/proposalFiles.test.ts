import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createUpload } from '../../../test/attachmentFactories.ts';
import { createTask, createUser, getFutureDate } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { attachments, proposals } from '../../db/schema/index.ts';

const server = setUpTestServer();

function sendProposal(proposer: { token: string }, taskId: string, fileIds: string[]) {
  return server.as(proposer).post(`/tasks/${taskId}/proposals`, {
    approach: 'I can sequence all of the samples next week and send the reads the day after.',
    estimatedDate: getFutureDate(server.context, 21),
    fileIds,
  });
}

async function createProposalWithFile() {
  const owner = await createUser(server.context);
  const proposer = await createUser(server.context);
  const task = await createTask(server.context, owner);
  const fileId = await createUpload(server.context, proposer, 'quote.pdf');
  const { body } = await sendProposal(proposer, task.id, [fileId]);
  return { owner, proposer, task, fileId, path: `/proposals/${body.id}` as const };
}

test('GET /proposals/:id lists the files for the task’s owner', async () => {
  const { owner, path } = await createProposalWithFile();

  expect((await server.as(owner).get(path)).body.files).toMatchObject([{ fileName: 'quote.pdf' }]);
});

test('the task’s owner can download a proposal’s file', async () => {
  const { owner, fileId } = await createProposalWithFile();

  const { body } = await server.as(owner).get(`/attachments/${fileId}/content`);

  expect(body).toBe('Content of quote.pdf');
});

test('another proposer cannot download a proposal’s file', async () => {
  const { task, fileId } = await createProposalWithFile();
  const otherProposer = await createUser(server.context);
  await sendProposal(otherProposer, task.id, []);

  expect((await server.as(otherProposer).get(`/attachments/${fileId}/content`)).status).toBe(404);
});

test('the task’s owner cannot download a hidden proposal’s file', async () => {
  const { owner, fileId } = await createProposalWithFile();
  await server.context.db.update(proposals).set({ hiddenAt: server.clock.now() });

  expect((await server.as(owner).get(`/attachments/${fileId}/content`)).status).toBe(404);
});

test('sendProposal returns 422 for four files', async () => {
  const { task } = await createProposalWithFile();
  const fileIds = Array.from({ length: 4 }, () => randomUUID());

  const { body } = await sendProposal(await createUser(server.context), task.id, fileIds);

  expect(body.fieldErrors).toEqual({ fileIds: 'A proposal can have up to 3 files' });
});

test('sendProposal returns 422 for another user’s file', async () => {
  const { task, fileId } = await createProposalWithFile();

  const { status } = await sendProposal(await createUser(server.context), task.id, [fileId]);

  expect(status).toBe(422);
});

test('editProposal increments the version and deletes a removed file', async () => {
  const { proposer, path } = await createProposalWithFile();

  const { body } = await server.as(proposer).patch(path, { fileIds: [] });

  expect(body).toMatchObject({ version: 2, files: [] });
  expect(await server.context.db.$count(attachments)).toBe(0);
});

test('editProposal keeps the version for unchanged files', async () => {
  const { proposer, fileId, path } = await createProposalWithFile();

  expect((await server.as(proposer).patch(path, { fileIds: [fileId] })).body.version).toBe(1);
});

test('editProposal keeps a removed file that another proposal has', async () => {
  const { owner, proposer, fileId, path } = await createProposalWithFile();
  await sendProposal(proposer, (await createTask(server.context, owner)).id, [fileId]);

  await server.as(proposer).patch(path, { fileIds: [] });

  expect((await server.as(owner).get(`/attachments/${fileId}`)).status).toBe(200);
});
