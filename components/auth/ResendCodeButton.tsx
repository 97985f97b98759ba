import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Write } from '@/api';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { useCountdown } from '@/utils/useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  codeRequest: Write<string>;
  skipsCountdown: boolean;
}

/** Disabled during a countdown that starts on mount and after each new code. */
export function ResendCodeButton({
  email,
  codeRequest,
  skipsCountdown,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0 && !skipsCountdown;

  function handleResent(): void {
    restart();
    showToast(t('code.resent'));
  }

  return (
    <Column align="center">
      <Text variant="secondary" align="center">
        {t('code.spamHint')}
      </Text>
      <Button
        label={isWaiting ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
        icon="mail"
        variant="tonal"
        size="small"
        disabled={isWaiting}
        busy={codeRequest.isPending}
        onPress={() => void codeRequest.run(email, { onSuccess: handleResent })}
      />
    </Column>
  );
}
