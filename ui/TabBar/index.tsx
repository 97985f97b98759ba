import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_ROLE } from '@/ui/accessibility/tabRole';
import { Badge, useBadgeLabel } from '@/ui/Badge';
import { Icon, type IconName } from '@/ui/Icon';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import {
  createStyles,
  playLightHaptic,
  radii,
  spacing,
  useIsNarrowScreen,
  useTheme,
} from '@/ui/theme';

/** On a narrow phone, the longest label is wider than its column. */
const LABEL_OVERHANG = 8;
/** Larger labels would touch. At accessibility sizes, iOS enlarges a label on a long press. */
const MAX_LABEL_FONT_SCALE = 1.1;

export interface TabBarItem {
  key: string;
  label: string;
  icon: IconName;
  selectedIcon?: IconName;
  badgeCount?: number;
}

interface TabProps {
  item: TabBarItem;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ item, isSelected, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const { label, icon, selectedIcon = icon, badgeCount = 0 } = item;
  const accessibilityLabel = useBadgeLabel(label, badgeCount);
  return (
    <PressableScale
      role={TAB_ROLE}
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.iconArea}>
        {isSelected && <View style={styles.selectedPill} />}
        <View>
          <Icon
            name={isSelected ? selectedIcon : icon}
            color={isSelected ? colors.text : colors.accent}
          />
        </View>
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <View style={styles.labelArea}>
        <Text
          variant="caption"
          tone={isSelected ? 'default' : 'secondary'}
          weight={isSelected ? 'bold' : 'medium'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={isNarrow ? 1 : MAX_LABEL_FONT_SCALE}
          style={isNarrow ? styles.narrowLabel : styles.label}
        >
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

interface TabBarProps {
  items: readonly TabBarItem[];
  selectedKey: string;
  onSelect: (key: string) => void;
  /** The round button between the two halves of `items`. */
  action: { label: string; onPress: () => void };
}

export function TabBar({ items, selectedKey, onSelect, action }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const middleIndex = Math.ceil(items.length / 2);
  const tabs = items.map((item) => (
    <Tab
      key={item.key}
      item={item}
      isSelected={item.key === selectedKey}
      onPress={() => {
        playLightHaptic();
        onSelect(item.key);
      }}
    />
  ));
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {tabs.slice(0, middleIndex)}
      <View style={styles.column}>
        <PressableScale
          accessibilityLabel={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Icon name="add" color={colors.onPrimary} />
        </PressableScale>
      </View>
      {tabs.slice(middleIndex)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: 8,
    paddingHorizontal: LABEL_OVERHANG,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  iconArea: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center' },
  selectedPill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  labelArea: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: -LABEL_OVERHANG },
  label: { fontSize: 11 },
  narrowLabel: { fontSize: 10 },
  action: {
    width: 48,
    height: 48,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
