import { index, pgTable, unique } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.ts';
import { taskIdColumn } from './tasks.ts';
import { userIdColumn } from './users.ts';

export const invitations = pgTable(
  'invitations',
  {
    id: idColumn(),
    taskId: taskIdColumn().notNull(),
    userId: userIdColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique('invitations_task_id_user_id_key').on(table.taskId, table.userId),
    index('invitations_user_id_index').on(table.userId),
  ],
);
