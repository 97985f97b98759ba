import { filesize } from 'filesize';

/** "84 kB", "2.4 MB". A megabyte is 2^20 bytes, as in the server's limits. */
export function formatFileSize(byteCount: number): string {
  const round = byteCount < 2 ** 20 ? 0 : 1;
  return filesize(byteCount, { standard: 'jedec', symbols: { KB: 'kB' }, round });
}
