import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { SettingsGroup, SettingsRow } from '@/ui/Settings';
import { openExternalUrl } from '@/utils/openExternalUrl';

const WEB_PAGES = [
  { name: 'terms', icon: 'description' },
  { name: 'privacy', icon: 'lock' },
  { name: 'contact', icon: 'mail' },
] as const;

export function AboutGroup(): ReactElement {
  const { t } = useTranslation('settings');
  const { apiUrl } = useServices();
  return (
    <SettingsGroup label={t('about')}>
      {WEB_PAGES.map(({ name, icon }) => (
        <SettingsRow
          key={name}
          icon={icon}
          label={t(name)}
          trailingIcon="open_in_new"
          onPress={() => void openExternalUrl(`${apiUrl}/web/${name}`)}
        />
      ))}
      <SettingsRow icon="info" label={t('version')} value={Constants.expoConfig?.version} />
    </SettingsGroup>
  );
}
