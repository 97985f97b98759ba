import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import type { Services } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';
import { loadUserStores } from '@/stores/userStores';
import { FakeSocketServer } from '@/test/FakeSocketServer';
import { CONVERSATION_ID } from '@/test/fixtures/messages';
import { createMe } from '@/test/fixtures/users';
import { setUpSession, TEST_TOKEN } from '@/test/session';

import { subscribeToFrames } from './frames';
import { addOutboxEntry, queueReadSequence, retryOutboxEntry, useOutboxStore } from './outbox';
import { ACK_TIMEOUT_MS, RESEND_DELAY_MS } from './OutboxSender';
import {
  HEARTBEAT_INTERVAL_MS,
  MAX_RECONNECT_DELAY_MS,
  REPLY_TIMEOUT_MS,
  TOO_MANY_SOCKETS_CLOSE_CODE,
} from './SocketClient';
import { startRealtime } from './startRealtime';

let socketServer: FakeSocketServer;
let services: Services;
let stopRealtime: () => void;

beforeEach(async () => {
  socketServer = new FakeSocketServer();
  services = await setUpSession({
    services: { createWebSocketClass: socketServer.createWebSocketClass },
  });
  jest.useFakeTimers();
});

afterEach(() => {
  stopRealtime();
  jest.useRealTimers();
});

function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function startApp() {
  stopRealtime = startRealtime(services, { token: TEST_TOKEN, userId: createMe().id });
  await advanceTime();
}

/** Discards what is in memory and keeps what was on the device at this instant. */
async function restartApp() {
  const storedOutbox = await AsyncStorage.getItem('user:outbox');
  stopRealtime();
  useOutboxStore.setState({ entries: [] });
  await AsyncStorage.setItem('user:outbox', storedOutbox ?? '');
  await loadUserStores();
  await startApp();
}

async function setOnline(isOnline: boolean) {
  useConnectivityStore.setState({ isOnline });
  await advanceTime();
}

function writeMessages(...bodies: string[]) {
  return bodies.map((body) => addOutboxEntry({ conversationId: CONVERSATION_ID, body }));
}

const getStoredBodies = () => socketServer.messages.map(({ body }) => body);
const getStatuses = () => useOutboxStore.getState().entries.map(({ status }) => status);

describe('outbox', () => {
  test('delivers 1, 2, 3 once each after a restart, a lost acknowledgement and two retries', async () => {
    await setOnline(false);
    await startApp();
    const [, secondId = ''] = writeMessages('1', '2', '3');
    await restartApp();
    socketServer.getSendOutcome = ({ body }) => (body === '2' ? 'loseAck' : 'ack');
    await setOnline(true);
    await advanceTime(ACK_TIMEOUT_MS);
    expect(getStatuses()).toEqual(['delayed', 'queued']);

    socketServer.getSendOutcome = () => 'ack';
    retryOutboxEntry(secondId);
    retryOutboxEntry(secondId);
    await advanceTime();

    expect(getStoredBodies()).toEqual(['1', '2', '3']);
    expect(getStatuses()).toEqual([]);
  });

  test('fails only the refused message and sends the next', async () => {
    await startApp();
    socketServer.getSendOutcome = ({ body }) =>
      body === '1' ? { error: { code: 'forbidden', message: 'Connect to message' } } : 'ack';

    writeMessages('1', '2');
    await advanceTime();

    expect(getStoredBodies()).toEqual(['2']);
    expect(useOutboxStore.getState().entries).toMatchObject([
      { body: '1', status: 'failed', failureMessage: 'Connect to message' },
    ]);
  });

  test('holds later messages back until a transient failure has passed', async () => {
    await startApp();
    socketServer.getSendOutcome = () => ({
      error: { code: 'rate_limited', message: 'Too many' },
      retryAfterSeconds: 20,
    });
    writeMessages('1', '2');
    await advanceTime();
    socketServer.getSendOutcome = () => 'ack';

    await advanceTime(19_000);
    expect(getStoredBodies()).toEqual([]);
    await advanceTime(1000);
    expect(getStoredBodies()).toEqual(['1', '2']);
  });

  test.each([
    ['the acknowledgement times out', () => advanceTime(ACK_TIMEOUT_MS + RESEND_DELAY_MS)],
    ['the app restarts', restartApp],
    ['the socket closes', async () => socketServer.closeSocket()],
  ])('resends the message in flight after %s', async (_condition, interrupt) => {
    await startApp();
    socketServer.getSendOutcome = () => 'loseAck';
    writeMessages('1', '2');
    await advanceTime();
    socketServer.getSendOutcome = () => 'ack';

    await interrupt();
    await advanceTime(1100);

    expect(getStoredBodies()).toEqual(['1', '2']);
    expect(getStatuses()).toEqual([]);
  });

  test('fails a message whose stored file is missing and keeps its text', async () => {
    await startApp();
    addOutboxEntry({
      conversationId: CONVERSATION_ID,
      body: 'Caption',
      file: { id: 'missing', fileName: 'a.csv', mediaType: 'text/csv', byteCount: 1 },
    });

    await advanceTime();

    expect(useOutboxStore.getState().entries).toMatchObject([
      { body: 'Caption', status: 'failed' },
    ]);
  });
});

