import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Button, type ButtonProps } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';

import { formatProposalCount } from './formatTask';
import { TaskCardHeading } from './TaskCardHeading';
import { useOpenTask } from './useOpenTask';
import { VisibilityChip } from './VisibilityChip';

type OwnTask = Schemas['OwnTask'];

function usePendingActions(task: OwnTask): ButtonProps[] {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const params = { taskId: task.id };
  const actions: (ButtonProps | false)[] = [
    task.pendingProposalCount > 0 && {
      label: t('mine.reviewProposals', { count: task.pendingProposalCount }),
      icon: 'description',
      onPress: () => navigation.navigate('Proposals', params),
    },
    task.unansweredQuestionCount > 0 && {
      label: t('mine.answerQuestions', { count: task.unansweredQuestionCount }),
      icon: 'help',
      onPress: () => navigation.navigate('Questions', params),
    },
    task.isOverdue &&
      task.allowedActions.includes('edit') && {
        label: t('mine.moveDueDate'),
        icon: 'event',
        onPress: () => navigation.navigate('EditTask', params),
      },
  ];
  return actions.filter((action) => action !== false);
}

export function OwnTaskCard({ task }: { task: OwnTask }): ReactElement {
  const { t } = useTranslation('tasks');
  const openTask = useOpenTask();
  const actions = usePendingActions(task);
  const hue = task.group === 'needs_owner' ? 'amber' : undefined;
  const status = t(`statuses.${task.status}`);
  const buttons = actions.map((action) => (
    <Button key={action.icon} variant="amber" size="small" {...action} />
  ));
  return (
    <Card
      hue={hue}
      accessibilityLabel={`${task.title}, ${status}`}
      onPress={() => openTask(task)}
      footer={buttons.length > 0 && buttons}
    >
      <TaskCardHeading task={task} hue={hue} />
      <Row wrap gap="lg">
        {task.hiddenReason !== null && (
          <Chip size="small" hue="red" icon="visibility_off" label={t('marks.hidden')} />
        )}
        {task.status === 'open' ? (
          <IconLine icon="description" hue={hue}>
            {formatProposalCount(task.proposalCount)}
          </IconLine>
        ) : (
          <Chip size="small" hue={task.status === 'closed' ? 'gray' : 'mint'} label={status} />
        )}
        <VisibilityChip size="small" visibility={task.visibility} />
        {task.similarCount > 0 && (
          <IconLine icon="lightbulb" hue={hue}>
            {t('mine.similarIdeas', { count: task.similarCount })}
          </IconLine>
        )}
      </Row>
    </Card>
  );
}
