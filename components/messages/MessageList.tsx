import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useMe, type PagedList, type Schemas } from '@/api';
import { QueryFallback } from '@/components/common/QueryView';
import { useOutboxStore } from '@/realtime/outbox';
import { EmptyState } from '@/ui/EmptyState';
import { spacing } from '@/ui/theme';

import { getDisplayKind } from './getDisplayKind';
import { ThreadList } from './ThreadList';
import { buildThreadRows } from './threadRows';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useThreadPosition } from './useThreadPosition';
import { useUnreadMessages } from './useUnreadMessages';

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
      message={t(`greeting.${getDisplayKind(conversation)}`)}
    />
  );
}

interface MessageListProps {
  conversation: Schemas['Conversation'];
  messages: PagedList<Schemas['Message']>;
}

export function MessageList({ conversation, messages }: MessageListProps): ReactElement {
  const me = useMe();
  const unread = useUnreadMessages(conversation, messages);
  const position = useThreadPosition(unread, messages.data !== undefined);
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
    dividerSequence: position.dividerSequence,
  });

  if (unread.isLoading || rows.length === 0) {
    return (
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        {unread.isLoading ? (
          <ThreadSkeleton />
        ) : messages.data ? (
          <EmptyThread conversation={conversation} />
        ) : (
          <QueryFallback query={messages} skeleton={<ThreadSkeleton />} />
        )}
      </ScrollView>
    );
  }

  return (
    <ThreadList
      key={position.openingSequence}
      rows={rows}
      messages={messages}
      otherMemberName={conversation.otherMember.displayName}
      unread={unread}
      isFollowing={position.isFollowing}
      onFollowingChange={position.setIsFollowing}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
