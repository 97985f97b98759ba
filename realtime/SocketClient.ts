import ReconnectingWebSocket from 'partysocket/ws';

import type { ClientFrame, ServerFrame } from './frames';
import { installMessageEvent } from './messageEventPolyfill';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const REPLY_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

/** The server closed the user's oldest socket. Reconnecting would close the next, in a loop. */
export const TOO_MANY_SOCKETS_CLOSE_CODE = 4429;

interface SocketClientOptions {
  url: string;
  WebSocketClass: new (url: string) => WebSocket;
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  onClose(code: number | undefined): void;
}

/** A socket that reconnects with exponential backoff and detects a connection that died silently. */
export class SocketClient {
  private socket: ReconnectingWebSocket | undefined;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private replyTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SocketClientOptions) {
    installMessageEvent();
  }

  get isOpen(): boolean {
    return this.socket?.readyState === ReconnectingWebSocket.OPEN;
  }

  /** Tests an open connection, lets a handshake finish, and otherwise skips the backoff delay. */
  connect(): void {
    if (this.socket?.readyState === ReconnectingWebSocket.CONNECTING) return;
    if (this.isOpen) {
      this.sendPing();
      return;
    }
    // partysocket's own reconnect() does not interrupt a delay that is in progress.
    this.disconnect();
    // Scaling every delay keeps the clients of a restarted server from returning all at once.
    const jitterFactor = 0.5 + Math.random() / 2;
    const socket = new ReconnectingWebSocket(this.options.url, undefined, {
      WebSocket: this.options.WebSocketClass,
      minReconnectionDelay: MIN_RECONNECT_DELAY_MS * jitterFactor,
      maxReconnectionDelay: MAX_RECONNECT_DELAY_MS * jitterFactor,
      reconnectionDelayGrowFactor: 2,
      connectionTimeout: REPLY_TIMEOUT_MS,
      shouldReconnectOnClose: ({ code }) => code !== TOO_MANY_SOCKETS_CLOSE_CODE,
    });
    socket.onopen = () => {
      this.heartbeatTimer = setInterval(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
      this.options.onOpen();
    };
    socket.onmessage = ({ data }) => {
      this.clearReplyTimer();
      this.options.onFrame(JSON.parse(data));
    };
    socket.onclose = ({ code }) => this.handleClose(code);
    this.socket = socket;
  }

  disconnect(): void {
    if (!this.socket) return;
    this.socket.onclose = null;
    this.socket.onmessage = null;
    this.socket.close();
    this.socket = undefined;
    this.handleClose(undefined);
  }

  /** Drops `frame` unless the socket is open. The outbox, not the socket, holds what is unsent. */
  send(frame: ClientFrame): void {
    if (this.isOpen) this.socket?.send(JSON.stringify(frame));
  }

  private sendPing(): void {
    this.send({ type: 'ping' });
    this.replyTimer ??= setTimeout(() => {
      this.disconnect();
      this.connect();
    }, REPLY_TIMEOUT_MS);
  }

  private clearReplyTimer(): void {
    clearTimeout(this.replyTimer);
    this.replyTimer = undefined;
  }

  private handleClose(code: number | undefined): void {
    clearInterval(this.heartbeatTimer);
    this.clearReplyTimer();
    this.options.onClose(code);
  }
}
