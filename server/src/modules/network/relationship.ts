import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import { connections, follows, users } from '../../db/schema/index.ts';
import type { UserIdExpression } from '../../db/visibility.ts';
import { getConnectionState, isConnectionBetween } from './connectionState.ts';
import type { ConnectionState } from './schemas.ts';
import { selectHasSharedWork } from './sharedWork.ts';

/** What links the viewer to the user `userId`. */
export interface Relationship {
  viewerId: string;
  userId: string;
  isFollowing: boolean;
  connection: ConnectionState | null;
  hasSharedWork: boolean;
}

export function selectIsFollowing(
  followerId: UserIdExpression,
  followeeId: UserIdExpression,
): SQL<boolean> {
  const query = sql`select from ${follows} edge where edge.follower_id = ${followerId} and edge.followee_id = ${followeeId}`;
  return sql<boolean>`exists (${query})`;
}

const getRelationshipQuery = cachePreparedQuery((db) => {
  const viewerId = sql.placeholder('viewerId');
  const userId = sql.placeholder('userId');
  return db
    .select({
      isFollowing: selectIsFollowing(viewerId, userId),
      connection: connections,
      hasSharedWork: selectHasSharedWork(viewerId, userId),
    })
    .from(users)
    .leftJoin(connections, isConnectionBetween(viewerId, userId))
    .where(eq(users.id, userId))
    .prepare('get_relationship');
});

/** It does not check that the user exists or that the viewer may see them. */
export async function getRelationship(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<Relationship> {
  const [row] = await getRelationshipQuery(context.db).execute({ viewerId, userId });
  return {
    viewerId,
    userId,
    isFollowing: row?.isFollowing ?? false,
    connection: row?.connection ? getConnectionState(row.connection, viewerId) : null,
    hasSharedWork: row?.hasSharedWork ?? false,
  };
}
