import { index, pgTable, unique } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.ts';
import { createTaskIdColumn } from './tasks.ts';
import { createUserIdColumn } from './users.ts';

export const invitations = pgTable(
  'invitations',
  {
    id: createIdColumn(),
    taskId: createTaskIdColumn().notNull(),
    userId: createUserIdColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    unique('invitations_task_id_user_id_key').on(table.taskId, table.userId),
    index('invitations_user_id_index').on(table.userId),
  ],
);
