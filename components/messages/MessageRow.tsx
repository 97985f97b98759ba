import { LinkedText } from '@/components/common/LinkedText';
import { splitLinks } from '@/components/common/splitLinks';
import { useAttachmentActions } from '@/components/files/useAttachmentActions';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { useActionMenu } from '@/ui/ActionMenu';
import { Text } from '@/ui/Text';
import { playLightHaptic, spacing } from '@/ui/theme';
import { formatTime } from '@/utils/dates';
import { openExternalUrl } from '@/utils/openExternalUrl';

import { AttachmentImage } from './AttachmentImage';
import { Bubble } from './Bubble';
import { copyText } from './copyText';
import { getPlaceholder } from './describeMessage';
import { FileSummary } from './FileSummary';
import { useConfirmFileDeletion } from './useConfirmFileDeletion';

const MAX_MENU_LINK_COUNT = 3;

interface MessageRowProps {
  message: Schemas['Message'];
  otherMemberName: string;
  isOwn: boolean;
  isRead: boolean;
  /** The last message of a group carries the time and the read state. */
  endsGroup: boolean;
}

export const MessageRow = memo(function MessageRow({
  message,
  otherMemberName,
  isOwn,
  isRead,
  endsGroup,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const actionMenu = useActionMenu();
  const { body, attachment } = message;
  const { isDownloading, openFile, shareFile } = useAttachmentActions();
  const confirmFileDeletion = useConfirmFileDeletion();
  // The list recycles rows, so the state names the image that it belongs to.
  const [brokenImageId, setBrokenImageId] = useState<string>();
  const showsImage = attachment?.isImage === true && attachment.id !== brokenImageId;
  const placeholder = getPlaceholder(message);
  const variant = isOwn ? 'sent' : 'received';
  const senderName = isOwn ? t('thread.you') : otherMemberName;

  function showMenu(): void {
    if (body === '' && !attachment) return;
    playLightHaptic();
    // A screen reader cannot reach a link inside the bubble, so the menu repeats the links.
    const urls = new Set(splitLinks(body).flatMap(({ url }) => url ?? []));
    const linkActions = [...urls].map((url) => ({
      label: t('actions.openLink', { link: url }),
      icon: 'open_in_new' as const,
      onPress: () => void openExternalUrl(url),
    }));
    actionMenu.show({
      actions: [
        body !== '' && {
          label: t('actions.copy'),
          icon: 'content_copy',
          onPress: () => void copyText(body),
        },
        ...linkActions.slice(0, MAX_MENU_LINK_COUNT),
        attachment !== null && {
          label: t('files.save'),
          icon: 'download',
          onPress: () => shareFile(attachment),
        },
        attachment !== null &&
          isOwn && {
            label: t('files.delete'),
            icon: 'delete',
            destructive: true,
            onPress: () => confirmFileDeletion(attachment.id),
          },
        !isOwn && {
          label: t('actions.report'),
          icon: 'flag',
          onPress: () =>
            navigation.navigate('Report', { targetType: 'message', targetId: message.id }),
        },
      ],
    });
  }

  const bubbleProps = { variant, isOwn, onLongPress: showMenu } as const;
  const time = formatTime(message.sentAt);

  return (
    <View>
      {attachment && (
        <Bubble
          {...bubbleProps}
          accessibilityLabel={`${senderName}: ${attachment.fileName}`}
          isFlush={showsImage}
          onPress={() => openFile(attachment)}
        >
          {showsImage ? (
            <AttachmentImage
              attachment={attachment}
              resolution="thumbnail"
              style={styles.image}
              onError={() => setBrokenImageId(attachment.id)}
            />
          ) : (
            <FileSummary file={attachment} variant={variant} isBusy={isDownloading} />
          )}
        </Bubble>
      )}
      {placeholder && (
        <Bubble {...bubbleProps} variant="placeholder" accessibilityLabel={placeholder}>
          <Text variant="secondary">{placeholder}</Text>
        </Bubble>
      )}
      {body !== '' && (
        <Bubble {...bubbleProps} accessibilityLabel={`${senderName}: ${body}`}>
          <LinkedText tone={isOwn ? 'onPrimary' : 'default'} onLinkLongPress={showMenu}>
            {body}
          </LinkedText>
        </Bubble>
      )}
      {endsGroup && (
        <Text variant="caption" align={isOwn ? 'right' : 'left'} style={styles.time}>
          {isOwn ? `${time} · ${t(isRead ? 'status.read' : 'status.sent')}` : time}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  image: { width: 220, height: 165 },
  time: { marginTop: spacing.sm },
});
