import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidate, setQueryData } from '@/api';
import type { ScreenProps } from '@/app/navigation/types';
import { CodeForm } from '@/components/auth/CodeForm';
import { showToast } from '@/ui/Toast';

export function ChangeEmailCodeScreen({
  route,
  navigation,
}: ScreenProps<'ChangeEmailCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('settings');
  return (
    <CodeForm
      email={email}
      submitLabel={t('email.submit')}
      sendCode={(api) => api.post('/me/email/code', { body: { email } })}
      verifyCode={(api, code) => api.post('/me/email', { body: { email, code } })}
      onSuccess={(me) => {
        setQueryData('/me', {}, me);
        void invalidate('/users/{id}');
        showToast(t('email.done', { email }));
        if (navigation.isFocused()) navigation.popTo('Settings');
      }}
    />
  );
}
