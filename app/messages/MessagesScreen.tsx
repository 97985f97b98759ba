import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useConversations } from '@/api/conversations';
import { limits } from '@/api/generated/limits';
import { PagedListView } from '@/components/common/PagedListView';
import { TabScreen } from '@/components/common/TabScreen';
import { ConversationRow } from '@/components/messages/ConversationRow';
import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/ui/EmptyState';
import { FilterChips } from '@/ui/FilterChips';
import { Column } from '@/ui/Layout';
import { SearchField } from '@/ui/SearchField';
import { RowsSkeleton } from '@/ui/Skeleton';

const KINDS = limits.Conversation.kind.values;
const DEBOUNCE_MS = 250;
const MAX_TEXT_LENGTH = 100;

type Filter = 'all' | (typeof KINDS)[number];

export function MessagesScreen({ navigation }: ScreenProps<'Messages'>): ReactElement {
  const { t } = useTranslation('messages');
  const [filter, setFilter] = useState<Filter>('all');
  const [input, setInput] = useState('');
  const [text] = useDebounce([...input.trim()].slice(0, MAX_TEXT_LENGTH).join(''), DEBOUNCE_MS);
  const conversations = useConversations(filter === 'all' ? undefined : filter, text);
  const options = [
    { value: 'all' as const, label: t('filter.all') },
    ...KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) })),
  ];

  function showAll(): void {
    setInput('');
    setFilter('all');
  }

  return (
    <TabScreen
      title={t('title')}
      offlineMessage={t('offline')}
      toolbar={
        <Column>
          <SearchField
            label={t('search.label')}
            value={input}

            onChangeText={setInput}
          />
          <FilterChips
            accessibilityLabel={t('filter.label')}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        </Column>
      }
    >
      <PagedListView
        key={filter}
        list={conversations}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        skeleton={<RowsSkeleton count={6} />}
        empty={
          text ? (
            <EmptyState
              icon="search"
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage')}
              action={{ label: t('search.showAll'), onPress: showAll }}
            />
          ) : (
            <EmptyState
              icon="forum"
              title={t(`empty.${filter}.title`)}
              message={t(`empty.${filter}.message`)}
              action={{ label: t('empty.action'), onPress: () => navigation.navigate('ForYou') }}
            />
          )
        }
      />
    </TabScreen>
  );
}
