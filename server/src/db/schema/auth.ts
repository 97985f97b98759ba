import { index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns.ts';
import { userIdColumn } from './users.ts';

export const emailCodePurpose = pgEnum('email_code_purpose', [
  'sign_in',
  'change_email',
  'delete_account',
]);

export const emailCodes = pgTable(
  'email_codes',
  {
    id: idColumn(),
    emailHash: text().notNull(),
    purpose: emailCodePurpose().notNull(),
    codeHash: text().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index('email_codes_email_hash_index').on(table.emailHash)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: userIdColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_key'),
    deviceName: text(),
    createdAt: instantColumn().notNull(),
    lastUsedAt: instantColumn().notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);
