import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuestions } from '@/api/questions';
import type { Task } from '@/api/tasks';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { QuestionCard } from './QuestionCard';
import { useQuestionSheets } from './useQuestionSheets';

const PREVIEW_COUNT = 2;

/** The newest questions of a task. It renders nothing if there are none and the viewer cannot ask. */
export function TaskQuestions({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();
  const { data } = useQuestions(task.id);
  const { sheets, openAskSheet, openAnswerSheet } = useQuestionSheets(task.id);
  const questions = data?.items ?? [];
  const canAsk = data?.canAsk ?? task.allowedActions.includes('ask');
  if (questions.length === 0 && !canAsk) return null;

  const seeAllAction = {
    label: t('seeAll'),
    onPress: () => navigation.navigate('Questions', { taskId: task.id }),
  };
  return (
    <Section
      label={t('title')}
      action={questions.length > PREVIEW_COUNT ? seeAllAction : undefined}
    >
      {questions.length === 0 && <Text variant="secondary">{t('noneYet')}</Text>}
      {questions.slice(0, PREVIEW_COUNT).map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          isTaskOpen={task.status === 'open'}
          onAnswer={openAnswerSheet}
        />
      ))}
      {canAsk && (
        <Button
          size="small"
          variant="outlined"
          icon="help"
          label={t('ask.action')}
          onPress={openAskSheet}
        />
      )}
      {sheets}
    </Section>
  );
}
