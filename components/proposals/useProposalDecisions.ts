import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { useAcceptProposal, useEndProposal, type Proposal } from '@/api/proposals';
import { useDialog } from '@/ui/Dialog';
import { playHeavyHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

/** Returns a function that asks for confirmation, accepts, and opens the new collaboration. */
export function useConfirmAcceptance(proposal: Proposal): () => void {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const dialog = useDialog();
  const name = proposal.proposer.displayName;
  const acceptance = useAcceptProposal();

  function openCollaboration({ id }: Collaboration): void {
    playHeavyHaptic();
    showToast(t('accept.done', { name }));
    navigation.navigate('Collaboration', { collaborationId: id });
  }

  return () => {
    // An edit that arrives while the dialog is open must not be accepted unread.
    const { id, version } = proposal;
    void dialog.confirm({
      title: t('accept.title', { name }),
      message: t('accept.message'),
      confirmLabel: t('accept.confirm'),
      onConfirm: () => acceptance.run({ id, version }, { onSuccess: openCollaboration }),
    });
  };
}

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
