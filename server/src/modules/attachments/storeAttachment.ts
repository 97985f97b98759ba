import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { attachments } from '../../db/schema/index.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../errors.ts';
import { evictDraftUploads } from './deleteAttachments.ts';
import {
  attachmentColumns,
  BYTES_PER_MB,
  programExtensionSchema,
  UPLOAD_SIZE_LIMIT,
  type AttachmentRow,
} from './schemas.ts';

// Callers hold the viewer's lock.

const MAX_USER_BYTES = 100 * BYTES_PER_MB;

const PROGRAM_NAME_PATTERN = new RegExp(
  `\\.(${programExtensionSchema.options.join('|')})[.\\s]*$`,
  'i',
);

export interface NewAttachment {
  /** Generated if absent. */
  id?: string;
  fileName: string;
  mediaType: string;
  content: Buffer;
}

export function assertFileNameAllowed(fileName: string): void {
  if (PROGRAM_NAME_PATTERN.test(fileName)) {
    throw createFieldError('fileName', 'You can send images and documents, but not programs');
  }
}

async function sumStoredBytes(context: Context, condition?: SQL): Promise<number> {
  const rows = await context.db
    .select({ byteCount: sql`coalesce(sum(${attachments.byteCount}), 0)`.mapWith(Number) })
    .from(attachments)
    .where(condition);
  return getFirstRow(rows).byteCount;
}

/** Evicts the viewer's draft uploads if `byteCount` does not fit, and throws if it still does not. */
async function reserveUserQuota(
  context: Context,
  viewerId: string,
  byteCount: number,
): Promise<void> {
  const isOwnFile = eq(attachments.uploaderId, viewerId);
  if ((await sumStoredBytes(context, isOwnFile)) + byteCount <= MAX_USER_BYTES) {
    return;
  }
  await evictDraftUploads(context, viewerId);
  const userBytes = await sumStoredBytes(context, isOwnFile);
  if (userBytes + byteCount > MAX_USER_BYTES) {
    throw new ApiError(
      'payload_too_large',
      'You can keep up to 100 MB of files. Delete some from your chats, tasks or proposals to make room.',
      { detail: `user ${viewerId} stores ${userBytes} of ${MAX_USER_BYTES} bytes` },
    );
  }
}

async function assertWithinTotalQuota(context: Context, addedByteCount: number): Promise<void> {
  const totalBytes = await sumStoredBytes(context);
  if (totalBytes + addedByteCount > context.config.ATTACHMENT_TOTAL_MB * BYTES_PER_MB) {
    context.logger.warn({ totalBytes }, 'upload refused: ATTACHMENT_TOTAL_MB reached');
    throw new ApiError('payload_too_large', 'Etal’s file storage is full. Try again later.');
  }
}

/**
 * Stores a file within the limits and quotas. Call it in a transaction, which an error must roll back.
 * A job deletes the file unless it is claimed.
 */
export async function storeAttachment(
  context: Context,
  viewerId: string,
  { id, fileName, mediaType, content }: NewAttachment,
): Promise<AttachmentRow> {
  const byteCount = content.byteLength;
  assertFileNameAllowed(fileName);
  if (byteCount === 0) {
    throw createFieldError('body', 'This file is empty');
  }
  if (byteCount > UPLOAD_SIZE_LIMIT.maxBytes) {
    throw new ApiError('payload_too_large', UPLOAD_SIZE_LIMIT.userMessage, {
      detail: `content has ${byteCount} bytes, expected at most ${UPLOAD_SIZE_LIMIT.maxBytes}`,
    });
  }
  await reserveUserQuota(context, viewerId, byteCount);
  await assertWithinTotalQuota(context, byteCount);
  const [row] = await context.db
    .insert(attachments)
    .values({
      id,
      uploaderId: viewerId,
      fileName,
      mediaType,
      byteCount,
      content,
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing()
    .returning(attachmentColumns);
  if (!row) {
    throw new ApiError('conflict', 'This file couldn’t be stored. Attach it again.', {
      detail: `attachment ${id} exists with another uploader, name or size`,
    });
  }
  // Concurrent uploads cannot pass the total together: each counts again under a lock that it holds
  // until commit. The lock is taken after the insert, which is the slow part.
  await context.db.execute(sql`select pg_advisory_xact_lock(hashtext('attachment_total'))`);
  await assertWithinTotalQuota(context, 0);
  return row;
}

/** Keeps an upload until `deleteAttachments`. Throws a 404 if it is another user's or already claimed. */
export async function claimAttachment(
  context: Context,
  viewerId: string,
  attachmentId: string,
): Promise<AttachmentRow> {
  const [attachment] = await context.db
    .update(attachments)
    .set({ isClaimed: true })
    .where(
      and(
        eq(attachments.id, attachmentId),
        eq(attachments.uploaderId, viewerId),
        eq(attachments.isClaimed, false),
      ),
    )
    .returning(attachmentColumns);
  if (!attachment) {
    throw createNotFoundError('file', attachmentId);
  }
  return attachment;
}
