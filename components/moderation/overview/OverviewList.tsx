import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api';
import { useOverview, type Overview } from '@/api/staff';
import { PagedListView } from '@/components/common/PagedListView';
import { Icon } from '@/ui/Icon';
import { IconLine } from '@/ui/IconLine';
import { Column } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { SectionLabel } from '@/ui/Section';
import { spacing } from '@/ui/theme';
import { getDaysUntil } from '@/utils/dates';

import { OverviewFigures, OverviewSkeleton } from './OverviewFigures';

/** The server stops counting here. */
const MAX_MATCH_COUNT = 100;

function WaitingTaskRow({ task }: { task: Schemas['WaitingTask'] }): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { id, title, createdAt, matchCount } = task;
  const age = t('overview.age', { count: Math.max(0, -getDaysUntil(createdAt)) });
  const matches = t(matchCount < MAX_MATCH_COUNT ? 'overview.matches' : 'overview.manyMatches', {
    count: matchCount,
  });
  return (
    <ListRow
      title={title}
      titleLines={2}
      subtitle={`${age} · ${matches}`}
      trailing={<Icon name="chevron_right" />}
      onPress={() => navigation.navigate('StaffAlerts', { taskId: id, title })}
    />
  );
}

function OverviewHeader({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation('moderation');
  const count = overview.invitedOnlyWaitingCount;
  return (
    <Column gap="lg" style={styles.header}>
      <OverviewFigures overview={overview} />
      <SectionLabel>{t('overview.waiting')}</SectionLabel>
      {count > 0 && <IconLine icon="lock">{t('overview.invitedOnly', { count })}</IconLine>}
    </Column>
  );
}

export function OverviewList(): ReactElement {
  const { t } = useTranslation('moderation');
  const list = useOverview();
  return (
    <PagedListView
      list={list}
      header={list.data && <OverviewHeader overview={list.data} />}
      renderItem={({ item }) => <WaitingTaskRow task={item} />}
      skeleton={<OverviewSkeleton />}
      empty={<IconLine icon="check_circle">{t('overview.noneWaiting')}</IconLine>}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
