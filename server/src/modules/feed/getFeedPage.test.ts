import { beforeEach, describe, expect, test } from 'vitest';
import { createTask, createUser, type TestUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { HOUR_MS } from '../../utils/time.ts';

const server = setUpTestServer();
let owner: TestUser;
let viewer: TestUser;

beforeEach(async () => {
  server.clock.freeze();
  owner = await createUser(server.context);
  viewer = await createUser(server.context, {
    methods: ['X-ray diffraction'],
    instruments: ['Diffractometer'],
  });
});

describe('GET /feed', () => {
  test('scores a field 3, a method 2, an instrument 2 and a recent task 1', async () => {
    await createTask(server.context, owner, { fields: ['History'] });
    await createTask(server.context, owner, { techniques: ['XRD'], instruments: ['XRD'] });

    expect((await server.as(viewer).get('/feed')).body.items).toMatchObject([
      { score: 8, sharedTags: ['Materials chemistry', 'X-ray diffraction', 'Diffractometer'] },
      { score: 1, sharedTags: [] },
    ]);
  });

  test.each([
    [168 * HOUR_MS, 4],
    [168 * HOUR_MS + 1, 3],
  ])('scores a field match aged %i ms as %i', async (ageMs, score) => {
    await createTask(server.context, owner);
    server.clock.advance(ageMs);

    expect((await server.as(viewer).get('/feed')).body.items).toMatchObject([{ score }]);
  });

  test('neither repeats nor adds a task when time passes between pages', async () => {
    const olderTask = await createTask(server.context, owner);
    server.clock.advance(HOUR_MS);
    await createTask(server.context, owner);
    const { nextCursor } = (await server.as(viewer).get('/feed?limit=1')).body;
    server.clock.advance(200 * HOUR_MS);
    await createTask(server.context, owner, { fields: ['History'] });

    const { body } = await server.as(viewer).get(`/feed?cursor=${nextCursor}`);

    expect(body).toMatchObject({ items: [{ id: olderTask.id, score: 4 }], nextCursor: null });
  });

  test('returns 422 when the cursor is malformed', async () => {
    expect((await server.as(viewer).get('/feed?cursor=abc')).status).toBe(422);
  });
});
