import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.ts';
import { userIdColumn, users } from './users.ts';

export const reportTargetType = pgEnum('report_target_type', [
  'task',
  'user',
  'message',
  'proposal',
  'review',
  'question',
]);

export const reportReason = pgEnum('report_reason', [
  'spam',
  'harassment',
  'impersonation',
  'authorship_for_sale',
  'personal_data',
  'other',
]);

export const reportStatus = pgEnum('report_status', ['open', 'resolved']);

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    reporterId: userIdColumn(),
    targetType: reportTargetType().notNull(),
    targetId: uuid().notNull(),
    /** The author of the target; null for a review whose author deleted their account. */
    targetUserId: uuid().references(() => users.id),
    reason: reportReason().notNull(),
    details: text(),
    snapshot: jsonb(),
    status: reportStatus().notNull().default('open'),
    createdAt: instantColumn().notNull(),
    resolvedAt: instantColumn(),
  },
  (table) => [index('reports_target_index').on(table.targetType, table.targetId)],
);

export const moderationActionType = pgEnum('moderation_action_type', [
  'dismiss',
  'hide',
  'restore',
  'suspend',
  'reinstate',
]);

/** The audit log. */
export const moderationActions = pgTable('moderation_actions', {
  id: idColumn(),
  moderatorId: userIdColumn(),
  action: moderationActionType().notNull(),
  targetType: reportTargetType().notNull(),
  targetId: uuid().notNull(),
  reason: text().notNull(),
  createdAt: instantColumn().notNull(),
});
