import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSuggestedResearchers } from '@/api/matching';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { SuggestedResearcherCard } from '@/components/matching/SuggestedResearcherCard';
import { useInviteColleague } from '@/components/network/useInviteColleague';
import { EmptyState } from '@/ui/EmptyState';
import { CardSeparator } from '@/ui/Layout';
import { PersonCardsSkeleton } from '@/ui/Skeleton';

export function SuggestedResearchersScreen({
  route,
  navigation,
}: ScreenProps<'SuggestedResearchers'>): ReactElement {
  const { t } = useTranslation(['matching', 'common']);
  const { taskId } = route.params;
  const list = useSuggestedResearchers(taskId);
  const inviteColleague = useInviteColleague();

  if (list.error?.code === 'task_not_open') {
    return (
      <StackScreen title={t('suggestions.title')}>
        <EmptyState
          icon="lock"
          title={t('suggestions.notOpenTitle')}
          message={t('suggestions.notOpenMessage')}
          action={{ label: t('common:actions.goBack'), onPress: navigation.goBack }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('suggestions.title')} subtitle={t('suggestions.subtitle')}>
      <PagedListView
        list={list}
        renderItem={({ item }) => <SuggestedResearcherCard taskId={taskId} researcher={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<PersonCardsSkeleton count={4} />}
        empty={
          <EmptyState
            icon="person_search"
            title={t('suggestions.emptyTitle')}
            message={t('suggestions.emptyMessage')}
            action={{
              label: t('suggestions.editTask'),
              icon: 'edit',
              onPress: () => navigation.navigate('EditTask', { taskId }),
            }}
            secondaryAction={inviteColleague}
          />
        }
      />
    </StackScreen>
  );
}
