import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { createBlock, createConnection, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import { connections, notifications, users } from '../../db/schema/index.ts';
import { DAY_MS } from '../../utils/time.ts';
import { removeRelations } from './removeRelations.ts';

const server = setUpTestServer();
let ada;
let ben;

beforeEach(async () => {
  ada = await createUser(server.context);
  ben = await createUser(server.context);
});

const requestConnection = (requester, addressee) =>
  server.as(requester).post('/connections', { addresseeId: addressee.id });
const changeConnection = (viewer, id, action) =>
  server.as(viewer).post(`/connections/${id}/${action}`);
const listConnections = async (viewer, filter) =>
  (await server.as(viewer).get(`/connections?filter=${filter}`)).body.items;

async function getNotificationTypes(user) {
  const rows = await server.context.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id));
  return rows.map((row) => row.type);
}

async function createDeclinedRequest() {
  const { id } = (await requestConnection(ada, ben)).body;
  await changeConnection(ben, id, 'decline');
  return id;
}

test('requestConnection lists the request for both users and notifies the addressee', async () => {
  await requestConnection(ada, ben);

  expect(await listConnections(ada, 'outgoing')).toMatchObject([
    { user: { id: ben.id }, allowedActions: ['withdraw'] },
  ]);
  expect(await listConnections(ben, 'incoming')).toMatchObject([
    { user: { id: ada.id }, allowedActions: ['accept', 'decline'] },
  ]);
  expect(await getNotificationTypes(ben)).toEqual(['connection_request']);
});

test('requestConnection yields one accepted row when requests cross at once', async () => {
  await Promise.all(
    [1, 2, 3].flatMap(() => [requestConnection(ada, ben), requestConnection(ben, ada)]),
  );

  expect(await server.context.db.select().from(connections)).toMatchObject([
    { status: 'accepted' },
  ]);
});

test('requestConnection returns 403 for oneself', async () => {
  expect((await requestConnection(ada, ada)).status).toBe(403);
});

test('requestConnection returns 404 across a block', async () => {
  await createBlock(server.context, ben, ada);

  expect((await requestConnection(ada, ben)).status).toBe(404);
});

test('requestConnection returns 429 after 100 requests in a day', async () => {
  for (let index = 0; index < 100; index += 1) {
    await consumeRateLimit(server.context, 'connectionRequests', ada.id);
  }

  expect((await requestConnection(ada, ben)).status).toBe(429);
});

test('acceptConnection connects the users and notifies once when it is repeated', async () => {
  const { id } = (await requestConnection(ada, ben)).body;

  const responses = await Promise.all([1, 2].map(() => changeConnection(ben, id, 'accept')));

  expect(responses.map((response) => response.body.status)).toEqual(['accepted', 'accepted']);
  expect(await getNotificationTypes(ada)).toEqual(['connection_accepted']);
});

test('acceptConnection returns 403 to the requester and 404 to an unrelated user', async () => {
  const { id } = (await requestConnection(ada, ben)).body;

  expect((await changeConnection(ada, id, 'accept')).status).toBe(403);
  expect((await changeConnection(await createUser(server.context), id, 'accept')).status).toBe(404);
});

test('exactly one of a simultaneous accept and withdraw succeeds', async () => {
  const { id } = (await requestConnection(ada, ben)).body;

  const responses = await Promise.all([
    changeConnection(ben, id, 'accept'),
    changeConnection(ada, id, 'withdraw'),
  ]);

  expect([
    [200, 409],
    [404, 204],
  ]).toContainEqual(responses.map((response) => response.status));
});

test('withdrawConnection removes the request and its notification', async () => {
  await changeConnection(ada, (await requestConnection(ada, ben)).body.id, 'withdraw');

  expect([await listConnections(ben, 'incoming'), await getNotificationTypes(ben)]).toEqual([
    [],
    [],
  ]);
});

test('declineConnection changes nothing that the requester can read', async () => {
  server.clock.freeze();
  const { id } = (await requestConnection(ada, ben)).body;
  const readAsRequester = async () => [
    await listConnections(ada, 'outgoing'),
    (await server.as(ada).get(`/users/${ben.id}`)).body,
    (await requestConnection(ada, ben)).body,
    (await changeConnection(ada, id, 'accept')).body,
    await getNotificationTypes(ada),
  ];
  const before = await readAsRequester();

  await changeConnection(ben, id, 'decline');

  expect(await readAsRequester()).toEqual(before);
  expect(await listConnections(ben, 'incoming')).toEqual([]);
});

test('a request within 30 days of a decline looks sent and reaches nobody', async () => {
  const declinedId = await createDeclinedRequest();
  await changeConnection(ada, declinedId, 'withdraw');
  expect(await listConnections(ada, 'outgoing')).toEqual([]);
  server.clock.advance(30 * DAY_MS - 60_000);

  const response = await requestConnection(ada, ben);

  expect([response.status, response.body.status]).toEqual([201, 'pending']);
  expect(response.body.id).not.toBe(declinedId);
  expect([await listConnections(ben, 'incoming'), await getNotificationTypes(ben)]).toEqual([
    [],
    [],
  ]);
});

test.each([true, false])(
  'a request 30 days after a decline is delivered (withdrawn: %s)',
  async (isWithdrawn) => {
    const declinedId = await createDeclinedRequest();
    if (isWithdrawn) {
      await changeConnection(ada, declinedId, 'withdraw');
    }
    server.clock.advance(30 * DAY_MS);

    await requestConnection(ada, ben);

    expect(await listConnections(ben, 'incoming')).toHaveLength(1);
  },
);

test('removeRelations keeps the cooldown of a decline', async () => {
  await createDeclinedRequest();
  await removeRelations(server.context, ada.id, ben.id);

  await requestConnection(ada, ben);

  expect(await listConnections(ben, 'incoming')).toEqual([]);
});

test('requestConnection by the user who declined accepts the standing request', async () => {
  await createDeclinedRequest();

  expect((await requestConnection(ben, ada)).body.status).toBe('accepted');
});

test('requestConnection by the user who declined is a new request after a withdrawal', async () => {
  await changeConnection(ada, await createDeclinedRequest(), 'withdraw');

  await requestConnection(ben, ada);

  expect(await listConnections(ada, 'incoming')).toHaveLength(1);
});

test('removeConnection disconnects a pair for a member and not for an unrelated user', async () => {
  const path = `/connections/${await createConnection(server.context, ada, ben)}`;

  await server.as(await createUser(server.context)).delete(path);
  expect(await listConnections(ada, 'accepted')).toHaveLength(1);

  await server.as(ben).delete(path);
  expect(await listConnections(ada, 'accepted')).toEqual([]);
});

test('getNetworkCounts leaves out a suspended user', async () => {
  await createConnection(server.context, await createUser(server.context), ben);
  await requestConnection(await createUser(server.context), ben);
  await requestConnection(ada, ben);
  await server.context.db
    .update(users)
    .set({ suspendedAt: new Date() })
    .where(eq(users.id, ada.id));

  expect((await server.as(ben).get('/connections/counts')).body).toEqual({
    connectionCount: 1,
    incomingCount: 1,
  });
});
