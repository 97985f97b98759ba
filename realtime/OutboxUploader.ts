import { t } from 'i18next';
import { create } from 'zustand';

import { getUserMessage } from '@/api';
import { uploadAttachment } from '@/api/attachments';
import type { FileStore } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';
import type { StoredFile } from '@/stores/storedFiles';

import { findOutboxEntry, updateOutboxEntry, useOutboxStore, type OutboxEntry } from './outbox';

/** The outbox entry whose file is being uploaded, and the uploaded fraction. */
export const useUploadProgressStore = create<{ clientId: string | null; fraction: number }>(() => ({
  clientId: null,
  fraction: 0,
}));

/** Uploads the outbox's files one at a time. An entry joins the queue when its file has arrived. */
export class OutboxUploader {
  private activeUpload: { clientId: string; controller: AbortController } | undefined;

  constructor(private readonly fileStore: FileStore) {}

  /** Starts or cancels an upload as needed. Call it when the outbox or the connectivity changes. */
  flush(): void {
    const { isOnline } = useConnectivityStore.getState();
    if (this.activeUpload && !(isOnline && findOutboxEntry(this.activeUpload.clientId)))
      this.reset();
    if (this.activeUpload || !isOnline) return;
    const entry = useOutboxStore.getState().entries.find(({ status }) => status === 'uploading');
    if (entry?.file) void this.uploadEntry(entry, entry.file);
  }

  /** Cancels the active upload, whose entry stays due. */
  reset(): void {
    this.activeUpload?.controller.abort();
    this.clearActiveUpload();
  }

  /** Deletes the stored files of those `previousEntries` that have been sent or discarded. */
  deleteRemovedFiles(previousEntries: OutboxEntry[]): void {
    for (const { clientId, file } of previousEntries) {
      if (file && !findOutboxEntry(clientId)) void this.fileStore.deleteFile(file.id);
    }
  }

  private clearActiveUpload(): void {
    this.activeUpload = undefined;
    useUploadProgressStore.setState({ clientId: null, fraction: 0 });
  }

  private async uploadEntry(entry: OutboxEntry, file: StoredFile): Promise<void> {
    const { clientId } = entry;
    const controller = new AbortController();
    this.activeUpload = { clientId, controller };
    useUploadProgressStore.setState({ clientId, fraction: 0 });
    const changes = await this.uploadFile(entry, file, controller.signal).catch(
      (error: unknown): Partial<OutboxEntry> => ({
        status: 'failed',
        failureMessage: getUserMessage(error),
      }),
    );
    if (controller.signal.aborted) return;
    this.clearActiveUpload();
    updateOutboxEntry(clientId, changes);
  }

  private async uploadFile(
    { clientId, conversationId }: OutboxEntry,
    { id, fileName, mediaType }: StoredFile,
    signal: AbortSignal,
  ): Promise<Partial<OutboxEntry>> {
    const bytes = await this.fileStore.readFile(id);
    if (!bytes) return { status: 'failed', failureMessage: t('messages:files.lost') };
    const attachment = await uploadAttachment({
      conversationId,
      file: { name: fileName, mimeType: mediaType, bytes },
      idempotencyKey: clientId,
      signal,
      onProgress: (fraction) => useUploadProgressStore.setState({ fraction }),
    });
    return { status: 'queued', attachmentId: attachment.id };
  }
}
