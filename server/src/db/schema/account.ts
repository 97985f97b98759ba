import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.ts';
import { userIdColumn } from './users.ts';

/** A change of a user's email address that the previous address can still undo. */
export const emailChanges = pgTable(
  'email_changes',
  {
    id: idColumn(),
    sequence: integer().generatedAlwaysAsIdentity(),
    userId: userIdColumn(),
    previousEmail: text().notNull(),
    undoTokenHash: text().notNull().unique('email_changes_undo_token_hash_key'),
    createdAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
    /** The time of the next attempt to notify `previousEmail`; null once one has succeeded. */
    noticeDueAt: instantColumn(),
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
  userId: userIdColumn(),
});

export type EmailChangeRow = typeof emailChanges.$inferSelect;
