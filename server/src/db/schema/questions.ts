import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, moderationColumns } from './columns.ts';
import { taskIdColumn } from './tasks.ts';
import { userIdColumn } from './users.ts';

export const questions = pgTable(
  'questions',
  {
    id: idColumn(),
    taskId: taskIdColumn().notNull(),
    askerId: userIdColumn(),
    body: text().notNull(),
    answer: text(),
    createdAt: instantColumn().notNull(),
    answeredAt: instantColumn(),
    ...moderationColumns(),
  },
  (table) => [
    uniqueIndex('questions_one_unanswered_key')
      .on(table.taskId, table.askerId)
      .where(sql`answered_at is null`),
    index('questions_task_id_index').on(table.taskId, table.createdAt, table.id),
    index('questions_asker_id_index').on(table.askerId),
  ],
);
