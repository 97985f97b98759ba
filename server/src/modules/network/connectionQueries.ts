import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { buildPage, isAfterTimeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { connections, users, type ConnectionRow } from '../../db/schema/index.ts';
import { isUserListed } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { buildUserSummary, userSummaryColumns, type UserSummaryRow } from '../users/userSummary.ts';
import {
  buildConnectionState,
  getConnectionState,
  matchesConnectionFilter,
} from './connectionState.ts';
import type { Connection, ConnectionFilter, NetworkCounts } from './schemas.ts';

function selectOtherMemberId(viewerId: string): SQL {
  const { requesterId, addresseeId } = connections;
  return sql`(case when ${requesterId} = ${viewerId} then ${addresseeId} else ${requesterId} end)`;
}

/** Lists the viewer's rows whose other member is listed, newest first. */
export function listConnectionRows(
  context: Context,
  viewerId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<{ connection: ConnectionRow; user: UserSummaryRow }[]> {
  const isMember = or(eq(connections.requesterId, viewerId), eq(connections.addresseeId, viewerId));
  // Sorted before the joins, so that they stop at the end of the page.
  const sorted = context.db
    .select({ id: connections.id, createdAt: connections.createdAt })
    .from(connections)
    .where(and(isMember, condition))
    .orderBy(desc(connections.createdAt), desc(connections.id))
    .as('sorted');
  return context.db
    .select({ connection: connections, user: userSummaryColumns })
    .from(sorted)
    .innerJoin(connections, eq(connections.id, sorted.id))
    .innerJoin(users, eq(users.id, selectOtherMemberId(viewerId)))
    .where(isUserListed(viewerId, users.id))
    .orderBy(desc(sorted.createdAt), desc(sorted.id))
    .limit(limit);
}

export async function getConnection(
  context: Context,
  viewerId: string,
  connectionId: string,
): Promise<Connection> {
  const [row] = await listConnectionRows(context, viewerId, eq(connections.id, connectionId), 1);
  const state = row && getConnectionState(row.connection, viewerId);
  if (!row || !state) {
    throw createNotFoundError('request', connectionId);
  }
  return { ...state, user: buildUserSummary(row.user) };
}

export async function listConnections(
  context: Context,
  viewerId: string,
  { filter, cursor, limit }: PageRequest & { filter: ConnectionFilter },
): Promise<Page<Connection>> {
  const condition = and(
    matchesConnectionFilter(viewerId, filter),
    isAfterTimeCursor(cursor, connections.createdAt, connections.id),
  );
  return buildPage(
    await listConnectionRows(context, viewerId, condition, limit + 1),
    limit,
    ({ connection }) => [connection.createdAt, connection.id],
    (row) => ({
      ...buildConnectionState(row.connection, filter),
      user: buildUserSummary(row.user),
    }),
  );
}

export async function getNetworkCounts(context: Context, viewerId: string): Promise<NetworkCounts> {
  const isListed = isUserListed(viewerId, selectOtherMemberId(viewerId));
  const countConnections = (filter: ConnectionFilter): Promise<number> =>
    context.db.$count(connections, and(matchesConnectionFilter(viewerId, filter), isListed));
  return {
    connectionCount: await countConnections('accepted'),
    incomingCount: await countConnections('incoming'),
  };
}
