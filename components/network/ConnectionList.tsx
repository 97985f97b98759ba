import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnections, type Connection } from '@/api/network';
import { PagedListView } from '@/components/common/PagedListView';
import { PersonRow } from '@/components/common/PersonRow';
import { useOpenConversation } from '@/components/messages/useOpenConversation';
import { IconButton } from '@/ui/IconButton';
import { RowsSkeleton } from '@/ui/Skeleton';

import { NetworkEmptyState } from './NetworkEmptyState';
import { useConnectionActions } from './useConnectionActions';

function ConnectionRow({ connection: { id, user } }: { connection: Connection }): ReactElement {
  const { t } = useTranslation('network');
  const openConversation = useOpenConversation();
  const { confirmEnd } = useConnectionActions(user);
  const name = user.displayName;
  return (
    <PersonRow
      person={user}
      actions={
        <>
          <IconButton
            icon="chat_bubble"
            accessibilityLabel={t('actions.messageLabel', { name })}
            onPress={() => openConversation({ userId: user.id })}
          />
          <IconButton
            icon="person_remove"
            variant="text"
            accessibilityLabel={t('actions.removeLabel', { name })}
            onPress={() => confirmEnd(id, 'remove')}
          />
        </>
      }
    />
  );
}

export function ConnectionList(): ReactElement {
  const list = useConnections('accepted');
  return (
    <PagedListView
      list={list}
      renderItem={({ item }) => <ConnectionRow key={item.id} connection={item} />}
      skeleton={<RowsSkeleton count={6} />}
      empty={<NetworkEmptyState segment="connections" />}
    />
  );
}
