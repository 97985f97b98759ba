import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TaskSummary } from '@/api/tasks';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { SimilarIdeaButton } from '@/components/similarIdea/SimilarIdeaButton';
import { Card } from '@/ui/Card';
import { Chip, ChipRow } from '@/ui/Chip';
import { IconLine } from '@/ui/IconLine';
import { Column, Divider, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { spacing, useIsLargeText } from '@/ui/theme';
import { formatDateRange } from '@/utils/dates';

import { formatProposalCount } from './formatTask';
import { LocationLine } from './LocationLine';
import { TaskCardHeading } from './TaskCardHeading';
import { TaskTagLine } from './TaskTagLine';
import { useOpenTask } from './useOpenTask';
import { VisibilityChip } from './VisibilityChip';

const VISIBLE_OFFER_COUNT = 2;

interface TaskCardProps {
  task: TaskSummary;
}

function TaskMarks({ task }: TaskCardProps): ReactElement | null {
  const { t } = useTranslation('tasks');
  const isOpen = task.status === 'open';
  const isInvitedOnly = task.visibility === 'invited';
  if (isOpen && !isInvitedOnly && !task.hasApplied && !task.isSaved) return null;
  return (
    <ChipRow>
      {!isOpen && <Chip size="small" hue="gray" label={t(`statuses.${task.status}`)} />}
      {!isOpen && task.nextTaskId !== null && (
        <Chip size="small" hue="amber" icon="replay" label={t('marks.postedAgain')} />
      )}
      {isInvitedOnly && <VisibilityChip size="small" visibility="invited" />}
      {task.hasApplied && <Chip size="small" hue="mint" icon="send" label={t('marks.applied')} />}
      {task.isSaved && (
        <Chip size="small" hue="mint" icon="bookmark-fill" label={t('marks.saved')} />
      )}
    </ChipRow>
  );
}

/** What is offered and how the work happens. */
function TaskTerms({ task: { openTo, workMode, country } }: TaskCardProps): ReactElement | null {
  const { t } = useTranslation(['tasks', 'tags']);
  if (openTo.length === 0 && !workMode && !country) return null;
  const offers = openTo.slice(0, VISIBLE_OFFER_COUNT).map((offer) => t(`offers.${offer}`));
  const omittedCount = openTo.length - offers.length;
  return (
    <Row wrap gap="xs" style={styles.terms}>
      {openTo.length > 0 && (
        <IconLine icon="handshake">
          {offers.join(' · ')}
          {omittedCount > 0 && ` ${t('tags:more', { count: omittedCount })}`}
        </IconLine>
      )}
      <LocationLine compact workMode={workMode} country={country} />
    </Row>
  );
}

function TaskCardFooter({ task }: TaskCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row wrap={isLargeText} justify="space-between">
      <Row gap="sm" grow={!isLargeText} style={isLargeText && styles.fullWidth}>
        <PersonAvatar person={task.owner} size={26} />
        <Text variant="secondary" numberOfLines={1} grow>
          {task.owner.displayName}
        </Text>
      </Row>
      <Row accessible role="img" aria-label={formatProposalCount(task.proposalCount)}>
        <IconLine icon="description">{task.proposalCount}</IconLine>
      </Row>
      <SimilarIdeaButton task={task} variant="card" />
    </Row>
  );
}

export const TaskCard = memo(function TaskCard({ task }: TaskCardProps): ReactElement {
  const { t } = useTranslation('tasks');
  const openTask = useOpenTask();
  const labelParts = [
    task.title,
    t(`types.${task.type}`),
    formatDateRange(task.startDate, task.dueDate),
    ...new Set([...task.fields, ...task.sharedTags]),
    task.status !== 'open' && t(`statuses.${task.status}`),
    task.hasApplied && t('marks.applied'),
    task.isSaved && t('marks.saved'),
  ];
  return (
    <Card
      testID="task-card"
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => openTask(task)}
      footer={<TaskCardFooter task={task} />}
    >
      <TaskCardHeading task={task} />
      <Column gap="sm">
        <Text variant="secondary" tone="default" numberOfLines={2}>
          {task.objective.replace(/\s+/g, ' ')}
        </Text>
        <TaskTagLine task={task} />
        <TaskTerms task={task} />
      </Column>
      <TaskMarks task={task} />
      <Divider />
    </Card>
  );
});

const styles = StyleSheet.create({
  terms: { columnGap: spacing.lg },
  fullWidth: { width: '100%' },
});
