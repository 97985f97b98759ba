import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/api';
import { setCachedCollaboration } from '@/api/collaborations';
import { cacheProposal, PROPOSAL_DEPENDENT_PATHS, type Proposal } from '@/api/proposals';
import { renewProposalDraftKey } from '@/stores/proposalDrafts';
import { useDialog } from '@/ui/Dialog';
import { playHeavyHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

/** Returns a function that asks for confirmation, accepts, and opens the new collaboration. */
export function useAcceptProposal(proposal: Proposal): () => void {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const dialog = useDialog();
  const name = proposal.proposer.displayName;
  const acceptance = useWrite(
    (api, version: number) =>
      api.post('/proposals/{id}/accept', { path: { id: proposal.id }, body: { version } }),
    {
      invalidates: [...PROPOSAL_DEPENDENT_PATHS, '/collaborations'],
      onSuccess: (collaboration) => {
        setCachedCollaboration(collaboration);
        playHeavyHaptic();
        showToast(t('accept.done', { name }));
        navigation.navigate('Collaboration', { collaborationId: collaboration.id });
      },
    },
  );

  return () => {
    // An edit that arrives while the dialog is open must not be accepted unread.
    const { version } = proposal;
    void dialog.confirm({
      title: t('accept.title', { name }),
      message: t('accept.message'),
      confirmLabel: t('accept.confirm'),
      onConfirm: () => acceptance.run(version),
    });
  };
}

/** Returns a function that asks for confirmation and then declines or withdraws. */
export function useEndProposal(proposal: Proposal, action: 'decline' | 'withdraw'): () => void {
  const { t } = useTranslation('proposals');
  const dialog = useDialog();
  const ending = useWrite(
    (api) => api.post(`/proposals/{id}/${action}`, { path: { id: proposal.id } }),
    {
      invalidates: PROPOSAL_DEPENDENT_PATHS,
      onSuccess: (endedProposal) => {
        cacheProposal(endedProposal);
        if (action === 'withdraw') renewProposalDraftKey(proposal.taskId);
        showToast(t(`${action}.done`), { tone: 'info' });
      },
    },
  );

  return () =>
    void dialog.confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`, { name: proposal.proposer.displayName }),
      confirmLabel: t(`${action}.confirm`),
      destructive: true,
      onConfirm: ending.run,
    });
}
