import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, useBadgeLabel } from '@/ui/Badge';
import { type ButtonVariant, getButtonColors } from '@/ui/Button/variants';
import { Icon, type IconName } from '@/ui/Icon';
import { PressableScale } from '@/ui/PressableScale';
import { Spinner } from '@/ui/Spinner';
import { radii, sizes, useTheme } from '@/ui/theme';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` matches the height of a large `Button`. */
  size?: 'small' | 'large';
  badgeCount?: number;
  busy?: boolean;
  disabled?: boolean;
  selected?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'tonal',
  size = 'small',
  badgeCount = 0,
  busy = false,
  disabled = false,
  selected,
}: IconButtonProps): ReactElement {
  const colors = getButtonColors(useTheme(), disabled ? 'disabled' : variant);
  const label = useBadgeLabel(accessibilityLabel, badgeCount);
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-busy={busy}
      aria-selected={selected}
      disabled={disabled || busy}
      onPress={onPress}
    >
      <View
        style={[
          styles.circle,
          styles[size],
          { backgroundColor: colors.background, borderColor: colors.border ?? 'transparent' },
        ]}
      >
        {busy ? <Spinner color={colors.icon} /> : <Icon name={icon} color={colors.icon} />}
      </View>
      <Badge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: sizes.button, height: sizes.button },
  badge: { position: 'absolute', top: -3, right: -4 },
});
