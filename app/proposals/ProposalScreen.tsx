import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Query } from '@/api';
import { useProposal, type Proposal } from '@/api/proposals';
import type { ScreenProps } from '@/app/navigation/types';
import { formatContributionRoles } from '@/components/agreement/contributionRoles';
import { QueryScreen } from '@/components/common/QueryScreen';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { AcceptSheet } from '@/components/proposals/AcceptSheet';
import { ProposalDetails } from '@/components/proposals/ProposalDetails';
import { hasProposalFooter, ProposalFooter } from '@/components/proposals/ProposalFooter';
import { ProposalHeaderActions } from '@/components/proposals/ProposalHeaderActions';
import { useUnreadChanges } from '@/components/proposals/useUnreadChanges';
import { formatDate, formatLongDate, formatTime } from '@/utils/dates';

interface LoadedProposalProps {
  query: Query<Proposal>;
  proposal: Proposal;
}

function LoadedProposal({ query, proposal }: LoadedProposalProps): ReactElement {
  const [isAccepting, setIsAccepting] = useState(false);
  const unreadEdits = useUnreadChanges({
    approach: proposal.approach,
    terms: proposal.terms,
    estimatedDate: formatLongDate(proposal.estimatedDate),
    deliverables: proposal.deliverables,
    contributionRoles: formatContributionRoles(proposal.contributionRoles),
    // The upload time tells a file from the earlier one of the same name that it replaced.
    files: proposal.files
      .map(
        ({ fileName, createdAt }) =>
          `${fileName} (${formatDate(createdAt)}, ${formatTime(createdAt)})`,
      )
      .join('\n'),
  });
  const footer = <ProposalFooter proposal={proposal} onAccept={() => setIsAccepting(true)} />;
  return (
    <StackScrollScreen
      query={query}
      actions={<ProposalHeaderActions proposal={proposal} />}
      footer={hasProposalFooter(proposal) ? footer : undefined}
    >
      <ProposalDetails proposal={proposal} unreadEdits={unreadEdits} />
      {isAccepting && proposal.allowedActions.includes('accept') && (
        <AcceptSheet
          proposal={proposal}
          unreadEdits={unreadEdits}
          onClose={() => setIsAccepting(false)}
        />
      )}
    </StackScrollScreen>
  );
}

export function ProposalScreen({ route }: ScreenProps<'Proposal'>): ReactElement {
  const { t } = useTranslation('proposals');
  const query = useProposal(route.params.proposalId);
  return (
    <QueryScreen query={query} unavailableTitle={t('detail.unavailable')}>
      {(proposal) => <LoadedProposal key={proposal.id} query={query} proposal={proposal} />}
    </QueryScreen>
  );
}
