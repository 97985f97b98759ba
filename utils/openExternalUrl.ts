import { openURL } from 'expo-linking';
import { t } from 'i18next';

import { showToast } from '@/ui/Toast';

/** Links come from other users, who must not be able to launch arbitrary apps or deep links. */
const ALLOWED_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

/** Opens a web or mail link outside the app, or shows a toast. Never rejects. */
export async function openExternalUrl(url: string): Promise<void> {
  const isOpened =
    ALLOWED_URL_PATTERN.test(url) &&
    (await openURL(url).then(
      () => true,
      () => false,
    ));
  if (!isOpened) showToast(t('common:errors.link'), { tone: 'error' });
}
