import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMe, type Schemas } from '@/api';
import { seedConversation } from '@/api/conversations';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { useOutboxStore, type OutboxEntry } from '@/realtime/outbox';
import { Badge } from '@/ui/Badge';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { spacing, useIsLargeText, useIsNarrowScreen, type Hue } from '@/ui/theme';
import { formatShortTimestamp } from '@/utils/dates';

import { describeMessage } from './describeMessage';
import { getDisplayKind, type DisplayKind } from './getDisplayKind';
import { useMessageDraft } from './messageDraft';

type Conversation = Schemas['Conversation'];

const HUE_BY_KIND: Record<DisplayKind, Hue> = {
  direct: 'gray',
  collaboration: 'mint',
  similar_idea: 'amber',
  cancelled: 'gray',
  delivered: 'sky',
};

function getPreview(
  conversation: Conversation,
  viewerId: string,
  unsentEntry: OutboxEntry | undefined,
  draft: string,
): string {
  const { lastMessage, unreadCount } = conversation;
  if (unsentEntry) {
    const text = unsentEntry.body || unsentEntry.file?.fileName;
    const hasFailed = unsentEntry.status === 'failed';
    return t(hasFailed ? 'messages:preview.unsent' : 'messages:preview.queued', { text });
  }
  if (draft && unreadCount === 0) return t('messages:preview.draft', { text: draft });
  if (!lastMessage) return t(`messages:greeting.${getDisplayKind(conversation)}`);
  const text = describeMessage(lastMessage);
  return lastMessage.senderId === viewerId ? t('messages:preview.own', { text }) : text;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const isLargeText = useIsLargeText();
  const isKindBelow = useIsNarrowScreen() || isLargeText;
  const { id, otherMember, taskTitle, unreadCount } = conversation;
  const kind = getDisplayKind(conversation);
  const { text, file } = useMessageDraft(id);
  const draft = text.trim() || (file?.fileName ?? '');
  const unsentEntry = useOutboxStore(({ entries }) =>
    entries.findLast((entry) => entry.conversationId === id),
  );
  const preview = getPreview(conversation, me.id, unsentEntry, draft).replace(/\s+/g, ' ');
  const kindLabel = t(`messages:kinds.${kind}`);
  const time = formatShortTimestamp(conversation.lastMessageAt);
  const unreadLabel = unreadCount > 0 && t('messages:preview.unread', { count: unreadCount });
  const defaultTone = unreadCount > 0 ? 'default' : 'secondary';
  const kindChip = (
    <Row gap="none" style={styles.fixed}>
      <Chip label={kindLabel} hue={HUE_BY_KIND[kind]} size="small" />
    </Row>
  );

  function openThread(): void {
    seedConversation(conversation);
    navigation.navigate('Conversation', { conversationId: id });
  }

  return (
    <PressableScale
      accessibilityLabel={[
        otherMember.displayName,
        kindLabel,
        taskTitle,
        unreadLabel,
        preview,
        time,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={openThread}
      style={styles.row}
    >
      <PersonAvatar person={otherMember} size={52} />
      <Column grow gap="xxs">
        <Row>
          <Row grow gap="sm">
            <Text variant="rowTitle" numberOfLines={1}>
              {otherMember.displayName}
            </Text>
            {!isKindBelow && kindChip}
          </Row>
          <Text variant="secondary" style={styles.fixed}>
            {time}
          </Text>
        </Row>
        {(isKindBelow || Boolean(taskTitle)) && (
          <Row gap="sm" wrap={isLargeText}>
            {isKindBelow && kindChip}
            {taskTitle ? (
              <Text variant="secondary" tone="default" weight="medium" numberOfLines={1}>
                {taskTitle}
              </Text>
            ) : null}
          </Row>
        )}
        <Row gap="sm">
          <Text
            variant="secondary"
            tone={unsentEntry?.status === 'failed' ? 'danger' : defaultTone}
            numberOfLines={1}
            grow
          >
            {preview}
          </Text>
          <Badge count={unreadCount} />
        </Row>
      </Column>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: 12 },
  fixed: { flexShrink: 0 },
});
