import { LinkedText } from '@/components/common/LinkedText';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import type { Proposal } from '@/api/proposals';
import { PersonRow } from '@/components/common/PersonRow';
import { FilesSection } from '@/components/files/FilesSection';
import { ObsoleteDraftNotice } from '@/components/forms/ObsoleteDraftNotice';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { TagChips } from '@/components/tags/TagChips';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { formatDate } from '@/utils/dates';

import { DetailGrantCard } from './DetailGrantCard';
import { EDIT_PROPOSAL_DRAFT_PREFIX } from './proposalDraft';
import { NextTaskNotice, OutdatedDeliverablesNotice, UnreadEditsNotice } from './ProposalNotices';
import { ProposalStatusChip } from './ProposalStatusChip';
import { ProposedAgreement } from './ProposedAgreement';
import { TrackRecord } from './TrackRecord';
import type { UnreadChanges } from './useUnreadChanges';

interface ProposalProps {
  proposal: Proposal;
}

function TaskLink({ proposal: { task, taskId, isOnHold } }: ProposalProps): ReactElement {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  return (
    <ListRow
      compact
      title={task?.title ?? t(isOnHold ? 'onHold.task' : 'unavailableTask')}
      trailing={task ? <Icon name="chevron_right" /> : undefined}
      onPress={task ? () => navigation.navigate('Task', { taskId }) : undefined}
    />
  );
}

export function ProposalDetails({
  proposal,
  unreadEdits,
}: ProposalProps & { unreadEdits: UnreadChanges }): ReactElement {
  const { t } = useTranslation('proposals');
  const isProposer = useMe().id === proposal.proposerId;
  const { hiddenReason, sharedTags } = proposal;
  // The API does not tell a deleted task from a closed one that is hidden or whose owner blocks.
  const declineCause =
    proposal.declineCause === 'task_closed' && proposal.task === null
      ? 'taskUnavailable'
      : proposal.declineCause;
  return (
    <>
      <Row wrap>
        <ProposalStatusChip proposal={proposal} />
        <Text variant="secondary">
          {t(proposal.version > 1 ? 'detail.edited' : 'detail.sent', {
            date: formatDate(proposal.createdAt),
          })}
        </Text>
      </Row>
      <Column gap="sm">
        <Text variant="title">{t(isProposer ? 'detail.ownTitle' : 'detail.title')}</Text>
        <TaskLink proposal={proposal} />
      </Column>
      {hiddenReason !== null && <HiddenNotice reason={hiddenReason} />}
      {proposal.isOnHold && (
        <Notice icon="info" hue="gray">
          {t(isProposer ? 'onHold.proposer' : 'onHold.owner')}
        </Notice>
      )}
      {isProposer && declineCause && (
        <Notice icon="info" hue="gray">
          {t(`detail.declineCauses.${declineCause}`)}
        </Notice>
      )}
      <NextTaskNotice proposal={proposal} />
      {proposal.collaborationStatus === 'cancelled' && (
        <Notice icon="info" hue="gray">
          {t(proposal.isDelivered ? 'detail.delivered' : 'detail.cancelled')}
        </Notice>
      )}
      {proposal.status !== 'pending' && (
        <ObsoleteDraftNotice
          draftId={EDIT_PROPOSAL_DRAFT_PREFIX + proposal.id}
          kind="proposalEdit"
          fieldNames={['approach', 'terms']}
        />
      )}
      <UnreadEditsNotice proposal={proposal} unreadEdits={unreadEdits} />
      <OutdatedDeliverablesNotice proposal={proposal} />
      {!isProposer && (
        <Card variant="filled">
          <PersonRow compact showsRating person={proposal.proposer} />
          {proposal.proposerPublicationCount + proposal.proposerCompletedCount > 0 && (
            <Row wrap>
              <TrackRecord proposal={proposal} />
            </Row>
          )}
        </Card>
      )}
      <Section label={t('detail.approach')}>
        <LinkedText selectable>{proposal.approach}</LinkedText>
      </Section>
      <FilesSection files={proposal.files} />
      <Section
        label={t(proposal.status === 'accepted' ? 'detail.originalAgreement' : 'detail.agreement')}
      >
        <ProposedAgreement proposal={proposal} isProposer={isProposer} />
      </Section>
      {!isProposer && <DetailGrantCard proposal={proposal} />}
      {!isProposer && sharedTags.length > 0 && (
        <Section label={t('detail.sharedExpertise')}>
          <TagChips tags={sharedTags} sharedTags={sharedTags} />
        </Section>
      )}
    </>
  );
}
