import { randomUUID } from 'expo-crypto';

import type { StoredFile } from '@/stores/storedFiles';
import { createUserStore } from '@/stores/userStores';

/**
 * - uploading: its file has yet to be uploaded, and later messages may overtake it;
 * - queued: waiting for the connection or for an earlier message;
 * - sending: waiting for the acknowledgement;
 * - delayed: unanswered or transiently refused. It keeps its turn and is retried automatically;
 * - failed: refused, and skipped until the user retries it.
 */
export type OutboxStatus = 'uploading' | 'queued' | 'sending' | 'delayed' | 'failed';

export interface OutboxEntry {
  clientId: string;
  conversationId: string;
  body: string;
  createdAt: string;
  status: OutboxStatus;
  failureMessage?: string;
  file?: StoredFile;
  /** Set once `file` has been uploaded. */
  attachmentId?: string;
}

interface OutboxState {
  /** In the order in which they were written. */
  entries: OutboxEntry[];
  /** The read positions that the server has not acknowledged, by conversation id. */
  readSequences: Record<string, number>;
}

interface OutboxStateV0 extends Omit<OutboxState, 'entries'> {
  entries: (Omit<OutboxEntry, 'file'> & { file?: Pick<StoredFile, 'fileName' | 'byteCount'> })[];
}

/** Version 0 kept no copy of a file, so these ids name none and an unfinished upload fails. */
function addFileIds({ entries, readSequences }: OutboxStateV0): OutboxState {
  return {
    readSequences,
    entries: entries.map(({ file, ...entry }) => ({
      ...entry,
      file: file && { ...file, id: entry.clientId, mediaType: 'application/octet-stream' },
    })),
  };
}

/** At 4,000 characters each, a full outbox takes under a third of Android's 6 MB of storage. */
export const MAX_OUTBOX_ENTRY_COUNT = 100;

export const useOutboxStore = createUserStore<OutboxState>({
  name: 'outbox',
  initialState: { entries: [], readSequences: {} },
  migrations: [addFileIds],
  hasUnsentWork: ({ entries }) => entries.length > 0,
});

export function findOutboxEntry(clientId: string | null): OutboxEntry | undefined {
  return useOutboxStore.getState().entries.find((entry) => entry.clientId === clientId);
}

export function isOutboxFull(): boolean {
  return useOutboxStore.getState().entries.length >= MAX_OUTBOX_ENTRY_COUNT;
}

/** Returns the entry's client id, by which the server recognises a repeated send. */
export function addOutboxEntry(
  message: Pick<OutboxEntry, 'conversationId' | 'body' | 'file'>,
): string {
  const entry: OutboxEntry = {
    ...message,
    clientId: randomUUID(),
    createdAt: new Date().toISOString(),
    status: message.file ? 'uploading' : 'queued',
  };
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  return entry.clientId;
}

export function updateOutboxEntry(clientId: string, changes: Partial<OutboxEntry>): void {
  if (!findOutboxEntry(clientId)) return;
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.clientId === clientId ? { ...entry, ...changes } : entry,
    ),
  }));
}

export function removeOutboxEntry(clientId: string): void {
  if (!findOutboxEntry(clientId)) return;
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.clientId !== clientId),
  }));
}

/** Does nothing unless the entry is delayed or failed, so a repeated tap is harmless. */
export function retryOutboxEntry(clientId: string): void {
  const entry = findOutboxEntry(clientId);
  if (entry?.status !== 'failed' && entry?.status !== 'delayed') return;
  updateOutboxEntry(clientId, {
    status: entry.file && !entry.attachmentId ? 'uploading' : 'queued',
  });
}

export function queueReadSequence(conversationId: string, sequence: number): void {
  useOutboxStore.setState(({ readSequences }) => ({
    readSequences: { ...readSequences, [conversationId]: sequence },
  }));
}

export function acknowledgeReadSequence(conversationId: string, sequence: number): void {
  const { [conversationId]: queuedSequence, ...readSequences } =
    useOutboxStore.getState().readSequences;
  if (queuedSequence !== undefined && queuedSequence <= sequence) {
    useOutboxStore.setState({ readSequences });
  }
}
