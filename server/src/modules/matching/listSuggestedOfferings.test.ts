import { beforeEach, expect, test } from 'vitest';
import { createBlock, createTask, createUser } from '../../../test/factories.ts';
import { createTestOffering } from '../../../test/offeringFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const XRD = ['X-ray diffraction'];
let owner, expert, task;

beforeEach(async () => {
  owner = await createUser(server.context);
  expert = await createUser(server.context);
  task = await createTask(server.context, owner, { techniques: XRD });
});

async function getSuggestions(query = '') {
  return (await server.as(owner).get(`/tasks/${task.id}/suggested-offerings${query}`)).body;
}

test('listSuggestedOfferings pages through the matches by descending score', async () => {
  const methodId = await createTestOffering(server.context, expert, {
    fields: ['History'],
    methods: XRD,
  });
  const bestId = await createTestOffering(server.context, expert, { methods: XRD });
  const fieldId = await createTestOffering(server.context, expert);

  const firstPage = await getSuggestions('?limit=2');
  const secondPage = await getSuggestions(`?limit=2&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ id: bestId }, { id: fieldId }]);
  expect(secondPage).toMatchObject({ items: [{ id: methodId }], nextCursor: null });
});

test('listSuggestedOfferings omits an offering of another method in the same field', async () => {
  await createTestOffering(server.context, expert, { methods: ['Raman spectroscopy'] });

  expect((await getSuggestions()).items).toEqual([]);
});

test('listSuggestedOfferings matches by field when the task names no method or instrument', async () => {
  task = await createTask(server.context, owner);
  const id = await createTestOffering(server.context, expert, { methods: XRD });

  expect((await getSuggestions()).items).toMatchObject([{ id }]);
});

test('listSuggestedOfferings omits own, unavailable and blocked offerings', async () => {
  const blockedUser = await createUser(server.context);
  await createBlock(server.context, blockedUser, owner);
  await createTestOffering(server.context, blockedUser);
  await createTestOffering(server.context, owner);
  await createTestOffering(server.context, expert, { isAvailable: false });

  expect((await getSuggestions()).items).toEqual([]);
});

test('listSuggestedOfferings reports that the owner of an offering is invited', async () => {
  await createTestOffering(server.context, expert);

  await server.as(owner).post(`/tasks/${task.id}/invitations`, { userId: expert.id });

  expect((await getSuggestions()).items).toMatchObject([{ invitationState: 'invited' }]);
});
