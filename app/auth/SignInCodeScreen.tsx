import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { startSession } from '@/api/session';
import type { ScreenProps } from '@/app/navigation/types';
import { CodeForm } from '@/components/auth/CodeForm';
import { useServices } from '@/services';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const services = useServices();
  return (
    <CodeForm
      email={email}
      submitLabel={t('code.submit')}
      offlineMessage={t('offline')}
      sendCode={(api) => api.post('/auth/code', { body: { email } })}
      verifyCode={async (api, code) => {
        const body = { email, code, deviceName: services.deviceName };
        await startSession(services, await api.post('/auth/verify', { body }));
      }}
    />
  );
}
