import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Schemas } from '@/api';
import { clearUnreadCount } from '@/realtime/conversationCache';
import { queueReadSequence } from '@/realtime/outbox';
import { useIsInBackground } from '@/utils/useIsInBackground';

/** Marks the conversation as read while its latest message is loaded and the thread is on screen. */
export function useMarkAsRead(
  { id, unreadCount, lastMessage }: Schemas['Conversation'],
  loadedMessages: Schemas['Message'][] | undefined,
): void {
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const loadedSequence = loadedMessages?.[0]?.sequence ?? 0;
  const isLatestLoaded = loadedSequence >= (lastMessage?.sequence ?? 0);
  const shouldMark = isFocused && !isInBackground && isLatestLoaded && unreadCount > 0;

  useEffect(() => {
    if (!shouldMark) return;
    clearUnreadCount(id);
    queueReadSequence(id, loadedSequence);
  }, [shouldMark, id, loadedSequence]);
}
