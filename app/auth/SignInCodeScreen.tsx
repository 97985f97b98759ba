import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { startSession } from '@/api/session';
import type { ScreenProps } from '@/app/navigation/types';
import { CODE_LENGTH, CodeField } from '@/components/auth/CodeField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { StackFormScreen } from '@/components/common/StackScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useSubmit } from '@/components/forms/useSubmit';
import { useServices } from '@/services';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const services = useServices();
  // Validating on change would report an incomplete code while the user types a second one.
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: { validate: (code) => code.length === CODE_LENGTH || t('code.incomplete') },
  });
  const submission = useSubmit(
    form,
    async (api, { code }) => {
      const body = { email, code, deviceName: services.deviceName };
      await startSession(services, await api.post('/auth/verify', { body }));
    },
    { onError: (error) => error.fieldErrors.code && form.setValue('code', '') },
  );

  function handleCodeChange(code: string): void {
    form.clearErrors();
    field.onChange(code);
    if (code.length === CODE_LENGTH) submission.submit();
  }

  return (
    <StackFormScreen
      title={t('code.title')}
      subtitle={t('code.subtitle', { email })}
      offlineMessage={t('offline')}
      footer={<SubmitButton submission={submission} label={t('code.submit')} />}
    >
      <CodeField
        label={t('code.label')}
        value={field.value}
        onChange={handleCodeChange}
        error={fieldState.error?.message}
      />
      <ResendCodeButton sendCode={(api) => api.post('/auth/code', { body: { email } })} />
    </StackFormScreen>
  );
}
