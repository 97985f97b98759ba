import { useTranslation } from 'react-i18next';

import { useWrite, type Api, type Schemas, type Write } from '@/api';
import { CONNECTION_DEPENDENT_PATHS, setCachedConnection, type Connection } from '@/api/network';
import { useDialog } from '@/ui/Dialog';
import { playHeavyHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

export type NetworkUser = Pick<Schemas['UserSummary'], 'id' | 'displayName'>;

type EndAction = 'decline' | 'withdraw' | 'remove';

interface ConnectionActions {
  request: Write<[]>;
  accept: Write<[connectionId: string]>;
  end: Write<[connectionId: string, action: EndAction]>;
  /** Runs `end` after a confirmation. */
  confirmEnd(connectionId: string, action: 'withdraw' | 'remove'): void;
}

async function endConnection(api: Api, id: string, action: EndAction): Promise<EndAction> {
  if (action === 'remove') await api.delete('/connections/{id}', { path: { id } });
  else await api.post(`/connections/{id}/${action}`, { path: { id } });
  return action;
}

/** The writes that change the viewer's connection with `user`. */
export function useConnectionActions(user: NetworkUser): ConnectionActions {
  const { t } = useTranslation('network');
  const dialog = useDialog();
  const name = user.displayName;
  const invalidates = CONNECTION_DEPENDENT_PATHS;

  function showConnection(connection: Connection): void {
    const isAccepted = connection.status === 'accepted';
    setCachedConnection(user.id, connection);
    showToast(isAccepted ? t('toasts.connected', { name }) : t('toasts.requested'));
    if (isAccepted) playHeavyHaptic();
  }

  const request = useWrite((api) => api.post('/connections', { body: { addresseeId: user.id } }), {
    invalidates,
    onSuccess: showConnection,
  });
  const accept = useWrite(
    (api, id: string) => api.post('/connections/{id}/accept', { path: { id } }),
    { invalidates, onSuccess: showConnection },
  );
  const end = useWrite(endConnection, {
    invalidates,
    onSuccess: (action) => {
      setCachedConnection(user.id, null);
      showToast(t(`toasts.${action}`));
    },
  });

  function confirmEnd(connectionId: string, action: 'withdraw' | 'remove'): void {
    void dialog.confirm({
      title: t(`confirmations.${action}.title`),
      message: t(`confirmations.${action}.message`, { name }),
      confirmLabel: t(`actions.${action}`),
      destructive: true,
      onConfirm: () => end.run(connectionId, action),
    });
  }

  return { request, accept, end, confirmEnd };
}
