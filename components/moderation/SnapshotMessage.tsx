import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { useOpenReportedFile } from '@/api/moderation';
import { Button } from '@/ui/Button';
import { IconLine } from '@/ui/IconLine';
import { Text } from '@/ui/Text';
import { createStyles, radii, spacing } from '@/ui/theme';
import { formatDate, formatTime } from '@/utils/dates';
import { formatFileSize } from '@/utils/formatFileSize';

interface SnapshotMessageProps {
  reportId: string;
  message: Schemas['SnapshotMessage'];
  senderName: string;
}

export function SnapshotMessage({
  reportId,
  message,
  senderName,
}: SnapshotMessageProps): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { body, attachment, isReported, isByReporter, sentAt } = message;
  const hue = isReported ? 'red' : undefined;
  const download = useOpenReportedFile(reportId);

  return (
    <View style={[styles.bubble, isByReporter && styles.reporter, isReported && styles.reported]}>
      {isReported && (
        <Text variant="label" hue="red">
          {t('case.reportedMessage')}
        </Text>
      )}
      <Text variant="caption" hue={hue}>
        {[senderName, `${formatDate(sentAt)}, ${formatTime(sentAt)}`].join(' · ')}
      </Text>
      {body ? <Text hue={hue}>{body}</Text> : null}
      {!body && !attachment && <Text tone="secondary">{t('case.unavailableMessage')}</Text>}
      {attachment && (
        <IconLine icon="attach_file" hue={hue}>
          {`${attachment.fileName} · ${formatFileSize(attachment.byteCount)}`}
        </IconLine>
      )}
      {attachment && isReported && (
        <Button
          size="small"
          variant="destructive"
          icon="download"
          label={t('case.openFile')}
          busy={download.isPending}
          onPress={() => void download.run(attachment)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, hues }) => ({
  bubble: {
    width: '88%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  reporter: { alignSelf: 'flex-end' },
  reported: { borderWidth: 1, borderColor: hues.red.border, backgroundColor: hues.red.surface },
}));
