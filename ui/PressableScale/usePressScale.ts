import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.95;
const PRESSED_OPACITY = 0.7;
const SPRING = { damping: 30, stiffness: 400, mass: 1 };

interface PressScale {
  pressStyle: AnimatedStyle<ViewStyle>;
  pressHandlers: { onPressIn: () => void; onPressOut: () => void };
}

/** Press feedback: a spring to 95%, or a lower opacity when the system asks for reduced motion. */
export function usePressScale(): PressScale {
  const isMotionReduced = useReducedMotion();
  const isPressed = useSharedValue(false);
  const scale = useSharedValue(1);

  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: isPressed.get() ? PRESSED_OPACITY : 1 }
      : { transform: [{ scale: scale.get() }] },
  );

  function setPressed(value: boolean): void {
    isPressed.set(value);
    scale.set(withSpring(value ? PRESSED_SCALE : 1, SPRING));
  }

  return {
    pressStyle,
    pressHandlers: { onPressIn: () => setPressed(true), onPressOut: () => setPressed(false) },
  };
}
