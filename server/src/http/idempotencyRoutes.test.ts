import { beforeEach, expect, test } from 'vitest';
import { createUser } from '../../test/factories.ts';
import { setUpTestServer } from '../../test/testServer.ts';

const KEY = 'k1:0:/me/publications';
const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server.context);
});

function createPublication(viewer) {
  const publication = { title: 'Tides', year: 2020 };
  return server.as(viewer).post('/me/publications', publication, { 'idempotency-key': KEY });
}

async function getStatus(viewer) {
  return (await server.as(viewer).get(`/me/idempotency-key?key=${encodeURIComponent(KEY)}`)).body;
}

test('getIdempotencyKeyStatus names what a key that contains slashes created', async () => {
  const { body: publication } = await createPublication(user);

  expect(await getStatus(user)).toEqual({
    isUsed: true,
    createdId: publication.id,
    lifetimeDays: 7,
  });
});

test('getIdempotencyKeyStatus reports the key of another user as unused', async () => {
  await createPublication(await createUser(server.context));

  expect(await getStatus(user)).toMatchObject({ isUsed: false, createdId: null });
});

test('getIdempotencyKeyStatus leaves an unused key free for a create', async () => {
  await getStatus(user);

  expect((await createPublication(user)).status).toBe(201);
});
