import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Services, Unsubscribe } from '@/services';

export const useConnectivityStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}

/**
 * On iOS, NetInfo misses a change made in the background, and its `refresh` returns the same cached
 * state. A failed request changes nothing, because no event would follow the server's recovery.
 */
async function probeConnection({ apiUrl, fetch }: Services): Promise<void> {
  const response = await fetch(new Request(`${apiUrl}/healthz`)).catch(() => undefined);
  if (response) useConnectivityStore.setState({ isOnline: true });
}

export function startConnectivityMonitor(services: Services): Unsubscribe {
  // By default NetInfo polls a third-party host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while the state is unknown, which must not block writes.
    useConnectivityStore.setState({ isOnline: isConnected !== false });
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    const { isOnline } = useConnectivityStore.getState();
    if (state === 'active' && !isOnline) void probeConnection(services);
  });

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
