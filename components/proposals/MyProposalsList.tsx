import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOwnProposals } from '@/api/proposals';
import { PagedListView } from '@/components/common/PagedListView';
import { useProposalDraftsStore } from '@/stores/proposalDrafts';
import { IconAvatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { CardSeparator } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { CardsSkeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

import { OwnProposalCard } from './OwnProposalCard';

function DraftsCard(): ReactElement | null {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const drafts = Object.entries(useProposalDraftsStore((state) => state.drafts));
  if (drafts.length === 0) return null;
  return (
    <Card variant="filled" style={styles.drafts}>
      {drafts.map(([taskId, draft]) => (
        <ListRow
          key={taskId}
          compact
          title={draft.taskTitle}
          subtitle={t('mine.continueDraft')}
          leading={<IconAvatar icon="edit_note" />}
          trailing={<Icon name="chevron_right" />}
          onPress={() => navigation.navigate('ProposalForm', { taskId })}
        />
      ))}
    </Card>
  );
}

/** The viewer's drafts and proposals. It fills an unpadded screen. */
export function MyProposalsList(): ReactElement {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  return (
    <PagedListView
      list={useOwnProposals()}
      renderItem={({ item }) => <OwnProposalCard proposal={item} />}
      ItemSeparatorComponent={CardSeparator}
      header={<DraftsCard />}
      skeleton={<CardsSkeleton count={3} />}
      empty={
        <EmptyState
          icon="send"
          title={t('mine.emptyTitle')}
          message={t('mine.emptyMessage')}
          action={{
            label: t('mine.emptyAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'ForYou' }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  drafts: { marginBottom: spacing.lg },
});
