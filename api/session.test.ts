import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import type { Services } from '@/services';
import { useSessionStore } from '@/stores/session';
import { createUserStore } from '@/stores/userStores';
import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createMe } from '@/test/fixtures/users';
import { setOnline, setUpSession, TEST_TOKEN } from '@/test/session';

import { unloadCache } from './cache/persistence';
import { getQueryData } from './cache/updates';
import { client } from './client';
import { restoreSession, signOut, startSession } from './session';
import { startTokenRevocation } from './tokenRevocation';

const useDraftStore = createUserStore({ name: 'draft', initialState: { text: '' } });

async function expireSessionWithDraft(): Promise<Services> {
  const services = await setUpSession({
    api: new FakeApi().on('get', '/me', createErrorResponse(401)),
  });
  useDraftStore.setState({ text: 'Unsent' });
  await expect(client.GET('/me')).rejects.toMatchObject({ status: 401 });
  await waitFor(async () => expect(await services.tokenStorage.getToken()).toBeNull());
  return services;
}

test('a 401 ends the session and erases the cache', async () => {
  await expireSessionWithDraft();

  expect(useSessionStore.getState()).toEqual({ token: null, userId: null, hasExpired: true });
  expect(getQueryData('/me', {})).toBeUndefined();
});

test('startSession keeps drafts when the same user signs in after a 401', async () => {
  const services = await expireSessionWithDraft();

  await startSession(services, { token: 'new-token', user: createMe() });

  expect(useDraftStore.getState().text).toBe('Unsent');
});

test('startSession erases drafts when another user signs in after a 401', async () => {
  const services = await expireSessionWithDraft();

  await startSession(services, { token: 'new-token', user: createMe({ id: 'user-other' }) });

  expect(useDraftStore.getState().text).toBe('');
});

test('signOut revokes the token and leaves nothing of the user on the device', async () => {
  const server = new FakeApi().on('post', '/auth/signout', undefined);
  const services = await setUpSession({ api: server });
  useDraftStore.setState({ text: 'Unsent' });

  await signOut(services);

  expect(server.getRequests('post', '/auth/signout')).toHaveLength(1);
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('signOut ends the session when the server is unreachable', async () => {
  const services = await setUpSession({
    api: new FakeApi().on('post', '/auth/signout', new Error('Offline')),
  });

  await signOut(services);

  expect(useSessionStore.getState().userId).toBeNull();
});

test('restoreSession resumes from the stored cache without awaiting a request', async () => {
  const services = await setUpSession({ api: new FakeApi().on('get', '/me', createPendingReply) });
  unloadCache();
  useSessionStore.setState({ token: null, userId: null });

  await restoreSession(services);

  expect(useSessionStore.getState()).toMatchObject({ token: TEST_TOKEN, userId: 'user-me' });
  expect(getQueryData('/me', {})).toEqual(createMe());
});

test('restoreSession asks the server for the user when only the token is stored', async () => {
  const services = await setUpSession({
    api: new FakeApi().on('get', '/me', createMe()),
    me: null,
  });
  await services.tokenStorage.setToken(TEST_TOKEN);

  await restoreSession(services);

  expect(useSessionStore.getState().userId).toBe('user-me');
});

test('signOut deletes cached files and dismisses displayed notifications', async () => {
  const services = await setUpSession();
  const dismissAll = jest.spyOn(services.pushGateway, 'dismissAll');
  jest.clearAllMocks();

  await signOut(services);

  expect(services.deleteCachedFiles).toHaveBeenCalled();
  expect(services.sharing.deleteSharedFile).toHaveBeenCalled();
  expect(dismissAll).toHaveBeenCalled();
});

test.each<[string, (services: Services) => Promise<void>]>([
  ['the user signs out', signOut],
  [
    'another user signs in',
    (services) =>
      startSession(services, { token: 'other-token', user: createMe({ id: 'user-other' }) }),
  ],
])('a download in flight is aborted when %s', async (_condition, endSession) => {
  let signal: AbortSignal | undefined;
  const server = new FakeApi().on('get', '/me/export', createPendingReply);
  const fetch = (request: Request): Promise<Response> => {
    signal ??= request.signal;
    return server.fetch(request);
  };
  const services = await setUpSession({ api: server, services: { fetch } });
  const download = client
    .GET('/me/export', { parseAs: 'arrayBuffer' })
    .catch((error: unknown) => error);
  await waitFor(() => expect(signal).toBeDefined());

  await endSession(services);

  expect(signal?.aborted).toBe(true);
  expect(await download).toMatchObject({ status: 0 });
});

async function signOutWithoutServer(server: FakeApi): Promise<Services> {
  const services = await setUpSession({
    api: server.on('post', '/auth/signout', new Error('Offline')),
  });
  await signOut(services);
  return services;
}

test('startTokenRevocation revokes the signed-out token, not the current one, on reconnect', async () => {
  const server = new FakeApi();
  const services = await signOutWithoutServer(server);
  await startSession(services, { token: 'other-token', user: createMe({ id: 'user-other' }) });
  const stopRevocation = startTokenRevocation(services);
  await setOnline(false);
  server.on('post', '/auth/signout', undefined);

  await setOnline(true);

  await waitFor(async () => expect(await services.signedOutTokenStorage.getToken()).toBeNull());
  stopRevocation();
  const retry = server.getRequests('post', '/auth/signout')[1];
  expect(retry?.headers.get('Authorization')).toBe(`Bearer ${TEST_TOKEN}`);
});

test('restoreSession forgets a signed-out token that the server has already revoked', async () => {
  const server = new FakeApi();
  const services = await signOutWithoutServer(server);
  expect(await services.signedOutTokenStorage.getToken()).toBe(TEST_TOKEN);
  server.on('post', '/auth/signout', createErrorResponse(401));

  await restoreSession(services);

  await waitFor(async () => expect(await services.signedOutTokenStorage.getToken()).toBeNull());
  expect(useSessionStore.getState().hasExpired).toBe(false);
});
