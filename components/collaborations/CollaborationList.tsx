import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollaborations, type CollaborationSummary } from '@/api/collaborations';
import { PagedListView } from '@/components/common/PagedListView';
import { insertSectionRows } from '@/components/tasks/sectionRows';
import { EmptyState } from '@/ui/EmptyState';
import { CardSeparator } from '@/ui/Layout';
import { SectionLabel } from '@/ui/Section';
import { CardsSkeleton } from '@/ui/Skeleton';

import {
  ActionableCollaborationCard,
  ActiveCollaborationCard,
  FinishedCollaborationRow,
} from './CollaborationItems';

const COMPONENT_BY_GROUP = {
  actionable: ActionableCollaborationCard,
  active: ActiveCollaborationCard,
  finished: FinishedCollaborationRow,
};

type Group = keyof typeof COMPONENT_BY_GROUP;

function getGroup({ nextAction, status }: CollaborationSummary): Group {
  if (nextAction) return 'actionable';
  return status === 'active' ? 'active' : 'finished';
}

/** The server returns the collaborations sorted by group. */
export function CollaborationList(): ReactElement {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const list = useCollaborations();

  return (
    <PagedListView
      list={list}
      rows={list.data && insertSectionRows(list.data.items, getGroup)}
      getItemType={(row) => ('section' in row ? 'section' : getGroup(row))}
      renderItem={({ item }) => {
        if ('section' in item) {
          return <SectionLabel>{t(`list.groups.${item.section}`)}</SectionLabel>;
        }
        const Item = COMPONENT_BY_GROUP[getGroup(item)];
        return <Item collaboration={item} />;
      }}
      ItemSeparatorComponent={CardSeparator}
      skeleton={<CardsSkeleton count={3} />}
      empty={
        <EmptyState
          icon="handshake"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{
            label: t('list.emptyAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'ForYou' }, { pop: true }),
          }}
        />
      }
    />
  );
}
