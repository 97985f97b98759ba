import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import type { Services } from '@/services';
import { useSessionStore } from '@/stores/session';
import { createUserStore } from '@/stores/userStores';
import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createMe } from '@/test/fixtures/users';
import { setUpSession, TEST_TOKEN } from '@/test/session';

import { unloadCache } from './cache/persistence';
import { getQueryData } from './cache/updates';
import { api } from './client';
import { restoreSession, signOut, startSession } from './session';

const useDraftStore = createUserStore({ name: 'draft', initialState: { text: '' } });

async function expireSessionWithDraft(): Promise<Services> {
  const services = await setUpSession({
    api: new FakeApi().on('get', '/me', createErrorResponse(401)),
  });
  useDraftStore.setState({ text: 'Unsent' });
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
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
