import type { Schemas } from '@/api';
import type { ClientFrame, FrameOfType, ServerFrame } from '@/realtime/frames';
import type { Services } from '@/services';

import { createMessage } from './fixtures/messages';
import { createMe } from './fixtures/users';

const [CONNECTING, OPEN, CLOSED] = [0, 1, 3];

type SendFrame = Schemas['SendMessageFrame'];

/** What the server does with a message: store and acknowledge it, store it silently, or refuse it. */
type SendOutcome =
  'ack' | 'loseAck' | Pick<FrameOfType<'message.error'>, 'error' | 'retryAfterSeconds'>;

class FakeWebSocket extends EventTarget {
  readyState = CONNECTING;

  constructor(private readonly onSend: (frame: ClientFrame) => void) {
    super();
  }

  send(data: string): void {
    this.onSend(JSON.parse(data));
  }

  close(): void {
    this.readyState = CLOSED;
  }

  emit(type: 'open' | 'message' | 'close', properties: object = {}): void {
    if (this.readyState === CLOSED) return;
    this.readyState = type === 'close' ? CLOSED : OPEN;
    this.dispatchEvent(Object.assign(new Event(type), properties));
  }
}

/** An in-memory socket server for one user. Like the real one, it stores a `clientId` once. */
export class FakeSocketServer {
  /** Oldest first. */
  readonly messages: Schemas['Message'][] = [];
  readonly receivedFrames: ClientFrame[] = [];
  readonly connectionAttempts: { url: string; token: string; time: number }[] = [];
  lastReadSequence = 0;
  isReachable = true;
  handshakeDurationMs = 0;
  /** While false, the connection stays open and nothing is answered. */
  isResponsive = true;
  getSendOutcome: (frame: SendFrame) => SendOutcome = () => 'ack';
  private socket: FakeWebSocket | undefined;

  get isConnected(): boolean {
    return this.socket?.readyState === OPEN;
  }

  get unreadCount(): number {
    return this.messages.filter(
      ({ sequence, senderId }) => sequence > this.lastReadSequence && senderId !== createMe().id,
    ).length;
  }

  readonly createWebSocketClass: Services['createWebSocketClass'] = (token) => {
    const acceptConnection = (url: string): FakeWebSocket => this.acceptConnection(url, token);
    return function connect(url: string) {
      return acceptConnection(url);
    } as unknown as typeof WebSocket;
  };

  sendFrame(frame: ServerFrame): void {
    this.socket?.emit('message', { data: JSON.stringify(frame) });
  }

  closeSocket(code = 1006): void {
    this.socket?.emit('close', { code });
  }

  /** Stores a message from the other member and announces it, if the socket is connected. */
  addIncomingMessage(overrides: Partial<Schemas['Message']>): void {
    const message = createMessage(this.messages.length + 1, overrides);
    this.messages.push(message);
    this.sendFrame({ type: 'message.new', message });
  }

  private acceptConnection(url: string, token: string): FakeWebSocket {
    const socket = new FakeWebSocket((frame) => {
      this.receivedFrames.push(frame);
      void Promise.resolve().then(() => this.isResponsive && this.handleFrame(frame));
    });
    this.socket = socket;
    this.connectionAttempts.push({ url, token, time: Date.now() });
    setTimeout(
      () => (this.isReachable ? socket.emit('open') : socket.emit('close', { code: 1006 })),
      this.handshakeDurationMs,
    );
    return socket;
  }

  private handleFrame(frame: ClientFrame): void {
    if (frame.type === 'ping') this.sendFrame({ type: 'pong' });
    if (frame.type === 'message.send') this.handleSend(frame);
    if (frame.type === 'conversation.read') {
      this.lastReadSequence = Math.max(this.lastReadSequence, frame.sequence);
      this.sendFrame({ ...frame, userId: createMe().id, sequence: this.lastReadSequence });
    }
  }

  private handleSend(frame: SendFrame): void {
    const { clientId, conversationId, body } = frame;
    const outcome = this.getSendOutcome(frame);
    if (typeof outcome === 'object') {
      this.sendFrame({ type: 'message.error', clientId, ...outcome });
      return;
    }
    let message = this.messages.find((stored) => stored.clientId === clientId);
    if (!message) {
      message = createMessage(this.messages.length + 1, {
        clientId,
        conversationId,
        body,
        senderId: createMe().id,
      });
      this.messages.push(message);
    }
    if (outcome === 'ack') {
      this.sendFrame({ type: 'message.ack', clientId, message });
      this.sendFrame({ type: 'message.new', message });
    }
  }
}
