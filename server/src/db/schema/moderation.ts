import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createByteaColumn, createIdColumn, createInstantColumn } from './columns.ts';
import { createUserIdColumn, users } from './users.ts';

export const reportTargetType = pgEnum('report_target_type', [
  'task',
  'user',
  'message',
  'proposal',
  'review',
  'question',
  'amendment',
  'review_reply',
  'collaboration',
  'offering',
  'answer',
]);

export const reportReason = pgEnum('report_reason', [
  'spam',
  'harassment',
  'impersonation',
  'authorship_for_sale',
  'personal_data',
  'false_or_retaliatory',
  'other',
  'unconfirmed_delivery',
  'found_by_staff',
  'profile_corrected',
]);

export const reportStatus = pgEnum('report_status', ['open', 'resolved']);

export const reports = pgTable(
  'reports',
  {
    id: createIdColumn(),
    /** Orders reports that have the same `createdAt`. */
    sequence: integer().generatedAlwaysAsIdentity(),
    reporterId: createUserIdColumn(),
    targetType: reportTargetType().notNull(),
    targetId: uuid().notNull(),
    /** The target's author, or a collaboration's owner. Null for a review that has lost its author. */
    targetUserId: uuid().references(() => users.id),
    /** The target's other party, such as the subject of a review or the owner of a question's task. */
    affectedUserId: uuid().references(() => users.id),
    reason: reportReason().notNull(),
    details: text(),
    /** The owner's answer to the report of a collaboration. */
    statement: text(),
    statementAt: createInstantColumn(),
    /** Erased, with `details` and `statement`, some time after `resolvedAt`. */
    snapshot: jsonb(),
    status: reportStatus().notNull().default('open'),
    createdAt: createInstantColumn().notNull(),
    resolvedAt: createInstantColumn(),
  },
  (table) => [
    uniqueIndex('reports_one_open_key')
      .on(table.reporterId, table.targetType, table.targetId)
      .where(sql`status = 'open'`),
    index('reports_target_index').on(table.targetType, table.targetId, table.sequence),
    index('reports_status_index').on(
      table.status,
      sql`coalesce(resolved_at, created_at)`,
      table.id,
    ),
    index('reports_reporter_id_index').on(table.reporterId),
    index('reports_target_user_id_index').on(table.targetUserId),
  ],
);

/** The files of a reported target. They are copies, because the author can delete the originals. */
export const reportAttachments = pgTable(
  'report_attachments',
  {
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    /** The index among the snapshot's files. */
    fileIndex: integer().notNull().default(0),
    content: createByteaColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.fileIndex] })],
);

export const moderationActionType = pgEnum('moderation_action_type', [
  'dismiss',
  'hide',
  'restore',
  'suspend',
  'reinstate',
  'close_as_delivered',
  'merge_tag',
  'rename_tag',
  'remove_tag',
  'remove_photo',
]);

/** The audit log. */
export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: createIdColumn(),
    sequence: integer().generatedAlwaysAsIdentity(),
    moderatorId: createUserIdColumn(),
    action: moderationActionType().notNull(),
    /** An action on a tag has `tagLabel` instead of a target. */
    targetType: reportTargetType(),
    targetId: uuid(),
    targetUserId: uuid().references(() => users.id),
    tagLabel: text(),
    newTagLabel: text(),
    reason: text().notNull(),
    createdAt: createInstantColumn().notNull(),
    /** Set until the user has been emailed about a suspension or reinstatement. */
    noticeDueAt: createInstantColumn(),
  },
  (table) => [
    uniqueIndex('moderation_actions_sequence_key').on(table.sequence),
    index('moderation_actions_notice_index')
      .on(table.noticeDueAt)
      .where(sql`notice_due_at is not null`),
    index('moderation_actions_target_index').on(table.targetType, table.targetId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
