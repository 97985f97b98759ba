import { useEffect, type ReactElement } from 'react';

import {
  markNotificationRead,
  markResourceRead,
  refreshNotifications,
  useUnreadNotificationCount,
} from '@/api/notifications';
import { subscribeToFrames } from '@/realtime/frames';
import { useServices } from '@/services';
import { usePushTapStore } from '@/stores/pushTaps';
import { useIsInBackground } from '@/utils/useIsInBackground';

import { NotificationPrompts } from './NotificationPrompts';
import { showAlert } from './showAlert';
import { useOpenResource } from './useOpenResource';

function useAlerts(openResourceId: string | undefined): void {
  const { pushGateway, crashReporter } = useServices();
  useEffect(() => pushGateway.onReceive(() => void refreshNotifications()), [pushGateway]);
  useEffect(
    () =>
      subscribeToFrames((frame) => {
        if (frame.type !== 'notification.new') return;
        showAlert(pushGateway, frame.notification, openResourceId).catch((error: unknown) =>
          crashReporter.captureException(error),
        );
      }),
    [pushGateway, crashReporter, openResourceId],
  );
}

function useMarkTappedRead(): void {
  const notificationId = usePushTapStore((state) => state.notificationId);
  useEffect(() => {
    if (!notificationId) return;
    usePushTapStore.setState({ notificationId: null });
    void markNotificationRead(notificationId);
  }, [notificationId]);
}

/** A user who reaches a target by any route, such as an email's link, has seen its notifications. */
function useMarkResourceRead(resourceId: string | undefined): void {
  const unreadCount = useUnreadNotificationCount();
  const isInBackground = useIsInBackground();
  useEffect(() => {
    if (resourceId && unreadCount > 0 && !isInBackground) void markResourceRead(resourceId);
  }, [resourceId, unreadCount, isInBackground]);
}

/** Mounted while the account is active, inside the navigation container. */
export function NotificationListener(): ReactElement {
  const { screenName, resourceId } = useOpenResource();
  useAlerts(resourceId);
  useMarkTappedRead();
  // Reading a conversation's messages marks its notifications on the server.
  useMarkResourceRead(screenName === 'Conversation' ? undefined : resourceId);
  return <NotificationPrompts />;
}
