import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe, type Schemas } from '@/api';
import { IconAvatar } from '@/ui/Avatar';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Spinner } from '@/ui/Spinner';
import { formatDate } from '@/utils/dates';
import { formatFileSize } from '@/utils/formatFileSize';

import { useAttachmentActions } from './useAttachmentActions';

interface FileRowProps {
  attachment: Schemas['Attachment'];
  conversationId: string;
  /** Offers the viewer to delete a file of their own. */
  allowsDeletion?: boolean;
}

export function FileRow({
  attachment,
  conversationId,
  allowsDeletion,
}: FileRowProps): ReactElement {
  const { t } = useTranslation('messages');
  const me = useMe();
  const { isDownloading, openFile, deleteFile } = useAttachmentActions(conversationId);
  const isOwn = attachment.uploaderId === me.id;
  const subtitle = t(isOwn ? 'files.sent' : 'files.received', {
    size: formatFileSize(attachment.byteCount),
    date: formatDate(attachment.createdAt),
  });
  return (
    <ListRow
      title={attachment.fileName}
      subtitle={subtitle}
      leading={<IconAvatar icon={attachment.isImage ? 'image' : 'description'} />}
      trailing={isDownloading && <Spinner />}
      onPress={() => openFile(attachment)}
      actions={
        allowsDeletion &&
        isOwn && (
          <IconButton
            icon="delete"
            variant="text"
            accessibilityLabel={t('files.deleteNamed', { name: attachment.fileName })}
            onPress={() => deleteFile(attachment)}
          />
        )
      }
    />
  );
}
