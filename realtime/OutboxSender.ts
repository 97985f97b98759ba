import type { FrameOfType } from './frames';
import { findOutboxEntry, updateOutboxEntry, useOutboxStore, type OutboxEntry } from './outbox';
import type { SocketClient } from './SocketClient';

export const ACK_TIMEOUT_MS = 10_000;
export const RESEND_DELAY_MS = 5000;

function isInFlight({ status }: OutboxEntry): boolean {
  return status === 'sending' || status === 'delayed';
}

/** Sends one message at a time, so that no failure can change their order. */
export class OutboxSender {
  /** The acknowledgement timeout or the resend delay of the message in flight. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** The read positions sent on this connection, by conversation id. */
  private readonly sentReadSequences = new Map<string, number>();

  constructor(private readonly socket: SocketClient) {}

  /** Sends what is due. Call it when the outbox changes and when the socket opens. */
  flush(): void {
    if (!this.socket.isOpen) return;
    this.sendReadSequences();
    const { entries } = useOutboxStore.getState();
    if (entries.some(isInFlight)) return;

    clearTimeout(this.timer);
    const nextEntry = entries.find(({ status }) => status === 'queued');
    if (!nextEntry) return;
    const { clientId, conversationId, body, attachmentId } = nextEntry;
    updateOutboxEntry(clientId, { status: 'sending' });
    this.timer = setTimeout(() => this.delayEntry(clientId, RESEND_DELAY_MS), ACK_TIMEOUT_MS);
    this.socket.send({ type: 'message.send', clientId, conversationId, body, attachmentId });
  }

  handleError({ clientId, error, retryAfterSeconds }: FrameOfType<'message.error'>): void {
    const entry = findOutboxEntry(clientId);
    if (!entry || !isInFlight(entry)) return;
    if (retryAfterSeconds === undefined) {
      updateOutboxEntry(entry.clientId, { status: 'failed', failureMessage: error.message });
    } else {
      this.delayEntry(entry.clientId, retryAfterSeconds * 1000);
    }
  }

  /** Makes everything that is unacknowledged due again. Call it when no answer can arrive. */
  reset(): void {
    this.sentReadSequences.clear();
    clearTimeout(this.timer);
    const entry = useOutboxStore.getState().entries.find(isInFlight);
    if (entry) updateOutboxEntry(entry.clientId, { status: 'queued' });
  }

  private delayEntry(clientId: string, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.reset(), delayMs);
    updateOutboxEntry(clientId, { status: 'delayed' });
  }

  private sendReadSequences(): void {
    const { readSequences } = useOutboxStore.getState();
    for (const [conversationId, sequence] of Object.entries(readSequences)) {
      if (this.sentReadSequences.get(conversationId) === sequence) continue;
      this.sentReadSequences.set(conversationId, sequence);
      this.socket.send({ type: 'conversation.read', conversationId, sequence });
    }
  }
}
