import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { seedAttachment, useDeleteAttachment, useShareAttachment } from '@/api/attachments';
import { useDialog } from '@/ui/Dialog';

type Attachment = Schemas['Attachment'];

interface AttachmentActions {
  isDownloading: boolean;
  /** Previews an image, and hands any other file to the share sheet. */
  openFile(attachment: Attachment): void;
  shareFile(attachment: Attachment): void;
  deleteFile(attachment: Attachment): void;
}

export function useAttachmentActions(conversationId: string): AttachmentActions {
  const { t } = useTranslation(['messages', 'common']);
  const navigation = useNavigation();
  const dialog = useDialog();
  const download = useShareAttachment();
  const deletion = useDeleteAttachment();

  return {
    isDownloading: download.isPending,
    shareFile: (attachment) => void download.run(attachment),
    openFile(attachment) {
      if (!attachment.isImage) {
        void download.run(attachment);
        return;
      }
      seedAttachment(attachment);
      navigation.navigate('ImagePreview', { attachmentId: attachment.id, conversationId });
    },
    deleteFile: ({ id }) =>
      void dialog.confirm({
        title: t('files.deleteTitle'),
        message: t('files.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
        destructive: true,
        onConfirm: () => deletion.run(id),
      }),
  };
}
