import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuestions, useUnansweredQuestions } from '@/api/questions';
import type { Task } from '@/api/tasks';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { ObsoleteAnswerDrafts } from './ObsoleteAnswerDrafts';
import { QuestionCard } from './QuestionCard';
import { useQuestionSheets } from './useQuestionSheets';

const ANSWERED_PREVIEW_COUNT = 2;

/**
 * The unanswered questions that the viewer may read, then the newest answered ones. It renders
 * no section if there are no questions and the viewer cannot ask.
 */
export function TaskQuestions({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();
  const { data, hasMore } = useQuestions(task.id);
  // An unanswered question can be older than the first page.
  const unansweredPage = useUnansweredQuestions(hasMore ? task.id : undefined).data;
  const { sheets, openAskSheet, openAnswerSheet } = useQuestionSheets(task.id);
  const questions = data?.items ?? [];
  const previewedQuestions = [
    ...(unansweredPage?.items ?? questions).filter((question) => question.answer === null),
    ...questions.filter((question) => question.answer !== null).slice(0, ANSWERED_PREVIEW_COUNT),
  ];
  const canAsk = data?.canAsk ?? task.allowedActions.includes('ask');
  const hasAllUnanswered = (hasMore ? unansweredPage : data)?.nextCursor === null;
  const obsoleteDrafts = hasAllUnanswered ? (
    <ObsoleteAnswerDrafts taskId={task.id} questions={[...previewedQuestions, ...questions]} />
  ) : null;
  if (questions.length === 0 && !canAsk) return obsoleteDrafts;

  const seeAllAction = {
    label: t('seeAll'),
    onPress: () => navigation.navigate('Questions', { taskId: task.id }),
  };
  return (
    <Section
      label={t('title')}
      action={hasMore || questions.length > previewedQuestions.length ? seeAllAction : undefined}
    >
      {questions.length === 0 && <Text variant="secondary">{t('noneYet')}</Text>}
      {obsoleteDrafts}
      {previewedQuestions.map((question) => (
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
