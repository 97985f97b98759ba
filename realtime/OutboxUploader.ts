import { uploadAttachment } from '@/api/attachments';
import type { FileStore } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';
import type { StoredFile } from '@/stores/storedFiles';

import { findOutboxEntry, updateOutboxEntry, useOutboxStore, type OutboxEntry } from './outbox';
import { describeUploadError, uploadStoredFile } from './uploads';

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
    this.activeUpload = undefined;
  }

  /** Deletes the stored files of those `previousEntries` that have been sent or discarded. */
  deleteRemovedFiles(previousEntries: OutboxEntry[]): void {
    for (const { clientId, file } of previousEntries) {
      if (file && !findOutboxEntry(clientId)) void this.fileStore.deleteFile(file.id);
    }
  }

  private async uploadEntry(
    { clientId, conversationId }: OutboxEntry,
    storedFile: StoredFile,
  ): Promise<void> {
    const controller = new AbortController();
    this.activeUpload = { clientId, controller };
    const changes = await uploadStoredFile(
      this.fileStore,
      storedFile,
      controller.signal,
      (file, controls) =>
        uploadAttachment({ conversationId, file, idempotencyKey: clientId, ...controls }),
    ).then(
      ({ id }): Partial<OutboxEntry> => ({ status: 'queued', attachmentId: id }),
      (error: unknown): Partial<OutboxEntry> => ({
        status: 'failed',
        failureMessage: describeUploadError(error),
      }),
    );
    if (controller.signal.aborted) return;
    this.activeUpload = undefined;
    updateOutboxEntry(clientId, changes);
  }
}
