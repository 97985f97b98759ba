import { create } from 'zustand';

import type { PushMessage } from '@/services';

import { openDeepLink } from './deepLinks';

/** Holds a tapped notification until the account is active and it can be marked as read. */
export const usePushTapStore = create<{ notificationId: string | null }>(() => ({
  notificationId: null,
}));

export function openPushMessage({ id, url }: PushMessage): void {
  usePushTapStore.setState({ notificationId: id });
  openDeepLink(url);
}
