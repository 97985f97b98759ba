import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { useAttachment } from '@/api/attachments';
import type { ScreenProps } from '@/app/navigation/types';
import { QueryScreen } from '@/components/common/QueryScreen';
import { StackScreen } from '@/components/common/StackScreen';
import { useAttachmentActions } from '@/components/files/useAttachmentActions';
import { AttachmentImage } from '@/components/messages/AttachmentImage';
import { ImageBackdrop, type ImageSize } from '@/components/messages/ImageBackdrop';
import { useIsOnline } from '@/stores/connectivity';
import { Button } from '@/ui/Button';
import { ErrorState } from '@/ui/ErrorState';
import { ListRow } from '@/ui/ListRow';
import { Spinner } from '@/ui/Spinner';
import { formatFileSize } from '@/utils/formatFileSize';

const MAX_ZOOM_SCALE = 5;

function ImagePreview({ attachment }: { attachment: Schemas['Attachment'] }): ReactElement {
  const { t } = useTranslation('messages');
  const { isDownloading, shareFile } = useAttachmentActions();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const [loadedSize, setLoadedSize] = useState<ImageSize>();

  return (
    <StackScreen
      modal
      padded={hasFailed}
      headerContent={
        <ListRow
          compact
          title={attachment.fileName}
          titleLines={1}
          subtitle={formatFileSize(attachment.byteCount)}
        />
      }
      footer={
        <Button
          label={t('files.save')}
          icon="download"
          busy={isDownloading}
          onPress={() => shareFile(attachment)}
        />
      }
    >
      {!loadedSize && !hasFailed && (
        <View style={styles.spinner}>
          <Spinner />
        </View>
      )}
      {hasFailed ? (
        <ErrorState
          title={t('files.imageFailed')}
          message={isOnline ? t('files.imageDamaged') : undefined}
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
          {loadedSize && <ImageBackdrop {...loadedSize} />}
          <AttachmentImage
            attachment={attachment}
            resolution="original"
            contentFit="contain"
            style={styles.fill}
            onLoad={({ source }) => setLoadedSize(source)}
            onError={() => setHasFailed(true)}
          />
        </ScrollView>
      )}
    </StackScreen>
  );
}

export function ImagePreviewScreen({ route }: ScreenProps<'ImagePreview'>): ReactElement {
  const { t } = useTranslation('messages');
  const query = useAttachment(route.params.attachmentId);
  return (
    <QueryScreen
      modal
      query={query}
      skeleton={<Spinner padded />}
      unavailableTitle={t('files.unavailableTitle')}
    >
      {(attachment) => <ImagePreview attachment={attachment} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spinner: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
