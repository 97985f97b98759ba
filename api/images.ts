import { useMemo } from 'react';

import { useServices } from '@/services';
import { useSessionStore } from '@/stores/session';

/** The device caches an image by `uri` alone, so the content of a path must never change. */
interface ImageSource {
  uri: string;
  headers: Record<string, string>;
}

export type ImageResolution = 'thumbnail' | 'original';

function useImageSource(path: string | null): ImageSource | undefined {
  const { apiUrl } = useServices();
  const token = useSessionStore((state) => state.token);
  return useMemo(
    () =>
      path && token
        ? { uri: apiUrl + path, headers: { Authorization: `Bearer ${token}` } }
        : undefined,
    [apiUrl, path, token],
  );
}

export function useAttachmentSource(
  id: string,
  resolution: ImageResolution,
): ImageSource | undefined {
  return useImageSource(
    `/attachments/${id}/${resolution === 'original' ? 'content' : 'thumbnail'}`,
  );
}

export function usePhotoSource(
  userId: string | null,
  photoId: string | null,
): ImageSource | undefined {
  return useImageSource(userId && photoId && `/users/${userId}/photos/${photoId}`);
}

export function useReportedPhotoSource(reportId: string): ImageSource | undefined {
  return useImageSource(`/moderation/reports/${reportId}/attachment`);
}
