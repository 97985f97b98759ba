import type { RouteConfig } from '@hono/zod-openapi';
import { inArray, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { getFirstRow } from '../../src/db/database.ts';
import { tasks } from '../../src/db/schema/index.ts';
import { blockUser } from '../../src/modules/blocks/blocks.ts';
import { suspendUser } from '../../src/modules/moderation/suspendUser.ts';
import { addInvitees } from '../../src/modules/tasks/addInvitees.ts';
import { grantDetails } from '../../src/modules/tasks/taskAccess.ts';
import { createApiClient, type ApiResponse } from '../apiClient.ts';
import type { TestUser } from '../factories.ts';
import { setUpDatasetServer } from './datasetServer.ts';
import {
  EXPECTED_STATUSES,
  PRIVATE_TASK_ROLES,
  PRIVATE_TASK_STATUSES,
  ROLES,
  type OperationId,
  type PrivateTaskRole,
  type Role as PublicTaskRole,
} from './expectedStatuses.ts';
import { OPERATIONS, parseResponseBody, sendOperation } from './operations.ts';

type Role = PublicTaskRole | PrivateTaskRole;

const ALL_ROLES = [...ROLES, ...PRIVATE_TASK_ROLES];

interface Result {
  role: Role;
  user: TestUser | undefined;
  response: ApiResponse;
}

const server = setUpDatasetServer();

async function preparePrivateTaskRole(role: PrivateTaskRole): Promise<TestUser> {
  const { context } = server;
  const { users, taskId, newTaskId } = server.dataset;
  const ownerId = users.owner.id;
  await context.db
    .update(tasks)
    .set({ visibility: 'invited', privateDetails: 'We expect a second phase.' })
    .where(inArray(tasks.id, [taskId, newTaskId]));
  if (role === 'grantedProposer') {
    await grantDetails(context, ownerId, taskId, users.member.id);
    // The member can send a first proposal only to a task that they can see.
    await addInvitees(context, { id: newTaskId, ownerId }, [users.member.id]);
    return users.member;
  }
  for (const id of role === 'invitee' ? [taskId, newTaskId] : []) {
    await addInvitees(context, { id, ownerId }, [users.unrelated.id]);
  }
  return users.unrelated;
}

/** Returns a status for each of `ALL_ROLES`. */
function getExpectedStatuses(operationId: OperationId): number[] {
  const statuses: number[] = EXPECTED_STATUSES[operationId] ?? [];
  const defaultStatuses = (['unrelated', 'unrelated', 'member'] as const).map(
    (role) => statuses[ROLES.indexOf(role)],
  );
  return [...statuses, ...(PRIVATE_TASK_STATUSES[operationId] ?? defaultStatuses)];
}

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
    case 'uninvited':
    case 'invitee':
    case 'grantedProposer':
      return preparePrivateTaskRole(role);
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
    for (const role of ALL_ROLES) {
      const sendRequest = await prepareRequest(operation, role);
      results.push(await sendRequest());
    }
  });

  test('returns the expected status to each role', () => {
    const expectedStatuses = getExpectedStatuses(operation.operationId as OperationId);

    expect(results.map(({ role, response }) => `${role} ${response.status}`)).toEqual(
      ALL_ROLES.map((role, index) => `${role} ${expectedStatuses[index]}`),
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
