import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const LINK_LIFETIME_MS = 24 * 60 * 60_000;

interface DeepLinkState {
  pendingUrl: string | null;
  receivedAtMs: number;
}

/** It is stored because the system can end the app during sign-up. No user owns the device then. */
export const useDeepLinkStore = create<DeepLinkState>()(
  persist<DeepLinkState>(() => ({ pendingUrl: null, receivedAtMs: 0 }), {
    name: 'pendingDeepLink',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    // The link that launched the app can arrive while the stored one is being read.
    merge: (stored, current) => (current.pendingUrl ? current : Object.assign({}, current, stored)),
  }),
);

/** Opens a link to a screen: at once when signed in, otherwise after sign-in and profile setup. */
export function openDeepLink(url: string): void {
  useDeepLinkStore.setState({ pendingUrl: url, receivedAtMs: Date.now() });
}

export function clearPendingDeepLink(): void {
  useDeepLinkStore.setState({ pendingUrl: null });
  useDeepLinkStore.persist.clearStorage();
}

/** Loads the link that an earlier launch could not open, and deletes it if it has expired. */
export async function loadPendingDeepLink(): Promise<void> {
  await useDeepLinkStore.persist.rehydrate();
  if (Date.now() - useDeepLinkStore.getState().receivedAtMs > LINK_LIFETIME_MS) {
    clearPendingDeepLink();
  }
}
