import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import type { Message } from '../../src/modules/conversations/schemas.ts';
import type { ServerFrame } from '../../src/realtime/frames.ts';
import { createApiClient } from '../apiClient.ts';
import type { TestUser } from '../factories.ts';
import { waitUntil } from './waitUntil.ts';

const ACK_TIMEOUT_MS = 10_000;
// Shorter than the app's backoff, so that more reconnections happen during a fault.
const MAX_RECONNECT_DELAY_MS = 500;

/**
 * One member of one conversation. Like the app's outbox, it sends one message at a time and repeats
 * it under the same client id until it is acknowledged. It catches up over HTTP after connecting
 * and at no other time, so a frame that an open socket skips stays missing. A violation throws from
 * an event handler, which ends the run.
 */
export class OutboxClient {
  readonly user: TestUser;
  readonly conversationId: string;
  readonly writtenMessages: { clientId: string; body: string }[] = [];
  readonly acknowledgedMessages: Message[] = [];
  connectionCount = 0;
  transmissionCount = 0;
  private readonly messagesBySequence = new Map<number, Message>();
  private readonly url: string;
  private socket: WebSocket;
  private resendTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(url: string, user: TestUser, conversationId: string) {
    this.url = url;
    this.user = user;
    this.conversationId = conversationId;
    this.openSocket();
  }

  get pendingCount(): number {
    return this.writtenMessages.length - this.acknowledgedMessages.length;
  }

  get isConnected(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** Returns the received messages up to the first missing sequence. */
  getThread(): Message[] {
    const thread: Message[] = [];
    for (let message; (message = this.messagesBySequence.get(thread.length + 1));) {
      thread.push(message);
    }
    return thread;
  }

  writeMessages(messageCount: number): void {
    const wasIdle = this.pendingCount === 0;
    for (let index = 0; index < messageCount; index += 1) {
      const body = `Message ${this.writtenMessages.length + 1}`;
      this.writtenMessages.push({ clientId: randomUUID(), body });
    }
    if (wasIdle) {
      this.sendOldestPending();
    }
  }

  stop(): void {
    this.isStopped = true;
    this.socket.terminate();
  }

  private openSocket(): void {
    if (this.isStopped) {
      return;
    }
    this.socket = new WebSocket(`${this.url}/ws`, {
      headers: { authorization: `Bearer ${this.user.token}` },
    });
    let previousSequence: number | undefined;
    this.socket.on('open', () => {
      this.connectionCount += 1;
      this.sendOldestPending();
      void waitUntil('a catch-up succeeds', () => this.catchUp(), MAX_RECONNECT_DELAY_MS);
    });
    this.socket.on('message', (data) => {
      const frame = JSON.parse(String(data)) as ServerFrame;
      if (frame.type === 'message.new') {
        const { sequence } = frame.message;
        const expectedSequence = previousSequence === undefined ? sequence : previousSequence + 1;
        assert.equal(sequence, expectedSequence, 'an open socket skipped or repeated a sequence');
        previousSequence = sequence;
      }
      this.handleFrame(frame);
    });
    this.socket.on('unexpected-response', (_request, { statusCode }) => {
      assert.equal(statusCode, 503, `GET /ws returned ${statusCode}, expected 101 or 503`);
      this.socket.terminate();
    });
    // A "close" event follows every "error" event.
    this.socket.on('error', () => undefined);
    this.socket.on('close', () => {
      clearTimeout(this.resendTimer);
      setTimeout(() => this.openSocket(), randomInt(100, MAX_RECONNECT_DELAY_MS));
    });
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'message.new') {
      this.recordMessage(frame.message);
    } else if (
      frame.type === 'message.ack' &&
      frame.clientId === this.getOldestPending()?.clientId
    ) {
      this.acknowledgedMessages.push(frame.message);
      this.sendOldestPending();
    } else if (frame.type === 'message.error') {
      assert.equal(frame.error.code, 'unavailable');
      assert.ok(frame.retryAfterSeconds, 'a transient message.error has no retryAfterSeconds');
      this.scheduleResend(frame.retryAfterSeconds * 1000);
    }
  }

  private getOldestPending(): { clientId: string; body: string } | undefined {
    return this.writtenMessages[this.acknowledgedMessages.length];
  }

  private sendOldestPending(): void {
    clearTimeout(this.resendTimer);
    const message = this.getOldestPending();
    if (message && this.isConnected) {
      const { conversationId } = this;
      this.socket.send(JSON.stringify({ type: 'message.send', conversationId, ...message }));
      this.transmissionCount += 1;
      this.scheduleResend(ACK_TIMEOUT_MS);
    }
  }

  private scheduleResend(delayMs: number): void {
    clearTimeout(this.resendTimer);
    this.resendTimer = setTimeout(() => this.sendOldestPending(), delayMs);
  }

  /** Resolves to false if a fault interrupted it. */
  private async catchUp(): Promise<boolean> {
    const api = createApiClient(this.url, this.user.token);
    const path = `/conversations/${this.conversationId}/messages?limit=50&afterSequence=${this.getThread().length}`;
    let cursor: string | null = null;
    do {
      const response = await api.get(cursor ? `${path}&cursor=${cursor}` : path).catch(() => null);
      if (!response || response.status === 503) {
        return this.isStopped;
      }
      assert.equal(
        response.status,
        200,
        `GET ${path} returned ${response.status}, expected 200 or 503`,
      );
      response.body.items.forEach((message: Message) => this.recordMessage(message));
      cursor = response.body.nextCursor;
    } while (cursor);
    return true;
  }

  private recordMessage(message: Message): void {
    assert.deepEqual(message, this.messagesBySequence.get(message.sequence) ?? message);
    this.messagesBySequence.set(message.sequence, message);
  }
}
