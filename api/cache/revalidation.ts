import { AppState } from 'react-native';

import type { Unsubscribe } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';

import { saveCache } from './persistence';
import { invalidate } from './updates';

/** Refetches mounted queries on foreground and on reconnect, and saves the cache on background. */
export function startCacheRevalidation(): Unsubscribe {
  // iOS also reports "inactive" and then "active" around system dialogs, which need no refetch.
  let wasInBackground = AppState.currentState === 'background';

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      wasInBackground = true;
      void saveCache();
    } else if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      void invalidate('*');
    }
  });
  const unsubscribeConnectivity = useConnectivityStore.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) void invalidate('*');
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeConnectivity();
  };
}
