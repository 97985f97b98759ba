import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.ts';
import { createTaskIdColumn } from './tasks.ts';
import { createUserIdColumn } from './users.ts';

/** Who has been told about which task. The key makes that happen once. */
export const matchAlerts = pgTable(
  'match_alerts',
  {
    taskId: createTaskIdColumn().notNull(),
    userId: createUserIdColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.userId] }),
    index('match_alerts_user_id_index').on(table.userId, table.createdAt),
  ],
);
