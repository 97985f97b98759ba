import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { useDeleteAccount } from '@/api/account';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { ExportRow } from '@/components/settings/ExportRow';
import { Button } from '@/ui/Button';
import { useDialog } from '@/ui/Dialog';
import { SettingsGroup, SettingsRow } from '@/ui/Settings';

const CONSEQUENCE_GROUPS = [
  {
    name: 'goes',
    items: [
      { name: 'profile', icon: 'person' },
      { name: 'tasks', icon: 'description' },
      { name: 'messages', icon: 'forum' },
      { name: 'collaborations', icon: 'handshake' },
    ],
  },
  {
    name: 'stays',
    items: [
      { name: 'reviews', icon: 'star' },
      { name: 'agreements', icon: 'signature' },
      { name: 'reports', icon: 'flag' },
    ],
  },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { email } = useMe();
  const dialog = useDialog();
  const deletion = useDeleteAccount();

  function confirmDeletion(): void {
    void dialog.confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email }),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.cancel'),
      destructive: true,
      onConfirm: () => deletion.run(),
    });
  }

  return (
    <StackScrollScreen
      title={t('deletion.title')}
      subtitle={t('deletion.subtitle')}
      footer={
        <Button
          label={t('deletion.submit')}
          icon="delete"
          variant="destructive"
          onPress={confirmDeletion}
        />
      }
    >
      <SettingsGroup label={t('deletion.before')}>
        <ExportRow />
      </SettingsGroup>
      {CONSEQUENCE_GROUPS.map((group) => (
        <SettingsGroup key={group.name} label={t(`deletion.${group.name}`)}>
          {group.items.map(({ name, icon }) => (
            <SettingsRow
              key={name}
              icon={icon}
              label={t(`deletion.${name}`)}
              description={t(`deletion.${name}Description`)}
            />
          ))}
        </SettingsGroup>
      ))}
    </StackScrollScreen>
  );
}
