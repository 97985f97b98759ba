import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import { MaxFontScaleContext, Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, sizes, spacing } from '@/ui/theme';
import { useBannerClearance } from '@/ui/Toast/bannerClearance';

export interface ScreenHeaderProps {
  onBack?: () => void;
  onClose?: () => void;
  /** Fills the top row between the back button and `actions`. */
  headerContent?: ReactNode;
  /** Round buttons at the end of the top row. */
  actions?: ReactNode;
  /** Stays below the top row while the content scrolls. */
  banner?: ReactNode;
}

export function ScreenHeader({
  onBack,
  onClose,
  headerContent,
  actions,
  banner,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation('ui');
  const hasTopRow = Boolean(onBack ?? onClose ?? headerContent ?? actions);
  const handleLayout = useBannerClearance(Boolean(banner));
  return (
    <Column onLayout={handleLayout} style={styles.header}>
      {hasTopRow && (
        <Row style={styles.topRow}>
          {onBack && (
            <IconButton icon="arrow_back" accessibilityLabel={t('back')} onPress={onBack} />
          )}
          {onClose && <IconButton icon="close" accessibilityLabel={t('close')} onPress={onClose} />}
          <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
            <View style={styles.headerContent}>{headerContent}</View>
          </MaxFontScaleContext>
          {actions}
        </Row>
      )}
      {banner}
    </Column>
  );
}

export interface ScreenTitleProps {
  title?: string;
  /** A small uppercase line above the title. */
  overline?: string;
  subtitle?: string;
}

export function ScreenTitle({ title, overline, subtitle }: ScreenTitleProps): ReactElement | null {
  if (!title) return null;
  return (
    <Column gap="sm">
      {overline ? (
        <Text variant="label" style={styles.overline}>
          {overline}
        </Text>
      ) : null}
      <Text variant="title">{title}</Text>
      {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  topRow: { minHeight: sizes.touchTarget },
  headerContent: { flex: 1 },
  overline: { marginBottom: spacing.sm },
});
