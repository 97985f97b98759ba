import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket, WebSocketServer, type ClientOptions } from 'ws';
import { createUser } from '../../test/factories.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { authenticateToken } from '../modules/auth/sessions.ts';
import { CLOSE_CODES, type ServerFrame } from './frames.ts';
import { MAX_PENDING_FRAME_COUNT, SocketConnection } from './SocketConnection.ts';

const server = setUpTestServer();

async function openConnection({
  ready = Promise.resolve(),
  clientOptions = {} as ClientOptions,
} = {}) {
  const viewer = await authenticateToken(server.context, (await createUser(server.context)).token);
  const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(socketServer, 'listening');
  const client = new WebSocket(
    `ws://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    clientOptions,
  );
  const [[socket]] = await Promise.all([once(socketServer, 'connection'), once(client, 'open')]);
  const frames: ServerFrame[] = [];
  client.on('message', (data) => frames.push(JSON.parse(String(data))));
  onTestFinished(() => {
    client.terminate();
    socketServer.close();
  });
  const connection = new SocketConnection(server.context, socket, viewer!, ready);
  return { client, frames, socket: socket as WebSocket, connection };
}

function createChangeFrame(id: string): ServerFrame {
  return { type: 'resource.changed', resource: 'task', id };
}

test('deliver keeps the order of events that load out of order', async () => {
  const { frames, connection } = await openConnection();

  connection.deliver(setImmediate(createChangeFrame('slow')));
  connection.deliver(Promise.resolve(createChangeFrame('fast')));

  await vi.waitUntil(() => frames.length === 2);
  expect(frames).toEqual([createChangeFrame('slow'), createChangeFrame('fast')]);
});

test('deliver terminates a client that never reads', async () => {
  const { client, socket, connection } = await openConnection();
  const largeFrame = createChangeFrame('x'.repeat(60_000));
  client.pause();

  for (let index = 0; index < 2000 && socket.readyState === WebSocket.OPEN; index += 1) {
    connection.deliver(Promise.resolve(largeFrame));
    await setImmediate();
  }

  expect(socket.readyState).not.toBe(WebSocket.OPEN);
});

test('SocketConnection stops reading while frames pile up, and then answers them all', async () => {
  let releaseFrames = () => {};
  const ready = new Promise<void>((resolve) => (releaseFrames = resolve));
  const { client, frames, socket } = await openConnection({ ready });
  const frameCount = MAX_PENDING_FRAME_COUNT * 10;

  for (let index = 0; index < frameCount; index += 1) client.send('{"type":"ping"}');

  await vi.waitUntil(() => socket.isPaused, { timeout: 20_000 });
  releaseFrames();
  await vi.waitUntil(() => frames.length === frameCount, { timeout: 20_000 });
  expect(socket.isPaused).toBe(false);
});

test('checkHeartbeat terminates a client that left the previous ping unanswered', async () => {
  const { client, connection } = await openConnection({ clientOptions: { autoPong: false } });

  connection.checkHeartbeat();
  connection.checkHeartbeat();

  expect((await once(client, 'close'))[0]).toBe(1006);
});

test('checkHeartbeat keeps a client that answers', async () => {
  const { socket, connection } = await openConnection();

  connection.checkHeartbeat();
  await once(socket, 'pong');
  connection.checkHeartbeat();

  expect(socket.readyState).toBe(WebSocket.OPEN);
});

test('shutDown sends the events that are loading before it closes', async () => {
  const { client, frames, connection } = await openConnection();
  connection.deliver(setImmediate(createChangeFrame('last')));

  const [[code]] = await Promise.all([once(client, 'close'), connection.shutDown()]);

  expect(code).toBe(CLOSE_CODES.shuttingDown);
  expect(frames).toEqual([createChangeFrame('last')]);
});
