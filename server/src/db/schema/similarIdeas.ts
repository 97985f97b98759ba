import { boolean, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from './columns.ts';
import { conversations } from './conversations.ts';
import { taskIdColumn } from './tasks.ts';
import { userIdColumn, users } from './users.ts';

/** Untapping clears `isActive` and keeps the row, so that a user is matched once per task. */
export const similarIdeaTaps = pgTable(
  'similar_idea_taps',
  {
    taskId: taskIdColumn().notNull(),
    userId: userIdColumn(),
    isActive: boolean().notNull(),
    matchedUserId: uuid().references(() => users.id),
    conversationId: uuid().references(() => conversations.id),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.userId] }),
    index('similar_idea_taps_user_id_index').on(table.userId),
  ],
);
