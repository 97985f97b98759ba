import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/users';
import { useOpenConversation } from '@/components/messages/useOpenConversation';
import { useConnectionActions } from '@/components/network/useConnectionActions';
import { useDialog } from '@/ui/Dialog';
import type { IconName } from '@/ui/Icon';
import { showToast } from '@/ui/Toast';

export interface ContactAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

/** Message is the primary action where it is allowed, and Invite elsewhere. The menu has the other. */
export function useContactActions(
  profile: Profile,
  onInvite: () => void,
): Record<'primaryAction' | 'menuAction', ContactAction> {
  const { t } = useTranslation(['profile', 'network']);
  const dialog = useDialog();
  const openConversation = useOpenConversation();
  const { request } = useConnectionActions(profile);
  const { connection, displayName: name } = profile;
  // An accepted request shows in `connection` before `allowedActions` is refetched.
  const canMessage =
    connection?.status === 'accepted' || profile.allowedActions.includes('message');

  function pressMessage(): void {
    if (canMessage) {
      void openConversation({ userId: profile.id });
    } else if (connection) {
      const isIncoming = connection.allowedActions.includes('accept');
      showToast(t(isIncoming ? 'connectToMessage.incoming' : 'connectToMessage.pending'), {
        tone: 'info',
      });
    } else {
      void dialog.confirm({
        title: t('connectToMessage.title'),
        message: t('connectToMessage.message', { name }),
        confirmLabel: t('network:actions.connect'),
        onConfirm: () => request.run(),
      });
    }
  }

  const message: ContactAction = {
    label: t('actions.message'),
    icon: 'chat_bubble',
    onPress: pressMessage,
  };
  const invite: ContactAction = {
    label: t('actions.invite'),
    icon: 'group_add',
    onPress: onInvite,
  };
  return canMessage
    ? { primaryAction: message, menuAction: invite }
    : { primaryAction: invite, menuAction: message };
}
