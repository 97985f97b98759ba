import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/ui/accessibility/useAnnouncement';
import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { type Hue, radii, spacing, useTheme } from '@/ui/theme';

interface BannerProps {
  message: string;
  icon?: IconName;
  hue?: Hue;
}

/** A slim status line for a screen's `banner` slot. The defaults are the offline style. */
export function Banner({ message, icon = 'cloud_off', hue = 'amber' }: BannerProps): ReactElement {
  const colors = useTheme().hues[hue];
  useAnnouncement(message);
  return (
    <Row role="status" style={[styles.banner, { backgroundColor: colors.control }]}>
      <Icon name={icon} size={19} color={colors.icon} />
      <Text variant="secondary" tone="default" hue={hue} grow>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 38,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
