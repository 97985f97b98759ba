import { expect, test } from 'vitest';
import { createBlock, createUser } from '../../../test/factories.ts';
import { createModerator, createOpenCase } from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function createDecidedCase(action) {
  const fixture = await createOpenCase(server.context, 'user');
  await server.as(fixture.moderator).post(fixture.resolvePath, { action, reason: 'Spam.' });
  return fixture;
}

test.each(['hide', 'suspend'])(
  'getProfile returns a moderator the profile without actions after "%s"',
  async (action) => {
    const { moderator, author } = await createDecidedCase(action);

    expect((await server.as(moderator).get(`/users/${author.id}`)).body).toMatchObject({
      displayName: author.displayName,
      allowedActions: [],
    });
  },
);

test.each(['publications', 'reviews', 'collaborations', 'tasks', 'offerings'])(
  'the %s of a hidden profile return 200 for a moderator and 404 for its reporter',
  async (list) => {
    const { moderator, author, reader } = await createDecidedCase('hide');

    expect((await server.as(moderator).get(`/users/${author.id}/${list}`)).status).toBe(200);
    expect((await server.as(reader).get(`/users/${author.id}/${list}`)).status).toBe(404);
  },
);

test('followUser returns 404 for a moderator when the profile is hidden', async () => {
  const { moderator, author } = await createDecidedCase('hide');

  expect((await server.as(moderator).put(`/users/${author.id}/follow`)).status).toBe(404);
});

test('getProfile returns 404 for a blocked moderator when the user has no case', async () => {
  const user = await createUser(server.context);
  const moderator = await createModerator(server.context);
  await createBlock(server.context, user, moderator);

  expect((await server.as(moderator).get(`/users/${user.id}`)).status).toBe(404);
});
