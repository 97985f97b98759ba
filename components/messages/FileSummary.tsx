import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { useIsLargeText, useTheme } from '@/ui/theme';
import { formatFileSize } from '@/utils/formatFileSize';

import type { BubbleVariant } from './Bubble';

interface FileSummaryProps {
  file: { fileName: string; byteCount: number };
  /** The background that it is drawn on. */
  variant: BubbleVariant;
  isBusy?: boolean;
}

export function FileSummary({ file, variant, isBusy = false }: FileSummaryProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const tone = variant === 'sent' ? 'onPrimary' : 'default';
  const iconColor = variant === 'sent' ? colors.onPrimary : colors.accent;
  return (
    <Row style={styles.shrink}>
      {isBusy ? (
        <Spinner color={iconColor} />
      ) : (
        <Icon name="description" size={28} color={iconColor} />
      )}
      <Column gap="none" style={styles.shrink}>
        <Text
          variant="rowTitle"
          tone={tone}
          numberOfLines={isLargeText ? 0 : 1}
          ellipsizeMode="middle"
        >
          {file.fileName}
        </Text>
        <Text variant="secondary" tone={variant === 'received' ? 'secondary' : tone}>
          {formatFileSize(file.byteCount)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
