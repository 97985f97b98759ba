import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendProposal, type Proposal } from '@/api/proposals';
import { Button } from '@/ui/Button';
import { playHeavyHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';
import { getToday } from '@/utils/dates';

import { buildProposalRequest, pickProposalValues } from './proposalDraft';

interface ResendButtonProps {
  proposal: Proposal;
  nextTask: NonNullable<Proposal['openNextTask']>;
}

/** Sends the proposal to its task's successor. It opens the form if the proposal no longer fits. */
export function ResendButton({ proposal, nextTask }: ResendButtonProps): ReactElement {
  const { t } = useTranslation(['taskAccess', 'proposals']);
  const navigation = useNavigation();
  const sending = useSendProposal(nextTask.id);
  const needsReview =
    nextTask.deliverables !== proposal.deliverables || proposal.estimatedDate < getToday();

  function openForm(): void {
    navigation.navigate('ProposalForm', { taskId: nextTask.id, prefillProposalId: proposal.id });
  }

  function showSentProposal({ id: proposalId }: Proposal): void {
    playHeavyHaptic();
    showToast(t('proposals:form.sent'));
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace('Proposal', { proposalId }));
  }

  function resend(): void {
    void sending.run(
      { ...buildProposalRequest(pickProposalValues(proposal)), taskVersion: nextTask.version },
      { onSuccess: showSentProposal },
    );
  }

  return (
    <Button
      grow
      icon="send"
      label={t(needsReview ? 'resend.review' : 'resend.action')}
      busy={sending.isPending}
      onPress={needsReview ? openForm : resend}
    />
  );
}
