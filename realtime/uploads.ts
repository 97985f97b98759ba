import { t } from 'i18next';
import { create } from 'zustand';

import { getUserMessage } from '@/api';
import type { UploadControls } from '@/api/upload';
import type { FileContent, FileStore } from '@/services';
import type { StoredFile } from '@/stores/storedFiles';

/** The uploaded fraction of each stored file that is being uploaded, by its id. */
export const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}));

export class LostFileError extends Error {
  constructor(fileId: string) {
    super(`file ${fileId} is not in the file store`);
  }
}

export function describeUploadError(error: unknown): string {
  return error instanceof LostFileError ? t('files:lost') : getUserMessage(error);
}

/** Reads `file` from the device and passes it to `send`, with the progress published meanwhile. */
export async function uploadStoredFile<Result>(
  fileStore: FileStore,
  { id, fileName, mediaType }: StoredFile,
  signal: AbortSignal,
  send: (content: FileContent, controls: UploadControls) => Promise<Result>,
): Promise<Result> {
  const setProgress = (fraction?: number): void =>
    useUploadProgressStore.setState({ [id]: fraction });
  setProgress(0);
  try {
    const bytes = await fileStore.readFile(id);
    if (!bytes) throw new LostFileError(id);
    return await send(
      { name: fileName, mimeType: mediaType, bytes },
      { signal, onProgress: setProgress },
    );
  } finally {
    setProgress(undefined);
  }
}
