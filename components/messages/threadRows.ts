import dayjs from 'dayjs';

import type { Schemas } from '@/api';
import type { OutboxEntry } from '@/realtime/outbox';

type Message = Schemas['Message'];

/** Messages of one sender share a time label while they are less than this apart. */
const GROUP_INTERVAL_MS = 5 * 60_000;

export type ThreadRow = { key: string } & (
  | { type: 'day'; timestamp: string }
  | { type: 'unreadDivider' }
  | { type: 'message'; message: Message; isOwn: boolean; isRead: boolean; endsGroup: boolean }
  | { type: 'outbox'; entry: OutboxEntry }
);

interface Thread {
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  outboxEntries: OutboxEntry[];
  hasEarlierMessages: boolean;
  viewerId: string;
  otherLastReadSequence: number;
  /** The sequence of the message that the "New" divider stands above. */
  dividerSequence: number | undefined;
}

function isSameGroup(message: Message, newerMessage: Message): boolean {
  return (
    message.senderId === newerMessage.senderId &&
    dayjs(newerMessage.sentAt).diff(message.sentAt) < GROUP_INTERVAL_MS &&
    dayjs(newerMessage.sentAt).isSame(message.sentAt, 'day')
  );
}

/** Returns the rows from top to bottom: the history under day labels, and then the outbox. */
export function buildThreadRows({
  messages,
  outboxEntries,
  hasEarlierMessages,
  viewerId,
  otherLastReadSequence,
  dividerSequence,
}: Thread): ThreadRow[] {
  // A message whose acknowledgement was lost is both in the history and in the outbox.
  const storedClientIds = new Set(
    messages.filter(({ senderId }) => senderId === viewerId).map(({ clientId }) => clientId),
  );
  const outboxRows = outboxEntries
    .filter(({ clientId }) => !storedClientIds.has(clientId))
    .map((entry): ThreadRow => ({ type: 'outbox', key: entry.clientId, entry }));

  const messageRows = messages.flatMap((message, index): ThreadRow[] => {
    const newerMessage = messages[index - 1];
    const olderMessage = messages[index + 1];
    const row: ThreadRow = {
      type: 'message',
      key: message.id,
      message,
      isOwn: message.senderId === viewerId,
      isRead: message.senderId === viewerId && message.sequence <= otherLastReadSequence,
      endsGroup: !newerMessage || !isSameGroup(message, newerMessage),
    };
    const startsDay = olderMessage
      ? !dayjs(olderMessage.sentAt).isSame(message.sentAt, 'day')
      : !hasEarlierMessages;
    const rows: ThreadRow[] = [row];
    if (message.sequence === dividerSequence) rows.push({ type: 'unreadDivider', key: 'unread' });
    if (startsDay) rows.push({ type: 'day', key: `day-${message.id}`, timestamp: message.sentAt });
    return rows;
  });

  return [...messageRows.reverse(), ...outboxRows];
}
