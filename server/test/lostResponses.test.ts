import type { RouteConfig } from '@hono/zod-openapi';
import { is, sql } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import * as schema from '../src/db/schema/index.ts';
import { createApiClient, type ApiClient } from './apiClient.ts';
import { setUpDatasetServer } from './authorization/datasetServer.ts';
import { EXPECTED_STATUSES, ROLES, type OperationId } from './authorization/expectedStatuses.ts';
import { OPERATIONS, sendOperation } from './authorization/operations.ts';

const WRITE_OPERATIONS = OPERATIONS.filter(({ method }) => method !== 'get');
const ACTING_ROLES = ['owner', 'member', 'moderator'] as const;
const IDEMPOTENCY_HEADERS = { 'idempotency-key': 'key-1' };

/** The operations whose repetition does not return the first status. */
const REPEAT_STATUSES: Partial<Record<OperationId, number>> = {
  // A code works once. The user requests a new one from the same screen.
  signIn: 422,
  // The first request ended the session, and the app returns to Welcome on a 401.
  signOut: 401,
  revokeSession: 401,
  deleteAccount: 401,
  // The app's client counts a 404 for a deleted resource as a success.
  deleteQuestion: 404,
  deleteMilestone: 404,
  deleteAttachment: 404,
};

/** Repeating these is how a user gets another code. */
const CODE_REQUESTS = ['requestSignInCode', 'requestEmailChange'];

const TABLES = Object.values<unknown>(schema).filter((value) => is(value, PgTable));

const server = setUpDatasetServer();

async function countRowsByTable(): Promise<Record<string, number>> {
  const countQueries = TABLES.map(
    (table) =>
      sql`select ${getTableConfig(table).name}::text as name, count(*)::int as "rowCount" from ${table}`,
  );
  const { rows } = await server.context.db.execute<{ name: string; rowCount: number }>(
    sql.join(countQueries, sql` union all `),
  );
  return Object.fromEntries(rows.map(({ name, rowCount }) => [name, rowCount]));
}

async function countNotificationEvents(): Promise<number> {
  const rows = await server.context.db.select().from(schema.notifications);
  return rows.reduce((total, { eventCount }) => total + eventCount, 0);
}

function createPermittedClient({ operationId }: RouteConfig): ApiClient {
  const statuses: number[] = EXPECTED_STATUSES[operationId as OperationId];
  const role = ACTING_ROLES.find((name) => Number(statuses[ROLES.indexOf(name)]) < 300);
  if (!role) {
    throw new Error(`${operationId} succeeds for none of [${ACTING_ROLES.join(', ')}]`);
  }
  return createApiClient(server.url, server.dataset.users[role].token);
}

test.each(WRITE_OPERATIONS)(
  '$operationId creates nothing when it is repeated with the same Idempotency-Key',
  async (operation) => {
    const operationId = operation.operationId as OperationId;
    const request = await server.resetAndBuildRequest(operation);
    const client = createPermittedClient(operation);
    const first = await sendOperation(client, operation, request, IDEMPOTENCY_HEADERS);
    const expectedRowCounts = await countRowsByTable();
    if (CODE_REQUESTS.includes(operationId)) expectedRowCounts.email_codes = 2;
    const eventCount = await countNotificationEvents();

    const second = await sendOperation(client, operation, request, IDEMPOTENCY_HEADERS);

    expect(first.status).toBeLessThan(300);
    expect(second.status).toBe(REPEAT_STATUSES[operationId] ?? first.status);
    // A refused attempt may add a rate limit's counter.
    expect(await countRowsByTable()).toEqual({
      ...expectedRowCounts,
      rate_limits: expect.any(Number),
    });
    expect(await countNotificationEvents()).toBe(eventCount);
    if (second.status === first.status) expect(second.body).toEqual(first.body);
  },
);
