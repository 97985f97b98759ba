/** Returns the count on the bell. */
export function useUnreadNotificationCount(): number {
  return 0;
}
