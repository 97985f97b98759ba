import { useState } from 'react';

import type { UnreadMessages } from './useUnreadMessages';

interface ThreadPosition {
  /** The sequence of the message below the "New" divider, which stays after it has been read. */
  dividerSequence: number | undefined;
  /** Changes whenever the list must open at the divider. */
  openingSequence: number | undefined;
  /** Whether the list is at its end. Undefined until a list that opened at the divider knows. */
  isFollowing: boolean | undefined;
  setIsFollowing(isFollowing: boolean): void;
}

/**
 * Unread messages get the divider, except a single one that arrives in view. The list opens at the
 * divider, also when a stale or hidden thread catches up, but never moves a reader who scrolled up.
 */
export function useThreadPosition(
  { unreadCount, firstUnreadSequence, canMarkAsRead }: UnreadMessages,
  hasMessages: boolean,
): ThreadPosition {
  const [dividerSequence, setDividerSequence] = useState<number>();
  const [openingSequence, setOpeningSequence] = useState<number>();
  const [isFollowing, setIsFollowing] = useState<boolean | undefined>(true);
  const [hadUnread, setHadUnread] = useState<boolean>();

  const hasUnread = unreadCount > 0;
  if (hasMessages && canMarkAsRead && hasUnread !== hadUnread) {
    const isFirstLoad = hadUnread === undefined;
    const opensAtDivider = hasUnread && isFollowing !== false && (isFirstLoad || unreadCount > 1);
    setHadUnread(hasUnread);
    if (opensAtDivider || (hasUnread && !isFollowing)) setDividerSequence(firstUnreadSequence);
    if (opensAtDivider) {
      setOpeningSequence(firstUnreadSequence);
      setIsFollowing(undefined);
    }
  }

  return { dividerSequence, openingSequence, isFollowing, setIsFollowing };
}
