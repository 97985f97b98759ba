import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDevContext } from '../dev/startDevServer.ts';
import { JOB_TIMEOUTS } from '../src/db/database.ts';
import { lockTask } from '../src/db/locks.ts';
import { runTransaction } from '../src/db/transaction.ts';
import { convertToApiError } from '../src/http/errorResponses.ts';
import { MAX_WAITING_QUERIES_PER_CONNECTION } from '../src/http/shedLoad.ts';
import { migrateDatabase } from '../src/migrate.ts';
import { createTask, createUser } from './factories.ts';
import { waitForBlockedQueries } from './overlap.ts';
import { setUpTestServer } from './testServer.ts';

const POOL_SIZE = 4;
const MAX_TRANSACTION_COUNT = 2;

const server = setUpTestServer({ DATABASE_POOL_SIZE: String(POOL_SIZE) });

/** Returns a context on the server's database with a pool of its own. */
function createOtherContext(timeouts = {}) {
  const { context, pool } = createDevContext(
    { databaseUrl: server.context.config.DATABASE_URL, environment: { DATABASE_POOL_SIZE: '2' } },
    { ...JOB_TIMEOUTS, ...timeouts },
  );
  onTestFinished(() => pool.end());
  return context;
}

test('a read is answered while more writes than the pool has connections wait for a lock', async () => {
  const owner = await createUser(server.context);
  const task = await createTask(server.context, owner);
  const otherContext = createOtherContext();

  const { writes, response } = await runTransaction(otherContext, async (lockingContext) => {
    await lockTask(lockingContext, task.id);
    const writes = Array.from({ length: 30 }, () =>
      runTransaction(server.context, (context) => lockTask(context, task.id)),
    );
    await waitForBlockedQueries(otherContext, MAX_TRANSACTION_COUNT);
    return { writes, response: await server.as(owner).get('/me') };
  });

  expect(response.status).toBe(200);
  expect(await Promise.all(writes)).toHaveLength(30);
});

test('a write answers 503 with Retry-After when its lock is not released', async () => {
  const owner = await createUser(server.context);
  const task = await createTask(server.context, owner);

  const response = await runTransaction(createOtherContext(), async (context) => {
    await lockTask(context, task.id);
    return server.as(owner).delete(`/tasks/${task.id}`);
  });

  expect([response.status, response.headers.get('retry-after')]).toEqual([503, '5']);
});

test('a statement that exceeds its timeout fails as unavailable', async () => {
  const { db } = createOtherContext({ statementMs: 200 });

  const error = await db.execute(sql`select pg_sleep(60)`).catch(convertToApiError);

  expect(error).toMatchObject({ status: 503 });
});

test('runTransaction refuses a transaction that cannot start, and never runs it', async () => {
  const context = createOtherContext({ connectionMs: 2000 });
  const callback = vi.fn();

  const error = await runTransaction(context, () =>
    runTransaction(context, callback).catch(convertToApiError),
  );
  await runTransaction(context, async () => undefined);

  expect(error).toMatchObject({ status: 503, retryAfterSeconds: 5 });
  expect(callback).not.toHaveBeenCalled();
});

test('migrateDatabase is not bound by the timeouts of its pool', async () => {
  const { db } = createOtherContext({ statementMs: 20, lockMs: 1 });

  await expect(
    Promise.all([migrateDatabase(db.$client), migrateDatabase(db.$client)]),
  ).resolves.toHaveLength(2);
}, 60_000);

test.each([
  ['/me', 503, '5'],
  ['/healthz', 200, null],
])('GET %s answers %i while the queue of the pool is full', async (path, status, retryAfter) => {
  const pool = server.context.db.$client;
  const clients = await Promise.all(Array.from({ length: POOL_SIZE }, () => pool.connect()));
  const queries = Array.from({ length: POOL_SIZE * MAX_WAITING_QUERIES_PER_CONNECTION }, () =>
    pool.query('select 1'),
  );

  const response = await server.anonymous.get(path);
  clients.forEach((client) => client.release());
  await Promise.all(queries);

  expect([response.status, response.headers.get('retry-after')]).toEqual([status, retryAfter]);
});
