import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/ui/Icon';
import { PressableScale } from '@/ui/PressableScale';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { radii, sizes, spacing, useIsNarrowScreen, useTheme } from '@/ui/theme';

import { type ButtonVariant, getButtonColors } from './variants';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner in place of the label and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** The state of a toggle button. */
  selected?: boolean;
  /** Shares the free width of a row. */
  grow?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  busy = false,
  disabled = false,
  selected,
  grow = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = getButtonColors(useTheme(), disabled ? 'disabled' : variant);
  const isNarrow = useIsNarrowScreen();
  const hasLargeLabel = size === 'large' && !(grow && isNarrow);
  const iconSize = hasLargeLabel ? 24 : 20;
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={busy}
      aria-selected={selected}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, grow && styles.grow, style]}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          grow && styles.narrowPadding,
          { backgroundColor: colors.background, borderColor: colors.border ?? 'transparent' },
        ]}
      >
        <View style={[styles.content, busy && styles.hidden]}>
          {icon && <Icon name={icon} size={iconSize} color={colors.icon} />}
          <Text
            variant={hasLargeLabel ? 'button' : 'smallButton'}
            align="center"
            style={{ color: colors.label }}
          >
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={colors.icon} />}
        </View>
        {busy && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.content]}>
            <Spinner color={colors.label} />
          </View>
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
  pill: {
    borderRadius: radii.pill,
    borderWidth: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.gutter },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card },
  narrowPadding: { paddingHorizontal: spacing.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
});
