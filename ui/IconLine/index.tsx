import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { type Hue, typography, useTheme } from '@/ui/theme';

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
  return (
    <Row gap="xs" align="flex-start" style={styles.line}>
      <View style={styles.icon}>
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
  icon: { height: typography.secondary.lineHeight, justifyContent: 'center' },
});
