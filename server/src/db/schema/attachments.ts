import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createByteaColumn, createIdColumn, createInstantColumn } from './columns.ts';
import { proposals } from './proposals.ts';
import { createTaskIdColumn } from './tasks.ts';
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

/** Created when an image's thumbnail is first requested. */
export const attachmentThumbnails = pgTable('attachment_thumbnails', {
  attachmentId: uuid()
    .primaryKey()
    .references(() => attachments.id, { onDelete: 'cascade' }),
  /** Null if the image cannot be decoded, so that it is tried only once. */
  content: createByteaColumn(),
});

// A copy of a task or proposal refers to the same stored files, so it uses no quota.

export const taskAttachments = pgTable(
  'task_attachments',
  {
    taskId: createTaskIdColumn().notNull(),
    attachmentId: uuid()
      .notNull()
      .references(() => attachments.id, { onDelete: 'cascade' }),
    /** Read a private file only under `canReadPrivateDetails`. */
    isPrivate: boolean().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.attachmentId] }),
    index('task_attachments_attachment_id_index').on(table.attachmentId),
  ],
);

export const proposalAttachments = pgTable(
  'proposal_attachments',
  {
    proposalId: uuid()
      .notNull()
      .references(() => proposals.id, { onDelete: 'cascade' }),
    attachmentId: uuid()
      .notNull()
      .references(() => attachments.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.proposalId, table.attachmentId] }),
    index('proposal_attachments_attachment_id_index').on(table.attachmentId),
  ],
);
