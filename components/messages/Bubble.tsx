import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '@/ui/theme';

export type BubbleVariant = 'received' | 'sent' | 'pending' | 'placeholder';

interface BubbleProps {
  variant: BubbleVariant;
  isOwn: boolean;
  accessibilityLabel: string;
  /** Lets an image reach the edges. */
  isFlush?: boolean;
  onPress?(): void;
  onLongPress(): void;
  children: ReactNode;
}

export function Bubble({
  variant,
  isOwn,
  accessibilityLabel,
  isFlush = false,
  onPress,
  onLongPress,
  children,
}: BubbleProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      aria-label={accessibilityLabel}
      accessibilityActions={[{ name: 'longpress', label: t('actions.options') }]}
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.bubble,
        styles[variant],
        isFlush && styles.flush,
        isOwn ? styles.own : styles.other,
        pressed && styles.pressed,
      ]}
    >
      <View style={!isFlush && styles.content}>{children}</View>
    </Pressable>
  );
}

const TAIL_RADIUS = 6;

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '80%',
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // Plots and scans are often white, like the screen behind them.
  flush: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.control },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS },
  received: { backgroundColor: colors.control },
  sent: { backgroundColor: colors.primary },
  pending: { backgroundColor: colors.selected },
  placeholder: { borderWidth: 1, borderColor: colors.border },
  pressed: { opacity: 0.8 },
}));
