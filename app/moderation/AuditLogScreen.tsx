import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuditLog, type AuditEntry } from '@/api/moderation';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { AuditEntryRow } from '@/components/moderation/AuditEntryRow';
import { EmptyState } from '@/ui/EmptyState';
import { RowsSkeleton } from '@/ui/Skeleton';

export function AuditLogScreen({ navigation }: ScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation('moderation');
  const list = useAuditLog();

  function openSubject({ targetType, targetId }: AuditEntry): void {
    if (targetType && targetId) navigation.navigate('StaffCase', { targetType, targetId });
    else navigation.popTo('Staff', { section: 'tags' });
  }

  return (
    <StackScreen title={t('audit.title')}>
      <PagedListView
        list={list}
        renderItem={({ item }) => <AuditEntryRow entry={item} onPress={() => openSubject(item)} />}
        skeleton={<RowsSkeleton count={6} />}
        empty={
          <EmptyState
            icon="history"
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
            action={{
              label: t('audit.emptyAction'),
              variant: 'secondary',
              onPress: () => navigation.popTo('Staff'),
            }}
          />
        }
      />
    </StackScreen>
  );
}
