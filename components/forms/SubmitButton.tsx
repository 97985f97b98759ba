import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/ui/Button';
import { FieldError } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';

import type { Submission } from './useSubmit';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  submission: Submission;
  /** A control before the button. The failure spans both. */
  leading?: ReactElement;
}

/** Shows the failure of `submission` above the button, which reads "Retry" when a retry can help. */
export function SubmitButton({
  submission,
  grow,
  leading,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { submit, isPending, failure } = submission;
  const retryProps = {
    label: t('actions.retry'),
    icon: 'refresh',
    trailingIcon: undefined,
  } as const;
  const button = (
    <Button
      {...buttonProps}
      {...(failure?.canRetry && retryProps)}
      grow={leading !== undefined}
      busy={isPending}
      onPress={submit}
    />
  );
  return (
    <Column grow={grow}>
      <FieldError message={failure?.message} />
      {leading ? (
        <Row>
          {leading}
          {button}
        </Row>
      ) : (
        button
      )}
    </Column>
  );
}
