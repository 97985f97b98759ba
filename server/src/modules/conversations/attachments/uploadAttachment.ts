import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { getFirstRow } from '../../../db/database.ts';
import { lockActor } from '../../../db/locks.ts';
import { attachments } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { ApiError, createFieldError } from '../../../errors.ts';
import { getConversation } from '../getConversations.ts';
import { assertWritable } from '../readOnlyReason.ts';
import { BYTES_PER_MB } from '../../files/schemas.ts';

const MAX_USER_BYTES = 100 * BYTES_PER_MB;

/** Instruments write many formats, so only programs and installers are refused. */
const PROGRAM_NAME_PATTERN = /\.(apk|bat|cmd|dll|dmg|exe|ipa|jar|lnk|msi|pkg|scr|vbs)[.\s]*$/i;

interface NewAttachment {
  conversationId: string;
  fileName: string;
  mediaType: string;
  content: Buffer;
}

/** The checks that need no content, so that a route can refuse before it reads the body. */
export async function assertCanUpload(
  context: Context,
  uploaderId: string,
  { conversationId, fileName }: Pick<NewAttachment, 'conversationId' | 'fileName'>,
): Promise<void> {
  assertWritable(await getConversation(context, uploaderId, conversationId));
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

async function assertWithinQuotas(
  context: Context,
  uploaderId: string,
  byteCount: number,
): Promise<void> {
  const userBytes = await sumStoredBytes(context, eq(attachments.uploaderId, uploaderId));
  if (userBytes + byteCount > MAX_USER_BYTES) {
    throw new ApiError(
      'payload_too_large',
      'You can keep up to 100 MB of files. Delete some that you sent to make room.',
      { detail: `user ${uploaderId} stores ${userBytes} of ${MAX_USER_BYTES} bytes` },
    );
  }
  // Serialises uploads until commit, so that concurrent ones cannot pass the total together.
  await context.db.execute(sql`select pg_advisory_xact_lock(hashtext('attachment_total'))`);
  const totalBytes = await sumStoredBytes(context);
  if (totalBytes + byteCount > context.config.ATTACHMENT_TOTAL_MB * BYTES_PER_MB) {
    context.logger.warn({ totalBytes }, 'upload refused: ATTACHMENT_TOTAL_MB reached');
    throw new ApiError('payload_too_large', 'Etal’s file storage is full. Try again later.');
  }
}

/** Stores a file that only its uploader can read until a message carries it. Returns its id. */
export function uploadAttachment(
  context: Context,
  uploaderId: string,
  attachment: NewAttachment,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const byteCount = attachment.content.byteLength;
    if (byteCount === 0) {
      throw createFieldError('body', 'This file is empty');
    }
    await lockActor(context, uploaderId);
    await assertCanUpload(context, uploaderId, attachment);
    await assertWithinQuotas(context, uploaderId, byteCount);
    const rows = await context.db
      .insert(attachments)
      .values({ ...attachment, uploaderId, byteCount, createdAt: context.clock.now() })
      .returning({ id: attachments.id });
    return getFirstRow(rows).id;
  });
}
