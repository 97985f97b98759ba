import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../types';

/** Excludes the token from backups that are restored to another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStorage(key: string): TokenStorage {
  return {
    getToken: () => SecureStore.getItemAsync(key, OPTIONS),
    setToken: (token) => SecureStore.setItemAsync(key, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
