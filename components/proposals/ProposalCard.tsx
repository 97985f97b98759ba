import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Proposal } from '@/api/proposals';
import { PersonRow } from '@/components/common/PersonRow';
import { TagLine } from '@/components/tags/TagLine';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { formatDate } from '@/utils/dates';

import { getDisplayStatus, hasOutdatedDeliverables } from './proposalState';
import { ProposalStatusChip } from './ProposalStatusChip';
import { TrackRecord } from './TrackRecord';
import { useOpenProposal } from './useOpenProposal';

/** A proposal in the owner's list. */
export function ProposalCard({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation('proposals');
  const openProposal = useOpenProposal();
  const { proposer, sharedTags } = proposal;
  const status = getDisplayStatus(proposal);
  const dueBy = t('dueBy', { date: formatDate(proposal.estimatedDate) });
  return (
    <Card
      testID="proposal-card"
      accessibilityLabel={[proposer.displayName, t(`statuses.${status}`), dueBy].join(', ')}
      onPress={() => openProposal(proposal)}
    >
      <PersonRow compact showsRating person={proposer} onPress={null} />
      <Text numberOfLines={2}>{proposal.approach}</Text>
      <TagLine labels={sharedTags} sharedTags={sharedTags} lineCount={2} />
      <Row wrap>
        {status !== 'pending' && <ProposalStatusChip proposal={proposal} />}
        <IconLine icon="event_available">{dueBy}</IconLine>
        <TrackRecord proposal={proposal} />
      </Row>
      {hasOutdatedDeliverables(proposal) && (
        <IconLine icon="edit_note" hue="amber">
          {t('outdated.ownerSummary')}
        </IconLine>
      )}
    </Card>
  );
}
