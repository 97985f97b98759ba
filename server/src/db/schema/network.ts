import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, uniqueIndex, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.ts';
import { createUserIdColumn } from './users.ts';

export const follows = pgTable(
  'follows',
  {
    followerId: createUserIdColumn(),
    followeeId: createUserIdColumn(),
    createdAt: createInstantColumn().notNull(),
  },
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
    id: createIdColumn(),
    requesterId: createUserIdColumn(),
    addresseeId: createUserIdColumn(),
    status: connectionStatus().notNull().default('pending'),
    createdAt: createInstantColumn().notNull(),
    respondedAt: createInstantColumn(),
    /** Set on a declined request that was then withdrawn. The row stays to enforce the cooldown. */
    withdrawnAt: createInstantColumn(),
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
  {
    blockerId: createUserIdColumn(),
    blockedId: createUserIdColumn(),
    /** The name at the time of the block. Null if the blocker could not see the profile then. */
    blockedName: text(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked_id_index').on(table.blockedId, table.blockerId),
  ],
);
