import { t } from 'i18next';
import { create } from 'zustand';

import { getUserMessage } from '@/api';
import { uploadAttachment } from '@/api/attachments';
import type { PickedFile } from '@/services';

import { addOutboxEntry, findOutboxEntry, updateOutboxEntry, useOutboxStore } from './outbox';

/** A picked file can be read only until the app ends, so the outbox stores just its name and size. */
const uploadsByClientId = new Map<string, { file: PickedFile; controller: AbortController }>();

/** The uploaded fraction of each outbox entry's file, by client id. */
export const useUploadProgressStore = create<Record<string, number>>(() => ({}));

async function uploadFile(clientId: string, file: PickedFile): Promise<void> {
  const entry = findOutboxEntry(clientId);
  if (!entry) return;
  const controller = new AbortController();
  uploadsByClientId.set(clientId, { file, controller });
  const onProgress = (fraction: number): void =>
    useUploadProgressStore.setState({ [clientId]: fraction });
  onProgress(0);
  updateOutboxEntry(clientId, { status: 'uploading' });
  try {
    const attachment = await uploadAttachment({
      conversationId: entry.conversationId,
      file: { name: file.name, mimeType: file.mimeType, bytes: await file.readBytes() },
      idempotencyKey: clientId,
      signal: controller.signal,
      onProgress,
    });
    uploadsByClientId.delete(clientId);
    updateOutboxEntry(clientId, { status: 'queued', attachmentId: attachment.id });
  } catch (error) {
    updateOutboxEntry(clientId, { status: 'failed', failureMessage: getUserMessage(error) });
  }
}

/** Adds a message with a file to the outbox. It joins the queue when the upload has finished. */
export function addFileMessage(
  message: { conversationId: string; body: string },
  file: PickedFile,
): void {
  const clientId = addOutboxEntry({
    ...message,
    file: { fileName: file.name, byteCount: file.size },
  });
  void uploadFile(clientId, file);
}

function failForLostFile(clientId: string): void {
  updateOutboxEntry(clientId, { status: 'failed', failureMessage: t('messages:files.lost') });
}

export function retryUpload(clientId: string): void {
  const upload = uploadsByClientId.get(clientId);
  if (upload) void uploadFile(clientId, upload.file);
  else failForLostFile(clientId);
}

export function cancelUpload(clientId: string): void {
  uploadsByClientId.get(clientId)?.controller.abort();
  uploadsByClientId.delete(clientId);
}

/** Fails the uploads that were in progress when the app last ended. */
export function failInterruptedUploads(): void {
  for (const { clientId, status } of useOutboxStore.getState().entries) {
    if (status === 'uploading' && !uploadsByClientId.has(clientId)) failForLostFile(clientId);
  }
}
