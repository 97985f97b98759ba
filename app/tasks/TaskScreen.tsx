import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe, type Query } from '@/api';
import { useTask, type Task } from '@/api/tasks';
import type { ScreenProps } from '@/app/navigation/types';
import { DetailTitle } from '@/components/common/DetailTitle';
import { PersonRow } from '@/components/common/PersonRow';
import { QueryScreen } from '@/components/common/QueryScreen';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { FilesSection } from '@/components/files/FilesSection';
import { SuggestedResearchersSection } from '@/components/matching/SuggestedResearchersSection';
import { TaskQuestions } from '@/components/questions/TaskQuestions';
import { PrivateDetailsSection } from '@/components/tasks/access/PrivateDetailsSection';
import { AlertCount } from '@/components/tasks/detail/AlertCount';
import { ObsoleteTaskDrafts } from '@/components/tasks/detail/ObsoleteTaskDrafts';
import { hasOwnerActions, OwnerActions } from '@/components/tasks/detail/OwnerActions';
import { SimilarIdeaCount } from '@/components/tasks/detail/SimilarIdeaCount';
import { TaskDescription } from '@/components/tasks/detail/TaskDescription';
import { TaskHeaderActions } from '@/components/tasks/detail/TaskHeaderActions';
import { OwnerNotices, VisitorNotices } from '@/components/tasks/detail/TaskNotices';
import { VisitorActions } from '@/components/tasks/detail/VisitorActions';
import { hasTaskEnded } from '@/components/tasks/taskDrafts';
import { TaskFacts } from '@/components/tasks/TaskFacts';
import { TaskTypeChip } from '@/components/tasks/TaskTypeChip';
import { VisibilityChip } from '@/components/tasks/VisibilityChip';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip, ChipRow } from '@/ui/Chip';
import { Column } from '@/ui/Layout';

function useFooter(task: Task, isOwner: boolean): ReactElement | undefined {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { collaborationId } = task;
  if (collaborationId !== null) {
    return (
      <Button
        icon="handshake"
        label={t('detail.openCollaboration')}
        onPress={() => navigation.navigate('Collaboration', { collaborationId })}
      />
    );
  }
  if (isOwner) return hasOwnerActions(task) ? <OwnerActions task={task} /> : undefined;
  // A tap can be undone after the task has closed.
  const hasActions = task.status === 'open' || task.similarIdea.active;
  return hasActions ? <VisitorActions task={task} /> : undefined;
}

function TaskDetail({ task, query }: { task: Task; query: Query<Task> }): ReactElement {
  const { t } = useTranslation('tasks');
  const isOwner = useMe().id === task.ownerId;
  const footer = useFooter(task, isOwner);
  // Inviting is the owner's next step until a proposal arrives, so the suggestions start higher up.
  const hasProposals = task.proposalCount > 0;
  const suggestions = task.allowedActions.includes('invite') && (
    <SuggestedResearchersSection taskId={task.id} />
  );
  return (
    <StackScrollScreen query={query} actions={<TaskHeaderActions task={task} />} footer={footer}>
      <ChipRow>
        <TaskTypeChip type={task.type} />
        <Chip
          label={t(`statuses.${task.status}`)}
          hue={task.status === 'closed' ? 'gray' : undefined}
        />
        <VisibilityChip visibility={task.visibility} />
      </ChipRow>
      <DetailTitle>{task.title}</DetailTitle>
      {isOwner ? (
        <OwnerNotices task={task} />
      ) : (
        <>
          <Card variant="filled">
            <PersonRow compact showsRating person={task.owner} />
          </Card>
          <VisitorNotices task={task} />
        </>
      )}
      {hasTaskEnded(task) && <ObsoleteTaskDrafts taskId={task.id} task={task} />}
      <Column gap="sm">
        <TaskFacts task={task} showsDeadline={task.status === 'open'} />
        {isOwner && <SimilarIdeaCount task={task} />}
        <AlertCount task={task} />
      </Column>
      {!hasProposals && suggestions}
      <TaskDescription task={task} />
      <FilesSection files={task.files} />
      <PrivateDetailsSection task={task} />
      <TaskQuestions task={task} />
      {hasProposals && suggestions}
    </StackScrollScreen>
  );
}

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactElement {
  const { t } = useTranslation('tasks');
  const { taskId } = route.params;
  const query = useTask(taskId);
  return (
    <QueryScreen
      query={query}
      unavailableTitle={t('detail.unavailable')}
      unavailableContent={<ObsoleteTaskDrafts taskId={taskId} />}
    >
      {(task) => <TaskDetail task={task} query={query} />}
    </QueryScreen>
  );
}
