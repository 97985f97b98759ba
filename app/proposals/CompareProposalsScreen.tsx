import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskProposals } from '@/api/proposals';
import { useTask } from '@/api/tasks';
import type { ScreenProps } from '@/app/navigation/types';
import { QueryView } from '@/components/common/QueryView';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { ComparisonTable } from '@/components/proposals/ComparisonTable';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { PersonCardsSkeleton } from '@/ui/Skeleton';

export function CompareProposalsScreen({
  route,
  navigation,
}: ScreenProps<'CompareProposals'>): ReactElement {
  const { t } = useTranslation(['proposals', 'common']);
  const { taskId } = route.params;
  const task = useTask(taskId).data;
  const list = useTaskProposals(taskId, 'pending');
  const pendingProposals =
    list.data?.items.filter((proposal) => proposal.status === 'pending') ?? [];

  return (
    <StackScrollScreen query={list} title={t('compare.title')} subtitle={task?.title}>
      <QueryView query={list} skeleton={<PersonCardsSkeleton count={2} />}>
        {() =>
          pendingProposals.length > 0 ? (
            <ComparisonTable proposals={pendingProposals} />
          ) : (
            <EmptyState
              icon="compare_arrows"
              title={t('compare.emptyTitle')}
              message={t('compare.emptyMessage')}
              action={{ label: t('common:actions.goBack'), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryView>
      {list.hasMore && (
        <Button
          variant="outlined"
          label={t('compare.loadMore')}
          busy={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </StackScrollScreen>
  );
}
