import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { SettingsGroup, SettingsRow } from '@/ui/Settings';

/** The publications part of a profile form. */
export function PublicationLinks(): ReactElement {
  const { t } = useTranslation('publications');
  const navigation = useNavigation();
  const { id: userId, publicationCount } = useMe();
  return (
    <SettingsGroup label={t('title')} note={t('savedAtOnce')}>
      {publicationCount > 0 && (
        <SettingsRow
          icon="menu_book"
          label={t('manage')}
          value={publicationCount.toLocaleString('en')}
          onPress={() => navigation.navigate('Publications', { userId })}
        />
      )}
      <SettingsRow
        icon="upload_file"
        label={t('import')}
        description={t('importDescription')}
        onPress={() => navigation.navigate('ImportPublications')}
      />
      <SettingsRow
        icon="add"
        label={t('add')}
        onPress={() => navigation.navigate('PublicationForm')}
      />
    </SettingsGroup>
  );
}
