import { useServices } from '@/services';
import { openPushPrompt } from '@/stores/notificationPrompts';

/** Returns a function to call after each post or proposal. Only the first call asks the user. */
export function usePushPermissionPrompt(): () => void {
  const { pushGateway, crashReporter } = useServices();
  return () => {
    pushGateway
      .getPermissionStatus()
      .then((status) => status === 'undetermined' && openPushPrompt())
      .catch((error: unknown) => crashReporter.captureException(error));
  };
}
