import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite, type Api } from '@/api';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { useCountdown } from '@/utils/useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  sendCode(api: Api): Promise<unknown>;
}

/** Disabled during a countdown that starts on mount and after each new code. */
export function ResendCodeButton({ sendCode }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const resend = useWrite(sendCode, {
    onSuccess: () => {
      restart();
      showToast(t('code.resent'));
    },
  });
  const isWaiting = remainingSeconds > 0;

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
        busy={resend.isPending}
        onPress={() => void resend.run()}
      />
    </Column>
  );
}
