import AsyncStorage from '@react-native-async-storage/async-storage';
import { unload } from 'swr';

import { listCacheEntries, writeCacheData, type CachedList, type CacheEntry } from './entries';

const STORAGE_KEY = 'apiCache';

/** Increment when a response type changes incompatibly. A cache of another version is dropped. */
export const CACHE_VERSION = 1;

/**
 * Android reads a row of at most 2 MB and stores 6 MB in total. A UTF-16 code unit takes at most
 * 3 bytes in UTF-8, so the cache stays under 1.8 MB.
 */
export const MAX_CACHE_LENGTH = 600_000;
const MAX_ENTRY_LENGTH = MAX_CACHE_LENGTH / 4;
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
  version: number;
  userId: string;
  /** Most recently used first. */
  entries: StoredEntry[];
}

let ownerId: string | null = null;
let saveTimer: ReturnType<typeof setTimeout> | undefined;
let useCounter = 0;
const lastUseByKey = new Map<string, number>();

function compareByImportance(left: CacheEntry, right: CacheEntry): number {
  return (
    Number(PRIORITY_PATHS.includes(right.pathTemplate)) -
      Number(PRIORITY_PATHS.includes(left.pathTemplate)) ||
    (lastUseByKey.get(right.key) ?? 0) - (lastUseByKey.get(left.key) ?? 0)
  );
}

/** A truncated list has no valid cursor. It gets one when it is revalidated on mount. */
function truncateList(list: CachedList): CachedList {
  if (list.items.length <= MAX_LIST_ITEMS) return list;
  return { ...list, items: list.items.slice(0, MAX_LIST_ITEMS), nextCursor: null, pageCount: 1 };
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

    const entry: StoredEntry = [key, kind === 'list' ? truncateList(data as CachedList) : data];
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
