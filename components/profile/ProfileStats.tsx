import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { sizes, spacing, useIsLargeText, useIsNarrowScreen } from '@/ui/theme';

import type { ProfileFigure } from './useProfileFigures';

function Stat({ value, label, onPress }: ProfileFigure): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const style = [styles.stat, useIsLargeText() && styles.largeTextStat];
  const accessibilityLabel = `${value}, ${label}`;
  const content = (
    <>
      <Text variant="cardTitle">{value}</Text>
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

export function ProfileStats({ figures }: { figures: ProfileFigure[] }): ReactElement {
  return (
    <Row wrap gap="sm" align="flex-start" style={styles.row}>
      {figures.map((figure) => (
        <Stat key={figure.name} {...figure} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', paddingTop: spacing.sm },
  stat: { flexGrow: 1, alignItems: 'center', minHeight: sizes.touchTarget },
  largeTextStat: { minWidth: '48%', paddingHorizontal: spacing.xs },
});
