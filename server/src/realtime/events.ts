import { sql } from 'drizzle-orm';
import type { Context } from '../context.ts';

export const EVENT_CHANNEL = 'etal_events';

/** The kinds of resource that a client refetches when told that one has changed. */
export const CHANGED_RESOURCES = [
  /** Also its questions, invitations, lightbulb and whether the user saved it. */
  'task',
  'proposal',
  /** Also its milestones and reviews. */
  'collaboration',
  /** Also its files and whether it is read-only. */
  'conversation',
  'connection',
  'notification',
  /** A profile, with its publications, follows and blocks. */
  'user',
  /** What only its user reads: address, sessions and notification preferences. */
  'account',
  /** Reports, cases and the audit log. */
  'moderation',
] as const;

/** Events carry ids only, because a NOTIFY payload is limited to 8,000 bytes. */
export type ServerEvent = { userIds: string[] } & (
  | { type: 'message.new'; messageId: string }
  | { type: 'conversation.new'; conversationId: string }
  | { type: 'conversation.read'; conversationId: string; userId: string; sequence: number }
  | { type: 'notification.new'; notificationId: string }
  | { type: 'resource.changed'; resource: (typeof CHANGED_RESOURCES)[number]; id: string }
  /** Closes the sockets of `sessionId`, or every socket of `userIds` if it is absent. */
  | { type: 'sockets.close'; sessionId?: string }
);

/** Delivers `events` to every server process when the current transaction commits. */
export async function publishEvents(context: Context, events: ServerEvent[]): Promise<void> {
  const payloads = events.map((event) => JSON.stringify(event));
  await context.db.execute(
    sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) payload`,
  );
}
