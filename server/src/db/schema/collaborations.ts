import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createCounterColumn,
  createIdColumn,
  createInstantColumn,
  createModerationColumns,
} from './columns.ts';
import { conversations } from './conversations.ts';
import { reports } from './moderation.ts';
import { contributionRole, createContributionRolesColumn, proposals } from './proposals.ts';
import { createTaskIdColumn } from './tasks.ts';
import { createUserIdColumn, users } from './users.ts';

export const collaborationStatus = pgEnum('collaboration_status', [
  'active',
  'completed',
  'cancelled',
]);

export const collaborations = pgTable(
  'collaborations',
  {
    id: createIdColumn(),
    taskId: createTaskIdColumn().notNull(),
    proposalId: uuid()
      .notNull()
      .unique('collaborations_proposal_id_key')
      .references(() => proposals.id),
    ownerId: createUserIdColumn(),
    collaboratorId: createUserIdColumn(),
    conversationId: uuid()
      .notNull()
      .unique('collaborations_conversation_id_key')
      .references(() => conversations.id),
    status: collaborationStatus().notNull().default('active'),
    // The agreement. It is copied from the proposal, and only an accepted amendment changes it.
    title: text().notNull(),
    deliverables: text().notNull(),
    approach: text().notNull(),
    terms: text().notNull(),
    dueDate: date().notNull(),
    contributionRoles: createContributionRolesColumn(),
    createdAt: createInstantColumn().notNull(),
    ownerConfirmedAt: createInstantColumn(),
    collaboratorConfirmedAt: createInstantColumn(),
    completedAt: createInstantColumn(),
    cancelledAt: createInstantColumn(),
    /** Null if staff closed the collaboration as delivered. */
    cancelledById: uuid().references(() => users.id),
    cancellationReason: text(),
    /** The report in which the collaborator asked staff about their current confirmation. */
    escalationId: uuid().references(() => reports.id),
    /** When staff found that the collaborator delivered, although the owner did not confirm. */
    deliveredAt: createInstantColumn(),
    confirmationRemindedAt: createInstantColumn(),
    /** How many of the scheduled reminders have fallen due and been handled. */
    confirmationReminderCount: createCounterColumn(),
    reviewReminderCount: createCounterColumn(),
  },
  (table) => [
    uniqueIndex('collaborations_one_active_key')
      .on(table.taskId)
      .where(sql`status = 'active'`),
    index('collaborations_task_id_index').on(table.taskId),
    index('collaborations_owner_id_index').on(table.ownerId),
    index('collaborations_collaborator_id_index').on(table.collaboratorId),
    index('collaborations_completed_at_index').on(table.completedAt),
  ],
);

export const milestones = pgTable(
  'milestones',
  {
    id: createIdColumn(),
    collaborationId: uuid()
      .notNull()
      .references(() => collaborations.id),
    title: text().notNull(),
    dueDate: date(),
    done: boolean().notNull().default(false),
    position: integer().notNull().default(0),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('milestones_collaboration_id_index').on(table.collaborationId)],
);

export const amendmentStatus = pgEnum('amendment_status', [
  'pending',
  'accepted',
  'declined',
  'withdrawn',
  'lapsed',
]);

/** Its values never change, so accepting an id accepts exactly what was read. */
export const amendments = pgTable(
  'amendments',
  {
    id: createIdColumn(),
    sequence: integer().generatedAlwaysAsIdentity(),
    collaborationId: uuid()
      .notNull()
      .references(() => collaborations.id),
    proposerId: createUserIdColumn(),
    status: amendmentStatus().notNull().default('pending'),
    // The proposed values. Null leaves a value as it is.
    terms: text(),
    deliverables: text(),
    dueDate: date(),
    contributionRoles: contributionRole().array(),
    // The whole agreement at the time of the proposal.
    previousTerms: text().notNull(),
    previousDeliverables: text().notNull(),
    previousDueDate: date().notNull(),
    previousContributionRoles: createContributionRolesColumn(),
    note: text(),
    createdAt: createInstantColumn().notNull(),
    resolvedAt: createInstantColumn(),
    ...createModerationColumns(),
  },
  (table) => [
    uniqueIndex('amendments_one_pending_key')
      .on(table.collaborationId)
      .where(sql`status = 'pending'`),
    index('amendments_collaboration_id_index').on(table.collaborationId, table.sequence),
    index('amendments_proposer_id_index').on(table.proposerId),
  ],
);

export const reviews = pgTable(
  'reviews',
  {
    id: createIdColumn(),
    collaborationId: uuid()
      .notNull()
      .references(() => collaborations.id),
    /** Null once the author has deleted their account. */
    authorId: uuid().references(() => users.id),
    subjectId: createUserIdColumn(),
    rating: integer().notNull(),
    comment: text().notNull(),
    submittedAt: createInstantColumn().notNull(),
    releasedAt: createInstantColumn(),
    ...createModerationColumns(),
  },
  (table) => [
    unique('reviews_collaboration_id_subject_id_key').on(table.collaborationId, table.subjectId),
    index('reviews_subject_id_index').on(table.subjectId, table.releasedAt, table.id),
    index('reviews_author_id_index').on(table.authorId),
    index('reviews_unreleased_index')
      .on(table.collaborationId)
      .where(sql`released_at is null`),
    check('reviews_rating_check', sql`rating between 1 and 5`),
  ],
);

export const reviewReplies = pgTable(
  'review_replies',
  {
    /** The id of the review, which has at most one reply. */
    id: uuid()
      .primaryKey()
      .references(() => reviews.id, { onDelete: 'cascade' }),
    /** The subject of the review. */
    authorId: createUserIdColumn(),
    body: text().notNull(),
    createdAt: createInstantColumn().notNull(),
    ...createModerationColumns(),
  },
  (table) => [index('review_replies_author_id_index').on(table.authorId)],
);

export type AmendmentRow = typeof amendments.$inferSelect;
export type CollaborationRow = typeof collaborations.$inferSelect;
export type MilestoneRow = typeof milestones.$inferSelect;
export type ReviewRow = typeof reviews.$inferSelect;
