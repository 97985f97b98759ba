import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api';
import { seedAttachment, useDownload } from '@/api/attachments';

type Attachment = Schemas['Attachment'];

interface AttachmentActions {
  isDownloading: boolean;
  /** Previews an image, and hands any other file to the system's viewer. */
  openFile(attachment: Attachment): void;
  shareFile(attachment: Attachment): void;
}

export function useAttachmentActions(): AttachmentActions {
  const navigation = useNavigation();
  const opening = useDownload('openFile');
  const sharing = useDownload('shareFile');

  return {
    isDownloading: opening.isPending || sharing.isPending,
    shareFile: (attachment) => void sharing.run(attachment),
    openFile(attachment) {
      if (!attachment.isImage) {
        void opening.run(attachment);
        return;
      }
      seedAttachment(attachment);
      navigation.navigate('ImagePreview', { attachmentId: attachment.id });
    },
  };
}
