import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.ts';
import { createTaskIdColumn, taskOffer } from './tasks.ts';
import { createUserIdColumn, users } from './users.ts';

/** Holds ids only. Names and titles are joined on read, so hiding or deleting them takes effect. */
export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    /** A key of `NOTIFICATION_TYPES`, which also says what `refId` identifies. */
    type: text().notNull(),
    refId: uuid().notNull(),
    actorId: uuid().references(() => users.id),
    taskId: createTaskIdColumn(),
    /** The number of events that collapsed into this row while it was unread. */
    eventCount: integer().notNull().default(1),
    read: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
    /** Null once the email job has handled the row. */
    emailDueAt: createInstantColumn(),
  },
  (table) => [
    uniqueIndex('notifications_unread_key')
      .on(table.userId, table.type, table.refId)
      .where(sql`not read`),
    index('notifications_ref_id_index').on(table.refId),
    index('notifications_user_id_index').on(table.userId, table.createdAt, table.id),
    index('notifications_email_due_at_index')
      .on(table.emailDueAt)
      .where(sql`not read and email_due_at is not null`),
  ],
);

export const notificationCategory = pgEnum('notification_category', [
  'proposals',
  'tasks',
  'matching_tasks',
  'messages',
  'similar_ideas',
  'collaborations',
  'reviews',
  'network',
  'moderation',
]);

/** A user without a row has every category on and the weekly email off. */
export const notificationPreferences = pgTable(
  'notification_preferences',
  {
    userId: createUserIdColumn().primaryKey(),
    mutedAlertCategories: notificationCategory()
      .array()
      .notNull()
      .default(sql`'{}'`),
    mutedEmailCategories: notificationCategory()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** Unless it is empty, match alerts and the weekly email need a task open to one of these. */
    openTo: taskOffer()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** No activity email is sent before this time. */
    nextActivityEmailAt: createInstantColumn(),
    /** No email of match alerts is sent before this time. */
    nextMatchEmailAt: createInstantColumn(),
    /** Null while the weekly email is off. */
    nextWeeklyEmailAt: createInstantColumn(),
  },
  (table) => [
    index('notification_preferences_next_weekly_email_at_index')
      .on(table.nextWeeklyEmailAt)
      .where(sql`next_weekly_email_at is not null`),
  ],
);

export type NotificationCategory = (typeof notificationCategory.enumValues)[number];
