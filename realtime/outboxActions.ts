import { findOutboxEntry, removeOutboxEntry, updateOutboxEntry } from './outbox';
import { cancelUpload, retryUpload } from './uploads';

/** Does nothing unless the message is delayed or failed, so a repeated tap is harmless. */
export function retryMessage(clientId: string): void {
  const entry = findOutboxEntry(clientId);
  if (entry?.status !== 'failed' && entry?.status !== 'delayed') return;
  if (entry.file && !entry.attachmentId) retryUpload(clientId);
  else updateOutboxEntry(clientId, { status: 'queued' });
}

export function discardMessage(clientId: string): void {
  removeOutboxEntry(clientId);
  cancelUpload(clientId);
}
