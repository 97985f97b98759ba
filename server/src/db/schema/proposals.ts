import { sql } from 'drizzle-orm';
import { date, index, integer, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn, createModerationColumns } from './columns.ts';
import { createTaskIdColumn } from './tasks.ts';
import { createUserIdColumn } from './users.ts';

export const proposalStatus = pgEnum('proposal_status', [
  'pending',
  'accepted',
  'declined',
  'withdrawn',
]);

/** Only "owner" prevents the proposer from proposing again. */
export const declineCause = pgEnum('decline_cause', ['owner', 'other_accepted', 'task_closed']);

/** The 14 roles of CRediT (ANSI/NISO Z39.104-2022), in the standard's order. */
export const contributionRole = pgEnum('contribution_role', [
  'conceptualization',
  'data_curation',
  'formal_analysis',
  'funding_acquisition',
  'investigation',
  'methodology',
  'project_administration',
  'resources',
  'software',
  'supervision',
  'validation',
  'visualization',
  'writing_original_draft',
  'writing_review_editing',
]);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the column type.
export const createContributionRolesColumn = () =>
  contributionRole()
    .array()
    .notNull()
    .default(sql`'{}'`);

export const proposals = pgTable(
  'proposals',
  {
    id: createIdColumn(),
    taskId: createTaskIdColumn().notNull(),
    proposerId: createUserIdColumn(),
    approach: text().notNull(),
    terms: text().notNull().default(''),
    estimatedDate: date().notNull(),
    /** The task's deliverables as the proposer read them. An edit of the task leaves them unchanged. */
    deliverables: text().notNull(),
    contributionRoles: createContributionRolesColumn(),
    status: proposalStatus().notNull().default('pending'),
    declineCause: declineCause(),
    version: integer().notNull().default(1),
    createdAt: createInstantColumn().notNull(),
    ...createModerationColumns(),
  },
  (table) => [
    uniqueIndex('proposals_one_pending_key')
      .on(table.taskId, table.proposerId)
      .where(sql`status = 'pending'`),
    index('proposals_task_id_index').on(table.taskId, table.createdAt, table.id),
    index('proposals_task_id_proposer_id_index').on(table.taskId, table.proposerId),
    index('proposals_proposer_id_index').on(table.proposerId, table.createdAt, table.id),
  ],
);

export type ProposalRow = typeof proposals.$inferSelect;
