import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createAccountFixture } from '../../../../test/accountFixtures.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { DELETION_STEPS } from './deleteAccount.ts';
import { lockAccount } from './deletionLocks.ts';

const server = setUpTestServer();

/** Omits `id`, which is random in a new notification, and the search words, which are a cache. */
async function readTables({ db }) {
  const { rows: tables } = await db.execute(sql`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> 'search_words'`);
  const rowsByTable = {};
  for (const { name } of tables) {
    const { rows } = await db.execute(
      sql`select to_jsonb(record) - 'id' as record from ${sql.identifier(name)} record order by 1`,
    );
    rowsByTable[name] = rows;
  }
  return rowsByTable;
}

/** Returns the tables as `steps` leave them, and then undoes the steps. */
function previewSteps(userId, steps) {
  return runTransaction(server.context, async (context) => {
    await context.db.execute(sql`savepoint preview`);
    const account = await lockAccount(context, userId);
    for (const runStep of steps) {
      await runStep(context, account);
    }
    const rowsByTable = await readTables(context);
    await context.db.execute(sql`rollback to savepoint preview`);
    return rowsByTable;
  });
}

test('DELETION_STEPS leave the same rows when they run in reverse order', async () => {
  const { user } = await createAccountFixture(server);
  server.clock.freeze();

  const expectedRows = await previewSteps(user.id, DELETION_STEPS);

  expect(await previewSteps(user.id, DELETION_STEPS.toReversed())).toEqual(expectedRows);
});
