import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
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

/** "link" is "members" plus a public page. */
export const taskVisibility = pgEnum('task_visibility', ['members', 'link', 'invited']);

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
    visibility: taskVisibility().notNull().default('members'),
    /** Read it only under `canReadPrivateDetails`. */
    privateDetails: text().notNull().default(''),
    /** The latest task that posted this one again. */
    nextTaskId: uuid().references((): AnyPgColumn => tasks.id),
    status: taskStatus().notNull().default('open'),
    /** Incremented by each edit, except one of the private content alone. */
    version: integer().notNull().default(1),
    /** The number of pending proposals, plus an accepted one unless its collaboration was cancelled. */
    proposalCount: createCounterColumn(),
    similarCount: createCounterColumn(),
    createdAt: createInstantColumn().notNull(),
    /** True until the task's best matches have been alerted. */
    isAlertDue: boolean().notNull().default(true),
    overdueRemindedAt: createInstantColumn(),
    ...createModerationColumns(),
    /** Set, and the text erased, when the owner deletes the task or their account. */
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
        table.visibility,
      )
      .where(sql`status = 'open' and hidden_at is null and deleted_at is null`),
    index('tasks_next_task_id_index')
      .on(table.nextTaskId)
      .where(sql`next_task_id is not null`),
    index('tasks_alert_due_index')
      .on(table.createdAt)
      .where(sql`is_alert_due and status = 'open' and visibility <> 'invited'`),
    // Each lookup reads the whole pending list, which by default grows to 4,096 kB.
    index('tasks_open_tag_ids_index')
      .using('gin', table.tagIds.op('gin__int_ops'))
      .with({ gin_pending_list_limit: 64 })
      .where(sql`status = 'open'`),
    index('tasks_not_open_tag_ids_index')
      .using('gin', table.tagIds.op('gin__int_ops'))
      .where(sql`status <> 'open'`),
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

/** Lets a user read a task's private details and private files. */
export const detailGrants = pgTable(
  'detail_grants',
  {
    taskId: createTaskIdColumn().notNull(),
    userId: createUserIdColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.userId] }),
    index('detail_grants_user_id_index').on(table.userId),
  ],
);

export type TaskRow = typeof tasks.$inferSelect;
