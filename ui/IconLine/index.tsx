import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { type Hue, MAX_FONT_SCALE, typography, useTheme } from '@/ui/theme';

/** An icon as tall as one line of secondary text, which aligns it with the first of several. */
export function LineIcon({ name, hue = 'mint' }: { name: IconName; hue?: Hue }): ReactElement {
  const { hues } = useTheme();
  const { fontScale } = useWindowDimensions();
  const lineHeight = typography.secondary.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.icon, { height: lineHeight }]}>
      <Icon name={name} size={17} color={hues[hue].icon} />
    </View>
  );
}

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
  return (
    <Row gap="xs" align="flex-start" style={styles.line}>
      <LineIcon name={icon} hue={hue} />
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
