import AsyncStorage from '@react-native-async-storage/async-storage';
import { unload } from 'swr';

import { SCHEMA_HASH } from '../generated/schemaHash';
import type { Page } from '../types';
import {
  cache,
  entriesByKey,
  isUnavailable,
  touchEntry,
  writeCacheData,
  type CacheEntry,
} from './entries';

const STORAGE_KEY = 'apiCache';

/** A cache of another version is dropped. Increment the number when the format or keys change. */
const CACHE_VERSION = `2:${SCHEMA_HASH}`;

/**
 * Android reads a row of at most 2 MB and stores 6 MB in total. A UTF-16 code unit takes at most
 * 3 bytes in UTF-8, so the cache stays under 1.8 MB.
 */
const MAX_CACHE_LENGTH = 600_000;
/** Leaves room for an entry of each of `TAB_PATHS`. */
const MAX_ENTRY_LENGTH = MAX_CACHE_LENGTH / 6;
export const MAX_KEYS_IN_MEMORY = 1_000;
const SAVE_DELAY_MS = 500;

const TAB_PATHS = ['/me', '/feed', '/conversations', '/collaborations', '/notifications'];
const TYPEAHEAD_PATHS = ['/search', '/tags', '/audience'];

type StoredEntry = Pick<CacheEntry, 'key' | 'kind' | 'path'> & { data: unknown };

interface StoredCache {
  version: string;
  userId: string;
  entries: StoredEntry[];
}

let ownerId: string | null = null;
let saveTimer: ReturnType<typeof setTimeout> | undefined;

function getPriority({ path }: CacheEntry): number {
  return Number(TAB_PATHS.includes(path)) - Number(TYPEAHEAD_PATHS.includes(path));
}

/** Halves a page of long items until it fits, so that its first items still open offline. */
function fitPage(page: Page): Page {
  if (page.items.length <= 1 || JSON.stringify(page).length < MAX_ENTRY_LENGTH) return page;
  return fitPage({ ...page, items: page.items.slice(0, page.items.length / 2) });
}

/** The tabs come first, searches last and the rest by latest use, with one page of each list. */
function selectEntriesToStore(): StoredEntry[] {
  const candidates = [...entriesByKey.values()]
    .reverse()
    .sort((left, right) => getPriority(right) - getPriority(left));
  const entries: StoredEntry[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const { key, kind, path } of candidates) {
    const data = cache.get(key)?.data;
    if (data === undefined || isUnavailable(key)) continue;
    const entry = { key, kind, path, data: kind === 'list' ? [fitPage(data[0])] : data };
    const { length } = JSON.stringify(entry);
    if (length > remainingLength) continue;
    entries.push(entry);
    remainingLength -= length;
  }
  return entries.slice(0, MAX_KEYS_IN_MEMORY / 2);
}

/** Once memory is full, it keeps only `storedEntries` and what is mounted. */
function trimMemory(storedEntries: StoredEntry[]): void {
  const keys = [...cache.keys()];
  if (keys.length <= MAX_KEYS_IN_MEMORY) return;
  const storedKeys = new Set(storedEntries.map(({ key }) => key));
  for (const key of keys) {
    if (storedKeys.has(key) || entriesByKey.get(key)?.readers.size) continue;
    cache.delete(key);
    entriesByKey.delete(key);
  }
}

function cancelSave(): void {
  clearTimeout(saveTimer);
  saveTimer = undefined;
}

export async function saveCache(): Promise<void> {
  cancelSave();
  if (!ownerId) return;
  const entries = selectEntriesToStore();
  trimMemory(entries);
  const storedCache: StoredCache = { version: CACHE_VERSION, userId: ownerId, entries };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(storedCache));
}

export function scheduleSave(): void {
  if (ownerId) saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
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
  cancelSave();
  entriesByKey.clear();
  unload({ revalidate: false });
}

/** Replaces the in-memory cache with the entries stored for `userId`. */
export async function loadCache(userId: string): Promise<void> {
  const entries = await readStoredEntries(userId);
  unloadCache();
  ownerId = userId;
  for (const entry of entries.reverse()) writeCacheData(touchEntry(entry).key, entry.data);
}

export async function eraseCache(): Promise<void> {
  unloadCache();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
