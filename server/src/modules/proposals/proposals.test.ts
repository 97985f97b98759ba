import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import {
  createBlock,
  createProposal,
  createTask,
  createUser,
  getFutureDate,
} from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { notifications, tasks } from '../../db/schema/index.ts';
import { DAY_MS, MINUTE_MS } from '../../utils/time.ts';

const server = setUpTestServer();
let owner, proposer, task;

beforeEach(async () => {
  owner = await createUser(server.context);
  proposer = await createUser(server.context, {
    methods: ['X-ray diffraction', 'Raman spectroscopy'],
  });
  task = await createTask(server.context, owner, { fields: ['History'], techniques: ['XRD'] });
});

function sendProposal(overrides = {}, user = proposer, headers = {}) {
  const body = {
    approach: 'a'.repeat(50),
    terms: '',
    estimatedDate: getFutureDate(server.context, 5),
    ...overrides,
  };
  return server.as(user).post(`/tasks/${task.id}/proposals`, body, headers);
}

async function getProposalCount() {
  return (await server.as(owner).get(`/tasks/${task.id}`)).body.proposalCount;
}

test('sendProposal counts the proposal and notifies the owner', async () => {
  const { status, body } = await sendProposal();

  expect(status).toBe(201);
  expect(await getProposalCount()).toBe(1);
  expect(await server.context.db.select().from(notifications)).toMatchObject([
    { userId: owner.id, type: 'proposal_received', refId: body.id },
  ]);
});

test('sendProposal stores one of five simultaneous proposals from one user', async () => {
  const responses = await Promise.all([1, 2, 3, 4, 5].map(() => sendProposal()));

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409, 409, 409]);
});

test('sendProposal returns the same proposal when its Idempotency-Key is repeated', async () => {
  const first = await sendProposal({}, proposer, { 'idempotency-key': 'key' });
  const second = await sendProposal({}, proposer, { 'idempotency-key': 'key' });

  expect([second.status, second.body.id]).toEqual([201, first.body.id]);
});

test('sendProposal returns 409 when the task has just closed', async () => {
  await server.as(owner).post(`/tasks/${task.id}/close`);

  const response = await sendProposal();

  expect([response.status, response.body.message]).toEqual([409, 'This task is no longer open']);
});

test('sendProposal returns 403 for the owner', async () => {
  expect((await sendProposal({}, owner)).status).toBe(403);
});

test.each([
  ['approach', '🧪'.repeat(49)],
  ['approach', 'a'.repeat(3001)],
  ['terms', 'a'.repeat(1001)],
  ['estimatedDate', '2020-01-01'],
  ['estimatedDate', '2099-02-30'],
])('sendProposal returns 422 naming %s when it is invalid (case %#)', async (name, value) => {
  const response = await sendProposal({ [name]: value });

  expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([422, [name]]);
});

test('withdrawProposal lowers the count and allows a new proposal', async () => {
  const { body } = await sendProposal();

  await server.as(proposer).post(`/proposals/${body.id}/withdraw`);

  expect(await getProposalCount()).toBe(0);
  expect((await sendProposal()).status).toBe(201);
});

test('declineProposal lowers the count and prevents a new proposal', async () => {
  const { body } = await sendProposal();

  await server.as(owner).post(`/proposals/${body.id}/decline`);

  expect(await getProposalCount()).toBe(0);
  expect((await sendProposal()).status).toBe(403);
});

test.each([
  ['withdraw', () => proposer],
  ['decline', () => owner],
])('a repeated %s request returns 200', async (action, getActor) => {
  const { body } = await sendProposal();
  await server.as(getActor()).post(`/proposals/${body.id}/${action}`);

  expect((await server.as(getActor()).post(`/proposals/${body.id}/${action}`)).status).toBe(200);
});

test('editProposal raises the version only when something changes', async () => {
  const { body } = await sendProposal();
  const editTerms = () => server.as(proposer).patch(`/proposals/${body.id}`, { terms: 'Postage' });

  expect([(await editTerms()).body.version, (await editTerms()).body.version]).toEqual([2, 2]);
});

test('editProposal accepts an unchanged date that has since passed', async () => {
  const { body } = await sendProposal();
  server.clock.advance(10 * DAY_MS);

  const response = await server
    .as(proposer)
    .patch(`/proposals/${body.id}`, { terms: 'Postage', estimatedDate: body.estimatedDate });

  expect(response.status).toBe(200);
});

test('listTaskProposals pages newest first and leaves out withdrawn proposals', async () => {
  const proposalIds = [];
  for (const status of ['pending', 'withdrawn', 'declined', 'pending']) {
    server.clock.advance(MINUTE_MS);
    proposalIds.push(
      (await createProposal(server.context, task, await createUser(server.context), { status })).id,
    );
  }

  const { body: firstPage } = await server.as(owner).get(`/tasks/${task.id}/proposals?limit=2`);
  const { body: secondPage } = await server
    .as(owner)
    .get(`/tasks/${task.id}/proposals?limit=2&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map((item) => item.id)).toEqual(
    [3, 2, 0].map((index) => proposalIds[index]),
  );
  expect(secondPage.nextCursor).toBeNull();
});

test('listTaskProposals returns the tags that the proposer shares with the task', async () => {
  await sendProposal();

  expect((await server.as(owner).get(`/tasks/${task.id}/proposals`)).body.items).toMatchObject([
    { sharedTags: ['X-ray diffraction'] },
  ]);
});

test('listTaskProposals returns 403 for a proposer', async () => {
  await sendProposal();

  expect((await server.as(proposer).get(`/tasks/${task.id}/proposals`)).status).toBe(403);
});

test('listOwnProposals omits the task when its owner has blocked the proposer', async () => {
  await sendProposal();
  await createBlock(server.context, owner, proposer);

  expect((await server.as(proposer).get('/me/proposals')).body.items).toMatchObject([
    { task: null, allowedActions: ['withdraw'] },
  ]);
});

test('listOwnProposals omits the task and allows only withdrawal when the task is hidden', async () => {
  await sendProposal();
  const hiddenAt = server.clock.now();
  await server.context.db.update(tasks).set({ hiddenAt }).where(eq(tasks.id, task.id));

  expect((await server.as(proposer).get('/me/proposals')).body.items).toMatchObject([
    { task: null, status: 'pending', allowedActions: ['withdraw'] },
  ]);
});

test('listOwnProposals returns a declined proposal without its task when the owner is deleted', async () => {
  await sendProposal();
  await server.as(owner).delete('/me');

  expect((await server.as(proposer).get('/me/proposals')).body.items).toMatchObject([
    { task: null, status: 'declined', declineCause: 'task_closed', allowedActions: [] },
  ]);
});
