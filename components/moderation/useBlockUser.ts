import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { useCancelCollaboration } from '@/api/collaborations';
import { useBlock } from '@/api/moderation';
import { useDialog } from '@/ui/Dialog';
import { showToast } from '@/ui/Toast';
import { formatNameAsObject } from '@/utils/formatNameAsObject';

interface BlockableUser {
  id: string;
  displayName: string;
}

type ActiveCollaborations = Schemas['BlockResult']['activeCollaborations'];

/**
 * Returns a function that asks for confirmation, blocks `user` and then offers to cancel each
 * active collaboration with them. `onBlocked` runs once the block is stored.
 */
export function useBlockUser(): (user: BlockableUser, onBlocked?: () => void) => void {
  const { t } = useTranslation('moderation');
  const dialog = useDialog();
  const block = useBlock();
  const cancellation = useCancelCollaboration();

  async function offerCancellations(collaborations: ActiveCollaborations): Promise<void> {
    for (const { id, title } of collaborations) {
      await dialog.confirm({
        title: t('block.cancellation.title'),
        message: t('block.cancellation.message', { title }),
        confirmLabel: t('block.cancellation.confirm'),
        cancelLabel: t('block.cancellation.keep'),
        destructive: true,
        onConfirm: () => cancellation.run({ id }),
      });
    }
  }

  return (user, onBlocked) => {
    const name = formatNameAsObject(user.displayName);
    void dialog.confirm({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      destructive: true,
      onConfirm: () =>
        block.run(user.id, {
          onSuccess: ({ activeCollaborations }) => {
            showToast(t('block.done', { name }), { icon: 'block' });
            onBlocked?.();
            void offerCancellations(activeCollaborations);
          },
        }),
    });
  };
}
