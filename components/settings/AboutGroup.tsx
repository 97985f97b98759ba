import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/ui/Settings';

import { WebPageRow } from './WebPageRow';

export function AboutGroup(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingsGroup label={t('about')}>
      <WebPageRow page="terms" />
      <WebPageRow page="privacy" />
      <WebPageRow page="contact" />
      <SettingsRow icon="info" label={t('version')} value={Constants.expoConfig?.version} />
    </SettingsGroup>
  );
}
