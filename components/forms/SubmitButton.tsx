import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/ui/Button';
import { FieldError } from '@/ui/Field';
import { Column } from '@/ui/Layout';

import type { Submission } from './useSubmit';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  submission: Submission;
}

/** Shows the failure of `submission` above the button, which reads "Retry" when a retry can help. */
export function SubmitButton({
  submission,
  grow,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { submit, isPending, failure } = submission;
  const retryProps = {
    label: t('actions.retry'),
    icon: 'refresh',
    trailingIcon: undefined,
  } as const;
  return (
    <Column grow={grow}>
      <FieldError message={failure?.message} />
      <Button
        {...buttonProps}
        {...(failure?.canRetry && retryProps)}
        busy={isPending}
        onPress={submit}
      />
    </Column>
  );
}
