import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { useQuestions } from '@/api/questions';
import { useTask } from '@/api/tasks';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { QuestionCard } from '@/components/questions/QuestionCard';
import { useQuestionSheets } from '@/components/questions/useQuestionSheets';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CardSeparator } from '@/ui/Layout';
import { TextCardsSkeleton } from '@/ui/Skeleton';

export function QuestionsScreen({ route, navigation }: ScreenProps<'Questions'>): ReactElement {
  const { t } = useTranslation('questions');
  const { taskId } = route.params;
  const task = useTask(taskId).data;
  const isOwner = useMe().id === task?.ownerId;
  const isTaskOpen = !task || task.status === 'open';
  const list = useQuestions(taskId);
  const { sheets, openAskSheet, openAnswerSheet } = useQuestionSheets(taskId);

  return (
    <StackScreen
      title={t('title')}
      subtitle={task?.title}
      actions={
        task && (
          <Button
            size="small"
            variant="outlined"
            label={t('viewTask')}
            onPress={() => navigation.popTo('Task', { taskId })}
          />
        )
      }
      footer={
        list.data?.canAsk ? (
          <Button icon="help" label={t('ask.action')} onPress={openAskSheet} />
        ) : undefined
      }
    >
      <PagedListView
        list={list}
        renderItem={({ item }) => (
          <QuestionCard question={item} isTaskOpen={isTaskOpen} onAnswer={openAnswerSheet} />
        )}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<TextCardsSkeleton count={3} />}
        empty={
          <EmptyState
            icon="help"
            title={t('emptyTitle')}
            message={t(isOwner ? 'emptyOwnerMessage' : 'emptyMessage')}
          />
        }
      />
      {sheets}
    </StackScreen>
  );
}
