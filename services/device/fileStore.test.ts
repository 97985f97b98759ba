import { File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

// expo-file-system's own mock of its native module is an in-memory file system.

const BYTES = new Uint8Array([0, 255, 7]);

afterEach(() => fileStore.deleteFile('file-1'));

test('listFileIds returns no ids before the first write', async () => {
  expect(await fileStore.listFileIds()).toEqual([]);
});

test('writeFile stores outside the cache directory, which the system can purge', async () => {
  await fileStore.writeFile('file-1', BYTES);

  expect(new File(Paths.document, 'storedFiles', 'file-1').exists).toBe(true);
});

test('readFile returns the written bytes', async () => {
  await fileStore.writeFile('file-1', BYTES);

  expect(await fileStore.readFile('file-1')).toEqual(BYTES);
});

test('listFileIds returns the id of a written file', async () => {
  await fileStore.writeFile('file-1', BYTES);

  expect(await fileStore.listFileIds()).toEqual(['file-1']);
});

test('readFile returns null for a deleted file', async () => {
  await fileStore.writeFile('file-1', BYTES);

  await fileStore.deleteFile('file-1');

  expect(await fileStore.readFile('file-1')).toBeNull();
});
