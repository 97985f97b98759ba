import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConversations } from '@/api/conversations';
import { limits } from '@/api/generated/limits';
import { PagedListView } from '@/components/common/PagedListView';
import { TabScreen } from '@/components/common/TabScreen';
import { ConversationRow } from '@/components/messages/ConversationRow';
import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/ui/EmptyState';
import { FilterChips } from '@/ui/FilterChips';
import { RowsSkeleton } from '@/ui/Skeleton';

const KINDS = limits.Conversation.kind.values;

type Filter = 'all' | (typeof KINDS)[number];

export function MessagesScreen({ navigation }: ScreenProps<'Messages'>): ReactElement {
  const { t } = useTranslation('messages');
  const [filter, setFilter] = useState<Filter>('all');
  const conversations = useConversations(filter === 'all' ? undefined : filter);
  const options = [
    { value: 'all' as const, label: t('filter.all') },
    ...KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) })),
  ];

  return (
    <TabScreen
      title={t('title')}
      offlineMessage={t('offline')}
      toolbar={
        <FilterChips
          accessibilityLabel={t('filter.label')}
          options={options}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <PagedListView
        key={filter}
        list={conversations}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        skeleton={<RowsSkeleton count={6} />}
        empty={
          <EmptyState
            icon="forum"
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
            action={{ label: t('empty.action'), onPress: () => navigation.navigate('ForYou') }}
          />
        }
      />
    </TabScreen>
  );
}
