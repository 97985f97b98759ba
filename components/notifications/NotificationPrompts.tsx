import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnableWeeklyEmail } from '@/api/notifications';
import { useServices } from '@/services';
import {
  closePushPrompt,
  setWeeklyEmailOfferOpen,
  useNotificationPromptsStore,
} from '@/stores/notificationPrompts';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/Toast';

import { MessageSheet } from './MessageSheet';

/** Precedes the system's prompt, which a phone shows only once. */
function PushPrompt(): ReactElement {
  const { t } = useTranslation('notifications');
  const { pushGateway, crashReporter } = useServices();

  async function requestPermission(): Promise<void> {
    closePushPrompt();
    if ((await pushGateway.register()) === 'granted') return;
    showToast(t('pushPrompt.denied'), { tone: 'info', icon: 'notifications_off' });
  }

  return (
    <MessageSheet
      icon="notifications_active"
      title={t('pushPrompt.title')}
      message={t('pushPrompt.message')}
      onClose={closePushPrompt}
    >
      <Button
        label={t('pushPrompt.confirm')}
        onPress={() =>
          void requestPermission().catch((error: unknown) => crashReporter.captureException(error))
        }
      />
      <Button
        label={t('pushPrompt.decline')}
        variant="text"
        size="small"
        onPress={closePushPrompt}
      />
    </MessageSheet>
  );
}

function closeWeeklyEmailOffer(): void {
  setWeeklyEmailOfferOpen(false);
}

function WeeklyEmailOffer(): ReactElement {
  const { t } = useTranslation('notifications');
  const enableWeeklyEmail = useEnableWeeklyEmail();

  async function acceptOffer(): Promise<void> {
    if (!(await enableWeeklyEmail.run())) return;
    closeWeeklyEmailOffer();
    showToast(t('weeklyOffer.done'));
  }

  return (
    <MessageSheet
      icon="mail"
      title={t('weeklyOffer.title')}
      message={t('weeklyOffer.message')}
      onClose={closeWeeklyEmailOffer}
    >
      <Button
        label={t('weeklyOffer.confirm')}
        busy={enableWeeklyEmail.isPending}
        onPress={() => void acceptOffer()}
      />
      <Button
        label={t('weeklyOffer.decline')}
        variant="text"
        size="small"
        onPress={closeWeeklyEmailOffer}
      />
    </MessageSheet>
  );
}

export function NotificationPrompts(): ReactElement | null {
  const { pushPrompt, isWeeklyEmailOfferOpen } = useNotificationPromptsStore();
  if (isWeeklyEmailOfferOpen) return <WeeklyEmailOffer />;
  return pushPrompt === 'open' ? <PushPrompt /> : null;
}
