import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import type { Proposal } from '@/api/proposals';
import { PersonRow } from '@/components/common/PersonRow';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { TagChips } from '@/components/tags/TagChips';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconLine } from '@/ui/IconLine';
import { Column, Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { formatDate } from '@/utils/dates';

import { ProposalStatusChip } from './ProposalStatusChip';
import { TrackRecord } from './TrackRecord';

interface ProposalProps {
  proposal: Proposal;
}

function TaskLink({ proposal: { task, taskId } }: ProposalProps): ReactElement {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  return (
    <ListRow
      compact
      title={task?.title ?? t('unavailableTask')}
      trailing={task ? <Icon name="chevron_right" /> : undefined}
      onPress={task ? () => navigation.navigate('Task', { taskId }) : undefined}
    />
  );
}

function EstimateLine({ proposal: { task, estimatedDate } }: ProposalProps): ReactElement {
  const { t } = useTranslation('proposals');
  const date = formatDate(estimatedDate);
  if (task && estimatedDate > task.dueDate) {
    return (
      <IconLine icon="event_available" hue="amber">
        {t('detail.estimateLate', { date })}
      </IconLine>
    );
  }
  return <IconLine icon="event_available">{t('detail.estimate', { date })}</IconLine>;
}

export function ProposalDetails({ proposal }: ProposalProps): ReactElement {
  const { t } = useTranslation('proposals');
  const isProposer = useMe().id === proposal.proposerId;
  const { declineCause, hiddenReason, sharedTags, terms } = proposal;
  return (
    <>
      <Row wrap>
        <ProposalStatusChip status={proposal.status} />
        <Text variant="secondary">
          {t(proposal.version > 1 ? 'detail.edited' : 'detail.sent', {
            date: formatDate(proposal.createdAt),
          })}
        </Text>
      </Row>
      <Column gap="xxs">
        <Text variant="title">{t(isProposer ? 'detail.ownTitle' : 'detail.title')}</Text>
        <TaskLink proposal={proposal} />
      </Column>
      {hiddenReason !== null && <HiddenNotice reason={hiddenReason} />}
      {isProposer && declineCause && (
        <Notice icon="info" hue="gray">
          {t(`detail.declineCauses.${declineCause}`)}
        </Notice>
      )}
      {!isProposer && (
        <Card variant="filled">
          <PersonRow compact showsRating person={proposal.proposer} />
        </Card>
      )}
      <Column gap="sm">
        <EstimateLine proposal={proposal} />
        {!isProposer && <TrackRecord proposal={proposal} />}
      </Column>
      <Section label={t('detail.approach')}>
        <Text selectable>{proposal.approach}</Text>
      </Section>
      <Section label={t('detail.terms')}>
        <Card variant="filled">
          <Text selectable tone={terms ? 'default' : 'secondary'}>
            {terms || t('detail.noTerms')}
          </Text>
        </Card>
      </Section>
      {!isProposer && sharedTags.length > 0 && (
        <Section label={t('detail.sharedExpertise')}>
          <TagChips tags={sharedTags} sharedTags={sharedTags} />
        </Section>
      )}
    </>
  );
}
