import type { Context } from '../../../context.ts';
import { lockActor } from '../../../db/locks.ts';
import { conversationAttachments } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { assertAllowed } from '../../../policy.ts';
import {
  assertFileNameAllowed,
  storeAttachment,
  type NewAttachment,
} from '../../attachments/storeAttachment.ts';
import { conversationPolicy } from '../conversationPolicy.ts';
import { getConversation } from '../getConversations.ts';

interface Upload extends NewAttachment {
  conversationId: string;
}

/** The checks that need no content, so that a route can refuse before it reads the body. */
export async function assertCanUpload(
  context: Context,
  viewerId: string,
  { conversationId, fileName }: Pick<Upload, 'conversationId' | 'fileName'>,
): Promise<void> {
  assertAllowed(
    conversationPolicy,
    await getConversation(context, viewerId, conversationId),
    'send',
  );
  assertFileNameAllowed(fileName);
}

/** Stores a file that only its uploader can read until a message carries it. Returns its id. */
export function uploadAttachment(
  context: Context,
  viewerId: string,
  upload: Upload,
): Promise<string> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    await assertCanUpload(context, viewerId, upload);
    const { id, createdAt } = await storeAttachment(context, viewerId, upload);
    await context.db
      .insert(conversationAttachments)
      .values({ attachmentId: id, conversationId: upload.conversationId, createdAt });
    return id;
  });
}
