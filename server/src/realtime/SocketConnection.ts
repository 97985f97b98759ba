import type { WebSocket } from 'ws';
import type { Context } from '../context.ts';
import { addQueueKeys } from '../db/transaction.ts';
import type { ErrorCode } from '../errors.ts';
import type { Viewer } from '../http/viewer.ts';
import { CLOSE_CODES, type ServerFrame } from './frames.ts';
import { handleFrame } from './handleFrame.ts';

/** Past this, the client is not reading. It catches up over HTTP after it reconnects. */
export const MAX_BUFFERED_BYTES = 512 * 1024;

/** Past this, the socket is not read, so that TCP flow control slows the client down. */
export const MAX_PENDING_FRAME_COUNT = 8;

const SERVER_FAILURE_CODES: ErrorCode[] = ['internal_error', 'unavailable'];

/** One client's socket. It handles frames one at a time and delivers events in commit order. */
export class SocketConnection {
  readonly viewer: Viewer;
  private readonly context: Context;
  private readonly socket: WebSocket;
  private inboundQueue: Promise<void>;
  private outboundQueue = Promise.resolve();
  private pendingFrameCount = 0;
  private isClosing = false;
  private isResponsive = true;

  /** No client frame is handled until `ready` resolves. */
  constructor(context: Context, socket: WebSocket, viewer: Viewer, ready: Promise<void>) {
    this.context = addQueueKeys(context, viewer.id);
    this.socket = socket;
    this.viewer = viewer;
    this.inboundQueue = ready;
    socket.on('message', (data: Buffer) => this.enqueueFrame(data.toString()));
    socket.on('pong', () => (this.isResponsive = true));
    // ws answers each ping, and the answers accumulate if the client does not read them.
    socket.on('ping', () => this.enforceBufferLimit());
  }

  /** Sends `frame` once it has loaded and every earlier delivery has been sent. */
  deliver(frame: Promise<ServerFrame | undefined>): void {
    this.outboundQueue = Promise.all([frame, this.outboundQueue]).then(
      ([loadedFrame]) => this.send(loadedFrame),
      (error: unknown) => {
        this.context.logger.error({ error }, 'socket event failed to load');
        this.close(CLOSE_CODES.interrupted);
      },
    );
  }

  /** Terminates the socket if it has been silent since the previous call, and pings it otherwise. */
  checkHeartbeat(): void {
    if (!this.isResponsive) {
      this.socket.terminate();
      return;
    }
    this.isResponsive = false;
    this.socket.ping();
  }

  /** Discards the frames that are waiting. The client resends whatever was not acknowledged. */
  close(code: number): void {
    this.isClosing = true;
    this.socket.close(code);
  }

  /** Closes the socket after the frame in progress has been answered. */
  async shutDown(): Promise<void> {
    this.isClosing = true;
    await Promise.all([this.inboundQueue, this.outboundQueue]);
    this.close(CLOSE_CODES.shuttingDown);
  }

  private enqueueFrame(text: string): void {
    this.pendingFrameCount += 1;
    if (this.pendingFrameCount >= MAX_PENDING_FRAME_COUNT) {
      this.socket.pause();
    }
    this.inboundQueue = this.inboundQueue.then(async () => {
      await this.answerFrame(text);
      this.pendingFrameCount -= 1;
      if (this.pendingFrameCount === 0) {
        this.socket.resume();
      }
    });
  }

  private async answerFrame(text: string): Promise<void> {
    if (this.isClosing) {
      return;
    }
    this.isResponsive = true;
    const reply = await handleFrame(this.context, this.viewer.id, text);
    this.send(reply);
    // The client will repeat the failed frame, and the frames behind it must not overtake it.
    if (reply?.type === 'message.error' && SERVER_FAILURE_CODES.includes(reply.error.code)) {
      this.close(CLOSE_CODES.interrupted);
    }
  }

  private send(frame: ServerFrame | undefined): void {
    if (frame && this.socket.readyState === this.socket.OPEN) {
      this.socket.send(JSON.stringify(frame));
      this.enforceBufferLimit();
    }
  }

  private enforceBufferLimit(): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.isClosing = true;
      this.socket.terminate();
    }
  }
}
