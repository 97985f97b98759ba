import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.ts';
import { createUserIdColumn } from './users.ts';

/** A change of a user's email address that the previous address can still undo. */
export const emailChanges = pgTable(
  'email_changes',
  {
    id: createIdColumn(),
    sequence: integer().generatedAlwaysAsIdentity(),
    userId: createUserIdColumn(),
    previousEmail: text().notNull(),
    undoTokenHash: text().notNull().unique('email_changes_undo_token_hash_key'),
    createdAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
    /** The time of the next attempt to notify `previousEmail`; null once one has succeeded. */
    noticeDueAt: createInstantColumn(),
  },
  (table) => [
    index('email_changes_user_id_index').on(table.userId),
    index('email_changes_notice_due_at_index')
      .on(table.noticeDueAt)
      .where(sql`notice_due_at is not null`),
  ],
);

/** The keyed hash of a deleted user's address, kept while they are suspended or reported. */
export const retainedEmailHashes = pgTable('retained_email_hashes', {
  emailHash: text().primaryKey(),
  userId: createUserIdColumn(),
});

export type EmailChangeRow = typeof emailChanges.$inferSelect;
