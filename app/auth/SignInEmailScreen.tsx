import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import type { ScreenProps } from '@/app/navigation/types';
import { StackFormScreen } from '@/components/common/StackScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useSubmit } from '@/components/forms/useSubmit';
import { validateEmail } from '@/components/forms/validation';
import { Notice } from '@/ui/Notice';

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { email: '' } });
  const submission = useSubmit(
    form,
    async (api, values) => {
      const email = values.email.trim().toLowerCase();
      await api.post('/auth/code', { body: { email } });
      return email;
    },
    { onSuccess: (email) => navigation.navigate('SignInCode', { email }) },
  );

  return (
    <StackFormScreen
      title={t('email.title')}
      subtitle={t('email.subtitle')}
      offlineMessage={t('offline')}
      footer={
        <SubmitButton
          submission={submission}
          label={t('email.submit')}
          trailingIcon="arrow_forward"
        />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon="mail"
        limits={limits.CodeRequest.email}
        validate={validateEmail}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      <Notice icon="lock" variant="outlined">
        {t('email.privacy')}
      </Notice>
    </StackFormScreen>
  );
}
