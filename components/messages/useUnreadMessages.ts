import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useMe, type PagedList, type Schemas } from '@/api';
import { clearUnreadCount } from '@/realtime/conversationCache';
import { queueReadSequence, useOutboxStore } from '@/realtime/outbox';
import { useIsOnline } from '@/stores/connectivity';
import { useIsInBackground } from '@/utils/useIsInBackground';

type Message = Schemas['Message'];

export interface UnreadMessages {
  /** How many of the loaded messages are unread. */
  unreadCount: number;
  firstUnreadSequence: number | undefined;
  /** True while earlier pages are requested, to reach the first unread message. */
  isLoading: boolean;
  /** False while the thread is out of sight, or lacks earlier messages that are unread. */
  canMarkAsRead: boolean;
  /** Marks the messages up to and including `sequence` as read. */
  markAsRead(sequence: number): void;
}

/** Loads a thread back to its first unread message, and tracks the viewer's read position. */
export function useUnreadMessages(
  conversation: Schemas['Conversation'],
  messages: PagedList<Message>,
): UnreadMessages {
  const { id, lastReadSequence, lastMessage } = conversation;
  const me = useMe();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const queuedSequence = useOutboxStore(({ readSequences }) => readSequences[id] ?? 0);
  const readSequence = Math.max(lastReadSequence, queuedSequence);

  const items = messages.data?.items ?? [];
  const unreadMessages = items.filter(
    ({ sequence, senderId }) => sequence > readSequence && senderId !== me.id,
  );
  const firstUnreadSequence = unreadMessages.at(-1)?.sequence;
  const oldestSequence = items.at(-1)?.sequence ?? 0;
  // The conversation's count can be older than the messages, so a wholly unread list counts too.
  const hasEarlierUnread =
    messages.hasMore &&
    oldestSequence > readSequence + 1 &&
    (unreadMessages.length < conversation.unreadCount || unreadMessages.length === items.length);
  const isLoading = hasEarlierUnread && isOnline && !messages.loadMoreError;

  const loadEarlierPage = useEffectEvent(() => void messages.loadMore());
  useEffect(() => {
    if (isLoading) loadEarlierPage();
  }, [isLoading, oldestSequence]);

  return {
    unreadCount: unreadMessages.length,
    firstUnreadSequence,
    isLoading,
    canMarkAsRead: isFocused && !isInBackground && !hasEarlierUnread,
    markAsRead(sequence) {
      if (firstUnreadSequence === undefined || sequence < firstUnreadSequence) return;
      if (sequence >= (lastMessage?.sequence ?? 0)) clearUnreadCount(id);
      queueReadSequence(id, sequence);
    },
  };
}
