import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe, type Schemas } from '@/api';
import { AttachmentRow } from '@/components/files/AttachmentRow';
import { IconButton } from '@/ui/IconButton';
import { formatDate } from '@/utils/dates';

import { useConfirmFileDeletion } from './useConfirmFileDeletion';

interface ConversationFileRowProps {
  attachment: Schemas['Attachment'];
  /** Offers the viewer to delete a file of their own. */
  allowsDeletion?: boolean;
}

export function ConversationFileRow({
  attachment,
  allowsDeletion,
}: ConversationFileRowProps): ReactElement {
  const { t } = useTranslation('messages');
  const confirmFileDeletion = useConfirmFileDeletion();
  const isOwn = attachment.uploaderId === useMe().id;
  return (
    <AttachmentRow
      attachment={attachment}
      detail={t(isOwn ? 'files.sent' : 'files.received', {
        date: formatDate(attachment.createdAt),
      })}
      actions={
        allowsDeletion &&
        isOwn && (
          <IconButton
            icon="delete"
            variant="text"
            accessibilityLabel={t('files.deleteNamed', { name: attachment.fileName })}
            onPress={() => confirmFileDeletion(attachment.id)}
          />
        )
      }
    />
  );
}
