import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/ui/theme';

/** The pinned area for a screen's main action. It pads the bottom safe area. */
export function ScreenFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: insets.bottom + FOOTER_PADDING }]}
    >
      {children}
    </View>
  );
}

const FOOTER_PADDING = 12;

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: FOOTER_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
