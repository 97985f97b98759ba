import { seedCommunity, type SeededCommunity } from '../../server/dev/seed/seedCommunity';
import { createDevContext } from '../../server/dev/startDevServer';
import { createSession } from '../../server/src/modules/auth/sessions';
import { cloneDatabase, dropDatabase } from '../../server/test/databases';
import { test } from '../support/fixtures';
import { defineScenes, type Scene } from './harness/defineScenes';

let community: SeededCommunity;

// Seeds once per worker rather than once per scene.
test.use({
  templateDatabaseUrl: [
    async ({ templateDatabaseUrl }, use) => {
      const databaseUrl = await cloneDatabase(templateDatabaseUrl);
      const { context, pool } = createDevContext({ databaseUrl });
      community = await seedCommunity(context).finally(() => pool.end());
      await use(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

/** Shows a screen as Maya sees it. Each screen's own area covers its network states. */
function createScene(name: string, getLink: () => string, steps?: Scene['steps']): Scene {
  return {
    name,
    steps,
    isStatic: true,
    setup: async ({ server }) => {
      const token = await createSession(server.context, community.getUser('maya').id);
      return { user: { token }, link: getLink() };
    },
  };
}

defineScenes('community', [
  createScene('feed', () => 'feed'),
  createScene('task', () => `tasks/${community.getTaskId('tin-oxidation')}`),
  createScene('proposals', () => `tasks/${community.getTaskId('cathode-stem')}/proposals`),
  createScene('messages', () => 'messages'),
  createScene(
    'thread',
    () => 'messages',
    (app) => app.getByRole('button', { name: /^Lena Brandt, Collaboration, .*2 unread/ }).click(),
  ),
  createScene('collaborations', () => 'collaborations'),
  createScene('profile', () => `users/${community.getUser('hiro').id}`),
  createScene('notifications', () => 'notifications'),
  createScene(
    'search',
    () => 'search',
    async (app) => {
      await app.getByRole('searchbox', { name: 'Search tasks' }).fill('XRD');
      await app.getByRole('searchbox', { name: 'Search tasks' }).press('Enter');
    },
  ),
]);
