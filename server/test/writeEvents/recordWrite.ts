import { isDeepStrictEqual } from 'node:util';
import type { RouteConfig } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/database.ts';
import type { ServerEvent } from '../../src/realtime/events.ts';
import { createApiClient } from '../apiClient.ts';
import type { Dataset } from '../authorization/dataset.ts';
import type { DatasetServer } from '../authorization/datasetServer.ts';
import { sendOperation } from '../authorization/operations.ts';

export type UserName = keyof Dataset['users'];

export interface WriteRecord {
  actor: UserName;
  hasWrittenRows: boolean;
  /** Who was sent any event. */
  recipients: UserName[];
  /** Who was sent an event that makes a device refetch more than its notifications. */
  refetchingUsers: UserName[];
  /** Who was sent a new notification. */
  notifiedUsers: UserName[];
  /** Which of the owner and the member, the actor aside, now reads something else at `getOwnPaths`. */
  affectedUsers: UserName[];
}

/** What the owner and the member are party to, as opposed to what they can browse. */
function getOwnPaths({
  taskId,
  proposalId,
  activeCollaborationId,
  completedCollaborationId,
}: Dataset): string[] {
  return [
    '/me',
    '/me/tasks',
    '/me/proposals',
    '/me/followers',
    '/me/following',
    '/connections/counts',
    '/collaborations',
    '/conversations',
    `/tasks/${taskId}/questions`,
    `/proposals/${proposalId}`,
    `/collaborations/${activeCollaborationId}`,
    `/collaborations/${completedCollaborationId}`,
  ];
}

/**
 * The dataset's transaction never commits, so PostgreSQL delivers no event. Until the next reset,
 * `pg_notify` therefore resolves to a function that stores its payload.
 */
async function startRecordingEvents({ db }: Context): Promise<void> {
  await db.execute(sql`
    create table recorded_events (event json);
    create function public.pg_notify(channel text, payload text) returns void
      language sql as 'insert into recorded_events values (payload::json)';
    set local search_path = public, pg_catalog`);
}

async function listRecordedEvents({ db }: Context): Promise<ServerEvent[]> {
  const { rows } = await db.execute<{ event: ServerEvent }>(sql`select * from recorded_events`);
  return rows.map((row) => row.event);
}

async function countWrittenRows({ db }: Context): Promise<number> {
  const { rows } = await db.execute<{ rowCount: number }>(sql`
    select sum(n_tup_ins + n_tup_upd + n_tup_del)::int as "rowCount" from pg_stat_xact_user_tables
    where relname not in ('rate_limits', 'idempotency_keys')`);
  return getFirstRow(rows).rowCount;
}

async function readOwnData(server: DatasetServer, name: UserName): Promise<unknown[]> {
  const client = createApiClient(server.url, server.dataset.users[name].token);
  const bodies: unknown[] = [];
  for (const path of getOwnPaths(server.dataset)) {
    const { body } = await client.get(path);
    // A profile's only party is its user, also where another resource quotes it.
    bodies.push(
      JSON.stringify(body, (key, value) => (key.startsWith('proposer') ? undefined : value)),
    );
  }
  // Of a task that anyone can browse, only its owner reads this.
  bodies.push((await client.get(`/tasks/${server.dataset.newTaskId}`)).body.alertCount ?? 0);
  return bodies;
}

function isAboutNotifications(event: ServerEvent): boolean {
  return (
    event.type === 'notification.new' ||
    (event.type === 'resource.changed' && event.resource === 'notification')
  );
}

/** Sends the authorization suite's request for `operation` as `actor`, on the unchanged dataset. */
export async function recordWrite(
  server: DatasetServer,
  operation: RouteConfig,
  actor: UserName,
): Promise<WriteRecord> {
  const { context } = server;
  const { users } = server.dataset;
  const request = await server.resetAndBuildRequest(operation);
  const initialDataByName = new Map<UserName, unknown[]>();
  for (const name of (['owner', 'member'] as const).filter((name) => name !== actor)) {
    initialDataByName.set(name, await readOwnData(server, name));
  }
  await startRecordingEvents(context);
  const initialRowCount = await countWrittenRows(context);

  await sendOperation(createApiClient(server.url, users[actor].token), operation, request);

  const hasWrittenRows = (await countWrittenRows(context)) > initialRowCount;
  const events = await listRecordedEvents(context);
  const affectedUsers: UserName[] = [];
  for (const [name, initialData] of initialDataByName) {
    if (!isDeepStrictEqual(await readOwnData(server, name), initialData)) {
      affectedUsers.push(name);
    }
  }
  const userNames = Object.keys(users) as UserName[];
  const getRecipients = (events: ServerEvent[]): UserName[] =>
    userNames.filter((name) => events.some((event) => event.userIds.includes(users[name].id)));
  return {
    actor,
    hasWrittenRows,
    recipients: getRecipients(events),
    refetchingUsers: getRecipients(events.filter((event) => !isAboutNotifications(event))),
    notifiedUsers: getRecipients(events.filter((event) => event.type === 'notification.new')),
    affectedUsers,
  };
}
