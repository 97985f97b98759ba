import type { ScreenRegistry } from '@/app/navigation/types';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsScreens = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
} satisfies Partial<ScreenRegistry>;
