import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
export const CHUNK_LENGTH = 500_000;

/** How many rows each key had when it was last read or written. */
const chunkCountByKey = new Map<string, number>();

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}#${index}`;
}

/** Only the last chunk is shorter than `CHUNK_LENGTH`. No chunk ends inside a surrogate pair. */
function splitIntoChunks(value: string): string[] {
  if (value.length < CHUNK_LENGTH) return [value];
  const endsInsidePair = (value.codePointAt(CHUNK_LENGTH - 1) ?? 0) > 0xffff;
  const end = endsInsidePair ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [value.slice(0, end), ...splitIntoChunks(value.slice(end))];
}

export async function readChunkedItem(key: string): Promise<string | null> {
  const chunks: string[] = [];
  let chunk: string;
  do {
    chunk = (await AsyncStorage.getItem(getChunkKey(key, chunks.length))) ?? '';
    chunks.push(chunk);
  } while (chunk.length >= CHUNK_LENGTH);
  chunkCountByKey.set(key, chunks.length);
  return chunks.join('') || null;
}

/** Writes every row in one transaction, and empties the rows of a longer previous value. */
export function writeChunkedItem(key: string, value: string): Promise<void> {
  const chunks = splitIntoChunks(value);
  const rowCount = Math.max(chunks.length, chunkCountByKey.get(key) ?? 0);
  chunkCountByKey.set(key, chunks.length);
  return AsyncStorage.multiSet(
    Array.from({ length: rowCount }, (_, index) => [getChunkKey(key, index), chunks[index] ?? '']),
  );
}
