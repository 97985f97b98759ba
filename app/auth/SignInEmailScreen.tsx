import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSignInCode } from '@/api/account';
import type { ScreenProps } from '@/app/navigation/types';
import { EmailForm } from '@/components/auth/EmailForm';
import { Notice } from '@/ui/Notice';

export function SignInEmailScreen({ navigation, route }: ScreenProps<'SignInEmail'>): ReactElement {
  const { t } = useTranslation('auth');
  const codeRequest = useRequestSignInCode();
  return (
    <EmailForm
      draftId={null}
      initialEmail={route.params?.email}
      title={t('email.title')}
      subtitle={t('email.subtitle')}
      label={t('email.label')}
      offlineMessage={t('offline')}
      codeRequest={codeRequest}
      onCodeSent={(email) => navigation.navigate('SignInCode', { email })}
    >
      <Notice icon="lock" variant="outlined">
        {t('email.privacy')}
      </Notice>
    </EmailForm>
  );
}
