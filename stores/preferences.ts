import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type AppearancePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  appearance: AppearancePreference;
}

/** Settings of the device, which outlive a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist((): PreferencesState => ({ appearance: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setAppearance(appearance: AppearancePreference): void {
  usePreferencesStore.setState({ appearance });
}
