import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import type { ServerFrame } from '../src/realtime/frames.ts';

const WAIT_OPTIONS = { timeout: 20_000, interval: 5 };

type FrameOfType<Type> = Extract<ServerFrame, { type: Type }>;

export interface SocketClient {
  socket: WebSocket;
  /** Resolves to the close code. */
  closed: Promise<number>;
  send(frame: unknown): void;
  /** Sends a message.send frame and resolves to its message.ack or message.error. */
  sendMessage(
    conversationId: string,
    body: string,
    overrides?: { clientId?: string; attachmentId?: string },
  ): Promise<FrameOfType<'message.ack' | 'message.error'>>;
  /** Returns the frames of `type` received so far. */
  getFrames<Type extends ServerFrame['type']>(type: Type): FrameOfType<Type>[];
  /** Resolves to the frames of `type` once there are at least `frameCount`. */
  waitForFrames<Type extends ServerFrame['type']>(
    type: Type,
    frameCount?: number,
  ): Promise<FrameOfType<Type>[]>;
}

/** Opens a socket that closes when the test ends. Rejects if the handshake is refused. */
export async function connectSocket(
  baseUrl: string,
  user: { token: string },
): Promise<SocketClient> {
  const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/ws`, {
    headers: { authorization: `Bearer ${user.token}` },
  });
  const frames: ServerFrame[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const client: SocketClient = {
    socket,
    closed,
    send: (frame) => socket.send(JSON.stringify(frame)),
    sendMessage(conversationId, body, overrides) {
      const frame = {
        type: 'message.send',
        clientId: randomUUID(),
        conversationId,
        body,
        ...overrides,
      };
      const startIndex = frames.length;
      client.send(frame);
      return vi.waitUntil(
        () =>
          frames
            .slice(startIndex)
            .filter((reply) => 'clientId' in reply)
            .find((reply) => reply.clientId === frame.clientId),
        WAIT_OPTIONS,
      );
    },
    getFrames: <Type>(type: Type) =>
      frames.filter((frame): frame is FrameOfType<Type> => frame.type === type),
    async waitForFrames(type, frameCount = 1) {
      await vi.waitUntil(() => client.getFrames(type).length >= frameCount, WAIT_OPTIONS);
      return client.getFrames(type);
    },
  };
  return client;
}
