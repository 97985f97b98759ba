import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { createStyles, playLightHaptic, radii, sizes, spacing, useTheme } from '@/ui/theme';

/** The round mark of a checkbox or a radio option. */
export function CheckIndicator({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.indicator, checked && styles.checkedIndicator]}>
      {checked && <Icon name="check" size={17} color={colors.onPrimary} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Strikes the label through while checked, as in a to-do list. */
  strikesThrough?: boolean;
  /** Goes between the mark and the label, such as an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
  onLongPress?: () => void;
}

export function Checkbox({
  label,
  description,
  checked,
  onChange,
  strikesThrough = false,
  leading,
  trailing,
  disabled,
  onLongPress,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  const isStruck = strikesThrough && checked;
  return (
    <PressableScale
      role="checkbox"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={checked}
      disabled={disabled}
      onLongPress={onLongPress}
      onPress={() => {
        playLightHaptic();
        onChange(!checked);
      }}
      style={styles.row}
    >
      <CheckIndicator checked={checked} />
      {leading}
      <Column grow gap="none">
        <Text tone={isStruck ? 'secondary' : 'default'} style={isStruck && styles.struck}>
          {label}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </Column>
      {trailing}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  indicator: {
    width: 23,
    height: 23,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedIndicator: { backgroundColor: colors.accent },
  struck: { textDecorationLine: 'line-through' },
}));
