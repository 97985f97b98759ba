import { expect, test } from 'vitest';
import { createUser } from '../../test/factories.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { idempotencyKeys, rateLimits } from '../db/schema/index.ts';
import { addMilliseconds, DAY_MS } from '../utils/time.ts';
import { runDailyJobs } from './scheduledJobs.ts';

const server = setUpTestServer();

test('runDailyJobs purges an idempotency key only when it is over 7 days old', async () => {
  const { db, clock } = server.context;
  const user = await createUser(server.context);
  await db.insert(idempotencyKeys).values(
    [6, 8].map((ageDays) => ({
      userId: user.id,
      key: `${ageDays}-days-old`,
      requestHash: 'hash',
      result: 'result',
      createdAt: addMilliseconds(clock.now(), -ageDays * DAY_MS),
    })),
  );

  await runDailyJobs(server.context);

  expect(await db.select().from(idempotencyKeys)).toMatchObject([{ key: '6-days-old' }]);
});

test('runDailyJobs purges a rate limit only when it has expired', async () => {
  const { db, clock } = server.context;
  await db.insert(rateLimits).values([
    { key: 'expired', expire: clock.now().getTime() - DAY_MS },
    { key: 'unexpired', expire: clock.now().getTime() + DAY_MS },
  ]);

  await runDailyJobs(server.context);

  expect(await db.select().from(rateLimits)).toMatchObject([{ key: 'unexpired' }]);
});
