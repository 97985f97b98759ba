import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing, useTheme } from '@/ui/theme';

interface ColumnProps extends ViewProps {
  gap?: Spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  grow = false,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, grow && styles.grow, style]} />;
}

export function Row({
  align = 'center',
  wrap = false,
  style,
  ...columnProps
}: ColumnProps & { wrap?: boolean }): ReactElement {
  return <Column {...columnProps} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator(): ReactElement {
  return <View style={styles.cardSeparator} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1 },
  cardSeparator: { height: spacing.lg },
});
