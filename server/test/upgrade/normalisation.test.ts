import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDevContext, startDevServer } from '../../dev/startDevServer.ts';
import { migrateDatabase } from '../../src/migrate.ts';
import { createApiClient } from '../apiClient.ts';
import { createEmptyDatabase, dropDatabase } from '../databases.ts';
import { FakeMailer, TestClock } from '../fakes.ts';
import { getRowId, loadReleasedDatabase, RELEASED_DATABASE_TIME } from './releasedDatabase.ts';

/** Tags with the keys of 0.1.0, and text that it indexed in one spelling only. */
const RELEASED_ROWS = `
  insert into tags (id, kind, label, key, is_custom, user_count) overriding system value values
    (9001, 'method', 'randomised controlled trial', 'randomisedcontrolledtrial', true, 2),
    (9002, 'method', 'Randomised controlled trials', 'randomisedcontrolledtrials', false, 0),
    (9003, 'method', 'Moth counts', 'mothcounts', true, 1),
    (9004, 'method', 'moth count', 'mothcount', true, 2),
    (9005, 'method', 'RCTs', 'rcts', true, 0),
    (9006, 'instrument', '1.5 T magnet', '15tmagnet', true, 1);
  update users set method_ids = '{9003,9001,9004}' where id = '${getRowId('ada')}';
  update users set method_ids = '{9001,9004}', instrument_ids = '{9006}', display_name = 'Ben Brückner'
    where id = '${getRowId('ben')}';
  update tasks set technique_ids = '{9005,9003}', title = 'IL-6 in tumours of mice'
    where id = '${getRowId('open task')}';
  update tasks set technique_ids = '{9003}' where id = '${getRowId('completed task')}'`;

let databaseUrl;
let server;

beforeAll(async () => {
  databaseUrl = await createEmptyDatabase();
  const { pool } = createDevContext({ databaseUrl });
  try {
    await loadReleasedDatabase(pool);
    await pool.query(RELEASED_ROWS);
    await migrateDatabase(pool);
  } finally {
    await pool.end();
  }
  const clock = new TestClock();
  clock.freeze(RELEASED_DATABASE_TIME);
  server = await startDevServer({ databaseUrl, clock, mailer: new FakeMailer() });
});

afterAll(async () => {
  await server?.stop();
  await dropDatabase(databaseUrl);
});

async function getBody(userName: string, path: string) {
  return (await createApiClient(server.url, userName).get(path)).body;
}

test('migrateDatabase merges equal tags of a profile into the vocabulary’s or the most used', async () => {
  expect((await getBody('ada', '/me')).methods).toEqual([
    'Randomised controlled trials',
    'moth count',
  ]);
});

test.each([
  ['open task', ['Randomised controlled trials', 'moth count']],
  ['completed task', ['moth count']],
])('migrateDatabase gives the %s the merged tags', async (taskName, expectedLabels) => {
  expect((await getBody('ada', `/tasks/${getRowId(taskName)}`)).techniques).toEqual(expectedLabels);
});

test('migrateDatabase counts the users of a merged tag', async () => {
  expect((await getBody('ada', '/tags?kind=method&q=RCT')).items[0]).toMatchObject({
    label: 'Randomised controlled trials',
    userCount: 2,
  });
});

test.each([
  ['1.5 T magnet', 1],
  ['15 T magnet', 0],
])('migrateDatabase leaves "%s" with %i researchers', async (label, researcherCount) => {
  const path = `/audience?instruments=${encodeURIComponent(label)}`;

  expect(await getBody('ada', path)).toMatchObject({ researcherCount });
});

test.each([
  ['tasks', 'IL6 mouse tumor', 'open task'],
  ['researchers', 'Brueckner', 'ben'],
])('migrateDatabase indexes the %s again, so that "%s" matches', async (scope, q, rowName) => {
  expect(await getBody('ada', `/search?${new URLSearchParams({ scope, q })}`)).toMatchObject({
    items: [{ id: getRowId(rowName), isPartialMatch: false }],
    isCorrected: false,
  });
});
