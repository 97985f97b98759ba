import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { useConversation, useMessages } from '@/api/conversations';
import type { ScreenProps } from '@/app/navigation/types';
import { QueryScreen } from '@/components/common/QueryScreen';
import { StackScreen } from '@/components/common/StackScreen';
import { AgreementButton } from '@/components/messages/AgreementButton';
import { Composer } from '@/components/messages/Composer';
import { ConversationHeader } from '@/components/messages/ConversationHeader';
import { MessageList } from '@/components/messages/MessageList';
import { ReadOnlyNotice } from '@/components/messages/ReadOnlyNotice';
import { ThreadSkeleton } from '@/components/messages/ThreadSkeleton';

function Thread({ conversation }: { conversation: Schemas['Conversation'] }): ReactElement {
  const { t } = useTranslation('messages');
  const { id, readOnlyReason, otherMember } = conversation;
  const messages = useMessages(id);

  return (
    <StackScreen
      avoidsKeyboard
      offlineMessage={t('offline')}
      headerContent={<ConversationHeader conversation={conversation} />}
      actions={<AgreementButton conversation={conversation} />}
      footer={
        readOnlyReason ? (
          <ReadOnlyNotice reason={readOnlyReason} otherMember={otherMember} />
        ) : (
          <Composer conversationId={id} />
        )
      }
    >
      <MessageList conversation={conversation} messages={messages} />
    </StackScreen>
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation('messages');
  const query = useConversation(route.params.conversationId);
  return (
    <QueryScreen
      query={query}
      skeleton={<ThreadSkeleton />}
      unavailableTitle={t('thread.unavailableTitle')}
    >
      {(conversation) => <Thread key={conversation.id} conversation={conversation} />}
    </QueryScreen>
  );
}
