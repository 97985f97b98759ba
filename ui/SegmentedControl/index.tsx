import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TAB_ROLE } from '@/ui/accessibility/tabRole';
import { Badge, useBadgeLabel } from '@/ui/Badge';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  playLightHaptic,
  radii,
  sizes,
  spacing,
  useIsLargeText,
  useIsNarrowScreen,
} from '@/ui/theme';

const MAX_LARGE_TEXT_COLUMN_COUNT = 3;

interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  badgeCount?: number;
}

interface SegmentProps {
  label: string;
  badgeCount?: number;
  isSelected: boolean;
  isHalfWidth: boolean;
  onPress: () => void;
}

function Segment({
  label,
  badgeCount = 0,
  isSelected,
  isHalfWidth,
  onPress,
}: SegmentProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const accessibilityLabel = useBadgeLabel(label, badgeCount);
  return (
    <PressableScale
      role={TAB_ROLE}
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.segment, isHalfWidth && styles.halfWidth]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Text
          variant={isNarrow ? 'chip' : 'smallButton'}
          tone={isSelected ? 'default' : 'secondary'}
          weight={isSelected ? 'semibold' : 'medium'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
      <Badge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isGrid = useIsLargeText() && options.length > MAX_LARGE_TEXT_COLUMN_COUNT;
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      style={[styles.track, isGrid && styles.grid]}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          badgeCount={option.badgeCount}
          isSelected={option.value === value}
          isHalfWidth={isGrid}
          onPress={() => {
            playLightHaptic();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  grid: { flexWrap: 'wrap', borderRadius: radii.sheet },
  halfWidth: { width: '50%' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget + spacing.xxs,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: colors.page },
  badge: { position: 'absolute', top: -spacing.xs, right: 0 },
}));
