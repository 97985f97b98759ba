import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { useBlockedUsers, useUnblock } from '@/api/moderation';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { useDialog } from '@/ui/Dialog';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { RowsSkeleton } from '@/ui/Skeleton';
import { showToast } from '@/ui/Toast';
import { formatDate } from '@/utils/dates';

type BlockedUser = Schemas['BlockedUser'];

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const dialog = useDialog();
  const list = useBlockedUsers();
  const unblock = useUnblock();

  function confirmUnblock(user: BlockedUser): void {
    void dialog.confirm({
      title: t('unblock.title', { name: user.displayName }),
      message: t('unblock.message'),
      confirmLabel: t('unblock.confirm'),
      onConfirm: () =>
        unblock.run(user.id, {
          onSuccess: () => showToast(t('unblock.done', { name: user.displayName })),
        }),
    });
  }

  return (
    <StackScreen title={t('blocked.title')} subtitle={t('blocked.subtitle')}>
      <PagedListView
        list={list}
        renderItem={({ item }) => (
          <ListRow
            title={item.displayName}
            subtitle={t('blocked.since', { date: formatDate(item.blockedAt) })}
            leading={<Avatar id={item.id} name={item.displayName} />}
            actions={
              <Button
                size="small"
                variant="secondary"
                label={t('unblock.confirm')}
                accessibilityLabel={t('unblock.action', { name: item.displayName })}
                onPress={() => confirmUnblock(item)}
              />
            }
          />
        )}
        skeleton={<RowsSkeleton count={4} />}
        empty={
          <EmptyState
            icon="block"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
            action={{
              label: t('common:actions.goBack'),
              variant: 'secondary',
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </StackScreen>
  );
}
