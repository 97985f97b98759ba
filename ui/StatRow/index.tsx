import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { sizes, spacing, useIsLargeText, useIsNarrowScreen, useTheme } from '@/ui/theme';

interface StatProps {
  value: string | number;
  label: string;
  /** Puts a star before the value. */
  isRating?: boolean;
  onPress?: () => void;
}

function Stat({ value, label, isRating = false, onPress }: StatProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const style = [styles.stat, useIsLargeText() && styles.largeTextStat];
  const accessibilityLabel = `${value}, ${label}`;
  const content = (
    <>
      <Row gap="xxs">
        {isRating && <Icon name="star-fill" size={18} color={colors.star} />}
        <Text variant="cardTitle">{value}</Text>
      </Row>
      <Text variant={isNarrow ? 'caption' : 'secondary'} align="center">
        {label}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={style}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale accessibilityLabel={accessibilityLabel} onPress={onPress} style={style}>
      {content}
    </PressableScale>
  );
}

/** Figures above their labels, side by side, or two to a line at a large text size. */
export function StatRow({ stats }: { stats: StatProps[] }): ReactElement {
  return (
    <Row wrap gap="sm" align="flex-start" style={styles.row}>
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', paddingTop: spacing.sm },
  stat: { flexGrow: 1, alignItems: 'center', minHeight: sizes.touchTarget },
  largeTextStat: { minWidth: '48%', paddingHorizontal: spacing.xs },
});
