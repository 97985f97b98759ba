import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createUpload } from '../../../test/attachmentFactories.ts';
import { createConversationPair } from '../../../test/conversationFactories.ts';
import { createBlock, createProposal, createUser, getFutureDate } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { attachments, detailGrants, notifications, tasks } from '../../db/schema/index.ts';
import { DAY_MS } from '../../utils/time.ts';
import { purgeUnclaimedAttachments } from '../attachments/deleteAttachments.ts';
import { uploadAttachment } from '../conversations/attachments/uploadAttachment.ts';

const server = setUpTestServer();

function publishTask(owner: { token: string }, files: { id: string; isPrivate: boolean }[]) {
  return server.as(owner).post('/tasks', {
    title: 'Sequence 48 soil samples',
    type: 'instrument_run',
    objective: 'Compare the drought plots with the controls.',
    fields: ['Microbiology'],
    deliverables: 'Demultiplexed reads',
    startDate: getFutureDate(server.context, 1),
    dueDate: getFutureDate(server.context, 30),
    files,
  });
}

async function createTaskWithFiles() {
  const { context } = server;
  const owner = await createUser(context);
  const openFile = { id: await createUpload(context, owner, 'protocol.pdf'), isPrivate: false };
  const privateFile = { id: await createUpload(context, owner, 'sheet.csv'), isPrivate: true };
  const { body: task } = await publishTask(owner, [privateFile, openFile]);
  const visitor = await createUser(context);
  return { owner, visitor, task, openFile, privateFile, path: `/tasks/${task.id}` as const };
}

async function getDownloadStatus(user: { token: string }, file: { id: string }) {
  return (await server.as(user).get(`/attachments/${file.id}/content`)).status;
}

function countAttachments() {
  return server.context.db.$count(attachments);
}

describe('POST /tasks with files', () => {
  test('returns the files in the order of the request', async () => {
    const { task } = await createTaskWithFiles();

    expect(task.files).toMatchObject([
      { fileName: 'sheet.csv', isPrivate: true },
      { fileName: 'protocol.pdf', isPrivate: false },
    ]);
  });

  test('keeps the files from the purge', async () => {
    await createTaskWithFiles();
    server.clock.advance(8 * DAY_MS);

    await purgeUnclaimedAttachments(server.context);

    expect(await countAttachments()).toBe(2);
  });

  test('stores no second copy of a file of the owner’s other task', async () => {
    const { owner, openFile } = await createTaskWithFiles();

    const { body } = await publishTask(owner, [openFile]);

    expect(body.files).toMatchObject([openFile]);
    expect(await countAttachments()).toBe(2);
  });

  test('returns 422 for six files', async () => {
    const files = Array.from({ length: 6 }, () => ({ id: randomUUID(), isPrivate: false }));

    const { body } = await publishTask(await createUser(server.context), files);

    expect(body.fieldErrors).toEqual({ files: 'A task can have up to 5 files' });
  });

  test('returns 422 for a file that is listed twice', async () => {
    const { owner, openFile } = await createTaskWithFiles();

    const { body } = await publishTask(owner, [openFile, { ...openFile, isPrivate: true }]);

    expect(body.fieldErrors).toEqual({ files: 'A file can be attached only once' });
  });

  test('returns 422 and creates no task for another user’s file', async () => {
    const { visitor, privateFile } = await createTaskWithFiles();

    const { status } = await publishTask(visitor, [privateFile]);

    expect(status).toBe(422);
    expect(await server.context.db.$count(tasks)).toBe(1);
  });

  test('returns 422 for an upload to a conversation', async () => {
    const { ada, conversationId } = await createConversationPair(server.context);
    const file = {
      conversationId,
      fileName: 'a.csv',
      mediaType: 'text/csv',
      content: Buffer.from('1'),
    };
    const id = await uploadAttachment(server.context, ada.id, file);

    expect((await publishTask(ada, [{ id, isPrivate: false }])).status).toBe(422);
  });
});

