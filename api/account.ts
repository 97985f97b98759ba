import { t } from 'i18next';

import { useServices } from '@/services';
import { showToast } from '@/ui/Toast';

import { setQueryData } from './cache/updates';
import { client, readData } from './client';
import { eraseSession, startSession } from './session';
import type { Schemas } from './types';
import { useWrite, type Write } from './useWrite';

type Me = Schemas['Me'];

export interface EmailCode {
  email: string;
  code: string;
}

export function useRequestSignInCode(): Write<string> {
  return useWrite((email: string) => client.POST('/auth/code', { body: { email } }), {
    changes: [],
  });
}

export function useSignIn(): Write<EmailCode> {
  const services = useServices();
  return useWrite(
    async (emailCode: EmailCode) => {
      const body = { ...emailCode, deviceName: services.deviceName };
      const session = await readData(client.POST('/auth/verify', { body }));
      return { data: await startSession(services, session) };
    },
    { changes: [] },
  );
}

export function useRequestEmailChange(): Write<string> {
  return useWrite(
    (email: string, headers) => client.POST('/me/email/code', { body: { email }, headers }),
    { changes: [] },
  );
}

export function useChangeEmail(): Write<EmailCode, Me> {
  return useWrite((body: EmailCode, headers) => client.POST('/me/email', { body, headers }), {
    changes: ['account', 'user'],
    updateCache: (me) => setQueryData('/me', {}, me),
  });
}

/** Fetches the signed-in user on request, to learn whether a suspension has ended. */
export function useCheckAccount(): Write<void, Me> {
  return useWrite(() => client.GET('/me'), {
    changes: [],
    updateCache: (me) => setQueryData('/me', {}, me),
  });
}

export function useExportAccount(): Write<void, ArrayBuffer> {
  return useWrite(() => client.GET('/me/export', { parseAs: 'arrayBuffer' }), { changes: [] });
}

export function useDeleteAccount(): Write {
  const services = useServices();
  // Not in onSuccess: a background request can get a 401 first, and useWrite then skips callbacks.
  return useWrite(
    async () => {
      const result = await client.DELETE('/me');
      await eraseSession(services);
      showToast(t('settings:deletion.done'));
      return result;
    },
    { changes: [] },
  );
}
