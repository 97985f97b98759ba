import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedTasks } from '@/api/tasks';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { TaskCard } from '@/components/tasks/TaskCard';
import { EmptyState } from '@/ui/EmptyState';
import { CardSeparator } from '@/ui/Layout';
import { CardsSkeleton } from '@/ui/Skeleton';

export function SavedTasksScreen({ navigation }: ScreenProps<'SavedTasks'>): ReactElement {
  const { t } = useTranslation('tasks');
  const list = useSavedTasks();
  return (
    <StackScreen title={t('saved.title')}>
      <PagedListView
        list={list}
        renderItem={({ item }) => <TaskCard task={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<CardsSkeleton count={3} />}
        empty={
          <EmptyState
            icon="bookmark"
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
            action={{
              label: t('saved.emptyAction'),
              onPress: () => navigation.popTo('Tabs', { screen: 'ForYou' }),
            }}
          />
        }
      />
    </StackScreen>
  );
}
