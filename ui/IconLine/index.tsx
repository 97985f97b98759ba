import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { type Hue, MAX_FONT_SCALE, typography, useTheme } from '@/ui/theme';

interface IconLineProps {
  icon: IconName;
  children: ReactNode;
  hue?: Hue;
  numberOfLines?: number;
}

/** One quiet fact: a small icon and secondary text. */
export function IconLine({
  icon,
  children,
  hue = 'mint',
  numberOfLines,
}: IconLineProps): ReactElement {
  const { hues } = useTheme();
  const { fontScale } = useWindowDimensions();
  const lineHeight = typography.secondary.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Row gap="xs" align="flex-start" style={styles.line}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={17} color={hues[hue].icon} />
      </View>
      <Text variant="secondary" hue={hue} numberOfLines={numberOfLines}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
  icon: { justifyContent: 'center' },
});
