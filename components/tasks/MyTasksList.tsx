import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOwnTasks } from '@/api/tasks';
import { PagedListView } from '@/components/common/PagedListView';
import { useLostCreateLookup } from '@/components/forms/useLostCreateLookup';
import { useDraft } from '@/stores/drafts';
import { IconAvatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { CardSeparator } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { SectionLabel } from '@/ui/Section';
import { CardsSkeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

import { OwnTaskCard } from './OwnTaskCard';
import { getRowType, insertSectionRows } from './sectionRows';
import { UnavailableTaskDrafts } from './UnavailableTaskDrafts';
import { NEW_TASK_DRAFT_ID } from './wizard/useTaskWizard';

function DraftCard(): ReactElement | null {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const draft = useDraft(NEW_TASK_DRAFT_ID);
  useLostCreateLookup(NEW_TASK_DRAFT_ID, { sentMessage: t('wizard.wentThrough') });
  if (!draft) return null;
  return (
    <Card variant="filled" style={styles.draft}>
      <ListRow
        compact
        title={draft.values.title?.trim() || t('mine.untitledDraft')}
        subtitle={t('mine.continueDraft')}
        leading={<IconAvatar icon="edit_note" />}
        trailing={<Icon name="chevron_right" />}
        onPress={() => navigation.navigate('TaskWizard')}
      />
    </Card>
  );
}

/** The viewer's draft and tasks. It fills an unpadded screen. */
export function MyTasksList(): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const list = useOwnTasks();
  return (
    <PagedListView
      list={list}
      rows={list.data && insertSectionRows(list.data.items, (task) => task.group)}
      getItemType={getRowType}
      renderItem={({ item }) =>
        'section' in item ? (
          <SectionLabel>{t(`mine.groups.${item.section}`)}</SectionLabel>
        ) : (
          <OwnTaskCard task={item} />
        )
      }
      ItemSeparatorComponent={CardSeparator}
      header={
        <>
          <DraftCard />
          <UnavailableTaskDrafts />
        </>
      }
      skeleton={<CardsSkeleton count={3} />}
      empty={
        <EmptyState
          icon="campaign"
          title={t('mine.emptyTitle')}
          message={t('mine.emptyMessage')}
          action={{
            label: t('mine.emptyAction'),
            icon: 'add',
            onPress: () => navigation.navigate('TaskWizard'),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  draft: { marginBottom: spacing.lg },
});
