import { sql, type SQL } from 'drizzle-orm';
import { connections, type ConnectionRow } from '../../db/schema/index.ts';
import type { UserIdExpression } from '../../db/visibility.ts';
import { listAllowedActions } from '../../policy.ts';
import { connectionPolicy } from './connectionPolicy.ts';
import type { ConnectionFilter, ConnectionState } from './schemas.ts';

// A decline is silent: to its requester, a declined request behaves exactly like a pending one.

/** Matches the one row of a pair, through the index `connections_pair_key`. */
export function isConnectionBetween(userId: UserIdExpression, otherUserId: UserIdExpression): SQL {
  const pair = sql`${userId}::uuid, ${otherUserId}::uuid`;
  const members = sql`${connections.requesterId}, ${connections.addresseeId}`;
  return sql`least(${members}) = least(${pair}) and greatest(${members}) = greatest(${pair})`;
}

/** The SQL counterpart of `classifyConnection`. */
export function matchesConnectionFilter(viewerId: string, filter: ConnectionFilter): SQL {
  const { requesterId, addresseeId, status, withdrawnAt } = connections;
  return {
    accepted: sql`(${status} = 'accepted' and (${requesterId} = ${viewerId} or ${addresseeId} = ${viewerId}))`,
    incoming: sql`(${status} = 'pending' and ${addresseeId} = ${viewerId})`,
    outgoing: sql`(${status} <> 'accepted' and ${requesterId} = ${viewerId} and ${withdrawnAt} is null)`,
  }[filter];
}

/** Returns the list of the member `viewerId` in which `row` appears, or null if there is none. */
export function classifyConnection(row: ConnectionRow, viewerId: string): ConnectionFilter | null {
  if (row.status === 'accepted') {
    return 'accepted';
  }
  if (row.requesterId === viewerId) {
    return row.withdrawnAt ? null : 'outgoing';
  }
  return row.status === 'pending' ? 'incoming' : null;
}

export function buildConnectionState(
  row: ConnectionRow,
  filter: ConnectionFilter,
): ConnectionState {
  return {
    id: row.id,
    requesterId: row.requesterId,
    addresseeId: row.addresseeId,
    status: filter === 'accepted' ? 'accepted' : 'pending',
    createdAt: row.createdAt.toISOString(),
    allowedActions: listAllowedActions(connectionPolicy, { id: row.id, filter }),
  };
}

export function getConnectionState(row: ConnectionRow, viewerId: string): ConnectionState | null {
  const filter = classifyConnection(row, viewerId);
  return filter && buildConnectionState(row, filter);
}
