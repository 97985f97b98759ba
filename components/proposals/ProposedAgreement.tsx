import { t } from 'i18next';
import type { ReactElement } from 'react';

import type { Proposal } from '@/api/proposals';
import { AgreementRow } from '@/components/agreement/AgreementRow';
import { formatContributionRoles } from '@/components/agreement/contributionRoles';
import { Card } from '@/ui/Card';
import { formatLongDate, getDaysUntil } from '@/utils/dates';

function formatEstimate({ estimatedDate, task }: Proposal, isProposer: boolean): string {
  const date = formatLongDate(estimatedDate);
  const count = task ? getDaysUntil(estimatedDate) - getDaysUntil(task.dueDate) : 0;
  if (count <= 0) return date;
  return t(isProposer ? 'proposals:detail.lateForProposer' : 'proposals:detail.lateForOwner', {
    date,
    count,
  });
}

interface ProposedAgreementProps {
  proposal: Proposal;
  isProposer?: boolean;
}

/** The values that the collaboration starts with if the proposal is accepted. */
export function ProposedAgreement({
  proposal,
  isProposer = false,
}: ProposedAgreementProps): ReactElement {
  const { terms, deliverables, contributionRoles } = proposal;
  return (
    <Card variant="filled">
      <AgreementRow label={t('agreement:fields.terms')}>{terms}</AgreementRow>
      <AgreementRow label={t('agreement:fields.estimatedDate')}>
        {formatEstimate(proposal, isProposer)}
      </AgreementRow>
      {deliverables !== '' && (
        <AgreementRow label={t('agreement:fields.deliverables')}>{deliverables}</AgreementRow>
      )}
      {contributionRoles.length > 0 && (
        <AgreementRow label={t('agreement:fields.contributionRoles')}>
          {formatContributionRoles(contributionRoles)}
        </AgreementRow>
      )}
    </Card>
  );
}
