import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createAccountFixture } from '../../../../test/accountFixtures.ts';
import { getUserRow } from '../../../../test/collaborationFixtures.ts';
import { createConversationPair, createMessage } from '../../../../test/conversationFactories.ts';
import { createProposal, createTask, createUser } from '../../../../test/factories.ts';
import { runBehindLocks } from '../../../../test/overlap.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { lockTask, lockUsers } from '../../../db/locks.ts';
import { collaborations, follows, messages, tags, tasks } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { ApiError } from '../../../errors.ts';
import { runDailyJobs } from '../../../jobs/scheduledJobs.ts';
import { resolveTags } from '../../tags/resolveTags.ts';
import { deleteAccount } from './deleteAccount.ts';

const server = setUpTestServer();

async function runOverlapping(acquireLocks, operations): Promise<number[]> {
  const responses = await runBehindLocks(server.context, acquireLocks, operations);
  return responses.map((response) => response.status);
}

function countActiveCollaborations(): Promise<number> {
  return server.context.db.$count(collaborations, eq(collaborations.status, 'active'));
}

describe.each(['before', 'after'])('deleteAccount queued %s', (order) => {
  /** A deadlock would abort one of the two with a 500. */
  async function raceDeletion(user, operation, lock = (context) => lockUsers(context, [user.id])) {
    const operations = [() => server.as(user).delete('/me'), operation];
    const applyOrder = (items) => (order === 'before' ? items : items.toReversed());
    const [deletionStatus, status] = applyOrder(await runOverlapping(lock, applyOrder(operations)));
    expect(deletionStatus).toBe(204);
    expect(status).toBeLessThan(order === 'before' ? 500 : 300);
  }

  test.each(['owner', 'proposer'])(
    'an accept leaves no active collaboration when the %s is deleted',
    async (role) => {
      const owner = await createUser(server.context);
      const proposer = await createUser(server.context);
      const task = await createTask(server.context, owner);
      const proposal = await createProposal(server.context, task, proposer);

      await raceDeletion({ owner, proposer }[role], () =>
        server.as(owner).post(`/proposals/${proposal.id}/accept`, { version: 1 }),
      );

      expect(await countActiveCollaborations()).toBe(0);
      expect(await server.context.db.select().from(tasks)).toMatchObject([
        { status: role === 'owner' ? 'closed' : 'open' },
      ]);
    },
  );

  test('the user’s own send leaves no message text', async () => {
    const { ada, conversationId } = await createConversationPair(server.context);

    await raceDeletion(ada, () =>
      createMessage(server.context, conversationId, ada).then(
        () => ({ status: 200 }),
        (error) => ({ status: error instanceof ApiError ? error.status : 500 }),
      ),
    );

    expect(await server.context.db.$count(messages, sql`body <> ''`)).toBe(0);
  });

  test('the user’s own tap leaves similarCount at 0', async () => {
    const user = await createUser(server.context);
    const task = await createTask(server.context, await createUser(server.context));

    await raceDeletion(user, () =>
      server.as(user).post(`/tasks/${task.id}/similar`, { active: true }),
    );

    expect(await server.context.db.select().from(tasks)).toMatchObject([{ similarCount: 0 }]);
  });

  test('a tap that would pair with the user leaves similarCount at 1', async () => {
    const [owner, user, tapper] = await Promise.all(
      [1, 2, 3].map(() => createUser(server.context)),
    );
    const task = await createTask(server.context, owner);
    const path = `/tasks/${task.id}/similar`;
    await server.as(user).post(path, { active: true });

    await raceDeletion(
      user,
      () => server.as(tapper).post(path, { active: true }),
      (context) => lockTask(context, task.id),
    );

    expect(await server.context.db.select().from(tasks)).toMatchObject([{ similarCount: 1 }]);
  });

  test('a follow of the user leaves no follow and no count', async () => {
    const user = await createUser(server.context);
    const follower = await createUser(server.context);

    await raceDeletion(user, () => server.as(follower).put(`/users/${user.id}/follow`));

    expect(await server.context.db.$count(follows)).toBe(0);
    expect((await getUserRow(server.context, follower)).followingCount).toBe(0);
  });

  test('a block of the user leaves the blocker’s list empty', async () => {
    const user = await createUser(server.context);
    const blocker = await createUser(server.context);

    await raceDeletion(user, () => server.as(blocker).put(`/users/${user.id}/block`));

    expect((await server.as(blocker).get('/me/export')).body.blocks).toEqual([]);
  });

  test('the partner’s deletion leaves no active collaboration', async () => {
    const { user, partner } = await createAccountFixture(server);

    await raceDeletion(user, () => server.as(partner).delete('/me'));

    expect(await countActiveCollaborations()).toBe(0);
    expect(await getUserRow(server.context, user)).toMatchObject({ followerCount: 0 });
  });
});

test('deleteAccount inside a transaction releases its locks when a follower appears while it waits', async () => {
  const follower = await createUser(server.context, { id: '00000000-0000-4000-8000-000000000001' });
  const user = await createUser(server.context, { id: '00000000-0000-4000-8000-000000000002' });

  // The unfollow holds the follower's lock and needs the user's. Had the deletion kept the user's
  // lock and then asked for the follower's, the two would deadlock.
  const results = await runBehindLocks<unknown>(
    server.context,
    (context) => lockUsers(context, [user.id]),
    [
      () => server.as(follower).put(`/users/${user.id}/follow`),
      () => runTransaction(server.context, (context) => deleteAccount(context, user.id)),
      () => server.as(follower).delete(`/users/${user.id}/follow`),
    ],
  );

  expect(results).toMatchObject([{ status: 204 }, undefined, { status: 204 }]);
  expect((await getUserRow(server.context, user)).deletedAt).not.toBeNull();
  expect((await getUserRow(server.context, follower)).followingCount).toBe(0);
});

test('runDailyJobs deletes a custom tag that another transaction had locked during the deletion', async () => {
  const user = await createUser(server.context, { methods: ['Moth tracking'] });
  const countCustomTags = () => server.context.db.$count(tags, eq(tags.isCustom, true));
  await runTransaction(server.context, async (context) => {
    await resolveTags(context, 'method', ['Moth tracking'], 'methods');
    await deleteAccount(server.context, user.id);
  });
  expect(await countCustomTags()).toBe(1);

  await runDailyJobs(server.context);

  expect(await countCustomTags()).toBe(0);
});

test('deleteAccount succeeds twice when two requests of the user overlap', async () => {
  const user = await createUser(server.context);
  const sendDeletion = () => server.as(user).delete('/me');

  const statuses = await runOverlapping(
    (context) => lockUsers(context, [user.id]),
    [sendDeletion, sendDeletion],
  );

  expect(statuses).toEqual([204, 204]);
});
