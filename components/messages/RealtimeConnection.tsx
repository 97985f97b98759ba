/** Mounted while the account is active, inside the navigation container. */
export function RealtimeConnection(): null {
  return null;
}
