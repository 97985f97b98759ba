import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { type Hue, playLightHaptic, radii, sizes, spacing, useTheme } from '@/ui/theme';

const CHIP_SIZES = {
  small: {
    minHeight: 22,
    paddingHorizontal: 7,
    borderRadius: radii.tag,
    fontSize: 12,
    iconSize: 14,
  },
  medium: {
    minHeight: 30,
    paddingHorizontal: 10,
    borderRadius: radii.chip,
    fontSize: 13,
    iconSize: 16,
  },
  large: {
    minHeight: 38,
    paddingHorizontal: 11,
    borderRadius: radii.chip,
    fontSize: 15,
    iconSize: 18,
  },
} as const;

interface ChipBodyProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Tints the background. Without it an unselected chip is outlined. */
  hue?: Hue;
  size?: keyof typeof CHIP_SIZES;
  selected?: boolean;
  /** Takes the page's colour, to stand out on a filled card. */
  raised?: boolean;
  /** Shown after the label. */
  count?: number;
}

interface ChipProps extends ChipBodyProps {
  /** Selected, with a check mark. */
  ticked?: boolean;
  onPress?: () => void;
  /** Makes the chip a button named "Remove <label>". */
  onRemove?: () => void;
  role?: 'button' | 'link' | 'radio' | 'checkbox';
  disabled?: boolean;
  accessibilityLabel?: string;
}

function ChipBody({
  label,
  icon,
  trailingIcon,
  hue,
  size = 'medium',
  selected = false,
  raised = false,
  count,
}: ChipBodyProps): ReactElement {
  const theme = useTheme();
  const colors = theme.hues[hue ?? 'mint'];
  const { fontSize, iconSize, ...shape } = CHIP_SIZES[size];
  const restingBackground = hue ? colors.control : 'transparent';
  const surface = {
    backgroundColor: selected ? colors.selected : restingBackground,
    borderColor: selected || !hue ? colors.border : colors.control,
  };
  const raisedSurface = { backgroundColor: theme.colors.page, borderColor: theme.colors.page };
  return (
    <View style={[styles.chip, shape, raised ? raisedSurface : surface]}>
      {icon && <Icon name={icon} size={iconSize} color={colors.icon} />}
      <Text
        variant="chip"
        hue={hue}
        tone={selected || raised ? 'default' : 'secondary'}
        weight={selected ? 'semibold' : 'medium'}
        numberOfLines={2}
        style={{ fontSize }}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="chip" hue={hue} tone="secondary" style={styles.count}>
          {count}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={colors.icon} />}
    </View>
  );
}

export function Chip({
  ticked = false,
  onPress,
  onRemove,
  role = 'button',
  disabled,
  accessibilityLabel,
  ...bodyProps
}: ChipProps): ReactElement {
  const { t } = useTranslation('ui');
  const { label, size = 'medium' } = bodyProps;
  const isSelected = ticked || bodyProps.selected === true;
  const body = (
    <ChipBody
      {...bodyProps}
      icon={ticked ? 'check' : bodyProps.icon}
      trailingIcon={onRemove ? 'close' : bodyProps.trailingIcon}
      selected={isSelected || onRemove !== undefined}
    />
  );

  const pressHandler = onRemove ?? onPress;
  if (!pressHandler) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        style={styles.container}
      >
        {body}
      </View>
    );
  }

  // The padding extends the touch target to 44 pt; the negative margin keeps it out of the layout.
  const targetPadding = (sizes.touchTarget - CHIP_SIZES[size].minHeight) / 2;
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <PressableScale
      role={role}
      accessibilityLabel={accessibilityLabel ?? (onRemove ? t('remove', { label }) : label)}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      disabled={disabled}
      onPress={() => {
        playLightHaptic();
        pressHandler();
      }}
      style={[
        styles.container,
        styles.target,
        { paddingVertical: targetPadding, marginVertical: -targetPadding },
      ]}
    >
      {body}
    </PressableScale>
  );
}

export function ChipRow({
  children,
  centered = false,
}: {
  children: ReactNode;
  centered?: boolean;
}): ReactElement {
  return (
    <Row wrap gap="sm" justify={centered ? 'center' : undefined}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', flexShrink: 1 },
  count: { flexShrink: 0 },
  target: { minWidth: sizes.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingVertical: spacing.xxs / 2,
    borderWidth: 1,
  },
});
