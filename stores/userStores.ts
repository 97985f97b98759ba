import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { readChunkedItem, writeChunkedItem } from './chunkedStorage';
import { migrateReleasedDrafts } from './migrateReleasedDrafts';

const STORAGE_KEY_PREFIX = 'user:';

interface UserStoreOptions<State> {
  /** Unique among user stores. It is part of the storage key, so it must never change. */
  name: string;
  /** JSON data only. Write actions as functions that call `setState`. */
  initialState: State;
  /**
   * `migrations[n]` converts the state of version n to version n + 1. The store's version is the
   * length of this array, so append a migration whenever the shape of `State` changes.
   */
  migrations?: ((state: never) => unknown)[];
  /** When this returns true, signing out warns that unsent work will be erased. */
  hasUnsentWork?(state: State): boolean;
}

interface RegisteredStore {
  load(): Promise<void> | void;
  reset(): void;
  getState(): object;
  hasUnsentWork(): boolean;
}

const registeredStores = new Map<string, RegisteredStore>();

/** Stops a screen that unmounts after sign-out from writing its draft back to the device. */
let isErased = false;

const storage: StateStorage = {
  getItem: readChunkedItem,
  setItem: (key, value) => (isErased ? undefined : writeChunkedItem(key, value)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/**
 * Creates a persisted store for data that only this device holds, such as drafts. It is loaded
 * before the first screen mounts, erased at sign-out, and kept after a 401 for the same user only.
 */
export function createUserStore<State extends object>({
  name,
  initialState,
  migrations = [],
  hasUnsentWork,
}: UserStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: STORAGE_KEY_PREFIX + name,
      storage: createJSONStorage(() => storage),
      version: migrations.length,
      migrate: (storedState, storedVersion) =>
        migrations
          .slice(storedVersion)
          .reduce((state, migrate) => migrate(state as never), storedState) as State,
    }),
  );
  registeredStores.set(name, {
    load: store.persist.rehydrate,
    reset: () => store.setState(initialState, true),
    getState: store.getState,
    hasUnsentWork: () => hasUnsentWork?.(store.getState()) ?? false,
  });
  return store;
}

export function hasUnsentUserWork(): boolean {
  return [...registeredStores.values()].some((store) => store.hasUnsentWork());
}

export function serializeUserStores(): string {
  return JSON.stringify([...registeredStores.values()].map((store) => store.getState()));
}

export async function loadUserStores(): Promise<void> {
  await migrateReleasedDrafts();
  await Promise.all([...registeredStores.values()].map((store) => store.load()));
  isErased = false;
}

export async function eraseUserStores(): Promise<void> {
  isErased = true;
  registeredStores.forEach((store) => store.reset());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));
}
