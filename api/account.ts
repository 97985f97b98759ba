import { t } from 'i18next';

import { useServices } from '@/services';
import {
  clearPendingSignIn,
  setHasUnansweredAttempt,
  startPendingSignIn,
  usePendingSignInStore,
} from '@/stores/pendingSignIn';

import { setQueryData } from './cache/updates';
import { client, readData } from './client';
import { ApiError } from './errors';
import { deleteAccount, startSession } from './session';
import type { Schemas } from './types';
import { useWrite, type Write } from './useWrite';

type Me = Schemas['Me'];

export interface EmailCode {
  email: string;
  code: string;
}

export function useRequestSignInCode(): Write<string> {
  return useWrite(
    (email: string, headers) => client.POST('/auth/code', { body: { email }, headers }),
    {
      action: 'sendCode',
      changes: [],
      updateCache: (_data, email) => startPendingSignIn(email),
    },
  );
}

/** A code works once, so after a lost response the server refuses the right code as a wrong one. */
async function verifyCode(
  body: EmailCode & { deviceName?: string },
): Promise<{ token: string; user: Me }> {
  const hadUnansweredAttempt =
    usePendingSignInStore.getState().signIn?.hasUnansweredAttempt ?? false;
  setHasUnansweredAttempt(true);
  try {
    return await readData(client.POST('/auth/verify', { body }));
  } catch (error) {
    if (!(error instanceof ApiError) || error.isOutcomeUnknown) throw error;
    setHasUnansweredAttempt(hadUnansweredAttempt);
    if (!hadUnansweredAttempt || !error.fieldErrors.code) throw error;
    throw new ApiError({ ...error, fieldErrors: { code: t('auth:code.possiblyUsed') } });
  }
}

export function useSignIn(): Write<EmailCode> {
  const services = useServices();
  return useWrite(
    async (emailCode: EmailCode) => {
      const session = await verifyCode({ ...emailCode, deviceName: services.deviceName });
      clearPendingSignIn();
      return { data: await startSession(services, session) };
    },
    { action: 'signIn', changes: [] },
  );
}

export function useRequestEmailChange(): Write<string> {
  return useWrite(
    (email: string, headers) => client.POST('/me/email/code', { body: { email }, headers }),
    { action: 'sendCode', changes: [] },
  );
}

export function useChangeEmail(): Write<EmailCode, Me> {
  return useWrite((body: EmailCode, headers) => client.POST('/me/email', { body, headers }), {
    action: 'changeEmail',
    changes: ['account', 'user'],
    updateCache: (me) => setQueryData('/me', {}, me),
  });
}

/** Fetches the signed-in user on request, to learn whether a suspension has ended. */
export function useCheckAccount(): Write<void, Me> {
  return useWrite(() => client.GET('/me'), {
    action: 'checkAccount',
    changes: [],
    updateCache: (me) => setQueryData('/me', {}, me),
  });
}

export function useDeleteAccount(): Write {
  const services = useServices();
  return useWrite(async () => ({ data: await deleteAccount(services) }), {
    action: 'deleteAccount',
    changes: ['account'],
  });
}
