import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeEmail, useRequestEmailChange } from '@/api/account';
import type { ScreenProps } from '@/app/navigation/types';
import { CodeForm } from '@/components/auth/CodeForm';
import { showToast } from '@/ui/Toast';

export function ChangeEmailCodeScreen({
  route,
  navigation,
}: ScreenProps<'ChangeEmailCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('settings');
  const codeRequest = useRequestEmailChange();
  const emailChange = useChangeEmail();
  return (
    <CodeForm
      email={email}
      submitLabel={t('email.submit')}
      codeRequest={codeRequest}
      verification={emailChange}
      onSuccess={() => {
        showToast(t('email.done', { email }));
        if (navigation.isFocused()) navigation.popTo('Settings');
      }}
    />
  );
}