describe('reading a task’s files', () => {
  test('a visitor gets the open file and learns only that private content exists', async () => {
    const { visitor, path, openFile } = await createTaskWithFiles();

    const { body } = await server.as(visitor).get(path);

    expect(body).toMatchObject({ files: [openFile], hasPrivateDetails: true });
  });

  test('a visitor can download only the open file', async () => {
    const { visitor, openFile, privateFile } = await createTaskWithFiles();

    expect(await getDownloadStatus(visitor, openFile)).toBe(200);
    expect(await getDownloadStatus(visitor, privateFile)).toBe(404);
  });

  test('a visitor with a grant can download the private file', async () => {
    const { visitor, task, privateFile } = await createTaskWithFiles();
    const grant = { taskId: task.id, userId: visitor.id, createdAt: server.clock.now() };
    await server.context.db.insert(detailGrants).values(grant);

    expect(await getDownloadStatus(visitor, privateFile)).toBe(200);
  });

  test.each([{ visibility: 'invited' as const }, { hiddenAt: new Date(0) }])(
    'a visitor cannot download the open file of a task with %o',
    async (columns) => {
      const { visitor, openFile } = await createTaskWithFiles();
      await server.context.db.update(tasks).set(columns);

      expect(await getDownloadStatus(visitor, openFile)).toBe(404);
    },
  );

  test('a blocked user cannot download the open file', async () => {
    const { owner, visitor, openFile } = await createTaskWithFiles();
    await createBlock(server.context, owner, visitor);

    expect(await getDownloadStatus(visitor, openFile)).toBe(404);
  });
});

describe('PATCH /tasks/:id', () => {
  test('withdraws a file that it makes private', async () => {
    const { owner, visitor, path, openFile } = await createTaskWithFiles();

    await server.as(owner).patch(path, { files: [{ ...openFile, isPrivate: true }] });

    expect(await getDownloadStatus(visitor, openFile)).toBe(404);
  });

  test('deletes a file that it removes and increments the version', async () => {
    const { owner, path, privateFile } = await createTaskWithFiles();

    const { body } = await server.as(owner).patch(path, { files: [privateFile] });

    expect(body).toMatchObject({ files: [privateFile], version: 2 });
    expect(await countAttachments()).toBe(1);
  });

  test('keeps the version if only private content changes', async () => {
    const { owner, path, openFile } = await createTaskWithFiles();

    const { body } = await server
      .as(owner)
      .patch(path, { files: [openFile], privateDetails: 'Ship on dry ice.' });

    expect(body.version).toBe(1);
  });

  test.each([
    { keptFile: 'openFile', hasGrant: false, expectedCount: 0 },
    { keptFile: 'openFile', hasGrant: true, expectedCount: 1 },
    { keptFile: 'privateFile', hasGrant: false, expectedCount: 1 },
  ] as const)(
    'that keeps only $keptFile notifies a proposer $expectedCount times if hasGrant is $hasGrant',
    async ({ keptFile, hasGrant, expectedCount }) => {
      const { owner, visitor, task, path, ...files } = await createTaskWithFiles();
      await createProposal(server.context, task, visitor);
      if (hasGrant) await server.as(owner).put(`${path}/detail-grants/${visitor.id}`);

      await server.as(owner).patch(path, { files: [files[keptFile]] });

      const isTaskEdit = eq(notifications.type, 'task_edited');
      expect(await server.context.db.$count(notifications, isTaskEdit)).toBe(expectedCount);
    },
  );

  test('keeps the version for unchanged files', async () => {
    const { owner, path, openFile, privateFile } = await createTaskWithFiles();

    const { body } = await server.as(owner).patch(path, { files: [privateFile, openFile] });

    expect(body.version).toBe(1);
  });

  test('keeps the files if the request has none', async () => {
    const { owner, path } = await createTaskWithFiles();

    const { body } = await server.as(owner).patch(path, { title: 'Sequence 96 soil samples' });

    expect(body.files).toHaveLength(2);
  });
});

test('DELETE /attachments/:id returns 409 for a task’s file', async () => {
  const { owner, openFile } = await createTaskWithFiles();

  expect((await server.as(owner).delete(`/attachments/${openFile.id}`)).status).toBe(409);
});

test('DELETE /tasks/:id deletes the stored files', async () => {
  const { owner, path } = await createTaskWithFiles();

  await server.as(owner).delete(path);

  expect(await countAttachments()).toBe(0);
});

test('DELETE /tasks/:id keeps the files that a duplicate has', async () => {
  const { owner, path, openFile } = await createTaskWithFiles();
  await publishTask(owner, [openFile]);

  await server.as(owner).delete(path);

  expect(await getDownloadStatus(owner, openFile)).toBe(200);
  expect(await countAttachments()).toBe(1);
});

test('accepting with shouldRepublishTask gives the copy the files', async () => {
  const { owner, visitor, task, openFile, privateFile } = await createTaskWithFiles();
  const { id } = await createProposal(server.context, task, visitor);

  const { body } = await server
    .as(owner)
    .post(`/proposals/${id}/accept`, { version: 1, shouldRepublishTask: true });

  const copy = await server.as(owner).get(`/tasks/${body.nextTaskId}`);
  expect(copy.body.files).toMatchObject([privateFile, openFile]);
});
