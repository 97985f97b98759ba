import { sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { cachePreparedQuery } from '../db/database.ts';

export const EVENT_CHANNEL = 'etal_events';

/** An id takes 39 bytes of a NOTIFY payload, which is limited to 8,000 bytes. */
const MAX_USER_IDS_PER_PAYLOAD = 150;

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

export interface ResourceChange {
  resource: (typeof CHANGED_RESOURCES)[number];
  id: string;
  /** The parties to the change, the acting user included. Duplicates are ignored. */
  userIds: string[];
}

/** Events carry ids only, so that a payload stays small and discloses nothing by itself. */
export type ServerEvent = { userIds: string[] } & (
  | { type: 'message.new'; messageId: string }
  | { type: 'conversation.new'; conversationId: string }
  | { type: 'conversation.read'; conversationId: string; userId: string; sequence: number }
  | { type: 'notification.new'; notificationId: string }
  | ({ type: 'resource.changed' } & ResourceChange)
  /** Closes the sockets of `sessionId`, or every socket of `userIds` if it is absent. */
  | { type: 'sockets.close'; sessionId?: string }
);

/** Returns no payload for an event without recipients, and several for one with many. */
function buildPayloads(event: ServerEvent): string[] {
  const userIds = [...new Set(event.userIds)];
  const payloads: string[] = [];
  for (let start = 0; start < userIds.length; start += MAX_USER_IDS_PER_PAYLOAD) {
    const end = start + MAX_USER_IDS_PER_PAYLOAD;
    payloads.push(JSON.stringify({ ...event, userIds: userIds.slice(start, end) }));
  }
  return payloads;
}

const getNotifyQuery = cachePreparedQuery((db) =>
  db
    .select({ result: sql`pg_notify(${EVENT_CHANNEL}, payload)` })
    .from(sql`unnest(${sql.placeholder('payloads')}::text[]) payload`)
    .prepare('notify_events'),
);

/** Delivers `events` to every server process when the current transaction commits. */
export async function publishEvents(context: Context, events: ServerEvent[]): Promise<void> {
  const payloads = events.flatMap(buildPayloads);
  if (payloads.length === 0) {
    return;
  }
  await getNotifyQuery(context.db).execute({ payloads });
}

/** Sends `resource.changed` to every device of each change's `userIds`, in one statement. */
export function publishChanges(context: Context, changes: ResourceChange[]): Promise<void> {
  return publishEvents(
    context,
    changes.map((change) => ({ type: 'resource.changed', ...change })),
  );
}
