import { randomUUID } from 'expo-crypto';

import type { FileStore, PickedFile } from '@/services';

import { serializeUserStores } from './userStores';

/** JSON that stands for a file of the `FileStore`, so that a draft or the outbox can hold it. */
export interface StoredFile {
  id: string;
  fileName: string;
  mediaType: string;
  byteCount: number;
}

/** Copies `pickedFile`. The copy is kept for as long as a user store holds the result. */
export async function storeFile(fileStore: FileStore, pickedFile: PickedFile): Promise<StoredFile> {
  const id = randomUUID();
  await fileStore.writeFile(id, await pickedFile.readBytes());
  const { name: fileName, mimeType: mediaType, size: byteCount } = pickedFile;
  return { id, fileName, mediaType, byteCount };
}

/** Deletes the files whose ids no user store holds. Call it only while those are loaded or erased. */
export async function deleteUnreferencedFiles(fileStore: FileStore): Promise<void> {
  const ids = await fileStore.listFileIds();
  if (ids.length === 0) return;
  const storesJson = serializeUserStores();
  const unreferencedIds = ids.filter((id) => !storesJson.includes(id));
  await Promise.all(unreferencedIds.map((id) => fileStore.deleteFile(id)));
}
