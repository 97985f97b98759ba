import { sql } from 'drizzle-orm';
import { date, index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import {
  createCounterColumn,
  createIdColumn,
  createInstantColumn,
  createModerationColumns,
  createTagIdsColumn,
} from './columns.ts';
import { createUserIdColumn } from './users.ts';

export const taskType = pgEnum('task_type', [
  'instrument_run',
  'methods_review',
  'statistical_analysis',
  'coauthor',
  'other',
]);

/** Drafts live on the device, so no stored task has the status "draft". */
export const taskStatus = pgEnum('task_status', ['open', 'in_progress', 'completed', 'closed']);

export const taskOffer = pgEnum('task_offer', [
  'coauthorship',
  'acknowledgement',
  'instrument_time',
  'skill_exchange',
  'paid_work',
]);

export const workMode = pgEnum('work_mode', ['remote', 'samples_by_post', 'on_site']);

export const tasks = pgTable(
  'tasks',
  {
    id: createIdColumn(),
    ownerId: createUserIdColumn(),
    title: text().notNull(),
    type: taskType().notNull(),
    objective: text().notNull(),
    deliverables: text().notNull(),
    fieldIds: createTagIdsColumn(),
    techniqueIds: createTagIdsColumn(),
    instrumentIds: createTagIdsColumn(),
    tagIds: integer()
      .array()
      .notNull()
      .generatedAlwaysAs(sql`field_ids || technique_ids || instrument_ids`),
    startDate: date().notNull(),
    dueDate: date().notNull(),
    openTo: taskOffer()
      .array()
      .notNull()
      .default(sql`'{}'`),
    workMode: workMode(),
    /** An ISO 3166-1 alpha-2 code. */
    country: text(),
    status: taskStatus().notNull().default('open'),
    /** Incremented by each edit. */
    version: integer().notNull().default(1),
    /** The number of pending proposals, plus an accepted one unless its collaboration was cancelled. */
    proposalCount: createCounterColumn(),
    similarCount: createCounterColumn(),
    createdAt: createInstantColumn().notNull(),
    overdueRemindedAt: createInstantColumn(),
    ...createModerationColumns(),
    /** Set, and the text erased, when the owner deletes their account. */
    deletedAt: createInstantColumn(),
  },
  (table) => [
    index('tasks_owner_id_index').on(table.ownerId, table.createdAt, table.id),
    index('tasks_open_created_at_index')
      .on(table.createdAt, table.id)
      .where(sql`status = 'open'`),
    // Covers the feed's ranking of recent tasks, which then reads no table rows.
    index('tasks_feed_index')
      .on(
        table.createdAt,
        table.id,
        table.ownerId,
        table.fieldIds,
        table.techniqueIds,
        table.instrumentIds,
        table.tagIds,
      )
      .where(sql`status = 'open' and hidden_at is null and deleted_at is null`),
    index('tasks_open_tag_ids_index')
      .using('gin', table.tagIds.op('gin__int_ops'))
      .where(sql`status = 'open'`),
  ],
);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the column type.
export const createTaskIdColumn = () => uuid().references(() => tasks.id);

export const savedTasks = pgTable(
  'saved_tasks',
  {
    userId: createUserIdColumn(),
    taskId: createTaskIdColumn().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.taskId] })],
);

export type TaskRow = typeof tasks.$inferSelect;
