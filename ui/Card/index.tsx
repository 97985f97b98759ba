import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePressScale } from '@/ui/PressableScale/usePressScale';
import { type Hue, radii, spacing, useTheme } from '@/ui/theme';

interface CardContentProps {
  children: ReactNode;
  /** Rendered below `children` and outside the card's own button, so it can hold controls. */
  footer?: ReactNode;
  /** `outlined` has a border; `filled` is a borderless panel one step darker. */
  variant?: 'outlined' | 'filled';
  hue?: Hue;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface CardPressProps {
  onPress: () => void;
  accessibilityLabel: string;
  onLongPress?: () => void;
  role?: 'button' | 'link';
}

type CardProps = CardContentProps &
  (CardPressProps | { onPress?: undefined; accessibilityLabel?: string });

function useSurfaceStyle({ variant = 'outlined', hue = 'mint' }: CardContentProps): ViewStyle {
  const colors = useTheme().hues[hue];
  return variant === 'filled'
    ? { backgroundColor: colors.control, borderColor: colors.control }
    : { backgroundColor: colors.surface, borderColor: colors.border };
}

function StaticCard(props: CardContentProps): ReactElement {
  const surfaceStyle = useSurfaceStyle(props);
  return (
    <View testID={props.testID} style={[styles.card, styles.content, surfaceStyle, props.style]}>
      {props.children}
      {props.footer}
    </View>
  );
}

function PressableCard(props: CardContentProps & CardPressProps): ReactElement {
  const { children, footer, onPress, onLongPress, accessibilityLabel, role = 'button' } = props;
  const surfaceStyle = useSurfaceStyle(props);
  const { pressStyle, pressHandlers } = usePressScale();
  const handlers = { ...pressHandlers, onPress: () => onPress(), onLongPress };
  const hasFooter = Boolean(footer);
  return (
    <Animated.View
      testID={props.testID}
      style={[styles.card, surfaceStyle, props.style, pressStyle]}
    >
      <Pressable
        {...handlers}
        role={role}
        aria-label={accessibilityLabel}
        style={[styles.content, hasFooter && styles.contentAboveFooter]}
      >
        {children}
      </Pressable>
      {hasFooter && (
        // Not an accessibility element, so screen readers reach the controls inside it.
        <Pressable
          {...handlers}
          accessible={false}
          tabIndex={-1}
          style={[styles.content, styles.footer]}
        >
          {footer}
        </Pressable>
      )}
    </Animated.View>
  );
}

export function Card(props: CardProps): ReactElement {
  return props.onPress ? <PressableCard {...props} /> : <StaticCard {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1 },
  content: { padding: spacing.card, gap: spacing.md },
  contentAboveFooter: { paddingBottom: 0 },
  footer: { paddingTop: spacing.md },
});
