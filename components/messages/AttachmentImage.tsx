import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api';
import { useAttachmentSource, type ImageResolution } from '@/api/images';

type AttachmentImageProps = Pick<ImageProps, 'style' | 'contentFit' | 'onError' | 'onLoad'> & {
  attachment: Schemas['Attachment'];
  resolution: ImageResolution;
};

export function AttachmentImage({
  attachment,
  resolution,
  ...imageProps
}: AttachmentImageProps): ReactElement {
  const source = useAttachmentSource(attachment.id, resolution);
  return (
    <Image
      source={source}
      cachePolicy="memory-disk"
      recyclingKey={attachment.id}
      accessibilityLabel={attachment.fileName}
      accessibilityIgnoresInvertColors
      {...imageProps}
    />
  );
}
