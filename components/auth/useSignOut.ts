import { useTranslation } from 'react-i18next';

import { signOut } from '@/api/session';
import { useServices } from '@/services';
import { hasUnsentUserWork } from '@/stores/userStores';
import { useDialog } from '@/ui/Dialog';

/** Returns a function that asks for confirmation, with a warning about unsent work, and signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const services = useServices();
  const dialog = useDialog();

  return async () => {
    const hasUnsentWork = hasUnsentUserWork();
    await dialog.confirm({
      title: t(hasUnsentWork ? 'signOut.unsentTitle' : 'signOut.title'),
      message: t(hasUnsentWork ? 'signOut.unsentMessage' : 'signOut.message'),
      confirmLabel: t('signOut.confirm'),
      destructive: hasUnsentWork,
      onConfirm: () => signOut(services),
    });
  };
}
