import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor } from '../../db/locks.ts';
import { attachments } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { attachmentColumns, buildAttachment, type Attachment } from './schemas.ts';
import { storeAttachment, type NewAttachment } from './storeAttachment.ts';

/** Stores a file under the id that the client chose. A repeated request stores nothing. */
export function putAttachment(
  context: Context,
  viewerId: string,
  file: Required<NewAttachment>,
): Promise<Attachment> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    const [storedRow] = await context.db
      .select(attachmentColumns)
      .from(attachments)
      .where(
        and(
          eq(attachments.id, file.id),
          eq(attachments.uploaderId, viewerId),
          eq(attachments.fileName, file.fileName),
          eq(attachments.byteCount, file.content.byteLength),
        ),
      );
    return buildAttachment(storedRow ?? (await storeAttachment(context, viewerId, file)));
  });
}
