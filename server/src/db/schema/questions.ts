import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn, createModerationColumns } from './columns.ts';
import { createTaskIdColumn } from './tasks.ts';
import { createUserIdColumn } from './users.ts';

export const questions = pgTable(
  'questions',
  {
    id: createIdColumn(),
    taskId: createTaskIdColumn().notNull(),
    askerId: createUserIdColumn(),
    body: text().notNull(),
    answer: text(),
    createdAt: createInstantColumn().notNull(),
    answeredAt: createInstantColumn(),
    ...createModerationColumns(),
    /** Read `answer` only under `isAnswerVisible`. */
    answerHiddenAt: createInstantColumn(),
    answerHiddenReason: text(),
  },
  (table) => [
    uniqueIndex('questions_one_unanswered_key')
      .on(table.taskId, table.askerId)
      .where(sql`answered_at is null`),
    index('questions_task_id_index').on(table.taskId, table.createdAt, table.id),
    index('questions_asker_id_index').on(table.askerId),
  ],
);
