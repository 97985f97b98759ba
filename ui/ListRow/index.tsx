import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { type Hue, sizes, spacing, useIsLargeText } from '@/ui/theme';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Usually an `Avatar` or an `IconAvatar`. */
  leading?: ReactNode;
  /** Follows the title on its line, such as a small `Chip`. */
  titleAccessory?: ReactNode;
  /** A line below the subtitle. */
  details?: ReactNode;
  /** Content that is part of the row's button, such as a time or a `Badge`. */
  trailing?: ReactNode;
  /** Controls of their own, rendered outside the row's button. */
  actions?: ReactNode;
  /** Shows the subtitle in the main text color, as for an unread item. */
  emphasized?: boolean;
  /** 0 for no limit. */
  titleLines?: number;
  subtitleLines?: number;
  /** Removes the vertical padding, for use inside a `Card`. */
  compact?: boolean;
  hue?: Hue;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  titleAccessory,
  details,
  trailing,
  actions,
  emphasized = false,
  titleLines = 2,
  subtitleLines = 2,
  compact = false,
  hue,
  onPress,
  onLongPress,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
}: ListRowProps): ReactElement {
  const wrapsActions = useIsLargeText() && Boolean(actions);
  const contentStyle = [
    styles.content,
    !compact && styles.padded,
    wrapsActions && styles.wideContent,
  ];
  const content = (
    <>
      {leading}
      <Column grow gap="none">
        <Row gap="sm">
          <Text variant="rowTitle" hue={hue} numberOfLines={titleLines} style={styles.title}>
            {title}
          </Text>
          {titleAccessory ? <View>{titleAccessory}</View> : null}
        </Row>
        {subtitle ? (
          <Text
            variant="secondary"
            hue={hue}
            tone={emphasized ? 'default' : 'secondary'}
            numberOfLines={subtitleLines}
          >
            {subtitle}
          </Text>
        ) : null}
        {details}
      </Column>
      {trailing}
    </>
  );
  return (
    <Row
      gap="sm"
      wrap={wrapsActions}
      justify="flex-end"
      style={wrapsActions && !compact && styles.wrappedRow}
    >
      {onPress ? (
        <PressableScale
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </PressableScale>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions ? <Row gap="sm">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  // Sends actions that need more of the width to a line of their own.
  wideContent: { minWidth: '70%' },
  wrappedRow: { paddingBottom: spacing.lg },
  title: { minWidth: 0 },
  padded: { paddingVertical: spacing.md },
});
