import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createTestServices } from '@/test/createTestServices';
import { FakeApi } from '@/test/FakeApi';

import { startConnectivityMonitor, useConnectivityStore } from './connectivity';

const fetch = jest.fn();

beforeEach(() => {
  fetch.mockReset();
  startConnectivityMonitor(createTestServices(new FakeApi(), { fetch }));
});

function emitNetInfoState(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

async function enterForeground() {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await new Promise(setImmediate);
}

test('startConnectivityMonitor counts an unknown state as online', () => {
  emitNetInfoState(null);

  expect(useConnectivityStore.getState().isOnline).toBe(true);
});

test('startConnectivityMonitor goes online in the foreground when the server responds', async () => {
  emitNetInfoState(false);
  fetch.mockResolvedValue(new Response());

  await enterForeground();

  expect(useConnectivityStore.getState().isOnline).toBe(true);
});

test('startConnectivityMonitor stays offline in the foreground when the request fails', async () => {
  emitNetInfoState(false);
  fetch.mockRejectedValue(new TypeError('Network request failed'));

  await enterForeground();

  expect(useConnectivityStore.getState().isOnline).toBe(false);
});

test('startConnectivityMonitor sends no request in the foreground when it is online', async () => {
  emitNetInfoState(true);

  await enterForeground();

  expect(fetch).not.toHaveBeenCalled();
});
