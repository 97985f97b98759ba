import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OutboxEntry } from '@/realtime/outbox';
import { discardMessage, retryMessage } from '@/realtime/outboxActions';
import { useUploadProgressStore } from '@/realtime/uploads';
import { useServices } from '@/services';
import { useActionMenu } from '@/ui/ActionMenu';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Layout';
import { ProgressBar } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { playLightHaptic, spacing, useTheme } from '@/ui/theme';

import { Bubble } from './Bubble';
import { copyText } from './copyText';
import { FileSummary } from './FileSummary';
import { MessageText } from './MessageText';

function UploadProgress({ clientId, name }: { clientId: string; name: string }): ReactElement {
  const { t } = useTranslation('messages');
  const percentage = useUploadProgressStore((state) => Math.round((state[clientId] ?? 0) * 100));
  return (
    <ProgressBar
      accessibilityLabel={t('files.progress', { name })}
      value={percentage}
      total={100}
    />
  );
}

function OutboxStatusLine({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const { status, failureMessage } = entry;
  const hasFailed = status === 'failed';
  const label = t(`status.${status}`);
  return (
    <Row gap="xs" justify="flex-end" style={styles.status}>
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
      {hasFailed && (
        <IconButton
          icon="delete"
          variant="text"
          accessibilityLabel={t('actions.discard')}
          onPress={() => discardMessage(entry.clientId)}
        />
      )}
      {(hasFailed || status === 'delayed') && (
        <Button
          label={t('common:actions.retry')}
          icon="refresh"
          variant="tonal"
          size="small"
          style={styles.retry}
          onPress={() => retryMessage(apiUrl, entry.clientId)}
        />
      )}
    </Row>
  );
}

/** A message that the server has not acknowledged. */
export const OutboxRow = memo(function OutboxRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation('messages');
  const actionMenu = useActionMenu();
  const { clientId, body, file, status } = entry;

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
            onPress: () => discardMessage(clientId),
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
        {file && status === 'uploading' && (
          <UploadProgress clientId={clientId} name={file.fileName} />
        )}
        {body !== '' && <MessageText text={body} tone="default" onLongPress={showMenu} />}
      </Bubble>
      <OutboxStatusLine entry={entry} />
    </View>
  );
});

const styles = StyleSheet.create({
  status: { marginTop: spacing.sm },
  retry: { flexShrink: 0 },
});
