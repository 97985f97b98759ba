import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePressScale } from './usePressScale';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Its role is `button` unless `role` says otherwise. */
export function PressableScale({
  accessibilityLabel,
  onPress,
  role = 'button',
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const { pressStyle, pressHandlers } = usePressScale();
  return (
    <AnimatedPressable
      {...pressableProps}
      {...pressHandlers}
      role={role}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[style, pressStyle]}
    />
  );
}
