import { AppState } from 'react-native';

import type { Services, TokenStorage, Unsubscribe } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';

import { client } from './client';
import { ApiError } from './errors';

const TOKEN_SEPARATOR = ' ';

async function readTokens(storage: TokenStorage): Promise<string[]> {
  return (await storage.getToken())?.split(TOKEN_SEPARATOR) ?? [];
}

function writeTokens(storage: TokenStorage, tokens: string[]): Promise<void> {
  return tokens.length > 0 ? storage.setToken(tokens.join(TOKEN_SEPARATOR)) : storage.deleteToken();
}

/** Returns false when the server has to be asked again. A 401 means that `token` is already void. */
function revokeToken(token: string): Promise<boolean> {
  return client.POST('/auth/signout', { headers: { Authorization: `Bearer ${token}` } }).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.status === 401,
  );
}

export async function queueTokenRevocation(
  { signedOutTokenStorage: storage }: Services,
  token: string,
): Promise<void> {
  await writeTokens(storage, [...(await readTokens(storage)), token]);
}

export async function revokeQueuedTokens({
  signedOutTokenStorage: storage,
}: Services): Promise<void> {
  for (const token of await readTokens(storage)) {
    if (!(await revokeToken(token))) return;
    // Another sign-out can have queued a token during the request.
    const remainingTokens = (await readTokens(storage)).filter((other) => other !== token);
    await writeTokens(storage, remainingTokens);
  }
}

/** Retries the queued revocations on reconnect and on foreground. */
export function startTokenRevocation(services: Services): Unsubscribe {
  const unsubscribeConnectivity = useConnectivityStore.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) void revokeQueuedTokens(services);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void revokeQueuedTokens(services);
  });
  return () => {
    unsubscribeConnectivity();
    appStateSubscription.remove();
  };
}
