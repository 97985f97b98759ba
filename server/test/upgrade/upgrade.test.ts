import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDevContext, startDevServer } from '../../dev/startDevServer.ts';
import { migrateDatabase } from '../../src/migrate.ts';
import { purgeUnclaimedAttachments } from '../../src/modules/attachments/deleteAttachments.ts';
import { createApiClient } from '../apiClient.ts';
import { createEmptyDatabase, dropDatabase } from '../databases.ts';
import { FakeMailer, TestClock } from '../fakes.ts';
import { READ_CASES } from './readCases.ts';
import {
  getRowId,
  loadReleasedDatabase,
  readAllRows,
  RELEASED_DATABASE_TIME,
} from './releasedDatabase.ts';

/** What an upgrade moves or recomputes on purpose. `READ_CASES` shows that each still works. */
const REWRITTEN_TABLES = ['search_documents', 'search_words'];
const REWRITTEN_COLUMNS = [
  'attachments.conversation_id',
  'attachments.message_id',
  'similar_idea_taps.conversation_id',
  'tags.aliases',
  'tags.alias_keys',
  'tasks.proposal_count',
  'tags.key',
];

let databaseUrl;
let server;
let releasedRows;
let upgradedRows;

beforeAll(async () => {
  databaseUrl = await createEmptyDatabase();
  const { pool } = createDevContext({ databaseUrl });
  try {
    await loadReleasedDatabase(pool);
    releasedRows = await readAllRows(pool);
    await migrateDatabase(pool);
    upgradedRows = await readAllRows(pool);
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

function omitRewrittenColumns(table, row) {
  return Object.fromEntries(
    Object.entries(row).filter(([column]) => !REWRITTEN_COLUMNS.includes(`${table}.${column}`)),
  );
}

test('database-0.1.0.sql has rows in every table', () => {
  expect(Object.keys(releasedRows).filter((table) => releasedRows[table].length === 0)).toEqual([]);
});

test('migrateDatabase keeps every row and value of 0.1.0', () => {
  for (const table of Object.keys(releasedRows).filter(
    (name) => !REWRITTEN_TABLES.includes(name),
  )) {
    for (const row of releasedRows[table]) {
      const expectedRow = expect.objectContaining(omitRewrittenColumns(table, row));
      expect.soft(upgradedRows[table], table).toContainEqual(expectedRow);
    }
  }
});

test.each(READ_CASES)(
  'GET for %s of %s returns the stored data after an upgrade',
  async (userName, path, expectedBody) => {
    const url = path.replace(/\{(.+?)\}/g, (_, name) => getRowId(name));

    const response = await createApiClient(server.url, userName).get(url);

    expect(response).toMatchObject({ status: 200, body: expectedBody });
  },
);

test('purgeUnclaimedAttachments deletes only the unsent file after an upgrade', async () => {
  await purgeUnclaimedAttachments(server.context);

  const { body } = await createApiClient(server.url, 'ada').get('/me/export');
  expect(body).toMatchObject({ files: [{ fileName: 'sent.csv' }] });
});
