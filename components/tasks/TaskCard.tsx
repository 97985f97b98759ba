import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskSummary } from '@/api/tasks';
import { SimilarIdeaButton } from '@/components/similarIdea/SimilarIdeaButton';
import { TagChips } from '@/components/tags/TagChips';
import { Avatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Chip, ChipRow } from '@/ui/Chip';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { formatDateRange } from '@/utils/dates';

import { formatProposalCount } from './formatTask';
import { TaskCardHeading } from './TaskCardHeading';
import { useOpenTask } from './useOpenTask';
import { VisibilityChip } from './VisibilityChip';

const MIN_VISIBLE_TAG_COUNT = 3;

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

function TaskCardFooter({ task }: TaskCardProps): ReactElement {
  return (
    <Row gap="sm">
      <Avatar id={task.owner.id} name={task.owner.displayName} size={26} />
      <Text variant="secondary" numberOfLines={1} grow>
        {task.owner.displayName}
      </Text>
      <IconLine icon="description">{formatProposalCount(task.proposalCount)}</IconLine>
      <SimilarIdeaButton task={task} variant="card" />
    </Row>
  );
}

export const TaskCard = memo(function TaskCard({ task }: TaskCardProps): ReactElement {
  const { t } = useTranslation('tasks');
  const openTask = useOpenTask();
  // Shared tags and fields are always shown; other tags fill a short row.
  const visibleTagCount = new Set([...task.sharedTags, ...task.fields]).size;
  const labelParts = [
    task.title,
    t(`types.${task.type}`),
    formatDateRange(task.startDate, task.dueDate),
    ...task.fields,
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
      <TaskMarks task={task} />
      <TagChips
        tags={[...task.fields, ...task.techniques, ...task.instruments]}
        sharedTags={task.sharedTags}
        maxCount={Math.max(visibleTagCount, MIN_VISIBLE_TAG_COUNT)}
      />
    </Card>
  );
});
