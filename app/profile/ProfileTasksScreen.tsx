import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser, useUserTasks } from '@/api/users';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { TaskCard } from '@/components/tasks/TaskCard';
import { EmptyState } from '@/ui/EmptyState';
import { CardSeparator } from '@/ui/Layout';
import { CardsSkeleton } from '@/ui/Skeleton';

export function ProfileTasksScreen({ route }: ScreenProps<'ProfileTasks'>): ReactElement {
  const { t } = useTranslation('profile');
  const profile = useUser(route.params.userId).data;
  const list = useUserTasks(route.params.userId);
  return (
    <StackScreen title={t('sections.tasks')} subtitle={profile?.displayName}>
      <PagedListView
        list={list}
        renderItem={({ item }) => <TaskCard task={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<CardsSkeleton count={3} />}
        empty={
          <EmptyState
            icon="science"
            title={t('tasks.emptyTitle')}
            message={t('tasks.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
