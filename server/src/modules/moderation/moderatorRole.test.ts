import { expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { createModerator } from '../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { setModeratorRole } from './moderatorRole.ts';

const server = setUpTestServer();

test('setModeratorRole grants the role whatever the case of the email', async () => {
  const user = await createUser(server.context, { email: 'robin@example.org' });

  await setModeratorRole(server.context, ' Robin@Example.org', true);

  expect((await server.as(user).get('/moderation/reports')).status).toBe(200);
});

test('setModeratorRole revokes the role from an existing session', async () => {
  const moderator = await createModerator(server.context);

  await setModeratorRole(server.context, moderator.email, false);

  expect((await server.as(moderator).get('/moderation/reports')).status).toBe(403);
});

test('setModeratorRole throws when no account has the email', async () => {
  await expect(setModeratorRole(server.context, 'nobody@example.org', true)).rejects.toThrow(
    'no account has email "nobody@example.org"',
  );
});

test('updateMe does not grant the role when the body has isModerator', async () => {
  const user = await createUser(server.context);

  await server.as(user).patch('/me', { bio: 'Chemist.', isModerator: true });

  expect((await server.as(user).get('/me')).body.isModerator).toBe(false);
});
