import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskProposals } from '@/api/proposals';
import { useTask, type Task } from '@/api/tasks';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { ProposalCard } from '@/components/proposals/ProposalCard';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { FilterChips } from '@/ui/FilterChips';
import { CardSeparator } from '@/ui/Layout';
import { PersonCardsSkeleton } from '@/ui/Skeleton';

const FILTERS = ['pending', 'all'] as const;

type Filter = (typeof FILTERS)[number];

function NoProposals({ task, filter }: { task: Task | undefined; filter: Filter }): ReactElement {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const canInvite = task?.allowedActions.includes('invite');
  return (
    <EmptyState
      icon="inbox"
      title={t(filter === 'pending' ? 'list.emptyPendingTitle' : 'list.emptyTitle')}
      message={t(
        canInvite || filter === 'pending' ? 'list.emptyMessage' : 'list.emptyEndedMessage',
      )}
      action={
        task && canInvite
          ? {
              label: t('list.emptyAction'),
              icon: 'person_add',
              onPress: () => navigation.navigate('SuggestedResearchers', { taskId: task.id }),
            }
          : undefined
      }
    />
  );
}

export function ProposalsScreen({ route, navigation }: ScreenProps<'Proposals'>): ReactElement {
  const { t } = useTranslation('proposals');
  const { taskId } = route.params;
  const task = useTask(taskId).data;
  const [chosenFilter, setChosenFilter] = useState<Filter>('pending');
  // Only an open task has pending proposals.
  const hasFilter = task === undefined || task.status === 'open';
  const filter = hasFilter ? chosenFilter : 'all';
  const list = useTaskProposals(taskId, filter === 'pending' ? 'pending' : undefined);
  const proposals = list.data?.items ?? [];
  const count = proposals.length;
  const countTitle = list.hasMore ? t('list.countWithMore', { count }) : t('list.count', { count });
  const canCompare = proposals.filter((proposal) => proposal.status === 'pending').length > 1;

  return (
    <StackScreen
      title={count > 0 ? countTitle : t('list.title')}
      subtitle={task?.title}
      actions={
        canCompare && (
          <Button
            size="small"
            variant="outlined"
            icon="compare_arrows"
            label={t('list.compare')}
            onPress={() => navigation.navigate('CompareProposals', { taskId })}
          />
        )
      }
      toolbar={
        hasFilter && (
          <FilterChips
            accessibilityLabel={t('list.filterLabel')}
            options={FILTERS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
            value={filter}
            onChange={setChosenFilter}
          />
        )
      }
    >
      <PagedListView
        key={filter}
        list={list}
        renderItem={({ item }) => <ProposalCard proposal={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<PersonCardsSkeleton count={3} />}
        empty={<NoProposals task={task} filter={filter} />}
      />
    </StackScreen>
  );
}
