import AsyncStorage from '@react-native-async-storage/async-storage';
import { unload } from 'swr';

import { SCHEMA_HASH } from '../generated/schemaHash';
import {
  deleteCacheEntry,
  listCacheEntries,
  writeCacheData,
  type CachedList,
  type CacheEntry,
} from './entries';

const STORAGE_KEY = 'apiCache';

/** Increment when the stored format or the cache keys change. */
const FORMAT_VERSION = 1;

/** A cache of another version is dropped, so no screen reads a response of an older API shape. */
export const CACHE_VERSION = `${FORMAT_VERSION}:${SCHEMA_HASH}`;

/**
 * Android reads a row of at most 2 MB and stores 6 MB in total. A UTF-16 code unit takes at most
 * 3 bytes in UTF-8, so the cache stays under 1.8 MB.
 */
export const MAX_CACHE_LENGTH = 600_000;
/** Leaves room for an entry of each of `PRIORITY_PATHS`. */
const MAX_ENTRY_LENGTH = MAX_CACHE_LENGTH / 6;
/** Entries that a mounted screen reads are kept beyond this count. */
export const MAX_ENTRIES_IN_MEMORY = 300;
export const MAX_ENTRIES_PER_PATH = 30;
export const MAX_LIST_ITEMS = 50;
const SAVE_DELAY_MS = 500;

/** The tabs' data is saved before any other entry, whenever it was last used. */
const PRIORITY_PATHS = ['/me', '/feed', '/conversations', '/collaborations', '/notifications'];

/** These paths are requested on each keystroke, so only their latest results are saved. */
const TYPEAHEAD_PATH_PATTERN = /^\/(search|tags)\b/;
export const MAX_ENTRIES_PER_TYPEAHEAD_PATH = 5;

type StoredEntry = [key: string, data: unknown];

interface StoredCache {
  version: string;
  userId: string;
  /** Most recently used first. */
  entries: StoredEntry[];
}

let ownerId: string | null = null;
let saveTimer: ReturnType<typeof setTimeout> | undefined;
let useCounter = 0;
const lastUseByKey = new Map<string, number>();
const readerCountByKey = new Map<string, number>();

function compareByImportance(left: CacheEntry, right: CacheEntry): number {
  return (
    Number(PRIORITY_PATHS.includes(right.pathTemplate)) -
      Number(PRIORITY_PATHS.includes(left.pathTemplate)) ||
    (lastUseByKey.get(right.key) ?? 0) - (lastUseByKey.get(left.key) ?? 0)
  );
}

/** A truncated list has no valid cursor. It gets one when it is revalidated on mount. */
function truncateList(list: CachedList, itemCount: number): CachedList {
  if (list.items.length <= itemCount) return list;
  return { ...list, items: list.items.slice(0, itemCount), nextCursor: null, pageCount: 1 };
}

/** Halves a list of long items until it fits, so that its first items still open offline. */
function fitList(key: string, list: CachedList): CachedList {
  let fittedList = truncateList(list, MAX_LIST_ITEMS);
  while (
    fittedList.items.length > 1 &&
    JSON.stringify([key, fittedList]).length > MAX_ENTRY_LENGTH
  ) {
    fittedList = truncateList(fittedList, Math.ceil(fittedList.items.length / 2));
  }
  return fittedList;
}

function evictUnusedEntries(): void {
  for (const { key } of listCacheEntries().sort(compareByImportance).slice(MAX_ENTRIES_IN_MEMORY)) {
    if (readerCountByKey.has(key)) continue;
    deleteCacheEntry(key);
    lastUseByKey.delete(key);
  }
}

/** Protects the entry at `key` from eviction until the result is called. */
export function retainCacheEntry(key: string): () => void {
  readerCountByKey.set(key, (readerCountByKey.get(key) ?? 0) + 1);
  return () => {
    const readerCount = (readerCountByKey.get(key) ?? 1) - 1;
    if (readerCount > 0) readerCountByKey.set(key, readerCount);
    else readerCountByKey.delete(key);
  };
}

function selectEntriesToStore(): StoredEntry[] {
  const candidates = listCacheEntries()
    .filter(({ data, error }) => data !== undefined && !error?.isUnavailable)
    .sort(compareByImportance);
  const selectedEntries: StoredEntry[] = [];
  const countByPath = new Map<string, number>();
  let remainingLength = MAX_CACHE_LENGTH;

  for (const { key, kind, pathTemplate, data } of candidates) {
    const count = countByPath.get(pathTemplate) ?? 0;
    const isTypeahead = TYPEAHEAD_PATH_PATTERN.test(pathTemplate);
    if (count >= (isTypeahead ? MAX_ENTRIES_PER_TYPEAHEAD_PATH : MAX_ENTRIES_PER_PATH)) continue;

    const entry: StoredEntry = [key, kind === 'list' ? fitList(key, data as CachedList) : data];
    const { length } = JSON.stringify(entry);
    if (length > Math.min(remainingLength, MAX_ENTRY_LENGTH)) continue;

    selectedEntries.push(entry);
    countByPath.set(pathTemplate, count + 1);
    remainingLength -= length;
  }
  return selectedEntries;
}

export async function saveCache(): Promise<void> {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  if (!ownerId) return;
  evictUnusedEntries();
  const storedCache: StoredCache = {
    version: CACHE_VERSION,
    userId: ownerId,
    entries: selectEntriesToStore(),
  };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(storedCache));
}

/** Marks `key` as the most recently used entry and schedules a save. */
export function recordCacheChange(key: string): void {
  if (!ownerId) return;
  lastUseByKey.set(key, ++useCounter);
  saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
}

async function readStoredEntries(userId: string): Promise<StoredEntry[]> {
  try {
    const stored: StoredCache | null = JSON.parse(
      (await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null',
    );
    return stored?.version === CACHE_VERSION && stored.userId === userId ? stored.entries : [];
  } catch {
    // The server holds everything in the cache, so an unreadable cache is equivalent to none.
    return [];
  }
}

/** Empties the in-memory cache, discards requests in flight and stops saving. */
export function unloadCache(): void {
  ownerId = null;
  clearTimeout(saveTimer);
  saveTimer = undefined;
  lastUseByKey.clear();
  unload({ revalidate: false });
}

/** Replaces the in-memory cache with the entries stored for `userId`. */
export async function loadCache(userId: string): Promise<void> {
  const entries = await readStoredEntries(userId);
  unloadCache();
  ownerId = userId;
  for (const [key, data] of entries.reverse()) {
    writeCacheData(key, data);
    lastUseByKey.set(key, ++useCounter);
  }
}

export async function eraseCache(): Promise<void> {
  unloadCache();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