describe('read position', () => {
  test('reaches the server after a connection that died silently is replaced', async () => {
    await startApp();
    socketServer.isResponsive = false;
    queueReadSequence(CONVERSATION_ID, 3);
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    socketServer.isResponsive = true;

    await advanceTime(REPLY_TIMEOUT_MS + 100);

    expect(socketServer.lastReadSequence).toBe(3);
  });

  test('is sent once and leaves the outbox when the server acknowledges it', async () => {
    await startApp();

    queueReadSequence(CONVERSATION_ID, 3);
    writeMessages('1');
    await advanceTime();

    const readFrames = socketServer.receivedFrames.filter(
      ({ type }) => type === 'conversation.read',
    );
    expect(readFrames).toHaveLength(1);
    expect(useOutboxStore.getState().readSequences).toEqual({});
  });
});

describe('socket', () => {
  test('connects to /ws with the session token', async () => {
    await startApp();

    expect(socketServer.connectionAttempts).toMatchObject([
      { url: 'wss://api.etal.test/ws', token: TEST_TOKEN },
    ]);
  });

  test('receives frames when the global MessageEvent is missing', async () => {
    Reflect.deleteProperty(globalThis, 'MessageEvent');
    const onFrame = jest.fn();
    const unsubscribe = subscribeToFrames(onFrame);
    await startApp();

    socketServer.sendFrame({ type: 'pong' });
    unsubscribe();

    expect(onFrame).toHaveBeenCalledWith({ type: 'pong' });
  });

  test.each([
    [0, [500, 1000, 2000, 4000, 8000, 15_000]],
    [0.5, [750, 1500, 3000, 6000, 12_000, 22_500]],
  ])(
    'doubles its delay up to a maximum, scaled by the random value %s',
    async (random, expected) => {
      jest.spyOn(Math, 'random').mockReturnValueOnce(random);
      socketServer.isReachable = false;
      await startApp();

      await advanceTime(2 * MAX_RECONNECT_DELAY_MS);

      const times = socketServer.connectionAttempts.map(({ time }) => time);
      const delays = expected.map(
        (_, index) => Math.round((times[index + 1]! - times[index]!) / 10) * 10,
      );
      expect(delays).toEqual(expected);
    },
  );

  test.each([
    ['the network returns', () => setOnline(false).then(() => setOnline(true))],
    [
      'the app returns to the foreground',
      () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'),
    ],
  ])('skips the backoff delay when %s', async (_condition, trigger) => {
    socketServer.isReachable = false;
    await startApp();
    await advanceTime(5100);
    socketServer.isReachable = true;

    await trigger();
    await advanceTime();

    expect(socketServer.isConnected).toBe(true);
  });

  test('keeps a handshake in progress when NetInfo repeats that the device is online', async () => {
    socketServer.handshakeDurationMs = 1000;
    await startApp();

    await setOnline(true);

    expect(socketServer.connectionAttempts).toHaveLength(1);
  });

  test('does not reconnect by itself when the user has too many sockets', async () => {
    await startApp();

    socketServer.closeSocket(TOO_MANY_SOCKETS_CLOSE_CODE);
    await advanceTime(10 * MAX_RECONNECT_DELAY_MS);

    expect(socketServer.connectionAttempts).toHaveLength(1);
  });

  test('reconnects after too many sockets when the user sends a message', async () => {
    await startApp();
    socketServer.closeSocket(TOO_MANY_SOCKETS_CLOSE_CODE);

    writeMessages('Still here');
    await advanceTime();

    expect(socketServer.messages).toMatchObject([{ body: 'Still here' }]);
  });

  test.each([
    [true, 1],
    [false, 2],
  ])(
    'with heartbeats answered: %s, has connected %s times',
    async (isResponsive, expectedCount) => {
      await startApp();
      socketServer.isResponsive = isResponsive;

      await advanceTime(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS + 100);

      expect(socketServer.connectionAttempts).toHaveLength(expectedCount);
    },
  );
});
