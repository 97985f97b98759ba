import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False during launch and under a system dialog, when iOS reports "inactive". */
export function useIsInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
}
