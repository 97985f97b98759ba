import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSignInCode, useSignIn } from '@/api/account';
import type { ScreenProps } from '@/app/navigation/types';
import { CodeForm } from '@/components/auth/CodeForm';
import { clearPendingSignIn, usePendingSignInStore } from '@/stores/pendingSignIn';

export function SignInCodeScreen({ route, navigation }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const codeRequest = useRequestSignInCode();
  const signIn = useSignIn();
  const isCodeUncertain = usePendingSignInStore((state) => state.signIn?.hasUnansweredAttempt);
  useEffect(() => navigation.addListener('beforeRemove', clearPendingSignIn), [navigation]);

  return (
    <CodeForm
      email={email}
      submitLabel={t('code.submit')}
      offlineMessage={t('offline')}
      codeRequest={codeRequest}
      verification={signIn}
      canResendAtOnce={isCodeUncertain && !signIn.isPending}
    />
  );
}
