import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  clearPendingDeepLink,
  loadPendingDeepLink,
  openDeepLink,
  useDeepLinkStore,
} from './deepLinks';

const HOUR_MS = 3_600_000;

async function storeLink(ageMs: number) {
  clearPendingDeepLink();
  const state = { pendingUrl: 'etal://tasks/stored', receivedAtMs: Date.now() - ageMs };
  await AsyncStorage.setItem('pendingDeepLink', JSON.stringify({ state, version: 0 }));
}

test.each([
  [1, 'etal://tasks/stored'],
  [25, null],
])('loadPendingDeepLink turns a link stored %i hours ago into %p', async (hours, expectedUrl) => {
  await storeLink(hours * HOUR_MS);

  await loadPendingDeepLink();

  expect(useDeepLinkStore.getState().pendingUrl).toBe(expectedUrl);
});

test('loadPendingDeepLink keeps a link that arrives while it reads', async () => {
  await storeLink(HOUR_MS);

  const loading = loadPendingDeepLink();
  openDeepLink('etal://tasks/new');
  await loading;

  expect(useDeepLinkStore.getState().pendingUrl).toBe('etal://tasks/new');
});
