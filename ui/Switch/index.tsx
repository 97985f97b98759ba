import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PressableScale } from '@/ui/PressableScale';
import { createStyles, DISABLED_OPACITY, playLightHaptic, radii, sizes } from '@/ui/theme';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

/** The drawing of a switch, for a row that is itself the control. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
    </View>
  );
}

interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({
  accessibilityLabel,
  value,
  onChange,
  disabled = false,
}: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playLightHaptic();
        onChange(!value);
      }}
      style={styles.target}
    >
      <View style={disabled && styles.disabled}>
        <SwitchIndicator value={value} />
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    width: 50,
    height: 30,
    padding: 3,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 21, height: 21, borderRadius: radii.pill, backgroundColor: colors.accent },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
