import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow, isUniqueViolation } from '../../db/database.ts';
import { lockActor } from '../../db/locks.ts';
import { attachments } from '../../db/schema/index.ts';
import { ApiError, createNotFoundError } from '../../errors.ts';
import { MINUTE_MS } from '../../utils/time.ts';
import { getConversation } from './getConversations.ts';
import { findSentMessage } from './getMessages.ts';
import { assertWritable } from './readOnlyReason.ts';
import type { Message } from './schemas.ts';
import {
  MAX_MESSAGES_PER_MINUTE,
  selectRateLimitStart,
  storeMessage,
  type NewMessage,
} from './storeMessage.ts';

async function assertUnsentAttachment(
  context: Context,
  senderId: string,
  conversationId: string,
  attachmentId: string,
): Promise<void> {
  const rowCount = await context.db.$count(
    attachments,
    and(
      eq(attachments.id, attachmentId),
      eq(attachments.uploaderId, senderId),
      eq(attachments.conversationId, conversationId),
      isNull(attachments.messageId),
    ),
  );
  if (rowCount === 0) {
    throw createNotFoundError('file', attachmentId);
  }
}

async function assertBelowRateLimit(context: Context, senderId: string): Promise<void> {
  const now = context.clock.now();
  const { rows } = await context.db.execute<{ start: string | null }>(
    sql`select ${selectRateLimitStart(senderId, now)} as start`,
  );
  const { start } = getFirstRow(rows);
  if (start !== null) {
    const remainingMs = new Date(start).getTime() + MINUTE_MS - now.getTime();
    throw new ApiError(
      'rate_limited',
      `You can send up to ${MAX_MESSAGES_PER_MINUTE} messages a minute`,
      { retryAfterSeconds: Math.ceil(remainingMs / 1000) },
    );
  }
}

/** Throws the error of the rule that made `storeMessage` store nothing. */
async function throwRefusal(
  context: Context,
  senderId: string,
  { clientId, conversationId, attachmentId }: NewMessage,
): Promise<never> {
  await lockActor(context, senderId);
  assertWritable(await getConversation(context, senderId, conversationId));
  if (attachmentId !== undefined) {
    await assertUnsentAttachment(context, senderId, conversationId, attachmentId);
  }
  await assertBelowRateLimit(context, senderId);
  throw new ApiError('unavailable', 'This message wasn’t sent. Try again.', {
    detail: `message ${clientId} was refused by a condition that no longer holds`,
  });
}

/** Resolves after commit. A repeated `clientId` stores nothing and returns the stored message. */
export async function sendMessage(
  context: Context,
  senderId: string,
  message: NewMessage,
): Promise<Message> {
  await storeMessage(context, senderId, message).catch((error: unknown) => {
    // Two sockets can send the same `clientId` at once. The other one then committed first.
    if (!isUniqueViolation(error, 'messages_sender_id_client_id_key')) {
      throw error;
    }
  });
  const storedMessage = await findSentMessage(context, senderId, message.clientId);
  return storedMessage ?? throwRefusal(context, senderId, message);
}
