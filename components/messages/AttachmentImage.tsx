import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';

import type { Schemas } from '@/api';
import { useServices } from '@/services';
import { useSessionStore } from '@/stores/session';

type AttachmentImageProps = Pick<ImageProps, 'style' | 'contentFit' | 'onError' | 'onLoad'> & {
  attachment: Schemas['Attachment'];
};

export function AttachmentImage({ attachment, ...imageProps }: AttachmentImageProps): ReactElement {
  const { apiUrl } = useServices();
  const token = useSessionStore((state) => state.token);
  const uri = `${apiUrl}/attachments/${attachment.id}/content`;
  const source = useMemo(
    () => ({ uri, headers: { Authorization: `Bearer ${token}` } }),
    [uri, token],
  );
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
