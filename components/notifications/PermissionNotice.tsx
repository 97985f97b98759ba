import { openSettings } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useServices, type PushPermissionStatus } from '@/services';
import { Notice } from '@/ui/Notice';

/** Shows the system's notification permission and how to grant it. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { pushGateway, crashReporter } = useServices();
  const [status, setStatus] = useState<PushPermissionStatus>();

  // The user can change the permission in the phone's settings and come back.
  useEffect(() => {
    function loadStatus(): void {
      pushGateway
        .getPermissionStatus()
        .then(setStatus, (error: unknown) => crashReporter.captureException(error));
    }
    loadStatus();
    const subscription = AppState.addEventListener('change', loadStatus);
    return () => subscription.remove();
  }, [pushGateway, crashReporter]);

  async function requestPermission(): Promise<void> {
    if (status === 'denied') await openSettings();
    else setStatus(await pushGateway.register());
  }

  if (!status) return null;
  const isGranted = status === 'granted';
  return (
    <Notice
      icon={isGranted ? 'notifications_active' : 'notifications_off'}
      hue={isGranted ? 'mint' : 'amber'}
      variant="outlined"
      title={t(`settings.permission.${status}.title`)}
      action={
        isGranted
          ? undefined
          : {
              label: t(`settings.permission.${status}.action`),
              variant: 'amber',
              onPress: () =>
                void requestPermission().catch((error: unknown) =>
                  crashReporter.captureException(error),
                ),
            }
      }
    >
      {t(`settings.permission.${status}.message`)}
    </Notice>
  );
}
