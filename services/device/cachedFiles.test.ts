import { Image } from 'expo-image';

import { deleteCachedFiles } from './cachedFiles';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

test('deleteCachedFiles erases the images in memory and on disk', async () => {
  await deleteCachedFiles();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
