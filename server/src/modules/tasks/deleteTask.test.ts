import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createCollaboration,
  createProposal,
  createTask,
  createUser,
} from '../../../test/factories.ts';
import { createModerator, createSpamReport } from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { collaborations, proposals, questions, tags, tasks } from '../../db/schema/index.ts';

const server = setUpTestServer();
const MARKER = 'zqxmistake';
let owner, proposer, task, proposal;

beforeEach(async () => {
  owner = await createUser(server.context);
  proposer = await createUser(server.context);
  task = await createTask(server.context, owner, {
    title: MARKER,
    objective: MARKER,
    deliverables: MARKER,
    privateDetails: MARKER,
    techniques: [MARKER],
  });
  proposal = await createProposal(server.context, task, proposer);
});

function deleteTask() {
  return server.as(owner).delete(`/tasks/${task.id}`);
}

describe('DELETE /tasks/{id}', () => {
  test('erases the task’s text from every table that held it', async () => {
    await server.as(proposer).post(`/tasks/${task.id}/questions`, { body: `What is ${MARKER}?` });

    await deleteTask();

    const rows = await Promise.all(
      [tasks, proposals, questions].map((table) => server.context.db.select().from(table)),
    );
    expect(JSON.stringify(rows)).not.toContain(MARKER);
    expect(await server.context.db.$count(tags, eq(tags.label, MARKER))).toBe(0);
  });

  test('makes the task unavailable to its owner too', async () => {
    await deleteTask();

    expect((await server.as(owner).get(`/tasks/${task.id}`)).status).toBe(404);
    expect((await server.as(owner).get('/me/tasks')).body.items).toEqual([]);
  });

  test('tells a pending proposer, who keeps their proposal', async () => {
    await deleteTask();

    expect((await server.as(proposer).get('/notifications')).body.items).toMatchObject([
      { type: 'task_deleted', link: `proposals/${proposal.id}` },
    ]);
    expect((await server.as(proposer).get(`/proposals/${proposal.id}`)).body).toMatchObject({
      approach: proposal.approach,
      status: 'declined',
      task: null,
    });
  });

  test('keeps the conversation about a proposal', async () => {
    const { body } = await server.as(proposer).post('/conversations', { proposalId: proposal.id });

    await deleteTask();

    expect((await server.as(proposer).get(`/conversations/${body.id}`)).status).toBe(200);
  });

  test('keeps a report’s snapshot, and the report can still be resolved', async () => {
    const reportId = await createSpamReport(server.context, proposer, {
      targetType: 'task',
      targetId: task.id,
    });
    const staffClient = server.as(await createModerator(server.context));

    await deleteTask();

    expect(
      JSON.stringify((await staffClient.get(`/moderation/cases/task/${task.id}`)).body),
    ).toContain(MARKER);
    expect(
      (
        await staffClient.post(`/moderation/reports/${reportId}/resolve`, {
          action: 'suspend',
          reason: 'Spam.',
        })
      ).status,
    ).toBe(200);
  });

  test('deletes a closed task', async () => {
    await server.as(owner).post(`/tasks/${task.id}/close`);

    expect((await deleteTask()).status).toBe(204);
    expect((await server.as(proposer).get(`/tasks/${task.id}`)).status).toBe(404);
  });

  test('returns 204 when it is repeated', async () => {
    await deleteTask();

    expect((await deleteTask()).status).toBe(204);
  });

  test('returns 409 when the task had a collaboration that was cancelled', async () => {
    const { id } = await createCollaboration(
      server.context,
      task,
      await createUser(server.context),
    );
    await server.as(owner).post(`/collaborations/${id}/cancel`, {});

    expect((await deleteTask()).status).toBe(409);
    expect((await server.as(owner).get(`/tasks/${task.id}`)).body.allowedActions).not.toContain(
      'delete',
    );
  });

  test('never erases a task whose proposal is accepted at the same time', async () => {
    const [deletion] = await Promise.all([
      deleteTask(),
      server.as(owner).post(`/proposals/${proposal.id}/accept`, { version: 1 }),
    ]);

    expect([
      [204, 0],
      [409, 1],
    ]).toContainEqual([deletion.status, await server.context.db.$count(collaborations)]);
  });
});
