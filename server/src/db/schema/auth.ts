import { index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.ts';
import { createUserIdColumn } from './users.ts';

export const emailCodePurpose = pgEnum('email_code_purpose', [
  'sign_in',
  'change_email',
  'delete_account',
]);

export const emailCodes = pgTable(
  'email_codes',
  {
    id: createIdColumn(),
    emailHash: text().notNull(),
    purpose: emailCodePurpose().notNull(),
    codeHash: text().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [index('email_codes_email_hash_index').on(table.emailHash)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_key'),
    deviceName: text(),
    createdAt: createInstantColumn().notNull(),
    lastUsedAt: createInstantColumn().notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);
