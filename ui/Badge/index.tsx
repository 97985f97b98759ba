import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, createStyles, radii } from '@/ui/theme';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** An unread count. Renders nothing when `count` is 0. */
export function Badge({ count, style }: BadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="bold"
        tone="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** Returns the accessible name of a control that carries a badge. */
export function useBadgeLabel(label: string, unreadCount: number): string {
  const { t } = useTranslation('ui');
  return unreadCount > 0 ? t('labelWithUnread', { label, unreadCount }) : label;
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
