import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createActiveCollaboration,
  createCompletedCollaboration,
  REVIEW_INPUT,
} from '../../../test/collaborationFixtures.ts';
import { createConversationPair } from '../../../test/conversationFactories.ts';
import { createBlock, createProposal, createTask, createUser } from '../../../test/factories.ts';
import { createReviewTarget } from '../../../test/moderationFactories.ts';
import { runBehindLocks } from '../../../test/overlap.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { lockUsers } from '../../db/locks.ts';

const server = setUpTestServer();

test('blockUser lists the user once when it is repeated', async () => {
  const { ada, ben } = await createConversationPair(server.context);
  await server.as(ada).put(`/users/${ben.id}/block`);

  await server.as(ada).put(`/users/${ben.id}/block`);

  expect((await server.as(ada).get('/me/blocks')).body.items).toEqual([
    { id: ben.id, displayName: 'Ben Example', blockedAt: expect.any(String) },
  ]);
});

test('blockUser returns 403 for the viewer and 404 for an unknown user', async () => {
  const user = await createUser(server.context);

  expect((await server.as(user).put(`/users/${user.id}/block`)).status).toBe(403);
  expect((await server.as(user).put(`/users/${randomUUID()}/block`)).status).toBe(404);
});

test('blockUser ends the follows and the connection, which unblockUser does not restore', async () => {
  const { ada, ben } = await createConversationPair(server.context);
  await server.as(ada).put(`/users/${ben.id}/follow`);
  await server.as(ben).put(`/users/${ada.id}/follow`);

  await server.as(ada).put(`/users/${ben.id}/block`);
  await server.as(ada).delete(`/users/${ben.id}/block`);

  const unrelatedProfile = { followerCount: 0, connection: null };
  expect((await server.as(ada).get(`/users/${ben.id}`)).body).toMatchObject(unrelatedProfile);
  expect((await server.as(ben).get(`/users/${ada.id}`)).body).toMatchObject(unrelatedProfile);
});

test('blockUser declines the blocked user’s pending proposals and no others', async () => {
  const { ada, ben } = await createConversationPair(server.context);
  const task = await createTask(server.context, ada);
  const proposal = await createProposal(server.context, task, ben);
  await createProposal(server.context, task, await createUser(server.context));

  await server.as(ada).put(`/users/${ben.id}/block`);

  expect((await server.as(ben).get(`/proposals/${proposal.id}`)).body.status).toBe('declined');
  expect((await server.as(ada).get(`/tasks/${task.id}`)).body.proposalCount).toBe(1);
});

test('blockUser withdraws the blocker’s own pending proposal', async () => {
  const { ada, ben } = await createConversationPair(server.context);
  const proposal = await createProposal(server.context, await createTask(server.context, ben), ada);

  await server.as(ada).put(`/users/${ben.id}/block`);

  expect((await server.as(ada).get(`/proposals/${proposal.id}`)).body.status).toBe('withdrawn');
});

test('blockUser returns the active collaboration without cancelling it', async () => {
  const { owner, collaborator, collaboration, path } = await createActiveCollaboration(
    server.context,
  );

  const response = await server.as(collaborator).put(`/users/${owner.id}/block`);

  expect(response.body.activeCollaborations).toEqual([
    { id: collaboration.id, title: collaboration.title },
  ]);
  expect((await server.as(owner).get(path)).body.status).toBe('active');
});

test('blockUser leaves the blocked user the right to review', async () => {
  const { owner, collaborator, path } = await createCompletedCollaboration(server.context);

  await server.as(owner).put(`/users/${collaborator.id}/block`);

  expect((await server.as(collaborator).post(`${path}/reviews`, REVIEW_INPUT)).status).toBe(201);
});

test('blockUser hides no review and changes no average', async () => {
  const { author, reader: subject, targetId } = await createReviewTarget(server.context);

  await server.as(subject).put(`/users/${author.id}/block`);

  expect((await server.as(subject).get(`/users/${subject.id}/reviews`)).body.items).toMatchObject([
    { id: targetId },
  ]);
  expect((await server.as(subject).get('/me')).body.ratingAvg).toBe(4);
});

test('unblockUser leaves the other user’s block in force', async () => {
  const { ada, ben } = await createConversationPair(server.context);
  await createBlock(server.context, ada, ben);
  await server.as(ben).put(`/users/${ada.id}/block`);

  await server.as(ben).delete(`/users/${ada.id}/block`);

  expect((await server.as(ben).get(`/users/${ada.id}`)).status).toBe(404);
});

test('listBlockedUsers omits the users who blocked the viewer', async () => {
  const { ada, ben } = await createConversationPair(server.context);
  await createBlock(server.context, ada, ben);

  expect((await server.as(ben).get('/me/blocks')).body.items).toEqual([]);
});

test('listBlockedUsers pages newest first', async () => {
  const { ada, ben } = await createConversationPair(server.context);
  const laterUser = await createUser(server.context);
  await createBlock(server.context, ada, ben);
  server.clock.advance(1000);
  await createBlock(server.context, ada, laterUser);

  const first = await server.as(ada).get('/me/blocks?limit=1');
  const second = await server.as(ada).get(`/me/blocks?cursor=${first.body.nextCursor}`);

  expect([...first.body.items, ...second.body.items]).toMatchObject([
    { id: laterUser.id },
    { id: ben.id },
  ]);
});

test.each([
  {
    order: 'before',
    expected: {
      acceptStatus: 404,
      collaborationCount: 0,
      proposalStatus: 'withdrawn',
      taskStatus: 'open',
    },
  },
  {
    order: 'after',
    expected: {
      acceptStatus: 200,
      collaborationCount: 1,
      proposalStatus: 'accepted',
      taskStatus: 'in_progress',
    },
  },
])(
  'blockUser queued $order acceptProposal leaves the proposal $expected.proposalStatus',
  async ({ order, expected }) => {
    const { ada: owner, ben: proposer } = await createConversationPair(server.context);
    const task = await createTask(server.context, owner);
    const proposal = await createProposal(server.context, task, proposer);
    const arrangeItems = (items) => (order === 'before' ? items : items.toReversed());

    const responses = await runBehindLocks(
      server.context,
      (context) => lockUsers(context, [owner.id, proposer.id]),
      arrangeItems([
        () => server.as(proposer).put(`/users/${owner.id}/block`),
        () => server.as(owner).post(`/proposals/${proposal.id}/accept`, { version: 1 }),
      ]),
    );

    const [block, acceptance] = arrangeItems(responses);
    expect({
      acceptStatus: acceptance.status,
      collaborationCount: block.body.activeCollaborations.length,
      proposalStatus: (await server.as(proposer).get(`/proposals/${proposal.id}`)).body.status,
      taskStatus: (await server.as(owner).get(`/tasks/${task.id}`)).body.status,
    }).toEqual(expected);
  },
);
