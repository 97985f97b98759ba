import { t } from 'i18next';
import { AppState } from 'react-native';

import type { Notification } from '@/api/notifications';
import type { PushGateway, PushMessage } from '@/services';
import { openPushMessage } from '@/stores/pushTaps';
import { showToast } from '@/ui/Toast';

import { CATEGORY_STYLES } from './categoryStyles';

function createPushMessage({ id, title, taskTitle, link, explanation }: Notification): PushMessage {
  // An explanation is shown by the list.
  const path = link && !explanation ? link : 'notifications';
  return { id, title, body: taskTitle ?? '', url: `etal://${path}` };
}

/**
 * Displays a system notification, or a toast without the permission. `openResourceId` is what the
 * current screen shows: a user who is looking at it needs no alert.
 */
export async function showAlert(
  pushGateway: PushGateway,
  notification: Notification,
  openResourceId: string | undefined,
): Promise<void> {
  const isOnScreen = notification.refId === openResourceId && AppState.currentState === 'active';
  if (isOnScreen || notification.read || !notification.isAlertEnabled) return;

  const message = createPushMessage(notification);
  if ((await pushGateway.getPermissionStatus()) === 'granted') {
    await pushGateway.display(message);
    return;
  }
  showToast(notification.title, {
    icon: CATEGORY_STYLES[notification.category].icon,
    isLowPriority: true,
    action: { label: t('notifications:alertAction'), onPress: () => openPushMessage(message) },
  });
}
