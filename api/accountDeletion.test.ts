import { getDraft, saveDraft } from '@/stores/drafts';
import { useSessionStore } from '@/stores/session';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { setUpSession } from '@/test/session';
import { showToast } from '@/ui/Toast';

import { client } from './client';
import { deleteAccount, restoreSession } from './session';

jest.mock('@/ui/Toast', () => ({ showToast: jest.fn() }));

async function failDeletion(outcome: Error | Response) {
  const api = new FakeApi().on('delete', '/me', outcome);
  const services = await setUpSession({ api });
  saveDraft('form', { values: { text: 'Private' } });
  jest.mocked(showToast).mockClear();
  await expect(deleteAccount(services)).rejects.toThrow();
  return { api, services };
}

async function receiveUnauthorized(api: FakeApi) {
  api.on('get', '/me', createErrorResponse(401));
  await expect(client.GET('/me')).rejects.toThrow();
}

describe('after the response to a deletion is lost', () => {
  const connectionError = new Error('Connection reset');

  test('a retry that gets a 401 erases the device and reports the deletion', async () => {
    const { api, services } = await failDeletion(connectionError);
    api.on('delete', '/me', createErrorResponse(401));

    await deleteAccount(services);

    expect(getDraft('form')).toBeUndefined();
    expect(showToast).toHaveBeenCalledWith(expect.stringMatching(/deleted/));
  });

  test('a 401 after a restart erases the device', async () => {
    const { api, services } = await failDeletion(connectionError);
    await restoreSession(services);

    await receiveUnauthorized(api);

    expect(getDraft('form')).toBeUndefined();
    expect(useSessionStore.getState()).toMatchObject({ token: null, hasExpired: false });
  });

  test('a 401 keeps the drafts if the session was seen to outlive the request', async () => {
    const { api } = await failDeletion(connectionError);
    jest.useFakeTimers({ now: Date.now() + 120_000, advanceTimers: true });
    await client.GET('/me');

    await receiveUnauthorized(api);

    expect(getDraft('form')).toBeDefined();
  });
});

test('deleteAccount keeps the drafts when its first attempt gets a 401', async () => {
  await failDeletion(createErrorResponse(401));

  expect(getDraft('form')).toBeDefined();
  expect(showToast).not.toHaveBeenCalled();
});
