import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOwnProposals } from '@/api/proposals';
import { useTask } from '@/api/tasks';
import { PagedListView } from '@/components/common/PagedListView';
import { useDraftExpiry } from '@/components/forms/useDraftExpiry';
import { useLostCreateLookup } from '@/components/forms/useLostCreateLookup';
import { hasTaskEnded } from '@/components/tasks/taskDrafts';
import { useDraftStore } from '@/stores/drafts';
import { IconAvatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { CardSeparator } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { CardsSkeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

import { OwnProposalCard } from './OwnProposalCard';
import { getProposalCreateOptions, NEW_PROPOSAL_DRAFT_PREFIX } from './proposalDraft';

function DraftRow({ draftId, title = '' }: { draftId: string; title?: string }): ReactElement {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const taskId = draftId.slice(NEW_PROPOSAL_DRAFT_PREFIX.length);
  const task = useTask(taskId).data;
  const hasEnded = task !== undefined && hasTaskEnded(task);
  useDraftExpiry(draftId, hasEnded);
  useLostCreateLookup(draftId, getProposalCreateOptions());
  return (
    <ListRow
      compact
      title={title}
      subtitle={t(hasEnded ? 'mine.endedDraft' : 'mine.continueDraft')}
      leading={<IconAvatar icon="edit_note" />}
      trailing={<Icon name="chevron_right" />}
      onPress={() => navigation.navigate('ProposalForm', { taskId })}
    />
  );
}

function DraftsCard(): ReactElement | null {
  const drafts = Object.entries(useDraftStore((state) => state.drafts)).filter(([id]) =>
    id.startsWith(NEW_PROPOSAL_DRAFT_PREFIX),
  );
  if (drafts.length === 0) return null;
  return (
    <Card variant="filled" style={styles.drafts}>
      {drafts.map(([id, { title }]) => (
        <DraftRow key={id} draftId={id} title={title} />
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
