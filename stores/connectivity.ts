import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

import type { Unsubscribe } from '@/services';

export const useConnectivityStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}

export function startConnectivityMonitor(): Unsubscribe {
  // By default NetInfo polls a third-party host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while the state is unknown, which must not block writes.
    useConnectivityStore.setState({ isOnline: isConnected !== false });
  });
}
