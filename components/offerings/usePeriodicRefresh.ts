import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Query } from '@/api';

export const REFRESH_INTERVAL_MS = 15_000;

/** Refetches while the screen is focused, for a viewer whom the server sends no `resource.changed`. */
export function usePeriodicRefresh({ error, refresh }: Query<unknown>): void {
  // A failed query has its own retry schedule.
  const isEnabled = useIsFocused() && error === undefined;
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setInterval(() => void refresh(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, refresh]);
}
