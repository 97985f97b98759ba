import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSignInCode, useSignIn } from '@/api/account';
import type { ScreenProps } from '@/app/navigation/types';
import { CodeForm } from '@/components/auth/CodeForm';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const codeRequest = useRequestSignInCode();
  const signIn = useSignIn();
  return (
    <CodeForm
      email={email}
      submitLabel={t('code.submit')}
      offlineMessage={t('offline')}
      codeRequest={codeRequest}
      verification={signIn}
    />
  );
}
