import AsyncStorage from '@react-native-async-storage/async-storage';

import { useOutboxStore, type OutboxEntry } from '@/realtime/outbox';
import { loadUserStores } from '@/stores/userStores';
import { fillCache } from '@/test/fillCache';
import { setUpSession } from '@/test/session';

import { saveCache } from './cache/persistence';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const ANDROID_TOTAL_LIMIT_BYTES = 6_000_000;

/** Messages of the greatest length, at 3 bytes a character: 3 MB in all. */
const OUTBOX_ENTRIES = Array.from({ length: 250 }, (_, index): OutboxEntry => ({
  clientId: `client-${index}`,
  conversationId: 'conversation-1',
  body: '研'.repeat(4_000),
  createdAt: '2027-01-10T09:00:00.000Z',
  status: 'queued',
}));

beforeEach(async () => {
  await setUpSession();
  fillCache();
  useOutboxStore.setState({ entries: OUTBOX_ENTRIES });
  await saveCache();
});

test('a full cache and a large outbox stay within the limits of Android', async () => {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const byteCounts = rows.map(([, value]) => new TextEncoder().encode(value ?? '').length);

  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeLessThan(
    ANDROID_TOTAL_LIMIT_BYTES,
  );
});

test('loadUserStores restores an outbox that is larger than a row', async () => {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useOutboxStore.setState({ entries: [] });
  await AsyncStorage.multiSet(rows.map(([key, value]) => [key, value ?? '']));

  await loadUserStores();

  expect(useOutboxStore.getState().entries).toEqual(OUTBOX_ENTRIES);
});
