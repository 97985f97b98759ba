import type { RouteConfig } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, inject, test } from 'vitest';
import { createDevContext } from '../../dev/startDevServer.ts';
import type { Context } from '../../src/context.ts';
import { createDatabase, getFirstRow } from '../../src/db/database.ts';
import { blockUser } from '../../src/modules/blocks/blocks.ts';
import { suspendUser } from '../../src/modules/moderation/suspendUser.ts';
import { startServer } from '../../src/startServer.ts';
import { createApiClient, type ApiResponse } from '../apiClient.ts';
import { cloneDatabase, dropDatabase } from '../databases.ts';
import type { TestUser } from '../factories.ts';
import { FakeMailer } from '../fakes.ts';
import { createDataset, type Dataset } from './dataset.ts';
import { EXPECTED_STATUSES, ROLES, type OperationId, type Role } from './expectedStatuses.ts';
import { OPERATIONS, parseResponseBody, sendOperation } from './operations.ts';
import { REQUEST_BUILDERS } from './requests.ts';

interface Result {
  role: Role;
  user: TestUser | undefined;
  response: ApiResponse;
}

const mailer = new FakeMailer();
let context: Context;
let baseUrl: string;
let dataset: Dataset;

// The server runs on one connection inside one transaction. A rollback to a savepoint then gives
// every request the same data, which is much faster than creating it again.
beforeAll(async () => {
  const databaseUrl = await cloneDatabase(inject('templateDatabaseUrl'));
  const { context: poolContext, pool } = createDevContext({ databaseUrl, mailer });
  const connection = await pool.connect();
  context = { ...poolContext, db: createDatabase(connection) };
  const server = await startServer(context);
  baseUrl = `http://127.0.0.1:${server.port}`;
  await context.db.execute(sql`begin`);
  dataset = await createDataset(context, baseUrl);
  await context.db.execute(sql`savepoint dataset`);

  return async () => {
    await server.stop();
    connection.release(true);
    await pool.end();
    await dropDatabase(databaseUrl);
  };
});

/** Puts the user of `role` into that role's state and returns them. */
async function prepareRole(role: Role): Promise<TestUser | undefined> {
  const { users } = dataset;
  switch (role) {
    case 'anonymous':
      return undefined;
    case 'blocked':
      await blockUser(context, users.owner, users.member.id);
      return users.member;
    case 'suspended':
      await suspendUser(context, users.owner.id, 'Spam.');
      return users.owner;
    default:
      return users[role];
  }
}

/** Counts this transaction's writes to publications and connections, rolled-back ones included. */
async function countWrittenRows(): Promise<number> {
  const { rows } = await context.db.execute<{ count: number }>(
    sql`
      select sum(n_tup_ins + n_tup_upd + n_tup_del)::int as count
      from pg_stat_xact_user_tables where relname in ('publications', 'connections')`,
  );
  return getFirstRow(rows).count;
}

/** Resets the data and returns a function that sends the operation as `role`. */
async function prepareRequest(operation: RouteConfig, role: Role): Promise<() => Promise<Result>> {
  await context.db.execute(sql`rollback to savepoint dataset`);
  const buildRequest = REQUEST_BUILDERS[operation.operationId as OperationId];
  const request = (await buildRequest?.({ ...dataset, context, mailer })) ?? {};
  const user = await prepareRole(role);
  const client = createApiClient(baseUrl, user?.token);
  return async () => ({ role, user, response: await sendOperation(client, operation, request) });
}

test('EXPECTED_STATUSES has a row for every OpenAPI operation and no other', () => {
  const operationIds = OPERATIONS.map((operation) => operation.operationId);

  expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(operationIds.sort());
});

describe.each(OPERATIONS)('$operationId', (operation) => {
  const results: Result[] = [];

  beforeAll(async () => {
    for (const role of ROLES) {
      const sendRequest = await prepareRequest(operation, role);
      results.push(await sendRequest());
    }
  });

  test('returns the expected status to each role', () => {
    const expectedStatuses: number[] | undefined =
      EXPECTED_STATUSES[operation.operationId as OperationId];

    expect(results.map(({ role, response }) => `${role} ${response.status}`)).toEqual(
      ROLES.map((role, index) => `${role} ${expectedStatuses?.[index]}`),
    );
  });

  test('returns no email address of another user', () => {
    for (const { role, user, response } of results) {
      const otherUsers = Object.values(dataset.users).filter(({ id }) => id !== user?.id);
      const text = JSON.stringify(response.body);

      expect(
        otherUsers.filter(({ email }) => text.includes(email)),
        role,
      ).toEqual([]);
    }
  });

  test('returns no property beyond its OpenAPI schema', () => {
    // A download, such as the data export, is a file and has no schema.
    const jsonResponses = results
      .map(({ response }) => response)
      .filter(
        ({ body, headers }) => typeof body !== 'string' && !headers.has('content-disposition'),
      );

    expect(jsonResponses.map(({ body }) => body)).toEqual(
      jsonResponses.map((response) => parseResponseBody(operation, response)),
    );
  });
});

// These answer 204 for an id that the viewer cannot see, so that a retry succeeds.
const IDEMPOTENT_REMOVALS = [
  'deletePublication',
  'declineConnection',
  'withdrawConnection',
  'removeConnection',
];

test.each(OPERATIONS.filter(({ operationId = '' }) => IDEMPOTENT_REMOVALS.includes(operationId)))(
  '$operationId changes nothing when a stranger sends it',
  async (operation) => {
    const sendRequest = await prepareRequest(operation, 'stranger');
    const initialRowCount = await countWrittenRows();

    await sendRequest();

    expect(await countWrittenRows()).toBe(initialRowCount);
  },
);
