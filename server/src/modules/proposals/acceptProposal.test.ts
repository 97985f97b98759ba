import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { createProposal, createTask, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { collaborations, conversations, notifications, users } from '../../db/schema/index.ts';

const server = setUpTestServer();
let owner, proposers, task, proposals;

beforeEach(async () => {
  [owner, ...proposers] = await Promise.all([1, 2, 3, 4].map(() => createUser(server.context)));
  task = await createTask(server.context, owner);
  proposals = await Promise.all(
    proposers.map((proposer) => createProposal(server.context, task, proposer)),
  );
});

function acceptProposal(proposal, user = owner) {
  return server.as(user).post(`/proposals/${proposal.id}/accept`, { version: proposal.version });
}

async function getProposal(index) {
  return (await server.as(proposers[index]).get(`/proposals/${proposals[index].id}`)).body;
}

test('acceptProposal declines the other proposals and starts the task', async () => {
  await acceptProposal(proposals[0]);

  expect(await Promise.all([0, 1, 2].map(getProposal))).toMatchObject([
    { status: 'accepted' },
    { status: 'declined', declineCause: 'other_accepted' },
    { status: 'declined', declineCause: 'other_accepted' },
  ]);
  expect((await server.as(owner).get(`/tasks/${task.id}`)).body).toMatchObject({
    status: 'in_progress',
    proposalCount: 1,
  });
});

test('acceptProposal freezes the agreement and opens a conversation for both members', async () => {
  const { body } = await acceptProposal(proposals[0]);

  expect(body).toMatchObject({
    status: 'active',
    deliverables: task.deliverables,
    approach: proposals[0].approach,
    terms: proposals[0].terms,
  });
  for (const member of [owner, proposers[0]]) {
    expect((await server.as(member).get('/conversations')).body.items).toMatchObject([
      { id: body.conversationId, kind: 'collaboration' },
    ]);
  }
});

test('acceptProposal notifies every proposer of their outcome', async () => {
  await acceptProposal(proposals[0]);

  const rows = await server.context.db.select().from(notifications);
  const types = proposers.map((proposer) => rows.find((row) => row.userId === proposer.id).type);
  expect(types).toEqual(['proposal_accepted', 'proposal_declined', 'proposal_declined']);
});

test('acceptProposal creates one collaboration from 20 simultaneous accepts of three proposals', async () => {
  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => acceptProposal(proposals[index % 3])),
  );

  const rows = await server.context.db.select().from(collaborations);
  expect(rows).toHaveLength(1);
  expect(await server.context.db.$count(conversations)).toBe(1);
  expect(responses.map(({ body }) => body.id ?? body.code)).toEqual(
    responses.map((_, index) =>
      proposals[index % 3].id === rows[0].proposalId ? rows[0].id : 'task_not_open',
    ),
  );
});

test('acceptProposal returns 409 when the proposal was edited after the owner read it', async () => {
  await server
    .as(proposers[0])
    .patch(`/proposals/${proposals[0].id}`, { terms: 'First authorship' });

  const response = await acceptProposal(proposals[0]);

  expect([response.status, response.body.code]).toEqual([409, 'stale_version']);
});

test('acceptProposal and a simultaneous withdrawal never both succeed', async () => {
  const responses = await Promise.all([
    acceptProposal(proposals[0]),
    server.as(proposers[0]).post(`/proposals/${proposals[0].id}/withdraw`),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

test('acceptProposal returns 403 for the proposer and 404 for another proposer', async () => {
  expect((await acceptProposal(proposals[0], proposers[0])).status).toBe(403);
  expect((await acceptProposal(proposals[0], proposers[1])).status).toBe(404);
});

test('acceptProposal returns 404 when the proposer is suspended', async () => {
  await server.context.db
    .update(users)
    .set({ suspendedAt: new Date() })
    .where(eq(users.id, proposers[0].id));

  expect((await acceptProposal(proposals[0])).status).toBe(404);
});

test('getProposal allows resending a declined proposal once the collaboration is cancelled', async () => {
  const { body: collaboration } = await acceptProposal(proposals[0]);
  expect((await getProposal(1)).allowedActions).toEqual([]);

  await server.as(owner).post(`/collaborations/${collaboration.id}/cancel`, {});

  expect((await getProposal(1)).allowedActions).toEqual(['resend']);
});
