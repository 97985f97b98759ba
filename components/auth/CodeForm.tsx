import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Write } from '@/api';
import type { EmailCode } from '@/api/account';
import { StackFormScreen } from '@/components/common/StackScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useSubmit } from '@/components/forms/useSubmit';

import { CODE_LENGTH, CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeFormProps {
  email: string;
  submitLabel: string;
  offlineMessage?: string;
  codeRequest: Write<string>;
  verification: Write<EmailCode>;
  canResendAtOnce?: boolean;
  onSuccess?(): void;
}

/** A whole screen that asks for the code sent to `email`, and submits on its last digit. */
export function CodeForm({
  email,
  submitLabel,
  offlineMessage,
  codeRequest,
  verification,
  canResendAtOnce = false,
  onSuccess,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation('auth');
  // Validating on change would report an incomplete code while the user types a second one.
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: { validate: (code) => code.length === CODE_LENGTH || t('code.incomplete') },
  });
  const submission = useSubmit(form, verification, {
    buildInput: ({ code }) => ({ email, code }),
    onSuccess,
    onError: (error) => error.fieldErrors.code && form.setValue('code', ''),
  });

  function handleCodeChange(code: string): void {
    form.clearErrors();
    field.onChange(code);
    if (code.length === CODE_LENGTH) submission.submit();
  }

  return (
    <StackFormScreen
      title={t('code.title')}
      subtitle={t('code.subtitle', { email })}
      offlineMessage={offlineMessage}
      footer={<SubmitButton submission={submission} label={submitLabel} />}
    >
      <CodeField
        label={t('code.label')}
        value={field.value}
        onChange={handleCodeChange}
        error={fieldState.error?.message}
      />
      <ResendCodeButton email={email} codeRequest={codeRequest} skipsCountdown={canResendAtOnce} />
    </StackFormScreen>
  );
}
