import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  countNotificationEvents,
  createActiveCollaboration,
  createCompletedCollaboration,
} from '../../../test/collaborationFixtures.ts';
import { createBlock, createProposal, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { lockTask } from '../../db/locks.ts';
import { tasks, type ProposalRow } from '../../db/schema/index.ts';
import { updateUser } from '../users/updateUser.ts';
import { cancelLockedCollaboration } from './cancelCollaboration.ts';

const server = setUpTestServer();

async function createDeclinedProposer(
  task: { id: string },
  declineCauses: ProposalRow['declineCause'][],
): Promise<{ id: string }> {
  const proposer = await createUser(server.context);
  for (const declineCause of declineCauses) {
    await createProposal(server.context, task, proposer, { status: 'declined', declineCause });
  }
  return proposer;
}

test('cancelCollaboration shows the partner who cancelled and why', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);

  await server.as(collaborator).post(`${path}/cancel`, { reason: ' The detector failed. ' });

  expect((await server.as(owner).get(path)).body).toMatchObject({
    status: 'cancelled',
    cancellation: { isByViewer: false, reason: 'The detector failed.' },
    allowedActions: [],
  });
});

test('cancelCollaboration reopens the task and clears only its overdue reminder', async () => {
  const { owner, task, path } = await createActiveCollaboration(server.context);
  await server.context.db.update(tasks).set({ overdueRemindedAt: server.clock.now() });

  await server.as(owner).post(`${path}/cancel`);

  expect(await lockTask(server.context, task.id)).toMatchObject({
    status: 'open',
    overdueRemindedAt: null,
    createdAt: task.createdAt,
  });
});

test.each<[ProposalRow['declineCause'][], number]>([
  [['other_accepted'], 1],
  [['other_accepted', 'other_accepted'], 1],
  [['owner'], 0],
  [['other_accepted', 'owner'], 0],
])(
  'cancelCollaboration sends a proposer declined with causes %j %i reopening notices',
  async (declineCauses, expectedCount) => {
    const { owner, task, path } = await createActiveCollaboration(server.context);
    const proposer = await createDeclinedProposer(task, declineCauses);

    await server.as(owner).post(`${path}/cancel`);

    expect(await countNotificationEvents(server.context, proposer, 'task_reopened')).toBe(
      expectedCount,
    );
  },
);

test('cancelCollaboration tells no earlier proposer when the task is hidden', async () => {
  const { owner, task, path } = await createActiveCollaboration(server.context);
  const proposer = await createDeclinedProposer(task, ['other_accepted']);
  await server.context.db
    .update(tasks)
    .set({ hiddenAt: server.clock.now() })
    .where(eq(tasks.id, task.id));

  await server.as(owner).post(`${path}/cancel`);

  expect(await countNotificationEvents(server.context, proposer, 'task_reopened')).toBe(0);
});

test('cancelCollaboration keeps the first reason and notifies once when repeated', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  const first = await server.as(owner).post(`${path}/cancel`, { reason: 'Funding ended.' });

  const repeat = await server.as(owner).post(`${path}/cancel`);

  expect(repeat.body).toEqual(first.body);
  expect(
    await countNotificationEvents(server.context, collaborator, 'collaboration_cancelled'),
  ).toBe(1);
});

test('cancelCollaboration notifies the partner when they are blocked', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await createBlock(server.context, owner, collaborator);

  await server.as(owner).post(`${path}/cancel`);

  expect(
    await countNotificationEvents(server.context, collaborator, 'collaboration_cancelled'),
  ).toBe(1);
});

test('cancelCollaboration succeeds when the partner is suspended', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await updateUser(server.context, owner, { suspendedAt: server.clock.now() });

  const response = await server.as(collaborator).post(`${path}/cancel`);

  expect(response.body).toMatchObject({ status: 'cancelled', isPartnerSuspended: true });
});

test('cancelCollaboration returns 409 when the collaboration is completed', async () => {
  const { owner, path } = await createCompletedCollaboration(server.context);

  expect((await server.as(owner).post(`${path}/cancel`)).status).toBe(409);
});

test('cancelCollaboration returns 422 when the reason exceeds 500 characters', async () => {
  const { owner, path } = await createActiveCollaboration(server.context);

  const response = await server.as(owner).post(`${path}/cancel`, { reason: 'x'.repeat(501) });

  expect(response.status).toBe(422);
});

test('cancelLockedCollaboration closes the task when `taskTransition` is "terminate"', async () => {
  const { owner, task, collaboration } = await createActiveCollaboration(server.context);

  await cancelLockedCollaboration(server.context, collaboration, {
    cancelledById: owner.id,
    taskTransition: 'terminate',
  });

  expect((await lockTask(server.context, task.id)).status).toBe('closed');
});
