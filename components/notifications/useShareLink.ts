import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { showToast } from '@/ui/Toast';

/** "/" is the landing page. */
type SharedPath = '/' | `tasks/${string}` | `users/${string}`;

/** Returns a function that shares the URL of the server's page that opens the app at `path`. */
export function useShareLink(): (path: SharedPath, title: string) => void {
  const { t } = useTranslation('notifications');
  const { apiUrl, sharing } = useServices();
  return (path, title) => {
    sharing
      .shareLink({ url: path === '/' ? `${apiUrl}/` : `${apiUrl}/web/${path}`, title })
      .catch(() => showToast(t('shareFailed'), { tone: 'error' }));
  };
}
