import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRevokeSession, type DeviceSession } from '@/api/devices';
import { IconAvatar } from '@/ui/Avatar';
import { Chip } from '@/ui/Chip';
import { useDialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { useIsLargeText } from '@/ui/theme';
import { showToast } from '@/ui/Toast';
import { formatDate, formatRelativeDate } from '@/utils/dates';

export function DeviceRow({ session }: { session: DeviceSession }): ReactElement {
  const { t } = useTranslation('settings');
  const dialog = useDialog();
  const isLargeText = useIsLargeText();
  const name = session.deviceName ?? t('devices.unknown');
  const revocation = useRevokeSession(session.id);

  function confirmRevocation(): void {
    void dialog.confirm({
      title: t('devices.revokeTitle', { name }),
      message: t('devices.revokeMessage'),
      confirmLabel: t('devices.revoke'),
      onConfirm: () =>
        revocation.run(undefined, { onSuccess: () => showToast(t('devices.revoked', { name })) }),
    });
  }

  const signedIn = t('devices.signedIn', { date: formatDate(session.createdAt) });
  const lastUsed = t('devices.lastUsed', { date: formatRelativeDate(session.lastUsedAt) });
  const currentChip = session.isCurrent && (
    <Row>
      <Chip label={t('devices.current')} hue="mint" size="small" />
    </Row>
  );
  return (
    <ListRow
      title={name}
      subtitle={session.isCurrent ? signedIn : `${lastUsed}\n${signedIn}`}
      subtitleLines={3}
      leading={<IconAvatar icon="mobile" hue={session.isCurrent ? 'mint' : 'gray'} />}
      details={isLargeText && currentChip}
      trailing={!isLargeText && currentChip}
      actions={
        !session.isCurrent && (
          <IconButton
            icon="logout"
            accessibilityLabel={t('devices.revokeLabel', { name })}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
}
