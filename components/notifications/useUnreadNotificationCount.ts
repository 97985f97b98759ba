import { useQuery } from '@/api';

/** Returns the count on the bell. */
export function useUnreadNotificationCount(): number {
  return useQuery('/notifications/unread-count', {}).data?.unreadCount ?? 0;
}
