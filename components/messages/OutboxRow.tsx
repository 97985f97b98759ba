import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OutboxEntry } from '@/realtime/outbox';
import { discardMessage, retryMessage } from '@/realtime/outboxActions';
import { useUploadProgressStore } from '@/realtime/uploads';
import { useActionMenu } from '@/ui/ActionMenu';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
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
  const { status, failureMessage } = entry;
  const hasFailed = status === 'failed';
  const label = t(`status.${status}`);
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
              onPress={() => discardMessage(entry.clientId)}
            />
          )}
          <Button
            label={t('common:actions.retry')}
            icon="refresh"
            variant="tonal"
            size="small"
            onPress={() => retryMessage(entry.clientId)}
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
  statusLine: { maxWidth: '80%' },
});
