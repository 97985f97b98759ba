import { useEffect } from 'react';

import { startRealtime } from '@/realtime/startRealtime';
import { useServices } from '@/services';
import { useSessionStore } from '@/stores/session';

/** Mounted while the account is active, inside the navigation container. */
export function RealtimeConnection(): null {
  const services = useServices();
  const token = useSessionStore((state) => state.token);
  const userId = useSessionStore((state) => state.userId);

  useEffect(
    () => (token && userId ? startRealtime(services, { token, userId }) : undefined),
    [services, token, userId],
  );

  return null;
}
