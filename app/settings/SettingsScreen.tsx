import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import type { ScreenProps } from '@/app/navigation/types';
import { useSignOut } from '@/components/auth/useSignOut';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { AboutGroup } from '@/components/settings/AboutGroup';
import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { ExportRow } from '@/components/settings/ExportRow';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { SettingsGroup, SettingsRow } from '@/ui/Settings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const me = useMe();
  const signOut = useSignOut();

  return (
    <StackScrollScreen title={t('title')}>
      <SettingsGroup label={t('preferences')}>
        <SettingsRow
          icon="notifications"
          label={t('notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <AppearanceRow />
      </SettingsGroup>
      <SettingsGroup label={t('account')}>
        <SettingsRow
          icon="alternate_email"
          label={t('changeEmail')}
          description={me.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <SettingsRow
          icon="devices"
          label={t('signedInDevices')}
          onPress={() => navigation.navigate('Devices')}
        />
        <SettingsRow
          icon="block"
          label={t('blocked')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </SettingsGroup>
      {me.isModerator && (
        <SettingsGroup label={t('moderation')}>
          <SettingsRow
            icon="shield"
            label={t('staff')}
            description={t('staffDescription')}
            onPress={() => navigation.navigate('Staff', { section: 'overview' })}
          />
        </SettingsGroup>
      )}
      <SettingsGroup label={t('data')}>
        <ExportRow />
        <SettingsRow
          icon="delete"
          label={t('deletionRequest')}
          description={t('deletionRequestDescription')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      <AboutGroup />
      <Notice icon="science" title={t('pilot.title')} variant="outlined">
        {t('pilot.message')}
      </Notice>
      <Button
        label={t('signOut')}
        icon="logout"
        variant="secondary"
        onPress={() => void signOut()}
      />
    </StackScrollScreen>
  );
}
