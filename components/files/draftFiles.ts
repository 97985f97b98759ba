import type { StoredFile } from '@/stores/storedFiles';

/** A form's value for a file that was just picked, or that the server already has. */
export interface DraftFile extends StoredFile {
  isPrivate: boolean;
}

export function toDraftFile({
  id,
  fileName,
  mediaType,
  byteCount,
  isPrivate = false,
}: StoredFile & Partial<DraftFile>): DraftFile {
  return { id, fileName, mediaType, byteCount, isPrivate };
}

/** Merging a draft with the saved list repeats a file that differs between them. The draft's wins. */
export function listUniqueFiles(files: DraftFile[]): DraftFile[] {
  return files.filter((file, index) => files.findIndex(({ id }) => id === file.id) === index);
}
