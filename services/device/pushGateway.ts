import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { PushGateway, PushMessage, PushPermissionStatus, Unsubscribe } from '../types';

const CHANNEL_ID = 'activity';

function toPushMessage({ request }: Notifications.Notification): PushMessage {
  const { title, body, data } = request.content;
  return { id: request.identifier, title: title ?? '', body: body ?? '', url: String(data?.url) };
}

function toPermissionStatus(
  permission: Notifications.NotificationPermissionsStatus,
): PushPermissionStatus {
  if (permission.granted) return 'granted';
  // Android reports "denied" before the first request, so only `canAskAgain` is conclusive.
  return permission.canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('common:notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function register(): Promise<PushPermissionStatus> {
  // Android 13 and later show the permission prompt only once a channel exists.
  await createAndroidChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

async function display({ id, title, body, url }: PushMessage): Promise<void> {
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url } },
    trigger: { channelId: CHANNEL_ID },
  });
}

function onReceive(listener: (message: PushMessage) => void): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    listener(toPushMessage(notification)),
  );
  return () => subscription.remove();
}

function onTap(listener: (message: PushMessage) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(toPushMessage(response.notification));
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: Platform.OS === 'android',
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    register,
    display,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    onReceive,
    onTap,
  };
}
