import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Calls `onBack` instead of navigating when Android's back button is pressed. Android calls the
 * most recent subscriber, so a new `onBack` must not subscribe again and overtake an open sheet.
 */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
