import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PagedList, Schemas } from '@/api';
import { useIsOnline } from '@/stores/connectivity';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { createStyles, spacing } from '@/ui/theme';
import { formatLongDate, getDaysUntil } from '@/utils/dates';

export const DaySeparator = memo(function DaySeparator({
  timestamp,
}: {
  timestamp: string;
}): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const recentLabels = [t('thread.today'), t('thread.yesterday')];
  return (
    <Text variant="label" role="heading" align="center" style={styles.label}>
      {recentLabels[Math.max(0, -getDaysUntil(timestamp))] ?? formatLongDate(timestamp)}
    </Text>
  );
});

/** Stands above the oldest loaded message. */
export function HistoryStatus({
  messages,
}: {
  messages: PagedList<Schemas['Message']>;
}): ReactElement | null {
  const { t } = useTranslation(['messages', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const firstPageError = messages.data ? undefined : messages.error;
  if (!isOnline) return null;
  if (firstPageError ?? messages.loadMoreError) {
    return (
      <Column align="center" style={styles.label}>
        <Text variant="secondary">{t('thread.loadFailed')}</Text>
        <Button
          label={t('common:actions.retry')}
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={() => void (firstPageError ? messages.refresh() : messages.loadMore())}
        />
      </Column>
    );
  }
  return messages.hasMore || !messages.data ? <Spinner padded /> : null;
}

export function UnreadDivider(): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <Row style={styles.label}>
      <View style={styles.rule} />
      <Text
        variant="label"
        hue="mint"
        tone="default"
        role="heading"
        accessibilityLabel={t('thread.newLabel')}
      >
        {t('thread.new')}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { marginTop: spacing.lg, marginBottom: spacing.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
