import assert from 'node:assert/strict';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { MAX_SOCKETS_PER_USER } from '../../src/realtime/SocketHub.ts';
import { createConversationPair, createMessage } from '../conversationFactories.ts';
import { scrapeMetrics } from '../scrapeMetrics.ts';
import type { Deployment } from './Deployment.ts';
import { OutboxClient } from './OutboxClient.ts';
import { waitUntil } from './waitUntil.ts';

const MEGABYTE = 2 ** 20;
// Shared by two users, which leaves room under the limit for the socket that reads.
const SOCKET_COUNT = 2 * (MAX_SOCKETS_PER_USER - 1);
const MESSAGE_COUNT = 590;
const LARGEST_BODY = '🔬'.repeat(4000);
// Leaves room for uncollected garbage, and is under half of what the sockets are sent.
const MAX_MEMORY_GROWTH_MB = 150;

async function openStalledSocket(url: string, token: string): Promise<WebSocket> {
  const socket = new WebSocket(`${url}/ws`, { headers: { authorization: `Bearer ${token}` } });
  await once(socket, 'open');
  // The server resets the connection in the end.
  socket.on('error', () => undefined);
  socket.pause();
  return socket;
}

/** Sends the largest legal messages between two users with one socket that reads and many that never do. */
export async function checkStalledReaders(deployment: Deployment): Promise<void> {
  const serverProcess = deployment.getProcess(0);
  const { ada, ben, conversationId } = await createConversationPair(deployment.context);
  const sockets = await Promise.all(
    Array.from({ length: SOCKET_COUNT }, (_, index) =>
      openStalledSocket(serverProcess.url, [ada, ben][index % 2].token),
    ),
  );
  const initialMetrics = await scrapeMetrics(serverProcess);
  assert.ok(initialMetrics.etal_open_sockets >= SOCKET_COUNT, 'the server closed a socket early');

  const reader = new OutboxClient(serverProcess.url, ben, conversationId);

  let peakGrowthMb = 0;
  async function sampleMetrics(): Promise<Record<string, number>> {
    const metrics = await scrapeMetrics(serverProcess);
    const growth =
      metrics.process_resident_memory_bytes - initialMetrics.process_resident_memory_bytes;
    peakGrowthMb = Math.max(peakGrowthMb, Math.round(growth / MEGABYTE));
    assert.ok(
      peakGrowthMb < MAX_MEMORY_GROWTH_MB,
      `resident memory grew by ${peakGrowthMb} MB, expected under ${MAX_MEMORY_GROWTH_MB} MB`,
    );
    return metrics;
  }
  for (let index = 0; index < MESSAGE_COUNT; index += 1) {
    await createMessage(deployment.context, conversationId, ada, LARGEST_BODY);
    if (index % 20 === 0) {
      await sampleMetrics();
    }
  }
  // Every socket has now been offered every message. Waiting longer would let the heartbeat close
  // the stalled ones, and hide a missing buffer limit.
  await waitUntil(
    'the reader has every message',
    () => reader.getThread().length === MESSAGE_COUNT,
  );
  const socketCount = (await sampleMetrics()).etal_open_sockets;
  assert.ok(socketCount <= 1, `${socketCount} sockets are open, expected only the reader's`);
  reader.stop();
  sockets.forEach((socket) => socket.terminate());

  const addressedMb = (SOCKET_COUNT * MESSAGE_COUNT * Buffer.byteLength(LARGEST_BODY)) / MEGABYTE;
  console.log(
    `ok: ${SOCKET_COUNT} sockets that never read were closed; ${Math.round(addressedMb)} MB ` +
      `addressed to them grew resident memory by ${peakGrowthMb} MB`,
  );
}
