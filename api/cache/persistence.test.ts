import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCacheKey, listCacheEntries, readCacheData } from './entries';
import {
  CACHE_VERSION,
  eraseCache,
  loadCache,
  MAX_ENTRIES_PER_TYPEAHEAD_PATH,
  MAX_LIST_ITEMS,
  saveCache,
} from './persistence';
import { commitCacheData } from './updates';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const feedKey = createCacheKey('list', '/feed', {});
const feed = { items: [{ id: 'task-1' }], nextCursor: 'next', pageCount: 1 };

async function saveAndReload(userId = 'user-1') {
  await saveCache();
  await loadCache(userId);
}

function fillCacheWithLargeEntries() {
  for (let index = 0; index < 100; index += 1) {
    commitCacheData(createCacheKey('query', `/resource-${index}`, {}), '研'.repeat(20_000));
  }
}

beforeEach(() => loadCache('user-1'));
afterEach(eraseCache);

test('loadCache restores the entries of the same user', async () => {
  commitCacheData(feedKey, feed);

  await saveAndReload();

  expect(readCacheData(feedKey)).toEqual(feed);
});

test('loadCache restores nothing for another user', async () => {
  commitCacheData(feedKey, feed);

  await saveAndReload('user-2');

  expect(listCacheEntries()).toEqual([]);
});

test.each([
  [
    'has another version',
    JSON.stringify({ version: CACHE_VERSION + 1, userId: 'user-1', entries: [[feedKey, feed]] }),
  ],
  ['is corrupt', '{"version":'],
])('loadCache restores nothing when the stored cache %s', async (_condition, storedCache) => {
  await AsyncStorage.setItem('apiCache', storedCache);

  await loadCache('user-1');

  expect(listCacheEntries()).toEqual([]);
});

test('saveCache stays under the Android row limit when all text is non-Latin', async () => {
  fillCacheWithLargeEntries();

  await saveCache();

  const storedBytes = new TextEncoder().encode((await AsyncStorage.getItem('apiCache')) ?? '');
  expect(storedBytes.length).toBeGreaterThan(ANDROID_ROW_LIMIT_BYTES / 2);
  expect(storedBytes.length).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('saveCache keeps the feed when newer entries exceed the size limit', async () => {
  commitCacheData(feedKey, feed);
  fillCacheWithLargeEntries();

  await saveAndReload();

  expect(readCacheData(feedKey)).toEqual(feed);
});

test('saveCache keeps only the latest searches', async () => {
  const keys = Array.from({ length: 20 }, (_, index) =>
    createCacheKey('list', '/search', { query: { q: `term ${index}` } }),
  );
  keys.forEach((key) => commitCacheData(key, feed));

  await saveAndReload();

  expect(listCacheEntries().map(({ key }) => key)).toEqual(
    keys.slice(-MAX_ENTRIES_PER_TYPEAHEAD_PATH),
  );
});

test('saveCache truncates a long list and drops its cursor', async () => {
  const items = Array.from({ length: 200 }, (_, index) => ({ id: `task-${index}` }));
  commitCacheData(feedKey, { items, nextCursor: 'next', pageCount: 10 });

  await saveAndReload();

  expect(readCacheData(feedKey)).toEqual({
    items: items.slice(0, MAX_LIST_ITEMS),
    nextCursor: null,
    pageCount: 1,
  });
});
