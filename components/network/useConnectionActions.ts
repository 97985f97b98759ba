import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import {
  useAcceptConnection,
  useEndConnection,
  useRequestConnection,
  type Connection,
  type ConnectionEnding,
} from '@/api/network';
import { useDialog } from '@/ui/Dialog';
import { playHeavyHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

export type NetworkUser = Pick<Schemas['UserSummary'], 'id' | 'displayName'>;

interface Action<Input> {
  run(input: Input): Promise<boolean>;
  isPending: boolean;
}

interface ConnectionActions {
  request: Action<void>;
  /** Takes the connection's id. */
  accept: Action<string>;
  end: Action<ConnectionEnding>;
  /** Runs `end` after a confirmation. */
  confirmEnd(connectionId: string, action: 'withdraw' | 'remove'): void;
}

/** The writes that change the viewer's connection with `user`. */
export function useConnectionActions(user: NetworkUser): ConnectionActions {
  const { t } = useTranslation('network');
  const dialog = useDialog();
  const name = user.displayName;
  const request = useRequestConnection(user.id);
  const accept = useAcceptConnection(user.id);
  const end = useEndConnection(user.id);

  function showConnection(connection: Connection): void {
    const isAccepted = connection.status === 'accepted';
    showToast(isAccepted ? t('toasts.connected', { name }) : t('toasts.requested'));
    if (isAccepted) playHeavyHaptic();
  }

  function endConnection(ending: ConnectionEnding): Promise<boolean> {
    return end.run(ending, { onSuccess: () => showToast(t(`toasts.${ending.action}`)) });
  }

  function confirmEnd(connectionId: string, action: 'withdraw' | 'remove'): void {
    void dialog.confirm({
      title: t(`confirmations.${action}.title`),
      message: t(`confirmations.${action}.message`, { name }),
      confirmLabel: t(`actions.${action}`),
      destructive: true,
      onConfirm: () => endConnection({ id: connectionId, action }),
    });
  }

  return {
    request: { ...request, run: () => request.run(undefined, { onSuccess: showConnection }) },
    accept: { ...accept, run: (id) => accept.run(id, { onSuccess: showConnection }) },
    end: { ...end, run: endConnection },
    confirmEnd,
  };
}
