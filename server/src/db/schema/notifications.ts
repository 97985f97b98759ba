import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.ts';
import { taskIdColumn } from './tasks.ts';
import { userIdColumn, users } from './users.ts';

/** Grouped by what `refId` identifies. */
export const notificationType = pgEnum('notification_type', [
  // A proposal.
  'proposal_received',
  'proposal_declined',
  // A collaboration.
  'proposal_accepted',
  'confirmation_needed',
  'collaboration_completed',
  'collaboration_cancelled',
  'partner_suspended',
  'review_due',
  'review_released',
  // A task.
  'task_edited',
  'task_closed',
  'task_overdue',
  'task_expired',
  'task_reopened',
  'invitation',
  // A question.
  'question_asked',
  'question_answered',
  // A conversation.
  'message',
  'similar_idea_match',
  // A connection.
  'connection_request',
  'connection_accepted',
  // A report.
  'report_received',
  'report_actioned',
  'report_dismissed',
  // A moderation action.
  'content_hidden',
  'content_restored',
]);

/** Holds ids only. Names and titles are joined on read, so hiding or deleting them takes effect. */
export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    userId: userIdColumn(),
    type: notificationType().notNull(),
    refId: uuid().notNull(),
    actorId: uuid().references(() => users.id),
    taskId: taskIdColumn(),
    /** The number of events that collapsed into this row while it was unread. */
    eventCount: integer().notNull().default(1),
    read: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
    /** Null once the email job has handled the row. */
    emailDueAt: instantColumn(),
  },
  (table) => [
    uniqueIndex('notifications_unread_key')
      .on(table.userId, table.type, table.refId)
      .where(sql`not read`),
    index('notifications_unread_ref_id_index')
      .on(table.refId)
      .where(sql`not read`),
    index('notifications_user_id_index').on(table.userId, table.createdAt, table.id),
    index('notifications_email_due_at_index')
      .on(table.emailDueAt)
      .where(sql`not read and email_due_at is not null`),
  ],
);

export const notificationCategory = pgEnum('notification_category', [
  'proposals',
  'tasks',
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
    userId: userIdColumn().primaryKey(),
    mutedAlertCategories: notificationCategory()
      .array()
      .notNull()
      .default(sql`'{}'`),
    mutedEmailCategories: notificationCategory()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** No activity email is sent before this time. */
    nextActivityEmailAt: instantColumn(),
    /** Null while the weekly email is off. */
    nextWeeklyEmailAt: instantColumn(),
  },
  (table) => [
    index('notification_preferences_next_weekly_email_at_index')
      .on(table.nextWeeklyEmailAt)
      .where(sql`next_weekly_email_at is not null`),
  ],
);

export type NotificationCategory = (typeof notificationCategory.enumValues)[number];
export type NotificationType = (typeof notificationType.enumValues)[number];
