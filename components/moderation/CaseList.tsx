import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api';
import { enumValues } from '@/api/generated/limits';
import { useModerationCases } from '@/api/moderation';
import { PagedListView } from '@/components/common/PagedListView';
import { EmptyState } from '@/ui/EmptyState';
import { FilterChips } from '@/ui/FilterChips';
import { CardSeparator, Column } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { CardsSkeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

import { CaseCard } from './CaseCard';

export function CaseList(): ReactElement {
  const { t } = useTranslation('moderation');
  const [status, setStatus] = useState<Schemas['ReportStatus']>('open');
  const list = useModerationCases(status);
  const withheldCount = status === 'open' ? (list.data?.withheldCount ?? 0) : 0;
  const withheldTitle = t('staff.withheld.title', { count: withheldCount });

  return (
    <PagedListView
      key={status}
      list={list}
      header={
        <Column style={styles.header}>
          <FilterChips
            accessibilityLabel={t('staff.statusLabel')}
            options={enumValues.ReportStatus.map((value) => ({
              value,
              label: t(`staff.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
          {withheldCount > 0 && list.data?.items.length !== 0 && (
            <Notice icon="group" hue="amber" title={withheldTitle}>
              {t('staff.withheld.message')}
            </Notice>
          )}
        </Column>
      }
      renderItem={({ item }) => <CaseCard summary={item} />}
      ItemSeparatorComponent={CardSeparator}
      skeleton={<CardsSkeleton count={3} />}
      empty={
        withheldCount > 0 ? (
          <EmptyState
            icon="group"
            hue="amber"
            title={withheldTitle}
            message={t('staff.withheld.message')}
          />
        ) : (
          <EmptyState
            icon="shield"
            title={t(`staff.empty.${status}.title`)}
            message={t(`staff.empty.${status}.message`)}
            action={{
              label: t(`staff.empty.${status}.action`),
              variant: 'secondary',
              onPress: () => setStatus(status === 'open' ? 'resolved' : 'open'),
            }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.lg } });
