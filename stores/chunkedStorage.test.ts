import AsyncStorage from '@react-native-async-storage/async-storage';

import { CHUNK_LENGTH, readChunkedItem, writeChunkedItem } from './chunkedStorage';

afterEach(() => AsyncStorage.clear());

test.each([1, CHUNK_LENGTH - 1, CHUNK_LENGTH, 2 * CHUNK_LENGTH + 1])(
  'readChunkedItem returns a value of %i characters whole',
  async (length) => {
    await writeChunkedItem('key', 'x'.repeat(length));

    expect((await readChunkedItem('key'))?.length).toBe(length);
  },
);

test('writeChunkedItem keeps a surrogate pair in one row', async () => {
  await writeChunkedItem('key', `${'x'.repeat(CHUNK_LENGTH - 1)}🧪end`);

  expect(await AsyncStorage.getItem('key#1')).toBe('end');
});

test('writeChunkedItem leaves nothing of a longer previous value', async () => {
  await writeChunkedItem('key', 'x'.repeat(CHUNK_LENGTH + 10));

  await writeChunkedItem('key', 'short');

  expect(await AsyncStorage.getItem('key#1')).toBeFalsy();
});
