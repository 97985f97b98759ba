import { beforeEach, expect, test } from 'vitest';
import { createMessage } from '../../../test/conversationFactories.ts';
import {
  createConnection,
  createProposal,
  createTask,
  createUser,
} from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { conversations } from '../../db/schema/index.ts';

const server = setUpTestServer();
let owner, proposer, task, proposal;

beforeEach(async () => {
  [owner, proposer] = [await createUser(server.context), await createUser(server.context)];
  task = await createTask(server.context, owner);
  proposal = await createProposal(server.context, task, proposer);
});

async function openConversation(request) {
  return (await server.as(proposer).post('/conversations', request)).body;
}

async function acceptProposal() {
  return (await server.as(owner).post(`/proposals/${proposal.id}/accept`, { version: 1 })).body;
}

async function getProfileActions() {
  return (await server.as(proposer).get(`/users/${owner.id}`)).body.allowedActions;
}

test('acceptProposal turns the conversation about the proposal into the collaboration’s', async () => {
  const { id } = await openConversation({ proposalId: proposal.id });
  const message = await createMessage(server.context, id, proposer);

  const collaboration = await acceptProposal();

  expect((await server.as(owner).get('/conversations')).body.items).toMatchObject([
    {
      id,
      kind: 'collaboration',
      collaborationId: collaboration.id,
      lastMessage: { id: message.id },
    },
  ]);
});

test('openConversation returns the collaboration’s conversation for an accepted proposal', async () => {
  const { conversationId } = await acceptProposal();

  expect((await openConversation({ proposalId: proposal.id })).id).toBe(conversationId);
});

test('openConversation and a simultaneous acceptance leave one conversation', async () => {
  await Promise.all([acceptProposal(), openConversation({ proposalId: proposal.id })]);

  expect(await server.context.db.$count(conversations)).toBe(1);
});

test('openConversation starts another conversation for a proposal sent after a cancellation', async () => {
  await openConversation({ proposalId: proposal.id });
  const { id } = await acceptProposal();
  await server.as(owner).post(`/collaborations/${id}/cancel`, {});
  server.clock.advance(1000);
  const { id: proposalId } = await createProposal(server.context, task, proposer);

  await openConversation({ proposalId });

  expect((await server.as(owner).get('/conversations')).body.items).toMatchObject([
    { kind: 'direct', proposalId, collaborationStatus: null },
    { kind: 'collaboration', proposalId: null, collaborationStatus: 'cancelled' },
  ]);
});

test('openConversation with an unconnected partner returns the collaboration’s conversation', async () => {
  const { conversationId } = await acceptProposal();

  expect(await getProfileActions()).toContain('message');
  expect((await openConversation({ userId: owner.id })).id).toBe(conversationId);
});

test('openConversation with an unconnected owner opens the pending proposal’s conversation', async () => {
  expect(await getProfileActions()).toContain('message');
  expect(await openConversation({ userId: owner.id })).toMatchObject({
    proposalId: proposal.id,
    readOnlyReason: null,
  });
});

test('openConversation with an unconnected owner is refused once the proposal has ended', async () => {
  await openConversation({ proposalId: proposal.id });
  await server.as(owner).post(`/proposals/${proposal.id}/decline`);

  expect(await getProfileActions()).not.toContain('message');
  expect((await openConversation({ userId: owner.id })).code).toBe('forbidden');
});

test('openConversation with a connected partner returns their direct conversation', async () => {
  await acceptProposal();
  await createConnection(server.context, owner, proposer);

  expect(await openConversation({ userId: owner.id })).toMatchObject({
    kind: 'direct',
    taskId: null,
  });
});
