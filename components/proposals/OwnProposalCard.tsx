import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Proposal } from '@/api/proposals';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { formatDate } from '@/utils/dates';

import { getChipStatus, getResendTarget, hasOutdatedDeliverables } from './proposalState';
import { ProposalStatusChip } from './ProposalStatusChip';
import { useOpenProposal } from './useOpenProposal';

/** A proposal in its proposer's list. */
export function OwnProposalCard({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation('proposals');
  const openProposal = useOpenProposal();
  const status = getChipStatus(proposal);
  const title = proposal.task?.title ?? t(proposal.isOnHold ? 'onHold.task' : 'unavailableTask');
  const isReopened =
    getResendTarget(proposal) !== null ||
    (status === 'declined' && proposal.allowedActions.includes('resend'));
  return (
    <Card
      testID="own-proposal-card"
      accessibilityLabel={`${title}, ${t(`statuses.${status}`)}`}
      onPress={() => openProposal(proposal)}
    >
      <Row justify="space-between" wrap>
        <ProposalStatusChip proposal={proposal} />
        <Text variant="secondary">{t('mine.sent', { date: formatDate(proposal.createdAt) })}</Text>
      </Row>
      <Text variant="cardTitle" tone={proposal.task ? 'default' : 'secondary'} numberOfLines={3}>
        {title}
      </Text>
      {isReopened ? (
        <IconLine icon="replay" hue="amber">
          {t('mine.canResend')}
        </IconLine>
      ) : (
        <IconLine icon="event_available">
          {t('dueBy', { date: formatDate(proposal.estimatedDate) })}
        </IconLine>
      )}
      {hasOutdatedDeliverables(proposal) && (
        <IconLine icon="edit_note" hue="amber">
          {t('outdated.title')}
        </IconLine>
      )}
    </Card>
  );
}
