import { describe, expect, test } from 'vitest';
import { createApiClient } from '../../../test/apiClient.ts';
import { createTask, createUser } from '../../../test/factories.ts';
import { startProductionProcess } from '../../../test/productionProcess.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { tasks } from '../../db/schema/index.ts';

const server = setUpTestServer();

const REQUEST = {
  title: 'Phase analysis of eight powders',
  type: 'instrument_run',
  objective: 'Check the phase purity.',
  fields: ['Materials chemistry'],
  deliverables: 'Raw patterns.',
  startDate: '2099-03-01',
  dueDate: '2099-03-15',
};

describe('POST /tasks', () => {
  test('creates an open task with its context', async () => {
    const owner = await createUser(server.context);
    const request = { ...REQUEST, openTo: ['coauthorship'], workMode: 'remote', country: 'SE' };

    const { status, body } = await server.as(owner).post('/tasks', request);

    expect(status).toBe(201);
    expect(body).toMatchObject({ ...request, status: 'open', ownerId: owner.id, proposalCount: 0 });
  });

  test('resolves spellings of one technique to one label', async () => {
    const owner = await createUser(server.context);
    const techniques = ['xrd', 'PXRD', 'X-Ray Diffraction'];

    const { body } = await server.as(owner).post('/tasks', { ...REQUEST, techniques });

    expect(body.techniques).toEqual(['X-ray diffraction']);
  });

  test.each([
    ['title', 'has 4 characters after trimming', { title: ' abcd ' }],
    ['title', 'has 121 characters', { title: 'a'.repeat(121) }],
    ['type', 'is unknown', { type: 'gardening' }],
    ['objective', 'is blank', { objective: ' ' }],
    ['objective', 'has 4,001 characters', { objective: 'a'.repeat(4001) }],
    ['deliverables', 'is missing', { deliverables: undefined }],
    ['fields', 'is empty', { fields: [] }],
    ['fields', 'has 6 items', { fields: [...'abcdef'] }],
    ['techniques', 'has 11 items', { techniques: [...'abcdefghijk'] }],
    ['techniques', 'has an ambiguous alias', { techniques: ['SEM'] }],
    ['startDate', 'is in the past', { startDate: '2020-01-01' }],
    ['dueDate', 'is before startDate', { dueDate: '2099-02-28' }],
    ['dueDate', 'does not exist', { dueDate: '2099-04-31' }],
    ['country', 'is not a country code', { country: 'constructor' }],
  ])('returns 422 when %s %s', async (property, _, overrides) => {
    const owner = await createUser(server.context);

    const { status, body } = await server.as(owner).post('/tasks', { ...REQUEST, ...overrides });

    expect(status).toBe(422);
    expect(Object.keys(body.fieldErrors)).toEqual([property]);
  });

  test.each([
    ['2099-03-02T11:59:59Z', 201],
    ['2099-03-02T12:00:00Z', 422],
  ])('at %s answers a start date of 1 March with %i', async (now, expectedStatus) => {
    server.clock.freeze(now);
    const owner = await createUser(server.context);

    expect((await server.as(owner).post('/tasks', REQUEST)).status).toBe(expectedStatus);
  });

  test('creates one task when requests share an Idempotency-Key', async () => {
    const client = server.as(await createUser(server.context));

    const responses = await Promise.all(
      [1, 2, 3].map(() => client.post('/tasks', REQUEST, { 'idempotency-key': 'draft-1' })),
    );

    expect(responses.map((response) => response.status)).toEqual([201, 201, 201]);
    expect(await server.context.db.$count(tasks)).toBe(1);
  });

  test('returns 429 for the 31st task of a day', async () => {
    const client = server.as(await createUser(server.context));
    await Promise.all(Array.from({ length: 30 }, () => client.post('/tasks', REQUEST)));

    expect((await client.post('/tasks', REQUEST)).status).toBe(429);
    expect(await server.context.db.$count(tasks)).toBe(30);
  });

  test('returns 403 when the profile is incomplete', async () => {
    const owner = await createUser(server.context, { profileCompletedAt: null });

    expect((await server.as(owner).post('/tasks', REQUEST)).status).toBe(403);
  });
});

test('GET /tasks/{id} returns the stored date when the server runs in Europe/Berlin', async () => {
  const owner = await createUser(server.context);
  const dates = { startDate: '2027-03-01', dueDate: '2027-03-15' };
  const task = await createTask(server.context, owner, dates);
  const berlinServer = await startProductionProcess({
    DATABASE_URL: server.context.config.DATABASE_URL,
    TZ: 'Europe/Berlin',
  });

  const { body } = await createApiClient(berlinServer.url, owner.token)
    .get(`/tasks/${task.id}`)
    .finally(() => berlinServer.stop());

  expect(body).toMatchObject(dates);
});
