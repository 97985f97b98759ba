/** Returns the count on the Messages tab. */
export function useUnreadMessageCount(): number {
  return 0;
}
