import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { PagedList, Schemas } from '@/api';
import { useOutboxStore } from '@/realtime/outbox';
import { IconButton } from '@/ui/IconButton';
import { spacing } from '@/ui/theme';

import { MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';
import { DaySeparator, HistoryStatus, UnreadDivider } from './threadLabels';
import type { ThreadRow } from './threadRows';
import type { UnreadMessages } from './useUnreadMessages';

/** Within this fraction of its height from the end, the list follows new messages and the keyboard. */
const FOLLOW_THRESHOLD = 0.25;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

/** Leaves the end of the last read message in view above the divider. */
const DIVIDER_SCROLL_PARAMS = { viewOffset: -64 };

/** Limits the read positions that scrolling through unread messages sends. */
const SCROLL_READ_DELAY_MS = 400;

interface ThreadListProps {
  rows: ThreadRow[];
  messages: PagedList<Schemas['Message']>;
  otherMemberName: string;
  unread: UnreadMessages;
  isFollowing: boolean | undefined;
  onFollowingChange(isFollowing: boolean): void;
}

/** Opens at the divider unless it is following, and marks as read only what has been in view. */
export function ThreadList({
  rows,
  messages,
  otherMemberName,
  unread,
  isFollowing,
  onFollowingChange,
}: ThreadListProps): ReactElement {
  const { t } = useTranslation('messages');
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [initialIndex] = useState(() =>
    isFollowing ? -1 : rows.findIndex(({ type }) => type === 'unreadDivider'),
  );
  const opensAtDivider = initialIndex >= 0;

  const [viewedSequence, setViewedSequence] = useState(0);
  const setViewedSequenceLater = useDebouncedCallback(setViewedSequence, SCROLL_READ_DELAY_MS);
  const seenSequence = isFollowing ? (messages.data?.items[0]?.sequence ?? 0) : viewedSequence;
  // FlashList does not correct its offset for rows that are prepended during its initial scroll.
  const isPositioned = !opensAtDivider || viewedSequence > 0;
  const markSeenAsRead = useEffectEvent(() => unread.markAsRead(seenSequence));
  useEffect(() => {
    if (unread.canMarkAsRead) markSeenAsRead();
  }, [unread.canMarkAsRead, seenSequence]);

  useEffect(
    () =>
      useOutboxStore.subscribe(({ entries }, previous) => {
        const hasNewEntry = entries.length > previous.entries.length;
        if (hasNewEntry) listRef.current?.scrollToEnd({ animated: false });
      }),
    [],
  );

  function scrollToLatest(): void {
    void listRef.current?.scrollToEnd({ animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    onFollowingChange(distanceToEnd < layoutMeasurement.height * FOLLOW_THRESHOLD);
  }

  // The keyboard and a growing composer shrink the list. FlashList tests its autoscroll threshold
  // against the new height, so it stops following when the height drops by more than that at once.
  function handleLayout(): void {
    if (isFollowing) scrollToLatest();
  }

  function handleViewableRows({ viewableItems }: { viewableItems: ViewToken<ThreadRow>[] }): void {
    const sequences = viewableItems.map(({ item }) =>
      item.type === 'message' ? item.message.sequence : 0,
    );
    setViewedSequenceLater(Math.max(0, ...sequences));
    // A list that fits on the screen sends no scroll event.
    if (isFollowing === undefined) {
      onFollowingChange(viewableItems.some(({ index }) => index === rows.length - 1));
    }
  }

  function renderRow({ item: row }: { item: ThreadRow }): ReactElement {
    if (row.type === 'day') return <DaySeparator timestamp={row.timestamp} />;
    if (row.type === 'unreadDivider') return <UnreadDivider />;
    if (row.type === 'outbox') return <OutboxRow entry={row.entry} />;
    return (
      <MessageRow
        message={row.message}
        otherMemberName={otherMemberName}
        isOwn={row.isOwn}
        isRead={row.isRead}
        endsGroup={row.endsGroup}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        initialScrollIndex={opensAtDivider ? initialIndex : undefined}
        initialScrollIndexParams={opensAtDivider ? DIVIDER_SCROLL_PARAMS : undefined}
        onViewableItemsChanged={handleViewableRows}
        onLayout={handleLayout}
        onScroll={handleScroll}
        onStartReached={isPositioned ? messages.loadMore : undefined}
        onStartReachedThreshold={1}
        ListHeaderComponent={<HistoryStatus messages={messages} />}
      />
      {isFollowing === false && (
        <View style={styles.latestButton}>
          <IconButton
            icon="arrow_downward"
            variant="secondary"
            accessibilityLabel={t('thread.latest')}
            badgeCount={unread.unreadCount}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  latestButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
});
