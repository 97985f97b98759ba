import type { RouteConfig } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { getFirstRow } from '../../src/db/database.ts';
import { blockUser } from '../../src/modules/blocks/blocks.ts';
import { suspendUser } from '../../src/modules/moderation/suspendUser.ts';
import { createApiClient, type ApiResponse } from '../apiClient.ts';
import type { TestUser } from '../factories.ts';
import { setUpDatasetServer } from './datasetServer.ts';
import { EXPECTED_STATUSES, ROLES, type OperationId, type Role } from './expectedStatuses.ts';
import { OPERATIONS, parseResponseBody, sendOperation } from './operations.ts';

interface Result {
  role: Role;
  user: TestUser | undefined;
  response: ApiResponse;
}

const server = setUpDatasetServer();

/** Puts the user of `role` into that role's state and returns them. */
async function prepareRole(role: Role): Promise<TestUser | undefined> {
  const { context } = server;
  const { users } = server.dataset;
  switch (role) {
    case 'anonymous':
      return undefined;
    case 'blocked':
      await blockUser(context, users.owner.id, users.member.id);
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
  const { rows } = await server.context.db.execute<{ writeCount: number }>(
    sql`
      select sum(n_tup_ins + n_tup_upd + n_tup_del)::int as "writeCount"
      from pg_stat_xact_user_tables where relname in ('publications', 'connections')`,
  );
  return getFirstRow(rows).writeCount;
}

/** Resets the data and returns a function that sends the operation as `role`. */
async function prepareRequest(operation: RouteConfig, role: Role): Promise<() => Promise<Result>> {
  const request = await server.resetAndBuildRequest(operation);
  const user = await prepareRole(role);
  const client = createApiClient(server.url, user?.token);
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
      const otherUsers = Object.values(server.dataset.users).filter(({ id }) => id !== user?.id);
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
  '$operationId changes nothing when an unrelated user sends it',
  async (operation) => {
    const sendRequest = await prepareRequest(operation, 'unrelated');
    const initialRowCount = await countWrittenRows();

    await sendRequest();

    expect(await countWrittenRows()).toBe(initialRowCount);
  },
);
