import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, uniqueIndex } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.ts';
import { userIdColumn } from './users.ts';

export const follows = pgTable(
  'follows',
  { followerId: userIdColumn(), followeeId: userIdColumn(), createdAt: instantColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follows_follower_id_index').on(table.followerId, table.createdAt, table.followeeId),
    index('follows_followee_id_index').on(table.followeeId, table.createdAt, table.followerId),
  ],
);

export const connectionStatus = pgEnum('connection_status', ['pending', 'accepted', 'declined']);

export const connections = pgTable(
  'connections',
  {
    id: idColumn(),
    requesterId: userIdColumn(),
    addresseeId: userIdColumn(),
    status: connectionStatus().notNull().default('pending'),
    createdAt: instantColumn().notNull(),
    respondedAt: instantColumn(),
    /** Set on a declined request that was then withdrawn. The row stays to enforce the cooldown. */
    withdrawnAt: instantColumn(),
  },
  (table) => [
    uniqueIndex('connections_pair_key').on(
      sql`least(requester_id, addressee_id)`,
      sql`greatest(requester_id, addressee_id)`,
    ),
    index('connections_requester_id_index').on(table.requesterId),
    index('connections_addressee_id_index').on(table.addresseeId),
  ],
);

export type ConnectionRow = typeof connections.$inferSelect;

export const blocks = pgTable(
  'blocks',
  { blockerId: userIdColumn(), blockedId: userIdColumn(), createdAt: instantColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked_id_index').on(table.blockedId, table.blockerId),
  ],
);
