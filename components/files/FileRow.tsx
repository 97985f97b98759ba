import type { ReactElement, ReactNode } from 'react';

import type { StoredFile } from '@/stores/storedFiles';
import { IconAvatar } from '@/ui/Avatar';
import { ListRow } from '@/ui/ListRow';
import { Spinner } from '@/ui/Spinner';
import { formatFileSize } from '@/utils/formatFileSize';

export interface FileRowProps {
  file: Omit<StoredFile, 'id'>;
  /** Follows the size. */
  detail?: string;
  /** Replaces the icon. */
  thumbnail?: ReactNode;
  isBusy?: boolean;
  onPress?(): void;
  actions?: ReactNode;
}

export function FileRow({
  file,
  detail,
  thumbnail,
  isBusy,
  onPress,
  actions,
}: FileRowProps): ReactElement {
  const size = formatFileSize(file.byteCount);
  return (
    <ListRow
      title={file.fileName}
      // No limit: an ellipsis would hide the version and the extension.
      titleLines={0}
      subtitle={detail ? `${size} · ${detail}` : size}
      leading={
        thumbnail ?? (
          <IconAvatar icon={file.mediaType.startsWith('image/') ? 'image' : 'description'} />
        )
      }
      trailing={isBusy && <Spinner />}
      onPress={onPress}
      actions={actions}
    />
  );
}
