import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDevContext } from '../../dev/startDevServer.ts';
import { tasks } from '../../src/db/schema/index.ts';
import { migrateDatabase } from '../../src/migrate.ts';
import { getPreferences } from '../../src/modules/notifications/preferences.ts';
import { createEmptyDatabase, dropDatabase } from '../databases.ts';
import { getRowId, loadReleasedDatabase } from './releasedDatabase.ts';

let databaseUrl;
let context;
let pool;

beforeAll(async () => {
  databaseUrl = await createEmptyDatabase();
  ({ context, pool } = createDevContext({ databaseUrl }));
  await loadReleasedDatabase(pool);
  await pool.query(`
    insert into notification_preferences (user_id, muted_email_categories)
    values ('${getRowId('ben')}', enum_range(null::notification_category))`);
  await migrateDatabase(pool);
});

afterAll(async () => {
  await pool?.end();
  await dropDatabase(databaseUrl);
});

test.each([
  ['some', 'ada', true],
  ['all', 'ben', false],
])('migrateDatabase sets the match email of a user with %s emails off', async (_, name, email) => {
  const { categories } = await getPreferences(context, getRowId(name));

  expect(categories).toContainEqual({ category: 'matching_tasks', alert: true, email });
});

test('migrateDatabase leaves no existing task due for alerts', async () => {
  expect(await context.db.$count(tasks, tasks.isAlertDue)).toBe(0);
});
