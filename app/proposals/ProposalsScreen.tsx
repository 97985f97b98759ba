import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskProposals } from '@/api/proposals';
import { useTask } from '@/api/tasks';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { ProposalCard } from '@/components/proposals/ProposalCard';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CardSeparator } from '@/ui/Layout';
import { CardsSkeleton } from '@/ui/Skeleton';

export function ProposalsScreen({ route, navigation }: ScreenProps<'Proposals'>): ReactElement {
  const { t } = useTranslation('proposals');
  const { taskId } = route.params;
  const task = useTask(taskId).data;
  const list = useTaskProposals(taskId);
  const proposals = list.data?.items ?? [];
  const count = proposals.length;
  const countTitle = list.hasMore ? t('list.countWithMore', { count }) : t('list.count', { count });
  const canCompare = proposals.filter((proposal) => proposal.status === 'pending').length > 1;
  const canInvite = task?.allowedActions.includes('invite');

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
    >
      <PagedListView
        list={list}
        renderItem={({ item }) => <ProposalCard proposal={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<CardsSkeleton count={3} />}
        empty={
          <EmptyState
            icon="inbox"
            title={t('list.emptyTitle')}
            message={t(canInvite ? 'list.emptyMessage' : 'list.emptyEndedMessage')}
            action={
              canInvite
                ? {
                    label: t('list.emptyAction'),
                    icon: 'person_add',
                    onPress: () => navigation.navigate('SuggestedResearchers', { taskId }),
                  }
                : undefined
            }
          />
        }
      />
    </StackScreen>
  );
}
