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

  /** An action on a tag has no case. */
  function getCaseOpener({ targetType, targetId }: AuditEntry): (() => void) | undefined {
    if (targetType === null || targetId === null) return undefined;
    return () => navigation.navigate('StaffCase', { targetType, targetId });
  }

  return (
    <StackScreen title={t('audit.title')}>
      <PagedListView
        list={list}
        renderItem={({ item }) => <AuditEntryRow entry={item} onPress={getCaseOpener(item)} />}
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
