import { useTranslation } from 'react-i18next';

import { useWrite, type Write } from '@/api';
import { useServices } from '@/services';
import { showToast } from '@/ui/Toast';
import { getToday } from '@/utils/dates';

/** Downloads the user's data and opens the share sheet with it. */
export function useExportData(): Write<[]> {
  const { t } = useTranslation('settings');
  const { sharing } = useServices();
  return useWrite((api) => api.download('/me/export', {}), {
    onSuccess: (bytes) => {
      sharing
        .shareFile({ name: `etal-export-${getToday()}.json`, mimeType: 'application/json', bytes })
        .catch(() => showToast(t('export.shareFailed'), { tone: 'error' }));
    },
  });
}
