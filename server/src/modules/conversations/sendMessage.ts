import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery, getFirstRow } from '../../db/database.ts';
import { lockActor } from '../../db/locks.ts';
import {
  conversationAttachments,
  conversationMembers,
  conversations,
  messages,
  users,
} from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, createNotFoundError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { publishEvents } from '../../realtime/events.ts';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.ts';
import type { AttachmentRow } from '../attachments/schemas.ts';
import { claimAttachment } from '../attachments/storeAttachment.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { conversationPolicy } from './conversationPolicy.ts';
import { buildMessage, findSentMessage } from './getMessages.ts';
import { insertMessage, type StoredMessage } from './insertMessage.ts';
import { getOtherMemberId, isMemberRow } from './membership.ts';
import { readOnlyReason } from './readOnlyReason.ts';
import type { Message } from './schemas.ts';

export const MAX_MESSAGES_PER_MINUTE = 600;

interface NewMessage {
  clientId: string;
  conversationId: string;
  body: string;
  attachmentId?: string;
}

const getConversationStateQuery = cachePreparedQuery((db) =>
  db
    .select({ id: conversations.id, taskId: conversations.taskId, readOnlyReason })
    .from(conversationMembers)
    .innerJoin(conversations, eq(conversations.id, conversationMembers.conversationId))
    .innerJoin(users, eq(users.id, conversationMembers.otherUserId))
    .where(isMemberRow(sql.placeholder('viewerId'), sql.placeholder('conversationId')))
    .prepare('get_conversation_state'),
);

const getOldestCountedQuery = cachePreparedQuery((db) =>
  db
    .select({ sentAt: messages.sentAt })
    .from(messages)
    .where(
      and(
        eq(messages.senderId, sql.placeholder('viewerId')),
        gt(messages.sentAt, sql.placeholder('windowStart')),
      ),
    )
    .orderBy(desc(messages.sentAt))
    .offset(MAX_MESSAGES_PER_MINUTE - 1)
    .limit(1)
    .prepare('get_oldest_counted_message'),
);

async function assertBelowRateLimit(context: Context, viewerId: string): Promise<void> {
  const windowStart = addMilliseconds(context.clock.now(), -MINUTE_MS);
  const [oldestCounted] = await getOldestCountedQuery(context.db).execute({
    viewerId,
    windowStart,
  });
  if (oldestCounted) {
    const remainingMs = oldestCounted.sentAt.getTime() - windowStart.getTime();
    throw new ApiError(
      'rate_limited',
      `You can send up to ${MAX_MESSAGES_PER_MINUTE} messages a minute`,
      { retryAfterSeconds: Math.ceil(remainingMs / 1000) },
    );
  }
}

/** Refuses a file that the sender did not upload to this conversation, or has already sent. */
async function attachFile(
  context: Context,
  message: StoredMessage,
  attachmentId: string,
): Promise<AttachmentRow> {
  const attachment = await claimAttachment(context, message.senderId, attachmentId);
  const { rowCount } = await context.db
    .update(conversationAttachments)
    .set({ messageId: message.id })
    .where(
      and(
        eq(conversationAttachments.attachmentId, attachmentId),
        eq(conversationAttachments.conversationId, message.conversationId),
      ),
    );
  if (rowCount === 0) {
    throw createNotFoundError('file', attachmentId);
  }
  return attachment;
}

/** Resolves after commit. A repeated `clientId` stores nothing and returns the stored message. */
export function sendMessage(
  context: Context,
  viewerId: string,
  { clientId, conversationId, body, attachmentId }: NewMessage,
): Promise<Message> {
  return runTransaction(context, async (context) => {
    const recipientId = await getOtherMemberId(context, viewerId, conversationId);
    // The locks last until commit, so sequences and their events have the same order.
    await lockActor(context, viewerId, [recipientId]);
    const repeatedMessage = await findSentMessage(context, viewerId, clientId);
    if (repeatedMessage) {
      return repeatedMessage;
    }
    const conversation = getFirstRow(
      await getConversationStateQuery(context.db).execute({ viewerId, conversationId }),
    );
    assertAllowed(conversationPolicy, conversation, 'send');
    await assertBelowRateLimit(context, viewerId);

    const message = await insertMessage(context, {
      conversationId,
      senderId: viewerId,
      clientId,
      body,
    });
    const attachment = attachmentId ? await attachFile(context, message, attachmentId) : null;
    await publishEvents(context, [
      { type: 'message.new', userIds: [viewerId, recipientId], messageId: message.id },
    ]);
    await notifyUsers(context, [recipientId], {
      type: 'message',
      refId: conversationId,
      actorId: viewerId,
      taskId: conversation.taskId,
    });
    return buildMessage({ message, attachment }, viewerId);
  });
}
