import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Write } from '@/api';
import { limits } from '@/api/generated/limits';
import { StackFormScreen } from '@/components/common/StackScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { validateEmail } from '@/components/forms/validation';
import type { DraftId } from '@/stores/drafts';

interface EmailFormProps {
  /** Null while signed out, because drafts belong to a user. */
  draftId: DraftId | null;
  initialEmail?: string;
  title: string;
  subtitle: string;
  label: string;
  offlineMessage?: string;
  codeRequest: Write<string>;
  onCodeSent(email: string): void;
  /** Shown below the field. */
  children: ReactNode;
}

function normalizeEmail({ email }: { email: string }): string {
  return email.trim().toLowerCase();
}

/** A whole screen that asks for an address and sends a code to it. */
export function EmailForm({
  draftId,
  initialEmail = '',
  label,
  codeRequest,
  onCodeSent,
  children,
  ...screenProps
}: EmailFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const form = useDraftForm(draftId, { email: initialEmail });
  const submission = useSubmit(form, codeRequest, {
    buildInput: normalizeEmail,
    onSuccess: () => onCodeSent(normalizeEmail(form.getValues())),
  });

  return (
    <StackFormScreen
      {...screenProps}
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
        label={label}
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
      {children}
    </StackFormScreen>
  );
}
