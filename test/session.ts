import '@/locales/i18n';

import { act, cleanup } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import type { Schemas } from '@/api';
import { eraseSession, restoreSession, startSession } from '@/api/session';
import type { Services } from '@/services';
import { useConnectivityStore } from '@/stores/connectivity';
import { clearPendingDeepLink } from '@/stores/deepLinks';

import { createTestServices } from './createTestServices';
import { FakeApi } from './FakeApi';
import { createMe } from './fixtures/users';
import { clearPendingTimers } from './setup/pendingTimers';

export const TEST_TOKEN = 'test-token';

export interface SessionOptions {
  api?: FakeApi;
  /** The signed-in user, or null to stay signed out. */
  me?: Schemas['Me'] | null;
  services?: Partial<Services>;
}

/** Connects the API client to a fake API and signs in. Everything is erased after each test. */
export async function setUpSession({
  api = new FakeApi(),
  me = createMe(),
  services: overrides,
}: SessionOptions = {}): Promise<Services> {
  const services = createTestServices(api, overrides);
  await restoreSession(services);
  if (me) {
    if (!api.hasRoute('get', '/me')) api.on('get', '/me', me);
    await startSession(services, { token: TEST_TOKEN, user: me });
  }
  return services;
}

export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => useConnectivityStore.setState({ isOnline }));
}

afterEach(async () => {
  jest.useRealTimers();
  await cleanup();
  toast.dismiss();
  await eraseSession(createTestServices(new FakeApi()));
  useConnectivityStore.setState({ isOnline: true });
  clearPendingDeepLink();
});

afterAll(clearPendingTimers);
