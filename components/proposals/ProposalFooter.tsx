import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Proposal } from '@/api/proposals';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';

import { getResendTarget } from './proposalState';
import { ResendButton } from './ResendButton';
import { useConfirmEnding } from './useConfirmEnding';

export function hasProposalFooter(proposal: Proposal): boolean {
  const { status, collaborationId, allowedActions } = proposal;
  const canResend = allowedActions.includes('resend') || getResendTarget(proposal) !== null;
  return status === 'pending' || collaborationId !== null || canResend;
}

interface ProposalFooterProps {
  proposal: Proposal;
  onAccept(): void;
}

export function ProposalFooter({ proposal, onAccept }: ProposalFooterProps): ReactElement {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const declineProposal = useConfirmEnding(proposal, 'decline');
  const withdrawProposal = useConfirmEnding(proposal, 'withdraw');
  const { id, taskId, collaborationId, allowedActions } = proposal;
  const nextTask = getResendTarget(proposal);
  return (
    <Row>
      {allowedActions.includes('decline') && (
        <Button grow variant="outlined" label={t('decline.action')} onPress={declineProposal} />
      )}
      {allowedActions.includes('accept') && (
        <Button grow icon="check" label={t('accept.action')} onPress={onAccept} />
      )}
      {allowedActions.includes('withdraw') && (
        <Button grow variant="outlined" label={t('withdraw.action')} onPress={withdrawProposal} />
      )}
      {allowedActions.includes('edit') && (
        <Button
          grow
          icon="edit"
          label={t('detail.edit')}
          onPress={() => navigation.navigate('ProposalForm', { taskId, proposalId: id })}
        />
      )}
      {nextTask && <ResendButton proposal={proposal} nextTask={nextTask} />}
      {!nextTask && allowedActions.includes('resend') && (
        <Button
          grow
          icon="replay"
          label={t('detail.resend')}
          onPress={() => navigation.navigate('ProposalForm', { taskId, prefillProposalId: id })}
        />
      )}
      {collaborationId !== null && (
        <Button
          grow
          variant={proposal.collaborationStatus === 'cancelled' ? 'outlined' : 'primary'}
          icon="handshake"
          label={t('detail.openCollaboration')}
          onPress={() => navigation.navigate('Collaboration', { collaborationId })}
        />
      )}
    </Row>
  );
}
