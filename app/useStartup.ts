import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { restoreSession } from '@/api/session';
import { startTokenRevocation } from '@/api/tokenRevocation';
import type { Services } from '@/services';
import { startConnectivityMonitor } from '@/stores/connectivity';
import { loadPendingDeepLink } from '@/stores/deepLinks';
import { loadPendingSignIn } from '@/stores/pendingSignIn';
import { usePreferencesStore } from '@/stores/preferences';
import { openPushMessage } from '@/stores/pushTaps';
import { fontAssets } from '@/ui/theme';

import { startDeepLinkListener } from './navigation/linking';

/** A failed step is reported and skipped: the app works with system fonts, or after a new sign-in. */
async function loadStoredState(services: Services): Promise<void> {
  const results = await Promise.allSettled([
    loadAsync(fontAssets),
    usePreferencesStore.persist.rehydrate(),
    loadPendingSignIn(),
    loadPendingDeepLink(),
    restoreSession(services),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') services.crashReporter.captureException(result.reason);
  }
}

/** Returns true once fonts, preferences, the session and its cache are loaded. */
export function useStartup(services: Services): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => startConnectivityMonitor(services), [services]);
  useEffect(() => startTokenRevocation(services), [services]);
  useEffect(() => startDeepLinkListener(), []);
  useEffect(() => services.pushGateway.onTap(openPushMessage), [services]);
  useEffect(() => {
    void loadStoredState(services).then(() => setIsLoaded(true));
  }, [services]);

  return isLoaded;
}
