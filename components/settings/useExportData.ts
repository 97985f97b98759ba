import { useTranslation } from 'react-i18next';

import { useExportAccount } from '@/api/accountExport';
import type { SharedFile } from '@/services';
import { showToast } from '@/ui/Toast';
import { getToday } from '@/utils/dates';

/** Downloads the user's data and opens the share sheet with it. */
export function useExportData(): { run(): Promise<boolean>; isPending: boolean } {
  const { t } = useTranslation('settings');
  const { run, isPending } = useExportAccount();

  function shareExport(file: SharedFile): void {
    file.share().catch(() => showToast(t('export.shareFailed'), { tone: 'error' }));
  }

  return {
    run: () => run(`etal-export-${getToday()}.json`, { onSuccess: shareExport }),
    isPending,
  };
}
