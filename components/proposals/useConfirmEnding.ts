import { useTranslation } from 'react-i18next';

import { useEndProposal, type Proposal } from '@/api/proposals';
import { useDialog } from '@/ui/Dialog';
import { showToast } from '@/ui/Toast';

/** Returns a function that asks for confirmation and then declines or withdraws. */
export function useConfirmEnding(proposal: Proposal, action: 'decline' | 'withdraw'): () => void {
  const { t } = useTranslation('proposals');
  const dialog = useDialog();
  const ending = useEndProposal(action);

  function handleEnded(): void {
    showToast(t(`${action}.done`), { tone: 'info' });
  }

  return () =>
    void dialog.confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`, { name: proposal.proposer.displayName }),
      confirmLabel: t(`${action}.confirm`),
      destructive: true,
      onConfirm: () => ending.run(proposal.id, { onSuccess: handleEnded }),
    });
}
