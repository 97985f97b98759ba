import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createBlock, createProposal, createTask, createUser } from '../../test/factories.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { proposals, tasks, users } from './schema/index.ts';
import { isProposalVisible, isTaskListed, isTaskVisible, isUserVisible } from './visibility.ts';

const server = setUpTestServer();

async function evaluateOnTask(condition) {
  const [row] = await server.context.db.select({ value: condition }).from(tasks);
  return row.value;
}

test('isTaskListed is true when the owner is listed', async () => {
  const viewer = await createUser(server.context);
  await createTask(server.context, await createUser(server.context));

  expect(await evaluateOnTask(isTaskListed(viewer.id))).toBe(true);
});

test.each(['suspendedAt', 'hiddenAt', 'deletedAt'])(
  'isTaskListed is false when the owner has %s',
  async (column) => {
    const viewer = await createUser(server.context);
    await createTask(server.context, await createUser(server.context, { [column]: new Date() }));

    expect(await evaluateOnTask(isTaskListed(viewer.id))).toBe(false);
  },
);

test('isTaskVisible is true only for the owner when the task is hidden', async () => {
  const owner = await createUser(server.context);
  const unrelatedUser = await createUser(server.context);
  await createTask(server.context, owner, { hiddenAt: new Date() });

  expect(await evaluateOnTask(isTaskVisible(owner.id))).toBe(true);
  expect(await evaluateOnTask(isTaskVisible(unrelatedUser.id))).toBe(false);
});

test('isUserVisible hides two users from each other when one blocks the other', async () => {
  const blocker = await createUser(server.context);
  const blocked = await createUser(server.context);
  await createBlock(server.context, blocker, blocked);

  for (const viewer of [blocker, blocked]) {
    const visibleUsers = await server.context.db
      .select({ id: users.id })
      .from(users)
      .where(isUserVisible(viewer.id, users.id));
    expect(visibleUsers).toEqual([{ id: viewer.id }]);
  }
});

test('isProposalVisible is true for the owner and the proposer and false for an unrelated user', async () => {
  const [owner, proposer, unrelatedUser] = await Promise.all(
    [1, 2, 3].map(() => createUser(server.context)),
  );
  await createProposal(server.context, await createTask(server.context, owner), proposer);

  const [row] = await server.context.db
    .select({
      owner: isProposalVisible(owner.id),
      proposer: isProposalVisible(proposer.id),
      unrelatedUser: isProposalVisible(unrelatedUser.id),
    })
    .from(proposals)
    .innerJoin(tasks, eq(tasks.id, proposals.taskId));

  expect(row).toEqual({ owner: true, proposer: true, unrelatedUser: false });
});
