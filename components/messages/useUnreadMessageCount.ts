import { useQuery } from '@/api';

/** Returns the count on the Messages tab. */
export function useUnreadMessageCount(): number {
  return useQuery('/conversations/unread-count', {}).data?.unreadCount ?? 0;
}
