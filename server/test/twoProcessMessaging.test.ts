import { expect, onTestFinished, test } from 'vitest';
import { CLOSE_CODES } from '../src/realtime/frames.ts';
import { createApiClient } from './apiClient.ts';
import { createConversationPair } from './conversationFactories.ts';
import { startProductionProcess } from './productionProcess.ts';
import { connectSocket } from './socketClient.ts';
import { setUpTestServer } from './testServer.ts';

const MESSAGE_COUNT_PER_USER = 50;

const server = setUpTestServer();

async function startProcess() {
  const serverProcess = await startProductionProcess({
    DATABASE_URL: server.context.config.DATABASE_URL,
    DATABASE_POOL_SIZE: '4',
  });
  onTestFinished(async () => void (await serverProcess.stop()));
  return serverProcess;
}

test('two production processes deliver both users’ messages once and in order', async () => {
  const { ada, ben, conversationId } = await createConversationPair(server.context);
  const [first, second] = await Promise.all([startProcess(), startProcess()]);
  const clients = [await connectSocket(first.url, ada), await connectSocket(second.url, ben)];
  const bodies = Array.from({ length: MESSAGE_COUNT_PER_USER }, (_, index) => String(index));

  await Promise.all(
    clients.flatMap((client) => bodies.map((body) => client.sendMessage(conversationId, body))),
  );

  for (const client of clients) {
    const received = (await client.waitForFrames('message.new', 2 * bodies.length)).map(
      (frame) => frame.message,
    );
    expect(received.map(({ sequence }) => sequence)).toEqual(
      Array.from({ length: 2 * bodies.length }, (_, index) => index + 1),
    );
    for (const sender of [ada, ben]) {
      expect(
        received.filter(({ senderId }) => senderId === sender.id).map(({ body }) => body),
      ).toEqual(bodies);
    }
  }
});

test('a production process closes a socket on sign-out elsewhere, and the rest on SIGTERM', async () => {
  const { ada, ben } = await createConversationPair(server.context);
  const serverProcess = await startProcess();
  const [adaClient, benClient] = await Promise.all(
    [ada, ben].map((user) => connectSocket(serverProcess.url, user)),
  );

  await createApiClient(server.url, ada.token).post('/auth/signout');
  expect(await adaClient.closed).toBe(CLOSE_CODES.sessionEnded);

  expect(await serverProcess.stop()).toBe(0);
  expect(await benClient.closed).toBe(CLOSE_CODES.shuttingDown);
});
