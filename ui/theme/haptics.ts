import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** For selecting an option. */
export function playLightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

/** For accepting and completing. */
export function playHeavyHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Heavy);
}
