import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PagedList } from '@/api';
import { useConnections, type Connection } from '@/api/network';
import { PagedListView } from '@/components/common/PagedListView';
import { PersonRow } from '@/components/common/PersonRow';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SectionLabel } from '@/ui/Section';
import { RowsSkeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

import { NetworkEmptyState } from './NetworkEmptyState';
import { RequestButtons } from './RequestButtons';
import { useConnectionActions } from './useConnectionActions';

type RequestRow = Connection | { id: 'received' | 'sent' };

function buildSection(id: 'received' | 'sent', list: PagedList<Connection>): RequestRow[] {
  return list.data?.items.length ? [{ id }, ...list.data.items] : [];
}

function SentRequestRow({ connection: { id, user } }: { connection: Connection }): ReactElement {
  const { t } = useTranslation('network');
  const { confirmEnd } = useConnectionActions(user);
  return (
    <PersonRow
      person={user}
      actions={
        <Button
          size="small"
          variant="outlined"
          label={t('actions.withdraw')}
          accessibilityLabel={t('actions.withdrawLabel', { name: user.displayName })}
          onPress={() => confirmEnd(id, 'withdraw')}
        />
      }
    />
  );
}

/** Received requests, followed by sent ones once every page of the former has loaded. */
export function RequestList(): ReactElement {
  const { t } = useTranslation('network');
  const received = useConnections('incoming');
  const sent = useConnections('outgoing');
  const isReceivedComplete = received.data !== undefined && !received.hasMore;
  const rows = [
    ...buildSection('received', received),
    ...(isReceivedComplete ? buildSection('sent', sent) : []),
  ];

  async function refreshLists(): Promise<void> {
    await Promise.all([received.refresh(), sent.refresh()]);
  }

  function renderRow(row: RequestRow): ReactElement {
    if (!('user' in row)) return <SectionLabel padded>{t(row.id)}</SectionLabel>;
    if (row.allowedActions.includes('withdraw'))
      return <SentRequestRow key={row.id} connection={row} />;
    return (
      <Card key={row.id} style={styles.card}>
        <PersonRow compact person={row.user} />
        <RequestButtons user={row.user} connectionId={row.id} />
      </Card>
    );
  }

  return (
    <PagedListView
      list={{ ...(isReceivedComplete ? sent : received), refresh: refreshLists }}
      rows={rows}
      renderItem={({ item }) => renderRow(item)}
      skeleton={<RowsSkeleton count={4} />}
      empty={<NetworkEmptyState segment="requests" />}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.lg },
});
