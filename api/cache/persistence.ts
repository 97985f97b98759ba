import AsyncStorage from '@react-native-async-storage/async-storage';

import { SCHEMA_HASH } from '../generated/schemaHash';
import type { Page, QueryPath } from '../types';
import {
  cache,
  createListKey,
  createQueryKey,
  findCacheKeys,
  provider,
  readCacheData,
  storeState,
} from './entries';

const STORAGE_KEY = 'apiCache';

/** A cache of another version is dropped. Increment the number when the format or keys change. */
const CACHE_VERSION = `2:${SCHEMA_HASH}`;

/** At 3 bytes a UTF-16 code unit, this is under the 2 MB that Android can read from one row. */
const MAX_CACHE_LENGTH = 600_000;
/** Leaves room for a page of each of `TAB_KEYS`. */
const MAX_PAGE_LENGTH = MAX_CACHE_LENGTH / 6;
const SAVE_DELAY_MS = 500;

const TAB_PATHS: QueryPath[] = ['/feed', '/conversations', '/collaborations', '/notifications'];
const TAB_KEYS = [createQueryKey('/me', {}), ...TAB_PATHS.map((path) => createListKey(path, {}))];
const TYPEAHEAD_PATHS: QueryPath[] = ['/search', '/tags', '/audience'];

type StoredEntry = [key: string, data: unknown];

let ownerId: string | null = null;
let saveTimer: ReturnType<typeof setTimeout> | undefined;

/** Halves a page of long items until it fits, so that its first items still open offline. */
function fitPage(page: Page): Page {
  if (page.items.length <= 1 || JSON.stringify(page).length < MAX_PAGE_LENGTH) return page;
  return fitPage({ ...page, items: page.items.slice(0, page.items.length / 2) });
}

/** The tabs come first, searches last and the rest by latest use, with one page of each list. */
function selectEntriesToStore(): StoredEntry[] {
  const typeaheadKeys = new Set(TYPEAHEAD_PATHS.flatMap((path) => findCacheKeys(path)).reverse());
  const otherKeys = findCacheKeys().filter((key) => !typeaheadKeys.has(key));
  const keys = new Set([...TAB_KEYS, ...otherKeys.reverse(), ...typeaheadKeys]);
  const entries: StoredEntry[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const key of keys) {
    const data = readCacheData(key);
    const entry: StoredEntry = [key, Array.isArray(data) ? [fitPage(data[0])] : data];
    const { length } = JSON.stringify(entry);
    if (data === undefined) continue;
    if (length > remainingLength) break;
    entries.push(entry);
    remainingLength -= length;
  }
  return entries.reverse();
}

export async function saveCache(): Promise<void> {
  saveTimer = undefined;
  if (!ownerId) return;
  const storedCache = { version: CACHE_VERSION, userId: ownerId, entries: selectEntriesToStore() };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(storedCache));
}

export function scheduleSave(): void {
  if (ownerId) saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
}

async function readStoredEntries(userId: string): Promise<StoredEntry[]> {
  try {
    const stored = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
    return stored?.version === CACHE_VERSION && stored.userId === userId ? stored.entries : [];
  } catch {
    // The server holds everything in the cache, so an unreadable cache is equivalent to none.
    return [];
  }
}

/** Empties the in-memory cache, discards requests in flight and stops saving. */
export function unloadCache(): void {
  ownerId = null;
  provider.swr?.unload({ revalidate: false });
  cache.clear();
}

/** Replaces the in-memory cache with the entries stored for `userId`. */
export async function loadCache(userId: string): Promise<void> {
  const entries = await readStoredEntries(userId);
  unloadCache();
  ownerId = userId;
  for (const [key, data] of entries) storeState(key, { data });
}

export async function eraseCache(): Promise<void> {
  unloadCache();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
