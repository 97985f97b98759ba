import type { Schemas } from '@/api';
import { invalidate } from '@/api/cache/revalidation';
import { findListItem, getQueryData, setQueryData, updateListItems } from '@/api/cache/updates';
import { fetchMessagesAfter, getMessageListParams } from '@/api/conversations';

import type { FrameOfType } from './frames';

type Conversation = Schemas['Conversation'];
type Message = Schemas['Message'];

function findConversation(id: string): Conversation | undefined {
  return (
    getQueryData('/conversations/{id}', { path: { id } }) ?? findListItem('/conversations', id)
  );
}

/** Applies `update` to each cached copy. The other conversations keep their identity. */
function updateConversation(id: string, update: (current: Conversation) => Conversation): void {
  const detail = getQueryData('/conversations/{id}', { path: { id } });
  if (detail) setQueryData('/conversations/{id}', { path: { id } }, update(detail));
  updateListItems('/conversations', 'all', (items) =>
    items.map((item) => (item.id === id ? update(item) : item)),
  );
}

/** Puts `conversation` in the lists that show its kind, and keeps them ordered by activity. */
export function insertConversation(conversation: Conversation): void {
  for (const kind of [undefined, conversation.kind]) {
    updateListItems('/conversations', { query: { kind } }, (items) =>
      (items.some(({ id }) => id === conversation.id) ? [...items] : [conversation, ...items]).sort(
        (left, right) => Date.parse(right.lastMessageAt) - Date.parse(left.lastMessageAt),
      ),
    );
  }
}

function getLastSequence({ lastMessage }: Conversation): number {
  return lastMessage?.sequence ?? 0;
}

/** Returns the messages of both lists once each, newest first. */
function mergeMessages(cachedMessages: Message[], newMessages: Message[]): Message[] {
  const cachedIds = new Set(cachedMessages.map(({ id }) => id));
  const addedMessages = newMessages.filter(({ id }) => !cachedIds.has(id));
  if (addedMessages.length === 0) return cachedMessages;
  return [...addedMessages, ...cachedMessages].sort(
    (left, right) => right.sequence - left.sequence,
  );
}

function updateThread(conversationId: string, update: (items: Message[]) => Message[]): void {
  updateListItems('/conversations/{id}/messages', getMessageListParams(conversationId), update);
}

/** Revalidates the thread instead if the request fails or more than a page is missing. */
async function insertMissedMessages(conversationId: string, afterSequence: number): Promise<void> {
  const page = await fetchMessagesAfter(conversationId, afterSequence).catch(() => undefined);
  if (page?.nextCursor === null) {
    updateThread(conversationId, (items) => mergeMessages(items, page.items));
  } else {
    await invalidate('/conversations/{id}/messages');
  }
}

function insertIntoThread(message: Message): void {
  const { conversationId, sequence } = message;
  updateThread(conversationId, (items) => {
    const cachedSequence = items[0]?.sequence ?? 0;
    if (sequence > cachedSequence + 1) void insertMissedMessages(conversationId, cachedSequence);
    return mergeMessages(items, [message]);
  });
}

function applyLastMessage(current: Conversation, message: Message, isOwn: boolean): Conversation {
  if (message.sequence <= getLastSequence(current)) return current;
  const previousUnreadCount = current.lastMessage ? current.unreadCount : 0;
  return {
    ...current,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreadCount: previousUnreadCount + (isOwn ? 0 : 1),
  };
}

/** Idempotent, because the sender receives a message both as an acknowledgement and as an event. */
export function applyMessage(message: Message, viewerId: string): void {
  const { conversationId } = message;
  const isOwn = message.senderId === viewerId;
  const previous = findConversation(conversationId);
  insertIntoThread(message);
  updateConversation(conversationId, (current) => applyLastMessage(current, message, isOwn));

  if (previous && message.sequence <= getLastSequence(previous) + 1) {
    insertConversation(applyLastMessage(previous, message, isOwn));
  } else {
    void invalidate('/conversations', '/conversations/{id}');
  }
  if (!isOwn) void invalidate('/conversations/unread-count');
  if (message.attachment) void invalidate('/conversations/{id}/attachments');
}

/** Clears the viewer's unread count in the cache, once they have read up to the last message. */
export function clearUnreadCount(conversationId: string): void {
  const clearedCount = findConversation(conversationId)?.unreadCount ?? 0;
  if (clearedCount === 0) return;
  updateConversation(conversationId, (current) => ({ ...current, unreadCount: 0 }));
  const total = getQueryData('/conversations/unread-count', {});
  if (total) {
    const unreadCount = Math.max(0, total.unreadCount - clearedCount);
    setQueryData('/conversations/unread-count', {}, { unreadCount });
  }
}

export function applyReadSequence(
  { conversationId, userId, sequence }: FrameOfType<'conversation.read'>,
  viewerId: string,
): void {
  if (userId !== viewerId) {
    updateConversation(conversationId, (current) => ({
      ...current,
      otherLastReadSequence: Math.max(current.otherLastReadSequence, sequence),
    }));
    return;
  }
  updateConversation(conversationId, (current) => ({
    ...current,
    lastReadSequence: sequence,
    unreadCount: sequence >= getLastSequence(current) ? 0 : current.unreadCount,
  }));
  void invalidate('/conversations/unread-count');
  // Only the server can count what is unread after a position below the last message.
  if (findConversation(conversationId)?.unreadCount)
    void invalidate('/conversations', '/conversations/{id}');
}
