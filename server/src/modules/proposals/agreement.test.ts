import { beforeEach, expect, test } from 'vitest';
import { createTask, createUser, getFutureDate } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let owner, proposer, task;

beforeEach(async () => {
  [owner, proposer] = [await createUser(server.context), await createUser(server.context)];
  task = await createTask(server.context, owner, { deliverables: 'Raw patterns' });
});

function sendProposal(overrides = {}) {
  return server.as(proposer).post(`/tasks/${task.id}/proposals`, {
    approach: 'I can measure all of the samples next week and send the patterns the day after.',
    estimatedDate: getFutureDate(server.context, 9),
    ...overrides,
  });
}

function editDeliverables(deliverables = 'A full paper') {
  return server.as(owner).patch(`/tasks/${task.id}`, { deliverables });
}

function editProposal({ id }, changes) {
  return server.as(proposer).patch(`/proposals/${id}`, changes);
}

async function acceptProposal({ id, version }) {
  return (await server.as(owner).post(`/proposals/${id}/accept`, { version })).body;
}

async function listUnreadTypes(user) {
  const { items } = (await server.as(user).get('/notifications')).body;
  return items.filter((item) => !item.read).map((item) => item.type);
}

async function createCancelledCollaboration() {
  const { body: proposal } = await sendProposal();
  const { id } = await acceptProposal(proposal);
  await server.as(owner).post(`/collaborations/${id}/cancel`, {});
  return proposal;
}

test('acceptProposal agrees on the deliverables that the proposer read', async () => {
  const { body: proposal } = await sendProposal();
  await editDeliverables();

  expect((await acceptProposal(proposal)).deliverables).toBe('Raw patterns');
});

test('acceptProposal takes the date and the roles from the proposal', async () => {
  const { body: proposal } = await sendProposal({ contributionRoles: ['investigation'] });

  expect(await acceptProposal(proposal)).toMatchObject({
    dueDate: proposal.estimatedDate,
    contributionRoles: ['investigation'],
  });
});

test('sendProposal stores each role once, in the order of the standard', async () => {
  const { body } = await sendProposal({
    contributionRoles: ['software', 'formal_analysis', 'software'],
  });

  expect(body.contributionRoles).toEqual(['formal_analysis', 'software']);
});

test('sendProposal returns 422 for a role outside CRediT', async () => {
  expect((await sendProposal({ contributionRoles: ['first_author'] })).status).toBe(422);
});

test('sendProposal returns 409 when taskVersion is stale', async () => {
  await editDeliverables();

  expect(await sendProposal({ taskVersion: 1 })).toMatchObject({
    status: 409,
    body: { code: 'stale_version' },
  });
});

test('editProposal keeps the deliverables when it names no taskVersion', async () => {
  const { body: proposal } = await sendProposal();
  await editDeliverables();

  expect((await editProposal(proposal, { terms: 'Postage' })).body).toMatchObject({
    deliverables: 'Raw patterns',
    task: { deliverables: 'A full paper', version: 2 },
  });
});

test('editProposal adopts the deliverables of the current taskVersion', async () => {
  const { body: proposal } = await sendProposal();
  await editDeliverables();

  const { body: edited } = await editProposal(proposal, { taskVersion: 2 });

  expect(edited.version).toBe(2);
  expect((await acceptProposal(edited)).deliverables).toBe('A full paper');
});

test('editProposal returns 409 when the task was edited again before the adoption', async () => {
  const { body: proposal } = await sendProposal();
  await editDeliverables();
  await editDeliverables('Two papers');

  expect((await editProposal(proposal, { taskVersion: 2 })).status).toBe(409);
});

test('editProposal notifies the owner', async () => {
  const { body: proposal } = await sendProposal();

  await editProposal(proposal, { contributionRoles: ['resources'] });

  expect(await listUnreadTypes(owner)).toContain('proposal_edited');
});

test.each([
  ['accepted', (proposal) => acceptProposal(proposal)],
  ['withdrawn', ({ id }) => server.as(proposer).post(`/proposals/${id}/withdraw`)],
])('the notification of an edit is resolved when the proposal is %s', async (_, endProposal) => {
  const { body: proposal } = await sendProposal();

  await endProposal((await editProposal(proposal, { terms: 'Postage' })).body);

  expect(await listUnreadTypes(owner)).toEqual([]);
});

test('getProposal keeps the status "accepted" and reports the cancelled collaboration', async () => {
  const proposal = await createCancelledCollaboration();

  expect((await server.as(proposer).get(`/proposals/${proposal.id}`)).body).toMatchObject({
    status: 'accepted',
    collaborationStatus: 'cancelled',
  });
});

test('getTask does not count the proposal of a cancelled collaboration', async () => {
  await createCancelledCollaboration();

  for (const viewer of [owner, proposer]) {
    expect((await server.as(viewer).get(`/tasks/${task.id}`)).body.proposalCount).toBe(0);
  }
});

test('getTask shows the cancellation to the former collaborator when the task is no longer open', async () => {
  await createCancelledCollaboration();
  await server.as(owner).post(`/tasks/${task.id}/close`);

  expect((await server.as(proposer).get(`/tasks/${task.id}`)).body).toMatchObject({
    status: 'closed',
    hasApplied: false,
    viewerProposal: { status: 'accepted', collaborationStatus: 'cancelled' },
  });
});

test('declining a proposal sent after a cancellation makes its conversation read-only', async () => {
  await createCancelledCollaboration();
  const { body: proposal } = await sendProposal();
  const { body } = await server.as(owner).post('/conversations', { proposalId: proposal.id });

  await server.as(owner).post(`/proposals/${proposal.id}/decline`);

  const { body: conversation } = await server.as(proposer).get(`/conversations/${body.id}`);
  expect(conversation.readOnlyReason).toBe('proposal_ended');
});
