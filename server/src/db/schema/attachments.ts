import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createByteaColumn, createIdColumn, createInstantColumn } from './columns.ts';
import { createUserIdColumn } from './users.ts';

/** Stored files. The feature that uses one refers to it from a table of its own. */
export const attachments = pgTable(
  'attachments',
  {
    id: createIdColumn(),
    uploaderId: createUserIdColumn(),
    fileName: text().notNull(),
    mediaType: text().notNull(),
    byteCount: integer().notNull(),
    content: createByteaColumn().notNull(),
    /** False between the upload and the write that uses the file. */
    isClaimed: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('attachments_uploader_id_index').on(table.uploaderId)],
);
