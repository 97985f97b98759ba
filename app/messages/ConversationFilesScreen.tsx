import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConversationFiles } from '@/api/attachments';
import { useConversation } from '@/api/conversations';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { ConversationFileRow } from '@/components/messages/ConversationFileRow';
import { EmptyState } from '@/ui/EmptyState';
import { RowsSkeleton } from '@/ui/Skeleton';

export function ConversationFilesScreen({
  route,
  navigation,
}: ScreenProps<'ConversationFiles'>): ReactElement {
  const { t } = useTranslation('messages');
  const { conversationId } = route.params;
  const files = useConversationFiles(conversationId);
  const name = useConversation(conversationId).data?.otherMember.displayName;

  return (
    <StackScreen title={t('files.title')} subtitle={name && t('files.sharedWith', { name })}>
      <PagedListView
        list={files}
        renderItem={({ item }) => <ConversationFileRow attachment={item} allowsDeletion />}
        skeleton={<RowsSkeleton count={4} />}
        empty={
          <EmptyState
            icon="folder_open"
            title={t('files.emptyTitle')}
            message={t('files.emptyMessage')}
            action={{
              label: t('files.openChat'),
              onPress: () => navigation.popTo('Conversation', { conversationId }),
            }}
          />
        }
      />
    </StackScreen>
  );
}
