import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIncomingRequestCount } from '@/api/network';
import { Button } from '@/ui/Button';
import { SettingsGroup, SettingsRow } from '@/ui/Settings';

export function OwnProfileActions(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const requestCount = useIncomingRequestCount();
  const hasRequests = requestCount > 0;
  return (
    <>
      <Button
        label={t('actions.edit')}
        icon="edit"
        size="small"
        onPress={() => navigation.navigate('EditProfile')}
      />
      <SettingsGroup>
        <SettingsRow
          icon="group"
          label={t('actions.network')}
          value={hasRequests ? t('actions.networkRequests', { count: requestCount }) : undefined}
          onPress={() =>
            navigation.navigate('Network', { segment: hasRequests ? 'requests' : 'connections' })
          }
        />
        <SettingsRow
          icon="bookmark"
          label={t('actions.savedTasks')}
          onPress={() => navigation.navigate('SavedTasks')}
        />
        <SettingsRow
          icon="settings"
          label={t('actions.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </SettingsGroup>
    </>
  );
}
