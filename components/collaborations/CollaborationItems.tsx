import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollaborationSummary } from '@/api/collaborations';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { TaskTypeChip } from '@/components/tasks/TaskTypeChip';
import { Button, type ButtonProps } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { ProgressPills } from '@/ui/Progress';
import { StarRating } from '@/ui/StarRating';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/theme';
import { formatRelativeDate } from '@/utils/dates';

import { formatStatusDate, isAwaitingPartner } from './describeCollaboration';
import { useConfirmCompletion } from './useConfirmCompletion';

interface ItemProps {
  collaboration: CollaborationSummary;
}

function useOpenCollaboration(collaborationId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Collaboration', { collaborationId });
}

/** A collaboration that waits for the user. */
export function ActionableCollaborationCard({ collaboration }: ItemProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const { id, title, partner, reviewDeadline, nextAction } = collaboration;
  const openCollaboration = useOpenCollaboration(id);
  const confirmCompletion = useConfirmCompletion(
    collaboration,
    collaboration.milestoneCount - collaboration.doneMilestoneCount,
  );

  const name = partner.displayName;

  function describeNextAction(): ButtonProps & { subtitle: string } {
    if (reviewDeadline) {
      return {
        subtitle: t('list.reviewCloses', { when: formatRelativeDate(reviewDeadline) }),
        label: t('reviews.write'),
        icon: 'rate_review',
        onPress: () => navigation.navigate('ReviewForm', { collaborationId: id }),
      };
    }
    if (nextAction === 'answer_amendment') {
      const subtitle = t('amendments.partnerProposes', { name });
      return {
        subtitle,
        label: t('list.seeChange'),
        icon: 'edit_note',
        onPress: openCollaboration,
      };
    }
    if (nextAction === 'give_statement') {
      const subtitle = t('escalation.statementDue.title', { name });
      return {
        subtitle,
        label: t('statement.owner.action'),
        icon: 'gavel',
        onPress: openCollaboration,
      };
    }
    const subtitle = t('list.partnerConfirmed', { name });
    return { subtitle, label: t('completion.confirm'), icon: 'check', onPress: confirmCompletion };
  }

  const { subtitle, ...action } = describeNextAction();
  return (
    <Card
      hue="amber"
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={openCollaboration}
      footer={
        <Button
          {...action}
          variant="amber"
          size="small"
          accessibilityLabel={t('list.actionFor', { action: action.label, title })}
        />
      }
    >
      <ListRow
        compact
        hue="amber"
        title={title}
        subtitle={subtitle}
        leading={<PersonAvatar person={partner} />}
      />
    </Card>
  );
}

export function ActiveCollaborationCard({ collaboration }: ItemProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const { title, partner, milestoneCount, doneMilestoneCount } = collaboration;
  const name = partner.displayName;
  const statusDate = formatStatusDate(collaboration);
  const progress =
    milestoneCount > 0
      ? t('list.progress', { done: doneMilestoneCount, count: milestoneCount })
      : t('list.noMilestones');
  const progressText = <Text variant="secondary">{progress}</Text>;
  const isLargeText = useIsLargeText();
  const waitingText = isAwaitingPartner(collaboration) && t('completion.waitingFor', { name });
  const labelParts = [title, t('list.with', { name }), statusDate, progress, waitingText];

  return (
    <Card
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={useOpenCollaboration(collaboration.id)}
    >
      <Row justify="space-between" wrap>
        <TaskTypeChip type={collaboration.taskType} />
        <IconLine icon="event">{statusDate}</IconLine>
      </Row>
      <Text variant="cardTitle" numberOfLines={3}>
        {title}
      </Text>
      {milestoneCount > 0 && (
        <ProgressPills
          accessibilityLabel={progress}
          value={doneMilestoneCount}
          total={milestoneCount}
        />
      )}
      <Row>
        <PersonAvatar person={partner} size={26} />
        <Text variant="secondary" grow numberOfLines={1}>
          {t('list.with', { name })}
        </Text>
        {!isLargeText && progressText}
      </Row>
      {isLargeText && progressText}
      {waitingText && <IconLine icon="hourglass_top">{waitingText}</IconLine>}
    </Card>
  );
}

export function FinishedCollaborationRow({ collaboration }: ItemProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const { title, partner, receivedRating } = collaboration;
  const statusDate = formatStatusDate(collaboration);
  const labelParts = [
    title,
    t('list.with', { name: partner.displayName }),
    statusDate,
    receivedRating !== null && t('list.rated', { rating: receivedRating }),
  ];
  return (
    <ListRow
      compact
      title={title}
      subtitle={statusDate}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      leading={<PersonAvatar person={partner} />}
      trailing={receivedRating !== null && <StarRating rating={receivedRating} />}
      onPress={useOpenCollaboration(collaboration.id)}
    />
  );
}
