import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api';
import { useAttachmentSource } from '@/api/attachments';

type AttachmentImageProps = Pick<ImageProps, 'style' | 'contentFit' | 'onError' | 'onLoad'> & {
  attachment: Schemas['Attachment'];
};

export function AttachmentImage({ attachment, ...imageProps }: AttachmentImageProps): ReactElement {
  const source = useAttachmentSource(attachment.id);
  return (
    <Image
      source={source}
      // A disk cache would keep private images after sign-out.
      cachePolicy="memory"
      recyclingKey={attachment.id}
      accessibilityLabel={attachment.fileName}
      accessibilityIgnoresInvertColors
      {...imageProps}
    />
  );
}
