import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, useTheme } from '@/ui/theme';

interface SpinnerProps {
  color?: string;
  /** Adds space around the spinner, as in the footer of a list. */
  padded?: boolean;
}

export function Spinner({ color, padded = false }: SpinnerProps): ReactElement {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={color ?? colors.accent}
      style={padded && styles.padded}
    />
  );
}

const styles = StyleSheet.create({ padded: { padding: spacing.gutter } });
