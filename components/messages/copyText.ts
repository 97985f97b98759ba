import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';

import { showToast } from '@/ui/Toast';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast(t('messages:actions.copied'), { icon: 'content_copy' });
}
