import { beforeEach, expect, test } from 'vitest';
import { createBlock, createConnection, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { updateUser } from '../users/updateUser.ts';
import { removeRelations } from './removeRelations.ts';

const server = setUpTestServer();
let ada;
let ben;

beforeEach(async () => {
  ada = await createUser(server.context);
  ben = await createUser(server.context);
});

const followUser = (follower, followee) => server.as(follower).put(`/users/${followee.id}/follow`);
const getProfile = async (viewer, user) => (await server.as(viewer).get(`/users/${user.id}`)).body;

test('followUser counts one follower when both users send it five times at once', async () => {
  await Promise.all([1, 2, 3, 4, 5].flatMap(() => [followUser(ada, ben), followUser(ben, ada)]));

  expect(await getProfile(ada, ben)).toMatchObject({
    followerCount: 1,
    isFollowing: true,
    followsViewer: true,
  });
});

test('unfollowUser lowers the count once when it is repeated', async () => {
  await followUser(ada, ben);

  await Promise.all([1, 2].map(() => server.as(ada).delete(`/users/${ben.id}/follow`)));

  expect(await getProfile(ada, ben)).toMatchObject({ followerCount: 0, isFollowing: false });
});

test('followUser returns 403 for oneself', async () => {
  expect((await followUser(ada, ada)).status).toBe(403);
});

test('followUser returns 404 across a block', async () => {
  await createBlock(server.context, ben, ada);

  expect((await followUser(ada, ben)).status).toBe(404);
});

test('listFollowers pages newest first and says whom the viewer follows back', async () => {
  const cleo = await createUser(server.context);
  await followUser(ben, ada);
  server.clock.advance(1000);
  await followUser(cleo, ada);
  await followUser(ada, ben);

  const firstPage = (await server.as(ada).get('/me/followers?limit=1')).body;
  const secondPage = (await server.as(ada).get(`/me/followers?cursor=${firstPage.nextCursor}`))
    .body;

  expect(firstPage.items).toMatchObject([{ user: { id: cleo.id }, isFollowing: false }]);
  expect(secondPage.items).toMatchObject([{ user: { id: ben.id }, isFollowing: true }]);
});

test('removeRelations ends both follows and the connection', async () => {
  await followUser(ada, ben);
  await followUser(ben, ada);
  await createConnection(server.context, ada, ben);

  await removeRelations(server.context, ben.id, ada.id);

  expect(await getProfile(ada, ben)).toMatchObject({
    followerCount: 0,
    isFollowing: false,
    followsViewer: false,
    connection: null,
  });
});

test.each(['suspendedAt', 'hiddenAt'])(
  'followerCount omits a follower, as the list does, for as long as %s is set',
  async (column) => {
    await followUser(ada, ben);

    const unlistedUser = await updateUser(server.context, ada, { [column]: new Date() });
    expect((await server.as(ben).get('/me/followers')).body.items).toEqual([]);
    expect((await server.as(ben).get('/me')).body.followerCount).toBe(0);
    expect((await getProfile(await createUser(server.context), ben)).followerCount).toBe(0);

    await updateUser(server.context, unlistedUser, { [column]: null });
    expect((await server.as(ben).get('/me')).body.followerCount).toBe(1);
  },
);
