import { useTranslation } from 'react-i18next';

import { useExportAccount } from '@/api/account';
import { useServices } from '@/services';
import { showToast } from '@/ui/Toast';
import { getToday } from '@/utils/dates';

/** Downloads the user's data and opens the share sheet with it. */
export function useExportData(): { run(): Promise<boolean>; isPending: boolean } {
  const { t } = useTranslation('settings');
  const { sharing } = useServices();
  const { run, isPending } = useExportAccount();

  function shareExport(buffer: ArrayBuffer): void {
    const name = `etal-export-${getToday()}.json`;
    sharing
      .shareFile({ name, mimeType: 'application/json', bytes: new Uint8Array(buffer) })
      .catch(() => showToast(t('export.shareFailed'), { tone: 'error' }));
  }

  return { run: () => run(undefined, { onSuccess: shareExport }), isPending };
}
