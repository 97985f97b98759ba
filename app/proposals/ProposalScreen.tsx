import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProposal } from '@/api/proposals';
import type { ScreenProps } from '@/app/navigation/types';
import { QueryScreen } from '@/components/common/QueryScreen';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { ProposalDetails } from '@/components/proposals/ProposalDetails';
import { hasProposalFooter, ProposalFooter } from '@/components/proposals/ProposalFooter';
import { ProposalHeaderActions } from '@/components/proposals/ProposalHeaderActions';

export function ProposalScreen({ route }: ScreenProps<'Proposal'>): ReactElement {
  const { t } = useTranslation('proposals');
  const query = useProposal(route.params.proposalId);
  return (
    <QueryScreen query={query} unavailableTitle={t('detail.unavailable')}>
      {(proposal) => (
        <StackScrollScreen
          query={query}
          actions={<ProposalHeaderActions proposal={proposal} />}
          footer={hasProposalFooter(proposal) ? <ProposalFooter proposal={proposal} /> : undefined}
        >
          <ProposalDetails proposal={proposal} />
        </StackScrollScreen>
      )}
    </QueryScreen>
  );
}
