import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceSessions, useRevokeOtherSessions } from '@/api/devices';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { DeviceRow } from '@/components/settings/DeviceRow';
import { Button } from '@/ui/Button';
import { useDialog } from '@/ui/Dialog';
import { EmptyState } from '@/ui/EmptyState';
import { RowsSkeleton } from '@/ui/Skeleton';
import { showToast } from '@/ui/Toast';

function RevokeOthersButton(): ReactElement {
  const { t } = useTranslation('settings');
  const dialog = useDialog();
  const revocation = useRevokeOtherSessions();

  function confirmRevocation(): void {
    void dialog.confirm({
      title: t('devices.revokeOthersTitle'),
      message: t('devices.revokeOthersMessage'),
      confirmLabel: t('devices.revoke'),
      onConfirm: () =>
        revocation.run(undefined, { onSuccess: () => showToast(t('devices.othersRevoked')) }),
    });
  }

  return (
    <Button label={t('devices.revokeOthers')} variant="secondary" onPress={confirmRevocation} />
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const list = useDeviceSessions();
  const sessions = list.data?.items ?? [];
  const otherSessions = sessions.filter((session) => !session.isCurrent);

  return (
    <StackScreen
      title={t('devices.title')}
      subtitle={t('devices.subtitle')}
      footer={otherSessions.length > 0 ? <RevokeOthersButton /> : undefined}
    >
      <PagedListView
        list={list}
        rows={list.data && [...sessions.filter((session) => session.isCurrent), ...otherSessions]}
        renderItem={({ item }) => <DeviceRow session={item} />}
        skeleton={<RowsSkeleton count={3} />}
        empty={<EmptyState icon="devices" title={t('devices.emptyTitle')} />}
      />
    </StackScreen>
  );
}
