import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCacheKey, listCacheEntries, readCacheData, type CachedList } from './entries';
import {
  eraseCache,
  loadCache,
  MAX_ENTRIES_IN_MEMORY,
  MAX_ENTRIES_PER_TYPEAHEAD_PATH,
  MAX_LIST_ITEMS,
  retainCacheEntry,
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
    JSON.stringify({ version: '1:older-schema', userId: 'user-1', entries: [[feedKey, feed]] }),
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

test('saveCache keeps the start of a feed whose tasks all have the longest text', async () => {
  const items = Array.from({ length: 50 }, (_, index) => ({
    id: `task-${index}`,
    text: '研'.repeat(8_000),
  }));
  commitCacheData(feedKey, { ...feed, items });

  await saveAndReload();

  expect(readCacheData<CachedList>(feedKey)?.items.slice(0, 5)).toEqual(items.slice(0, 5));
});

test('saveCache evicts the oldest entries from memory, except the feed and retained ones', async () => {
  const getTaskKey = (id: number): string =>
    createCacheKey('query', '/tasks/{id}', { path: { id } });
  const releaseEntry = retainCacheEntry(getTaskKey(0));
  commitCacheData(feedKey, feed);
  for (let id = 0; id < 2 * MAX_ENTRIES_IN_MEMORY; id += 1) commitCacheData(getTaskKey(id), { id });
  // SWR finishes each write in a microtask, which would add an evicted key again.
  await new Promise((resolve) => setTimeout(resolve));

  await saveCache();
  releaseEntry();

  expect(listCacheEntries()).toHaveLength(MAX_ENTRIES_IN_MEMORY + 1);
  expect([feedKey, getTaskKey(0), getTaskKey(1)].map(readCacheData)).toEqual([
    feed,
    { id: 0 },
    undefined,
  ]);
});
