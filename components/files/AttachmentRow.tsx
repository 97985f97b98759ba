import type { ReactElement } from 'react';

import type { Schemas } from '@/api';

import { FileRow, type FileRowProps } from './FileRow';
import { FileThumbnail } from './FileThumbnail';
import { useAttachmentActions } from './useAttachmentActions';

interface AttachmentRowProps extends Pick<FileRowProps, 'detail' | 'actions'> {
  attachment: Schemas['Attachment'];
}

/** A file on the server, which a tap opens. */
export function AttachmentRow({ attachment, ...rowProps }: AttachmentRowProps): ReactElement {
  const { isDownloading, openFile } = useAttachmentActions();
  return (
    <FileRow
      file={attachment}
      thumbnail={attachment.isImage ? <FileThumbnail attachment={attachment} /> : undefined}
      isBusy={isDownloading}
      onPress={() => openFile(attachment)}
      {...rowProps}
    />
  );
}
