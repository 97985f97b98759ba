import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';

import type { Services } from '@/services';
import { useAccountDeletionStore } from '@/stores/accountDeletion';
import { useHiddenProfileStore } from '@/stores/hiddenProfile';
import { useSessionStore } from '@/stores/session';
import { deleteUnreferencedFiles } from '@/stores/storedFiles';
import { eraseUserStores, loadUserStores } from '@/stores/userStores';
import { showToast } from '@/ui/Toast';

import { eraseCache, loadCache, saveCache } from './cache/persistence';
import { invalidate } from './cache/revalidation';
import { setQueryData } from './cache/updates';
import { abortPendingRequests, client, configureClient, readData } from './client';
import { ApiError } from './errors';
import { queueTokenRevocation, revokeQueuedTokens } from './tokenRevocation';
import type { Schemas } from './types';

/** Holds the id of the user who owns the device's drafts and outbox. It outlives a 401. */
const OWNER_STORAGE_KEY = 'ownerUserId';

/** A deletion that has not ended the session within this time of its request has failed. */
const MAX_DELETION_DURATION_MS = 60_000;

let isDeletionInFlight = false;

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
  await deleteUnreferencedFiles(services.fileStore);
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
  await deleteUnreferencedFiles(services.fileStore);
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

async function finishAccountDeletion(services: Services): Promise<void> {
  await eraseSession(services);
  showToast(t('settings:deletion.done'));
}

function isDeletionRequested(): boolean {
  return useAccountDeletionStore.getState().requestedAtMs !== null;
}

/** After a lost response, a 401 is the only sign that the account is gone, also after a restart. */
export async function deleteAccount(services: Services): Promise<void> {
  const previousState = useAccountDeletionStore.getState();
  useAccountDeletionStore.setState({ requestedAtMs: Date.now() });
  isDeletionInFlight = true;
  try {
    await client.DELETE('/me');
  } catch (error) {
    const isRefused = error instanceof ApiError && !error.isOutcomeUnknown;
    if (isRefused) useAccountDeletionStore.setState(previousState);
    const hasSession = useSessionStore.getState().token !== null;
    if (hasSession || !isDeletionRequested()) throw error;
  } finally {
    isDeletionInFlight = false;
  }
  await finishAccountDeletion(services);
}

function forgetFailedDeletion(): void {
  const { requestedAtMs } = useAccountDeletionStore.getState();
  if (requestedAtMs !== null && Date.now() - requestedAtMs > MAX_DELETION_DURATION_MS) {
    useAccountDeletionStore.setState({ requestedAtMs: null });
  }
}

function handleUnauthorized(services: Services): Promise<void> {
  return isDeletionRequested() && !isDeletionInFlight
    ? finishAccountDeletion(services)
    : closeSession(services, true);
}

function handleSessionResponse(services: Services, error: ApiError | undefined): void {
  if (!error) forgetFailedDeletion();
  else if (error.status === 401) void handleUnauthorized(services);
  else if (error.code === 'account_suspended') void invalidate('/me');
  else if (error.code === 'profile_hidden') useHiddenProfileStore.setState({ hasRefusal: true });
}

/** Connects the API client to `services` and resumes the stored session, if there is one. */
export async function restoreSession(services: Services): Promise<void> {
  configureClient({
    apiUrl: services.apiUrl,
    fetch: services.fetch,
    onSessionResponse: (error) => handleSessionResponse(services, error),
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
    await deleteUnreferencedFiles(services.fileStore);
    return;
  }

  // The iOS keychain outlives a reinstall and AsyncStorage does not, so the server names the user.
  useSessionStore.setState({ token });
  const user = await readData(client.GET('/me')).catch(ignoreApiError);
  if (user) await startSession(services, { token, user });
  else await closeSession(services, false);
}
