import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useMe, type PagedList, type Schemas } from '@/api';
import { QueryFallback } from '@/components/common/QueryView';
import { useOutboxStore } from '@/realtime/outbox';
import { useIsOnline } from '@/stores/connectivity';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Column } from '@/ui/Layout';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { formatLongDate, getDaysUntil } from '@/utils/dates';

import { MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';
import { ThreadSkeleton } from './ThreadSkeleton';
import { buildThreadRows, type ThreadRow } from './threadRows';

/** Within this fraction of its height from the end, the list follows new messages and the keyboard. */
const FOLLOW_THRESHOLD = 0.25;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

type MessagePages = PagedList<Schemas['Message']>;

const DaySeparator = memo(function DaySeparator({
  timestamp,
}: {
  timestamp: string;
}): ReactElement {
  const { t } = useTranslation('messages');
  const recentLabels = [t('thread.today'), t('thread.yesterday')];
  return (
    <Text variant="label" role="heading" align="center" style={styles.day}>
      {recentLabels[Math.max(0, -getDaysUntil(timestamp))] ?? formatLongDate(timestamp)}
    </Text>
  );
});

/** Stands above the oldest loaded message. */
function HistoryStatus({ messages }: { messages: MessagePages }): ReactElement | null {
  const { t } = useTranslation(['messages', 'common']);
  const isOnline = useIsOnline();
  const firstPageError = messages.data ? undefined : messages.error;
  if (!isOnline) return null;
  if (firstPageError ?? messages.loadMoreError) {
    return (
      <Column align="center" style={styles.day}>
        <Text variant="secondary">{t('thread.loadFailed')}</Text>
        <Button
          label={t('common:actions.retry')}
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={() => void (firstPageError ? messages.refresh() : messages.loadMore())}
        />
      </Column>
    );
  }
  return messages.hasMore || !messages.data ? <Spinner padded /> : null;
}

function EmptyThread({ conversation }: { conversation: Schemas['Conversation'] }): ReactElement {
  const { t } = useTranslation('messages');
  const isSimilarIdea = conversation.kind === 'similar_idea';
  if (conversation.readOnlyReason) {
    return <EmptyState icon="forum" title={t('thread.emptyReadOnlyTitle')} />;
  }
  return (
    <EmptyState
      icon={isSimilarIdea ? 'lightbulb-fill' : 'forum'}
      hue={isSimilarIdea ? 'amber' : undefined}
      title={t('thread.emptyTitle')}
      message={t(`greeting.${conversation.kind}`)}
    />
  );
}

interface MessageListProps {
  conversation: Schemas['Conversation'];
  messages: MessagePages;
}

export function MessageList({ conversation, messages }: MessageListProps): ReactElement {
  const { t } = useTranslation('messages');
  const me = useMe();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const outboxEntries = useOutboxStore(
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.conversationId === conversation.id),
    ),
  );
  const rows = buildThreadRows({
    messages: messages.data?.items ?? [],
    outboxEntries,
    hasEarlierMessages: messages.hasMore,
    viewerId: me.id,
    otherLastReadSequence: conversation.otherLastReadSequence,
  });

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
    setIsFollowing(distanceToEnd < layoutMeasurement.height * FOLLOW_THRESHOLD);
  }

  // The keyboard and a growing composer shrink the list. FlashList tests its autoscroll threshold
  // against the new height, so it stops following when the height drops by more than that at once.
  function handleLayout(): void {
    if (isFollowing) scrollToLatest();
  }

  function renderRow({ item: row }: { item: ThreadRow }): ReactElement {
    if (row.type === 'day') return <DaySeparator timestamp={row.timestamp} />;
    if (row.type === 'outbox') return <OutboxRow entry={row.entry} />;
    return (
      <MessageRow
        message={row.message}
        otherMemberName={conversation.otherMember.displayName}
        isOwn={row.isOwn}
        isRead={row.isRead}
        endsGroup={row.endsGroup}
      />
    );
  }

  if (rows.length === 0) {
    return (
      <ScrollView
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, styles.fill]}
      >
        {messages.data ? (
          <EmptyThread conversation={conversation} />
        ) : (
          <QueryFallback query={messages} skeleton={<ThreadSkeleton />} />
        )}
      </ScrollView>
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
        onLayout={handleLayout}
        onScroll={handleScroll}
        onStartReached={messages.loadMore}
        onStartReachedThreshold={1}
        ListHeaderComponent={<HistoryStatus messages={messages} />}
      />
      {!isFollowing && (
        <View style={styles.latestButton}>
          <IconButton
            icon="arrow_downward"
            variant="secondary"
            accessibilityLabel={t('thread.latest')}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  fill: { flexGrow: 1 },
  day: { marginTop: spacing.lg, marginBottom: spacing.xs },
  latestButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
});
