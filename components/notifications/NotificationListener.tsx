/** Mounted while the account is active, inside the navigation container. */
export function NotificationListener(): null {
  return null;
}
