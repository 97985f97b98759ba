import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/ui/Settings';

import { useExportData } from './useExportData';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('settings');
  const exportData = useExportData();
  return (
    <SettingsRow
      icon="download"
      label={t('export.label')}
      description={t(exportData.isPending ? 'export.pending' : 'export.description')}
      trailingIcon="ios_share"
      busy={exportData.isPending}
      onPress={() => void exportData.run()}
    />
  );
}
