import { create } from 'zustand';

import { discardAttachment, fetchIsAttachmentStored, putAttachment } from '@/api/attachments';
import type { FileStore } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';
import type { StoredFile } from '@/stores/storedFiles';

import { describeUploadError, LostFileError, uploadStoredFile } from './uploads';

// A draft's file has the same id on the device and on the server. The draft therefore records nothing
// about the upload, and after a restart the server is asked whether it has the file.

export type UnfinishedUpload =
  { status: 'pending' } | { status: 'failed'; message: string; canRetry: boolean };

/** By file id. A file that the server has is absent. */
export const useDraftUploadStore = create<Record<string, UnfinishedUpload | undefined>>(() => ({}));

const controllersByFileId = new Map<string, AbortController>();

/** The files that the server has confirmed since the app started. */
const confirmedFileIds = new Set<string>();

/** Uploads run one at a time, so that each has the whole bandwidth within its timeout. */
let queueTail: Promise<unknown> = Promise.resolve();

function setUpload(fileId: string, upload: UnfinishedUpload | undefined): void {
  useDraftUploadStore.setState({ [fileId]: upload });
}

async function hasLocalCopy(fileStore: FileStore, fileId: string): Promise<boolean> {
  return (await fileStore.listFileIds()).includes(fileId);
}

/** Runs `transfer` unless the file has one, and records its outcome. */
async function trackTransfer(
  fileId: string,
  transfer: (signal: AbortSignal) => Promise<unknown>,
): Promise<void> {
  if (controllersByFileId.has(fileId)) return;
  setUpload(fileId, { status: 'pending' });
  if (!useConnectivityStore.getState().isOnline) return;
  const controller = new AbortController();
  controllersByFileId.set(fileId, controller);
  try {
    await transfer(controller.signal);
    confirmedFileIds.add(fileId);
    setUpload(fileId, undefined);
  } catch (error) {
    const canRetry = !(error instanceof LostFileError);
    setUpload(fileId, { status: 'failed', message: describeUploadError(error), canRetry });
  } finally {
    controllersByFileId.delete(fileId);
    if (controller.signal.aborted) setUpload(fileId, undefined);
  }
}

function enqueueUpload(
  fileStore: FileStore,
  file: StoredFile,
  signal: AbortSignal,
): Promise<unknown> {
  const upload = queueTail.then(() =>
    uploadStoredFile(fileStore, file, signal, (content, controls) =>
      putAttachment(file.id, content, controls),
    ),
  );
  queueTail = upload.catch(() => undefined);
  return upload;
}

export function startDraftUpload(fileStore: FileStore, file: StoredFile): Promise<void> {
  return trackTransfer(file.id, (signal) => enqueueUpload(fileStore, file, signal));
}

/** Uploads `file` unless the server has it. One that neither has is marked as lost. */
export async function resumeDraftUpload(fileStore: FileStore, file: StoredFile): Promise<void> {
  if (!confirmedFileIds.has(file.id) && (await hasLocalCopy(fileStore, file.id))) {
    await trackTransfer(file.id, async (signal) => {
      if (!(await fetchIsAttachmentStored(file.id))) await enqueueUpload(fileStore, file, signal);
    });
    return;
  }
  // The server is expected to have this file, so it counts as uploaded unless the answer is a 404.
  if (await fetchIsAttachmentStored(file.id).catch(() => true)) return;
  confirmedFileIds.delete(file.id);
  await startDraftUpload(fileStore, file);
}

/** Cancels and deletes a picked file. The server keeps one that a task or proposal carries. */
export async function discardDraftFile(fileStore: FileStore, fileId: string): Promise<void> {
  controllersByFileId.get(fileId)?.abort();
  if (!(await hasLocalCopy(fileStore, fileId))) return;
  await fileStore.deleteFile(fileId);
  discardAttachment(fileId);
}
