import { limits } from '@/api/generated/limits';

import { formatFileSize } from './formatFileSize';

test.each([
  [512, '512 B'],
  [84 * 1024, '84 kB'],
  [2 ** 20 - 1, '1 MB'],
  [2.44 * 2 ** 20, '2.4 MB'],
  [limits.Attachment.byteCount.maximum, '10 MB'],
])('formatFileSize shows %d bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
