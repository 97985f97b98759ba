import { create } from 'zustand';

export const useDeepLinkStore = create<{ pendingUrl: string | null }>(() => ({ pendingUrl: null }));

/** Opens an `etal://` URL: at once when signed in, otherwise after sign-in and profile setup. */
export function openDeepLink(url: string): void {
  useDeepLinkStore.setState({ pendingUrl: url });
}
