import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkedText } from '@/components/common/LinkedText';
import { UploadProgress } from '@/components/files/UploadProgress';
import { removeOutboxEntry, retryOutboxEntry, type OutboxEntry } from '@/realtime/outbox';
import { useUploadProgressStore } from '@/realtime/uploads';
import { useActionMenu } from '@/ui/ActionMenu';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { playLightHaptic, spacing, useTheme } from '@/ui/theme';

import { Bubble } from './Bubble';
import { copyText } from './copyText';
import { FileSummary } from './FileSummary';

function OutboxStatusLine({
  entry,
  isUploading,
}: {
  entry: OutboxEntry;
  isUploading: boolean;
}): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { colors } = useTheme();
  const { status, failureMessage } = entry;
  const hasFailed = status === 'failed';
  const label = t(`status.${status === 'uploading' && !isUploading ? 'queued' : status}`);
  return (
    <Column gap="sm" align="flex-end" style={styles.status}>
      <Row gap="xs" style={styles.statusLine}>
        <Icon
          name={hasFailed ? 'error' : 'schedule'}
          size={16}
          color={hasFailed ? colors.danger : colors.accent}
        />
        <Text
          variant="caption"
          tone={hasFailed ? 'danger' : 'secondary'}
          role={hasFailed ? 'alert' : undefined}
        >
          {hasFailed && failureMessage ? `${label}. ${failureMessage}` : label}
        </Text>
      </Row>
      {(hasFailed || status === 'delayed') && (
        <Row gap="sm" justify="flex-end" wrap>
          {hasFailed && (
            <Button
              label={t('actions.discard')}
              variant="text"
              size="small"
              onPress={() => removeOutboxEntry(entry.clientId)}
            />
          )}
          <Button
            label={t('common:actions.retry')}
            icon="refresh"
            variant="tonal"
            size="small"
            onPress={() => retryOutboxEntry(entry.clientId)}
          />
        </Row>
      )}
    </Column>
  );
}

/** A message that the server has not acknowledged. */
export const OutboxRow = memo(function OutboxRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation('messages');
  const actionMenu = useActionMenu();
  const { clientId, body, file, status } = entry;
  const isUploading = useUploadProgressStore(
    (fractions) => file !== undefined && fractions[file.id] !== undefined,
  );

  function showMenu(): void {
    playLightHaptic();
    actionMenu.show({
      actions: [
        body !== '' && {
          label: t('actions.copy'),
          icon: 'content_copy',
          onPress: () => void copyText(body),
        },
        // A message in flight may already be stored.
        status !== 'sending' &&
          status !== 'delayed' && {
            label: t('actions.discard'),
            icon: 'delete',
            destructive: true,
            onPress: () => removeOutboxEntry(clientId),
          },
      ],
    });
  }

  return (
    <View>
      <Bubble
        variant="pending"
        isOwn
        accessibilityLabel={`${t('thread.you')}: ${body || file?.fileName}`}
        onLongPress={showMenu}
      >
        {file && <FileSummary file={file} variant="pending" />}
        {file && <UploadProgress file={file} />}
        {body !== '' && <LinkedText onLinkLongPress={showMenu}>{body}</LinkedText>}
      </Bubble>
      <OutboxStatusLine entry={entry} isUploading={isUploading} />
    </View>
  );
});

const styles = StyleSheet.create({
  status: { marginTop: spacing.sm },
  statusLine: { maxWidth: '80%' },
});
