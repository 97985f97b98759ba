import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/api';
import { startSession } from '@/api/session';
import type { ScreenProps } from '@/app/navigation/types';
import { CODE_LENGTH, CodeField } from '@/components/auth/CodeField';
import { StackFormScreen } from '@/components/common/StackScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useSubmit } from '@/components/forms/useSubmit';
import { useServices } from '@/services';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { useCountdown } from '@/utils/useCountdown';

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const resend = useWrite((api) => api.post('/auth/code', { body: { email } }), {
    onSuccess: () => {
      restart();
      showToast(t('code.resent'));
    },
  });
  const isWaiting = remainingSeconds > 0;

  return (
    <Button
      label={isWaiting ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
      icon="mail"
      variant="tonal"
      size="small"
      disabled={isWaiting}
      busy={resend.isPending}
      onPress={() => resend.run()}
    />
  );
}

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
    if (code.length === CODE_LENGTH) void submission.submit();
  }

  return (
    <StackFormScreen
      title={t('code.title')}
      subtitle={t('code.subtitle', { email })}
      offlineMessage={t('offline')}
      footer={<SubmitButton submission={submission} label={t('code.submit')} />}
    >
      <CodeField label={t('code.label')} value={field.value} onChange={handleCodeChange} error={fieldState.error?.message} />
      <Column align="center">
        <Text variant="secondary" align="center">{t('code.spamHint')}</Text>
        <ResendButton email={email} />
      </Column>
    </StackFormScreen>
  );
}
