import { filesize } from 'filesize';

/** "84 kB", "2.4 MB". */
export function formatFileSize(byteCount: number): string {
  return filesize(byteCount, { round: byteCount < 1_000_000 ? 0 : 1 });
}
