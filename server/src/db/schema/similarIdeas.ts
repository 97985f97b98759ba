import { boolean, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.ts';
import { conversations } from './conversations.ts';
import { createTaskIdColumn } from './tasks.ts';
import { createUserIdColumn, users } from './users.ts';

/**
 * Untapping clears `isActive` and keeps the row, so that a user is matched once per task, unless
 * their partner deletes their account.
 */
export const similarIdeaTaps = pgTable(
  'similar_idea_taps',
  {
    taskId: createTaskIdColumn().notNull(),
    userId: createUserIdColumn(),
    isActive: boolean().notNull(),
    matchedUserId: uuid().references(() => users.id),
    conversationId: uuid().references(() => conversations.id),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.userId] }),
    index('similar_idea_taps_user_id_index').on(table.userId),
  ],
);
