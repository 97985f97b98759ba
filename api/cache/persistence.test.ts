import AsyncStorage from '@react-native-async-storage/async-storage';

import { fillCache } from '@/test/fillCache';
import { createTask } from '@/test/fixtures/tasks';

import { cache, createListKey, createQueryKey, storeState, writeCacheData } from './entries';
import { eraseCache, loadCache, saveCache } from './persistence';
import { getQueryData, setQueryData } from './updates';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const page = { items: [{ id: 'task-1' }], nextCursor: 'next' };

function storeList(path, pages, params = {}) {
  writeCacheData(createListKey(path, params), pages);
}

const readFeed = () => cache.get(createListKey('/feed', {}))?.data;
const readTask = (id) => getQueryData('/tasks/{id}', { path: { id } });
const storeTask = (id) => setQueryData('/tasks/{id}', { path: { id } }, createTask({ id }));

async function saveAndReload(userId = 'user-1') {
  await saveCache();
  await loadCache(userId);
}

beforeEach(() => loadCache('user-1'));
afterEach(eraseCache);

test('loadCache restores the entries of the same user', async () => {
  storeList('/feed', [page]);

  await saveAndReload();

  expect(readFeed()).toEqual([page]);
});

test('loadCache restores nothing for another user', async () => {
  storeList('/feed', [page]);

  await saveAndReload('user-2');

  expect([...cache.keys()]).toEqual([]);
});

test.each([
  [
    'has another version',
    JSON.stringify({
      version: '1:older-schema',
      userId: 'user-1',
      entries: [['list /feed /feed', page]],
    }),
  ],
  ['is corrupt', '{"version":'],
])('loadCache restores nothing when the stored cache %s', async (_condition, storedCache) => {
  await AsyncStorage.setItem('apiCache', storedCache);

  await loadCache('user-1');

  expect([...cache.keys()]).toEqual([]);
});

test('saveCache stays under the Android row limit when all text is non-Latin', async () => {
  fillCache();

  await saveCache();

  const storedBytes = new TextEncoder().encode((await AsyncStorage.getItem('apiCache')) ?? '');
  expect(storedBytes.length).toBeGreaterThan(ANDROID_ROW_LIMIT_BYTES / 2);
  expect(storedBytes.length).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('saveCache keeps the feed when newer entries exceed the size limit', async () => {
  storeList('/feed', [page]);
  fillCache();

  await saveAndReload();

  expect(readFeed()).toEqual([page]);
});

test('saveCache keeps a task when newer searches exceed the size limit', async () => {
  storeTask('task-1');
  for (let index = 0; index < 900; index += 1) {
    storeList('/search', [{ items: [createTask()], nextCursor: null }], { query: { q: index } });
  }

  await saveAndReload();

  expect(readTask('task-1')).toBeDefined();
});

test('saveCache keeps only the first page of a list', async () => {
  storeList('/feed', [page, { items: [{ id: 'task-2' }], nextCursor: null }]);

  await saveAndReload();

  expect(readFeed()).toEqual([page]);
});

test('saveCache keeps the start of a feed whose tasks all have the longest text', async () => {
  const items = Array.from({ length: 50 }, (_, index) => ({
    id: `task-${index}`,
    text: '研'.repeat(8_000),
  }));
  storeList('/feed', [{ ...page, items }]);

  await saveAndReload();

  expect(readFeed()[0].items.slice(0, 5)).toEqual(items.slice(0, 5));
});

test('saveCache keeps the more recently used of two old entries', async () => {
  storeTask('task-1');
  storeTask('task-2');
  fillCache();
  const key = createQueryKey('/tasks/{id}', { path: { id: 'task-1' } });
  storeState(key, cache.get(key));

  await saveAndReload();

  expect([readTask('task-1')?.id, readTask('task-2')]).toEqual(['task-1', undefined]);
});
