import type { StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';

export function getScreenOptions(
  isModal: boolean,
  isMotionReduced: boolean,
): StackNavigationOptions {
  const options: StackNavigationOptions = isModal
    ? { animation: 'slide_from_bottom', gestureEnabled: false }
    : // By default, `animation: 'none'` also disables swiping back.
      { gestureEnabled: Platform.OS === 'ios' };
  // Without an animation, the stack gives a detached screen `display: 'none'`. That resets the layout
  // of its lists, and leaves nothing to see under a swipe back.
  return isMotionReduced ? { ...options, animation: 'none', detachPreviousScreen: false } : options;
}
