import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services';
import { useSessionStore } from '@/stores/session';
import { eraseUserStores, loadUserStores } from '@/stores/userStores';

import { eraseCache, loadCache, saveCache } from './cache/persistence';
import { invalidate, setQueryData } from './cache/updates';
import { abortPendingRequests, client, configureClient, readData } from './client';
import { ApiError } from './errors';
import { queueTokenRevocation, revokeQueuedTokens } from './tokenRevocation';
import type { Schemas } from './types';

/** Holds the id of the user who owns the device's drafts and outbox. It outlives a 401. */
const OWNER_STORAGE_KEY = 'ownerUserId';

async function deleteUserFiles(services: Services): Promise<void> {
  await Promise.all([services.sharing.deleteSharedFile(), services.deleteCachedFiles()]);
}

export async function startSession(
  services: Services,
  { token, user }: { token: string; user: Schemas['Me'] },
): Promise<void> {
  if ((await AsyncStorage.getItem(OWNER_STORAGE_KEY)) !== user.id) {
    // A 401 leaves the previous user's requests running, and a download can have finished since.
    abortPendingRequests();
    await Promise.all([eraseUserStores(), deleteUserFiles(services)]);
    await AsyncStorage.setItem(OWNER_STORAGE_KEY, user.id);
  }
  await Promise.all([services.tokenStorage.setToken(token), loadCache(user.id), loadUserStores()]);
  setQueryData('/me', {}, user);
  await saveCache();
  useSessionStore.setState({ token, userId: user.id, hasExpired: false });
}

async function closeSession(services: Services, hasExpired: boolean): Promise<void> {
  useSessionStore.setState({ token: null, userId: null, hasExpired });
  await Promise.all([
    eraseCache(),
    services.tokenStorage.deleteToken(),
    services.pushGateway.dismissAll(),
    deleteUserFiles(services),
  ]);
}

/** Returns to Welcome and erases all of the user's data from the device, without a request. */
export async function eraseSession(services: Services): Promise<void> {
  abortPendingRequests();
  await Promise.all([
    closeSession(services, false),
    eraseUserStores(),
    AsyncStorage.removeItem(OWNER_STORAGE_KEY),
  ]);
}

function ignoreApiError(error: unknown): undefined {
  if (!(error instanceof ApiError)) throw error;
}

/** Signs out on the device at once. The server revokes the token as soon as it can be reached. */
export async function signOut(services: Services): Promise<void> {
  const { token } = useSessionStore.getState();
  await Promise.all([token && queueTokenRevocation(services, token), eraseSession(services)]);
  await revokeQueuedTokens(services);
}

/** Connects the API client to `services` and resumes the stored session, if there is one. */
export async function restoreSession(services: Services): Promise<void> {
  configureClient({
    apiUrl: services.apiUrl,
    fetch: services.fetch,
    onUnauthorized: () => void closeSession(services, true),
    onSuspended: () => void invalidate('/me'),
  });
  void revokeQueuedTokens(services);

  const [token, userId] = await Promise.all([
    services.tokenStorage.getToken(),
    AsyncStorage.getItem(OWNER_STORAGE_KEY),
  ]);
  if (!token) return;

  if (userId) {
    await Promise.all([loadCache(userId), loadUserStores()]);
    useSessionStore.setState({ token, userId });
    return;
  }

  // The iOS keychain outlives a reinstall and AsyncStorage does not, so the server names the user.
  useSessionStore.setState({ token });
  const user = await readData(client.GET('/me')).catch(ignoreApiError);
  if (user) await startSession(services, { token, user });
  else await closeSession(services, false);
}
