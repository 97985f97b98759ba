import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import {
  attachments,
  conversationMembers,
  conversations,
  messages,
  users,
} from '../../db/schema/index.ts';
import { EVENT_CHANNEL } from '../../realtime/events.ts';
import { buildNotificationInsert } from '../notifications/notifyUsers.ts';
import { isMemberRow } from './membership.ts';
import { readOnlyReason } from './readOnlyReason.ts';

// A send is the server's hottest write, so it is one prepared statement: one round trip and one
// commit. Each step reads from the step before it, which fixes the order of the row locks.

export const MAX_MESSAGES_PER_MINUTE = 600;

export interface NewMessage {
  clientId: string;
  conversationId: string;
  body: string;
  attachmentId?: string;
}

const senderId = sql`${sql.placeholder('senderId')}::uuid`;
const clientId = sql`${sql.placeholder('clientId')}::uuid`;
const conversationId = sql`${sql.placeholder('conversationId')}::uuid`;
const attachmentId = sql`${sql.placeholder('attachmentId')}::uuid`;
const body = sql`${sql.placeholder('body')}::text`;
const now = sql`${sql.placeholder('now')}::timestamptz`;

/** The time of the user's 600th latest message within a minute of `now`; null below the limit. */
export function selectRateLimitStart(userId: string | SQL, now: Date | SQL): SQL {
  return sql`(
    select recent.sent_at from ${messages} recent
    where recent.sender_id = ${userId} and recent.sent_at > ${now}::timestamptz - interval '1 minute'
    order by recent.sent_at desc
    offset ${sql.raw(String(MAX_MESSAGES_PER_MINUTE - 1))} limit 1)`;
}

const STEPS = {
  recipient: sql`
    select ${users.id} from ${conversationMembers}
    join ${conversations} on ${conversations.id} = ${conversationMembers.conversationId}
    join ${users} on ${users.id} = ${conversationMembers.otherUserId}
    where ${isMemberRow(senderId, conversationId)}
      and ${readOnlyReason} is null
      and not exists (select from ${messages} where sender_id = ${senderId} and client_id = ${clientId})
      and ${selectRateLimitStart(senderId, now)} is null`,

  // PostgreSQL rechecks the condition after waiting for a lock. A concurrent account deletion
  // therefore either commits first and prevents the send, or waits and then erases the text.
  active_members: sql`
    select id from ${users}
    where id in (${senderId}, (select id from recipient)) and deleted_at is null and suspended_at is null
    order by id for share`,

  unsent_attachment: sql`
    select id from ${attachments}
    where id = ${attachmentId} and uploader_id = ${senderId} and conversation_id = ${conversationId}
      and message_id is null and (select count(*) from active_members) = 2
    for update`,

  // The row lock lasts until commit, so sequences and their events have the same order.
  conversation: sql`
    update ${conversations} set last_sequence = last_sequence + 1
    where id = ${conversationId} and (select count(*) from active_members) = 2
      and (${attachmentId} is null or exists (select from unsent_attachment))
    returning id, last_sequence, task_id`,

  message: sql`
    insert into ${messages} (conversation_id, sender_id, client_id, sequence, body, sent_at)
    select id, ${senderId}, ${clientId}, last_sequence, ${body}, ${now} from conversation
    returning id, sequence, pg_notify(${EVENT_CHANNEL}, json_build_object(
      'type', 'message.new', 'userIds', (select array_agg(id) from active_members), 'messageId', id)::text)`,

  sent_attachment: sql`
    update ${attachments} set message_id = message.id from message
    where ${attachments.id} = ${attachmentId}`,

  // The first message replaces the unread mark of a similar-idea match.
  updated_members: sql`
    update ${conversationMembers} set
      last_message_at = ${now},
      unread_count = case when message.sequence = 1 then 0 else unread_count end + (user_id <> ${senderId})::int
    from message where conversation_id = ${conversationId}
    returning user_id`,

  notification: sql`
    ${buildNotificationInsert(
      sql`${users.id} = (select user_id from updated_members where user_id <> ${senderId})`,
      {
        type: 'message',
        refId: conversationId,
        actorId: senderId,
        taskId: sql`(select task_id from conversation)`,
        now,
      },
    )}
    returning pg_notify(${EVENT_CHANNEL}, json_build_object(
      'type', 'notification.new', 'userIds', array[user_id], 'notificationId', id)::text)`,
};

const getStoreMessageQuery = cachePreparedQuery((db) =>
  db
    .with(...Object.entries(STEPS).map(([name, step]) => db.$with(name, {}).as(step)))
    .select({ id: sql<string>`id` })
    .from(sql`message`)
    .prepare('store_message'),
);

/** Stores the message with its counters, notification and events, or nothing if a rule refuses it. */
export async function storeMessage(
  context: Context,
  senderId: string,
  message: NewMessage,
): Promise<void> {
  await getStoreMessageQuery(context.db).execute({
    ...message,
    senderId,
    attachmentId: message.attachmentId ?? null,
    now: context.clock.now(),
  });
}
