import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { useRequestEmailChange } from '@/api/account';
import type { ScreenProps } from '@/app/navigation/types';
import { EmailForm } from '@/components/auth/EmailForm';
import { Notice } from '@/ui/Notice';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation('settings');
  const me = useMe();
  const codeRequest = useRequestEmailChange();
  return (
    <EmailForm
      draftId="changeEmail"
      title={t('email.title')}
      subtitle={t('email.subtitle', { email: me.email })}
      label={t('email.label')}
      codeRequest={codeRequest}
      onCodeSent={(email) => {
        if (navigation.isFocused()) navigation.navigate('ChangeEmailCode', { email });
      }}
    >
      <Notice icon="undo" variant="outlined">
        {t('email.undoNotice')}
      </Notice>
      {me.emailDomain !== null && (
        <Notice icon="verified" variant="outlined">
          {t('email.badgeNotice', { domain: me.emailDomain })}
        </Notice>
      )}
    </EmailForm>
  );
}
