import { eq } from 'drizzle-orm';
import { Client } from 'pg';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createProposal, createTask, createUser } from '../../../test/factories.ts';
import { connectSocket } from '../../../test/socketClient.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { lockTask } from '../../db/locks.ts';
import { notifications } from '../../db/schema/index.ts';
import { deleteAccount } from '../account/deletion/deleteAccount.ts';
import { blockUser } from '../blocks/blocks.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { acceptProposal } from '../proposals/acceptProposal.ts';
import { changeTaskStatus } from './changeTaskStatus.ts';
import { closeTask } from './closeTask.ts';

const server = setUpTestServer();
let owner, proposer, task, proposal;

beforeEach(async () => {
  owner = await createUser(server.context);
  proposer = await createUser(server.context);
  task = await createTask(server.context, owner);
  proposal = await createProposal(server.context, task, proposer);
});

test('changeTaskStatus throws and keeps the status when the transition starts at another', async () => {
  await expect(changeTaskStatus(server.context, [task.id], 'complete')).rejects.toThrow(
    'have the status "in_progress"',
  );

  expect((await lockTask(server.context, task.id)).status).toBe('open');
});

describe.each(['close', 'expire', 'start'])('changeTaskStatus with "%s"', (transitionName) => {
  test.each([
    ['invitation', 'task'],
    ['task_edited', 'task'],
    ['task_overdue', 'task'],
    ['task_reopened', 'task'],
    ['proposal_received', 'proposal'],
  ])('marks a notification of type %s as read', async (type, subjectName) => {
    const refId = { task, proposal }[subjectName].id;
    await notifyUsers(server.context, [owner.id], { type, refId, taskId: task.id });

    await changeTaskStatus(server.context, [task.id], transitionName);

    expect(
      await server.context.db.select().from(notifications).where(eq(notifications.type, type)),
    ).toMatchObject([{ read: true }]);
  });

  test('marks the notification of an unanswered question as read', async () => {
    await server.as(proposer).post(`/tasks/${task.id}/questions`, { body: 'Are they all dry?' });

    await changeTaskStatus(server.context, [task.id], transitionName);

    const { items } = (await server.as(owner).get('/notifications')).body;
    expect(items.filter((item) => item.type === 'question_asked')).toMatchObject([{ read: true }]);
  });

  test('tells the owner and the proposer that the task and the proposal changed', async () => {
    const sockets = [
      await connectSocket(server.url, owner),
      await connectSocket(server.url, proposer),
    ];

    await changeTaskStatus(server.context, [task.id], transitionName);

    for (const socket of sockets) {
      expect(await socket.waitForFrames('resource.changed', 2)).toMatchObject([
        { resource: 'proposal', id: proposal.id },
        { resource: 'task', id: task.id },
      ]);
    }
  });
});

/** Gives a new owner `size` tasks, each with a proposal from each of `size` proposers. */
async function createProposalGrid(size) {
  const owner = await createUser(server.context);
  const proposers = await Promise.all(
    Array.from({ length: size }, () => createUser(server.context)),
  );
  const pendingProposals = [];
  for (let index = 0; index < size; index += 1) {
    const task = await createTask(server.context, owner);
    for (const proposer of proposers) {
      pendingProposals.push(await createProposal(server.context, task, proposer));
    }
  }
  return { ownerId: owner.id, ...pendingProposals[0] };
}

async function countQueries(runUseCase) {
  using query = vi.spyOn(Client.prototype, 'query');
  await runUseCase();
  // Drizzle passes an object. A string is the listener's health check or a new connection's settings.
  return query.mock.calls.filter(([statement]) => typeof statement !== 'string').length;
}

test.each([
  ['acceptProposal', ({ ownerId, id }) => acceptProposal(server.context, ownerId, id, 1)],
  ['closeTask', ({ ownerId, taskId }) => closeTask(server.context, ownerId, taskId)],
  ['blockUser', ({ ownerId, proposerId }) => blockUser(server.context, ownerId, proposerId)],
  ['deleteAccount of the owner', ({ ownerId }) => deleteAccount(server.context, ownerId)],
  ['deleteAccount of a proposer', ({ proposerId }) => deleteAccount(server.context, proposerId)],
])('%s runs as many queries for 5 proposals as for 2', async (_, runUseCase) => {
  const [smallGrid, largeGrid] = [await createProposalGrid(2), await createProposalGrid(5)];

  const smallQueryCount = await countQueries(() => runUseCase(smallGrid));
  const largeQueryCount = await countQueries(() => runUseCase(largeGrid));

  expect(smallQueryCount).toBeGreaterThan(0);
  expect(largeQueryCount).toBe(smallQueryCount);
});
